import { useTranslation } from 'react-i18next';

import { formatGlucose } from '../../../domain/glucose/units';
import { formatHour } from '../../../locales/formatters';
import { IconBadge } from '../../IconBadge';
import { ListCard } from '../../ListCard';
import { ListRow } from '../../ListRow';

const PATTERN_ICONS = { low: 'trending-down', high: 'trending-up' };

function PatternCard({ pattern, profile }) {
  const { t } = useTranslation();
  const { kind, dayPart, matchingDayCount, dayCount } = pattern;
  const countUnit = dayPart === 'night' ? 'nights' : 'days';
  const statement = t(`analysis.patterns.${kind}.statement`, {
    limit: formatGlucose(profile.targetHigh, profile.unit),
    start: formatHour(pattern.startHour),
    end: formatHour(pattern.endHour),
    frequency: t(`analysis.patterns.${countUnit}`, { matchingDayCount, dayCount }),
  });
  return (
    <ListCard tone={kind}>
      <ListRow
        accessible
        leading={<IconBadge isFilled icon={PATTERN_ICONS[kind]} tone={kind} />}
        title={t(`analysis.patterns.${kind}.${dayPart}`)}
        subtitle={statement}
      />
    </ListCard>
  );
}

export function PatternCards({ patterns, profile }) {
  const { t } = useTranslation();
  if (patterns.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="bulb"
          title={t('analysis.patterns.none.title')}
          subtitle={t('analysis.patterns.none.message')}
        />
      </ListCard>
    );
  }
  return patterns.map((pattern) => (
    <PatternCard key={`${pattern.kind}:${pattern.startHour}`} pattern={pattern} profile={profile} />
  ));
}
