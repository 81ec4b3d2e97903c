import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { syncFoods } from './foodSyncThunks';
import { selectIsSyncing } from '../syncSlice';

/** Syncs foods whenever the log syncs: at start, on foreground, on reconnect and every minute. */
export function useFoodSync() {
  const dispatch = useDispatch();
  const isLogSyncing = useSelector(selectIsSyncing);
  useEffect(() => {
    // A failed run is repeated with the log's next sync.
    if (isLogSyncing) dispatch(syncFoods()).catch(() => {});
  }, [dispatch, isLogSyncing]);
}
