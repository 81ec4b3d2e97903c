import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatAge } from '../../locales/formatters';
import { MAX_COUNTED_PENDING_ENTRIES, useSyncStatus } from '../../store/logHooks';
import { selectIsOnline, selectIsSyncing, selectSyncErrorCode } from '../../store/syncSlice';
import { useNow } from '../useNow';

/** Returns a short phrase such as "all synced" or "3 waiting to sync"; empty while it loads. */
export function useSyncSummary(profileId) {
  const { t } = useTranslation();
  const now = useNow();
  const status = useSyncStatus(profileId).currentData;
  const isSyncing = useSelector(selectIsSyncing);
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector(selectSyncErrorCode);

  if (!status) return '';
  const { failedEntries, lastSyncedAt, pendingCount } = status;
  if (failedEntries.length > 0) return t('sync.summary.failed', { count: failedEntries.length });
  if (pendingCount === MAX_COUNTED_PENDING_ENTRIES) return t('sync.summary.manyPending');
  if (pendingCount > 0) return t('sync.summary.pending', { count: pendingCount });
  if (!lastSyncedAt) return t(isSyncing ? 'sync.summary.syncing' : 'sync.summary.neverSynced');
  if (isOnline && !errorCode) return t('sync.summary.synced');
  return t('sync.summary.lastSynced', { age: formatAge(t, lastSyncedAt, now) });
}
