import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DAY_COLOR_TONES, DayCell } from './DayCell';
import { MonthPager } from './MonthPager';
import { SPACING } from '../../../constants/theme';
import { getMonthRange, listDays } from '../../../domain/time';
import { Card } from '../../Card';
import { ErrorState } from '../../ErrorState';
import { Icon } from '../../Icon';
import { Row } from '../../Layout';
import { Pill } from '../../Pill';
import { Text } from '../../Text';

const MONDAY = 1;
// Calendar reads its theme once, so nothing in it may depend on the colour scheme.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden style={styles.weekdays}>
      {[...t('log.calendar.weekdayInitials')].map((initial, index) => (
        <Text key={index} variant="caption" color="textMuted" align="center" style={styles.weekday}>
          {initial}
        </Text>
      ))}
    </Row>
  );
}

function CalendarLegend() {
  const { t } = useTranslation();
  return (
    <Row wrap justify="center" gap="xs">
      {['green', 'amber', 'red'].map((color) => (
        <Pill key={color} tone={DAY_COLOR_TONES[color]} label={t(`log.calendar.legend.${color}`)} />
      ))}
      <Row gap="xs" style={styles.lowLegend}>
        <Icon name="caret-down" size={12} color="low" />
        <Text variant="caption" color="textMuted">
          {t('log.calendar.legend.low')}
        </Text>
      </Row>
    </Row>
  );
}

/** The month of the selected day. The grid stays in place while `monthQuery` loads. */
export function MonthCard({ monthQuery, profile, daySelection, onOpenDay }) {
  // An import would evaluate the library and all of lodash at every start of the app.
  const { Calendar } = require('react-native-calendars');
  const month = getMonthRange(daySelection.day);
  const { summary, daySummaries } = monthQuery.currentData ?? {};
  const markings = listDays(month.firstDay, month.lastDay).map((day) => {
    const isFuture = day > daySelection.lastDay;
    const isSelected = day === daySelection.day;
    return [day, { isFuture, isSelected, summary: isFuture ? undefined : daySummaries?.get(day) }];
  });
  return (
    <Card style={styles.card}>
      <MonthPager month={month} summary={summary} profile={profile} daySelection={daySelection} />
      {monthQuery.error ? (
        <ErrorState error={monthQuery.error} onRetry={monthQuery.refetch} />
      ) : (
        <Calendar
          key={month.firstDay}
          current={month.firstDay}
          firstDay={MONDAY}
          hideExtraDays
          disableMonthChange
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
          markedDates={Object.fromEntries(markings)}
          onDayPress={({ dateString }) => onOpenDay(dateString)}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      )}
      <CalendarLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { gap: 0, marginBottom: 2 },
  weekday: { flex: 1 },
  lowLegend: { marginLeft: SPACING.xs },
});
