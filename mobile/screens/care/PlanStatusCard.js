import { useTranslation } from 'react-i18next';

import { formatDaysUntil } from './careFormatters';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Quantity } from '../../components/Quantity';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { useNow } from '../../components/useNow';
import {
  computeIntensiveDayNumber,
  findMissedFollowUp,
  getIntensiveRange,
  INTENSIVE_DAY_COUNT,
} from '../../domain/carePlans';
import { getLocalDay } from '../../domain/time';
import { formatDay, formatDayRange } from '../../locales/formatters';

function IntensiveProgress({ plan, today }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dayNumber = computeIntensiveDayNumber(plan, today);
  const dates = formatDayRange(t, getIntensiveRange(plan.intensiveStart));
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('care.intensive.titleWithDates', { dates })}
      </Text>
      <Row>
        <Column fill>
          <Quantity
            variant="display"
            value={String(dayNumber)}
            unit={t('care.intensive.ofDays', { dayCount: INTENSIVE_DAY_COUNT })}
          />
        </Column>
        <Ring percent={(dayNumber / INTENSIVE_DAY_COUNT) * 100} fill={colors.primary} size={64} />
      </Row>
      <Text variant="bodyStrong">
        {t('care.intensive.firstFollowUp', { date: formatDay(t, plan.nextFollowUp, 'full') })}
      </Text>
    </>
  );
}

function NextFollowUp({ dueDate, today }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row wrap justify="space-between">
        <Text variant="caption" color="textMuted">
          {t('care.nextFollowUp')}
        </Text>
        <Pill
          icon="time"
          tone={dueDate <= today ? 'warning' : 'primary'}
          label={formatDaysUntil(t, dueDate, today)}
        />
      </Row>
      <Text variant="display">{formatDay(t, dueDate, 'short')}</Text>
    </Column>
  );
}

export function PlanStatusCard({ plan }) {
  const { t } = useTranslation();
  const today = getLocalDay(useNow());
  const missedFollowUp = findMissedFollowUp(plan);
  return (
    <Card accessible>
      {plan.phase === 'intensive' ? (
        <IntensiveProgress plan={plan} today={today} />
      ) : (
        <NextFollowUp dueDate={plan.nextFollowUp} today={today} />
      )}
      {missedFollowUp && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={t('care.missedNotice', { date: formatDay(t, missedFollowUp.dueDate, 'short') })}
        />
      )}
    </Card>
  );
}
