import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthCard } from './MonthCard';
import { loadMonthSummary } from '../../../domain/glucose/monthSummary';
import { getMonthRange } from '../../../domain/time';
import { formatDay } from '../../../locales/formatters';
import { useLogViewQuery } from '../../../store/logHooks';
import { SectionHeader } from '../../SectionHeader';
import { DayLog } from '../day/DayLog';

// How much of a tapped day's log is brought on screen below the month.
const DAY_PREVIEW_HEIGHT = 140;

export function CalendarView({ profile, daySelection, notice, ...dayLogProps }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const layoutRef = useRef({ viewportHeight: 0, monthBottom: 0 });
  const { targetLow, targetHigh } = profile;
  const { firstDay, lastDay } = getMonthRange(daySelection.day);
  const loadData = useCallback(
    (logSource) =>
      loadMonthSummary(logSource, { firstDay, lastDay, targetRange: { targetLow, targetHigh } }),
    [firstDay, lastDay, targetLow, targetHigh],
  );
  const monthQuery = useLogViewQuery(profile.id, loadData);
  const { readingCount, inRangeCount } =
    monthQuery.currentData?.daySummaries.get(daySelection.day) ?? {};

  function openDay(day) {
    daySelection.selectDay(day);
    const { monthBottom, viewportHeight } = layoutRef.current;
    const offset = monthBottom + DAY_PREVIEW_HEIGHT - viewportHeight;
    if (offset > 0) listRef.current.scrollToOffset({ offset });
  }

  function storeViewportHeight({ nativeEvent: { layout } }) {
    layoutRef.current.viewportHeight = layout.height;
  }

  function storeMonthBottom({ nativeEvent: { layout } }) {
    layoutRef.current.monthBottom = layout.y + layout.height;
  }

  return (
    <DayLog
      ref={listRef}
      profile={profile}
      day={daySelection.day}
      onLayout={storeViewportHeight}
      {...dayLogProps}
    >
      {notice}
      <View onLayout={storeMonthBottom}>
        <MonthCard
          monthQuery={monthQuery}
          profile={profile}
          daySelection={daySelection}
          onOpenDay={openDay}
        />
      </View>
      <SectionHeader
        title={formatDay(t, daySelection.day)}
        detail={readingCount > 0 && t('log.readingsInRange', { inRangeCount, count: readingCount })}
      />
    </DayLog>
  );
}
