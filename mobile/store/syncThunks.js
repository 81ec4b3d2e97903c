import { selectUserId } from './sessionSlice';
import { refreshSession } from './sessionThunks';
import { syncFinished, syncStarted } from './syncSlice';
import { SyncScheduler } from '../sync/syncScheduler';

/** Refreshes the account and its profiles, then syncs their logs. Rejects if a retry is due. */
export function syncAccount() {
  return async (dispatch, getState, { syncEngine }) => {
    const userId = selectUserId(getState());
    dispatch(syncStarted());
    try {
      // The stored profiles are enough to sync, so a failed refresh must not hold entries back.
      await dispatch(refreshSession()).finally(() => syncEngine.runSync());
      dispatch(syncFinished(null));
    } catch (error) {
      const hasSignedOut = selectUserId(getState()) !== userId;
      dispatch(syncFinished(hasSignedOut ? null : (error.code ?? 'unknown')));
      throw error;
    }
  };
}

/** Syncs now, after a save, on foreground, on reconnect and every minute. Returns the stopper. */
export function startAutomaticSync() {
  return (dispatch, getState, { logRepositories, services }) => {
    const scheduler = new SyncScheduler(() => dispatch(syncAccount()));
    const unsubscribers = [
      logRepositories.addChangeListener(({ isLocalChange }) => {
        if (isLocalChange) scheduler.requestSync();
      }),
      services.network.addConnectivityListener((isOnline) => {
        if (isOnline) scheduler.requestSync();
      }),
      services.appState.addForegroundListener((isForeground) => {
        if (isForeground) scheduler.startSchedule();
        else scheduler.stopSchedule();
      }),
    ];
    scheduler.startSchedule();
    return () => {
      scheduler.stopSchedule();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  };
}

/** Counts the account's entries that have not reached the server. */
export function countUnsyncedEntries() {
  return async (dispatch, getState, { logRepositories }) => {
    const { user, profiles } = getState().session;
    const entryLists = await Promise.all(
      profiles
        .map((profile) => logRepositories.getRepository(user.id, profile.id))
        .flatMap((log) => [log.listQueuedEntries('pending'), log.listQueuedEntries('failed')]),
    );
    return entryLists.flat().length;
  };
}
