import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../../constants/theme';
import { formatDay, formatTimeInRange } from '../../../locales/formatters';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { useTheme } from '../../ThemeProvider';
import { Touchable } from '../../Touchable';

export const DAY_COLOR_TONES = { green: 'inRange', amber: 'high', red: 'low', grey: 'neutral' };
const MAX_FONT_SCALE = 1.15;
const CELL_MARGIN = 2;

function formatCellLabel(t, day, summary) {
  const parts = [
    formatDay(t, day, 'dayAndMonth'),
    summary?.readingCount === 0 && t('log.calendar.noReadings'),
    summary?.readingCount > 0 &&
      t('log.percentInRange', { percent: formatTimeInRange(summary.inRangePercent) }),
    summary?.lowCount > 0 && t('log.lowCount', { count: summary.lowCount }),
  ];
  return parts.filter(Boolean).join(t('log.calendar.separator'));
}

/** Calendar's `dayComponent`. `marking.summary` is undefined for a future day and while loading. */
export function DayCell({ date, marking: { summary, isSelected, isFuture }, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = DAY_COLOR_TONES[summary?.color ?? 'grey'];
  const backgroundColor = isFuture ? colors.surface : colors[`${tone}Tint`];
  const borderColor = isSelected ? colors.primary : backgroundColor;
  return (
    <Touchable
      aria-label={formatCellLabel(t, date.dateString, summary)}
      aria-selected={isSelected}
      disabled={isFuture}
      hitSlop={CELL_MARGIN}
      onPress={() => onPress(date)}
      style={[styles.cell, { backgroundColor, borderColor }]}
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.dayNumber}>
        {date.day}
      </Text>
      <Text
        variant="small"
        color={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.percent}
      >
        {summary ? formatTimeInRange(summary.inRangePercent) : ' '}
      </Text>
      {summary?.lowCount > 0 && (
        <View style={styles.lowMarker}>
          <Icon name="caret-down" size={10} color="low" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    margin: CELL_MARGIN,
    borderWidth: 2,
    borderRadius: RADIUS.badge,
  },
  dayNumber: { lineHeight: 19, marginTop: 2 },
  // The negative margin keeps "100%" on one line on a narrow phone.
  percent: { marginHorizontal: -6 },
  lowMarker: { position: 'absolute', top: -1, right: 0 },
});
