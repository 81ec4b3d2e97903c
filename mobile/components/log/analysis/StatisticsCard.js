import { useTranslation } from 'react-i18next';

import { usePreviousStatistics } from './usePreviousStatistics';
import { hasHighVariability, HIGH_VARIABILITY_PERCENT } from '../../../domain/glucose/statistics';
import { floorPercent, roundOutOfRangePercents } from '../../../domain/numbers';
import { formatGlucoseQuantity, formatGlucoseRange } from '../../../locales/entryFormatters';
import {
  formatDayRange,
  formatTimeInRange,
  formatTimeOutOfRange,
  joinDetails,
  MISSING_VALUE,
} from '../../../locales/formatters';
import { Card } from '../../Card';
import { BandBar } from '../../charts/BandBar';
import { Divider } from '../../Divider';
import { Column, Row } from '../../Layout';
import { Notice } from '../../Notice';
import { Pill } from '../../Pill';
import { Text } from '../../Text';
import { Figure, FigureRow } from '../Figures';
import { TimeInRangeHeadline } from '../TimeInRangeHeadline';

const CHANGE_APPEARANCE = {
  up: { icon: 'arrow-up', tone: 'inRange' },
  down: { icon: 'arrow-down', tone: 'neutral' },
  same: { icon: 'remove', tone: 'neutral' },
};

function getChangeDirection(percent, previousPercent) {
  const difference = floorPercent(percent) - floorPercent(previousPercent);
  if (difference === 0) return 'same';
  return difference > 0 ? 'up' : 'down';
}

function ChangePill({ percent, previousPercent }) {
  const { t } = useTranslation();
  if (previousPercent === null) return null;
  const direction = getChangeDirection(percent, previousPercent);
  const label = t(`analysis.change.${direction}`, { percent: formatTimeInRange(previousPercent) });
  return <Pill {...CHANGE_APPEARANCE[direction]} label={label} />;
}

function OutOfRangeLabel({ percent, color, label }) {
  return (
    <Text variant="caption" color="textMuted">
      <Text variant="label" color={color}>
        {formatTimeOutOfRange(percent)}
      </Text>
      {` ${label}`}
    </Text>
  );
}

function SpreadFigures({ statistics, previousStatistics, unit }) {
  const { t } = useTranslation();
  const formatMmol = (glucoseMmol) => formatGlucoseQuantity(t, glucoseMmol, unit);
  const formatPercent = (percent) => ({
    value: percent === null ? MISSING_VALUE : `${percent.toFixed(1)}%`,
  });
  const figures = [
    { field: 'meanMmol', label: t('analysis.mean'), formatValue: formatMmol },
    { field: 'standardDeviationMmol', label: t('analysis.deviation'), formatValue: formatMmol },
    {
      field: 'coefficientOfVariationPercent',
      label: t('analysis.variation'),
      formatValue: formatPercent,
    },
  ];
  return (
    <FigureRow>
      {figures.map(({ field, label, formatValue }) => (
        <Figure
          key={field}
          label={label}
          quantity={formatValue(statistics[field])}
          detail={
            previousStatistics[field] !== null &&
            t('analysis.change.previous', formatValue(previousStatistics[field]))
          }
        />
      ))}
    </FigureRow>
  );
}

export function StatisticsCard({ analysis, profile, dayCount }) {
  const { t } = useTranslation();
  const previousStatistics = usePreviousStatistics(profile, analysis.firstDay, dayCount);
  const statistics = roundOutOfRangePercents(analysis.statistics);
  const { belowRangePercent, inRangePercent, aboveRangePercent, readingCount } = statistics;
  const targetRange = formatGlucoseRange(profile.targetLow, profile.targetHigh, profile.unit);
  return (
    <Card>
      <Column>
        <TimeInRangeHeadline inRangePercent={inRangePercent}>
          <ChangePill
            percent={inRangePercent}
            previousPercent={previousStatistics.inRangePercent}
          />
        </TimeInRangeHeadline>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            formatDayRange(t, analysis),
            t('log.readingCount', { count: readingCount }),
          ])}
        </Text>
      </Column>
      <Column gap="sm">
        <BandBar
          percents={{ low: belowRangePercent, inRange: inRangePercent, high: aboveRangePercent }}
        />
        <Row justify="space-between" gap="xs" wrap>
          <OutOfRangeLabel percent={belowRangePercent} color="low" label={t('analysis.below')} />
          <Text variant="caption" color="textMuted">
            {t('analysis.target', { range: targetRange })}
          </Text>
          <OutOfRangeLabel percent={aboveRangePercent} color="high" label={t('analysis.above')} />
        </Row>
      </Column>
      <Divider />
      <SpreadFigures
        statistics={statistics}
        previousStatistics={previousStatistics}
        unit={profile.unit}
      />
      {hasHighVariability(statistics) && (
        <Notice
          tone="warning"
          icon="pulse"
          message={t('analysis.highVariability', { percent: HIGH_VARIABILITY_PERCENT })}
        />
      )}
    </Card>
  );
}
