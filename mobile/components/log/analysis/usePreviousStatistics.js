import { useCallback } from 'react';

import { loadPreviousStatistics } from '../../../domain/glucose/analysis';
import { EMPTY_STATISTICS } from '../../../domain/glucose/statistics';
import { useLogViewQuery } from '../../../store/logHooks';

/** Returns the previous period's statistics, empty until loaded, so Analysis need not wait for them. */
export function usePreviousStatistics(
  { id: profileId, targetLow, targetHigh },
  firstDay,
  dayCount,
) {
  const loadData = useCallback(
    (logSource) =>
      loadPreviousStatistics(logSource, {
        firstDay,
        dayCount,
        targetRange: { targetLow, targetHigh },
      }),
    [firstDay, dayCount, targetLow, targetHigh],
  );
  return useLogViewQuery(profileId, loadData).currentData ?? EMPTY_STATISTICS;
}
