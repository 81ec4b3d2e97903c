import { useMemo, useState } from 'react';

import { useLogDays } from './useLogDays';

/** Returns the `daySelection` that the log's views share: `{ day, today, lastDay, selectDay }`. */
export function useDaySelection(profileId) {
  const { today, lastDay } = useLogDays(profileId);
  // Null follows today past midnight.
  const [selectedDay, setSelectedDay] = useState(null);
  return useMemo(
    () => ({
      day: selectedDay ?? today,
      today,
      lastDay,
      selectDay: (day) => setSelectedDay(day === today ? null : day),
    }),
    [selectedDay, today, lastDay],
  );
}
