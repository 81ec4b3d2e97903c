import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatGlucose } from '../../../domain/glucose/units';
import { addDays, getMonthRange } from '../../../domain/time';
import { formatDay, formatTimeInRange, joinDetails } from '../../../locales/formatters';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

function formatMonthSummary(t, summary, unit) {
  if (summary.readingCount === 0) return t('log.noReadings');
  return joinDetails([
    t('log.percentInRange', { percent: formatTimeInRange(summary.inRangePercent) }),
    t('log.calendar.mean', { value: formatGlucose(summary.meanMmol, unit) }),
    t('log.calendar.lowDayCount', { count: summary.lowDayCount }),
  ]);
}

/** The month's name and summary. Paging selects the last day that the other month has reached. */
export function MonthPager({ month, summary, profile, daySelection: { lastDay, selectDay } }) {
  const { t } = useTranslation();

  function selectNextMonth() {
    const nextMonth = getMonthRange(addDays(month.lastDay, 1));
    selectDay(nextMonth.lastDay < lastDay ? nextMonth.lastDay : lastDay);
  }

  return (
    <Column style={styles.pager}>
      <Row gap="xs">
        <Column fill>
          <Text variant="section" role="heading" aria-live="polite">
            {formatDay(t, month.firstDay, 'month')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          label={t('log.calendar.previousMonth')}
          onPress={() => selectDay(addDays(month.firstDay, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('log.calendar.nextMonth')}
          disabled={month.lastDay >= lastDay}
          onPress={selectNextMonth}
        />
      </Row>
      <Text variant="caption" color="textMuted" style={styles.summary}>
        {summary ? formatMonthSummary(t, summary, profile.unit) : ' '}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  pager: { paddingLeft: 6 },
  summary: { marginTop: -8, pointerEvents: 'none' },
});
