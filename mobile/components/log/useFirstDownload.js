import { useSelector } from 'react-redux';

import { useSyncStatus } from '../../store/logHooks';
import { selectIsOnline, selectIsSyncing, selectSyncErrorCode } from '../../store/syncSlice';

/** Reports whether this phone's copy of the log is still partial, and why. */
export function useFirstDownload(profileId) {
  const { currentData: status, error } = useSyncStatus(profileId);
  const isSyncing = useSelector(selectIsSyncing);
  const isOnline = useSelector(selectIsOnline);
  const hasSyncFailed = useSelector(selectSyncErrorCode) !== null;
  const isPartial = status?.lastSyncedAt === null;
  const isRunning = isPartial && isSyncing && isOnline;
  return {
    isUnknown: !status && !error,
    isRunning,
    isInterrupted: isPartial && !isRunning && (hasSyncFailed || !isOnline),
  };
}
