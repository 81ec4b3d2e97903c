import { useCallback } from 'react';

import { useFirstDownload } from '../../components/log/useFirstDownload';
import { useLogDays } from '../../components/log/useLogDays';
import { loadHomeSummary } from '../../domain/glucose/homeSummary';
import { useLogViewQuery } from '../../store/logHooks';

/** Queries Home's data. It stays loading during the first download, which brings old entries first. */
export function useHomeSummary({ id: profileId, targetLow, targetHigh }) {
  const { today, lastDay } = useLogDays(profileId);
  const firstDownload = useFirstDownload(profileId);
  const isDeferred = firstDownload.isUnknown || firstDownload.isRunning;
  const loadData = useCallback(
    async (repository) => {
      if (isDeferred) return undefined;
      return loadHomeSummary(repository, {
        today,
        lastDay,
        targetRange: { targetLow, targetHigh },
      });
    },
    [isDeferred, today, lastDay, targetLow, targetHigh],
  );
  return useLogViewQuery(profileId, loadData);
}
