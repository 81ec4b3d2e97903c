import { useCallback } from 'react';

import { loadLogEnd, resolveLogDays } from '../../domain/glucose/logDays';
import { getLocalDay } from '../../domain/time';
import { useLogViewQuery } from '../../store/logHooks';
import { useNow } from '../useNow';

/** Returns the patient's `today` and the log's `lastDay`; both are the viewer's until loaded. */
export function useLogDays(profileId) {
  const now = useNow();
  const viewerDay = getLocalDay(now);
  const loadData = useCallback((logSource) => loadLogEnd(logSource, viewerDay), [viewerDay]);
  return resolveLogDays(useLogViewQuery(profileId, loadData).currentData, now);
}
