import { callEndpoint } from './callEndpoint';
import { preferencesChanged, updatePreferences } from './preferencesSlice';
import { selectUser, selectUserId, sessionChanged, sessionEnded } from './sessionSlice';
import { accountsApi } from '../api/accountsApi';
import { baseApi } from '../api/baseApi';
import { profilesApi } from '../api/profilesApi';
import { getAccountPrefix, getCachePrefix, PREFERENCES_KEY, SESSION_KEY } from '../storage/keys';
import { openDataLayer } from '../sync/dataLayer';

export function loadStoredState() {
  return async (dispatch, getState, { storage, clock }) => {
    await openDataLayer({ storage, clock });
    const [preferences, session] = await storage.readValues([PREFERENCES_KEY, SESSION_KEY]);
    dispatch(preferencesChanged(preferences));
    dispatch(sessionChanged(session));
  };
}

/**
 * Stores `await computeChanges(session)`. For each profile that it drops, it removes the log and the
 * cache documents whose name ends in `:<profileId>`.
 * Updates are serialised, so that a slow refresh cannot undo a later change.
 */
export function updateSession(computeChanges) {
  return (dispatch, getState, { logRepositories, sessionMutex, storage }) =>
    sessionMutex.runExclusive(async () => {
      const { session } = getState();
      const newSession = { ...session, ...(await computeChanges(session)) };
      if (!newSession.user || JSON.stringify(newSession) === JSON.stringify(session)) return;
      const keptIds = newSession.profiles.map(({ id }) => id);
      for (const profile of session.profiles.filter(({ id }) => !keptIds.includes(id))) {
        await logRepositories.getRepository(session.user.id, profile.id).removeSyncedData();
        const cacheKeys = await storage.listKeys(getCachePrefix(session.user.id));
        await storage.removeKeys(cacheKeys.filter((key) => key.endsWith(`:${profile.id}`)));
      }
      await storage.writeValue(SESSION_KEY, newSession);
      dispatch(sessionChanged(newSession));
    });
}

function fetchSession() {
  return async (dispatch) => {
    const [user, profiles, appConfig] = await Promise.all([
      dispatch(callEndpoint(accountsApi.endpoints.getCurrentUser)),
      dispatch(callEndpoint(profilesApi.endpoints.listProfiles)),
      dispatch(callEndpoint(accountsApi.endpoints.getAppConfig)),
    ]);
    return { user, profiles, appConfig };
  };
}

/** Also erases an account that was deleted on another phone. */
export function refreshSession() {
  return async (dispatch) => {
    try {
      await dispatch(updateSession(({ user }) => (user ? dispatch(fetchSession()) : {})));
    } catch (error) {
      if (error.code !== 'account_deleted') throw error;
      await dispatch(eraseLocalAccount());
    }
  };
}

export function updateCurrentUser(changes) {
  return async (dispatch) => {
    const user = await dispatch(callEndpoint(accountsApi.endpoints.updateCurrentUser, changes));
    await dispatch(updateSession((session) => (session.user?.id === user.id ? { user } : {})));
  };
}

/** Ends the session. Unsynced entries stay on the phone, under this account's keys. */
export function signOut() {
  return async (dispatch, getState, extra) => {
    const { apiClient, logRepositories, services, sessionMutex, storage, syncEngine } = extra;
    // A refresh in flight holds sessionMutex until its requests end.
    for (const query of dispatch(baseApi.util.getRunningQueriesThunk())) query.abort();
    await sessionMutex.runExclusive(() =>
      syncEngine.runWithSyncCancelled(async () => {
        const { user, profiles } = getState().session;
        if (!user) return;
        for (const profile of profiles) {
          await logRepositories.getRepository(user.id, profile.id).removeSyncedData();
        }
        await storage.removeByPrefix(getCachePrefix(user.id));
        await apiClient.revokeTokens();
        await storage.removeKeys([SESSION_KEY]);
        dispatch(sessionEnded());
        dispatch(baseApi.util.resetApiState());
      }),
    );
    await services.images.clearCaches();
  };
}

/** Signs out, and removes what sign-out keeps: unsynced entries and documents. */
function eraseLocalAccount() {
  return async (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState());
    await dispatch(signOut());
    await storage.removeByPrefix(getAccountPrefix(userId));
    await dispatch(updatePreferences({ activeProfileId: null }));
  };
}

export function deleteAccount() {
  return async (dispatch) => {
    try {
      await dispatch(callEndpoint(accountsApi.endpoints.deleteCurrentUser));
    } catch (error) {
      // The response to an earlier, successful request may have been lost.
      if (error.code !== 'account_deleted') throw error;
    }
    await dispatch(eraseLocalAccount());
  };
}

export function signIn({ phone, code }) {
  return async (dispatch, getState, { tokenRepository }) => {
    const { tokens, user } = await dispatch(
      callEndpoint(accountsApi.endpoints.verifySignInCode, { phone, code }),
    );
    const expiredUser = selectUser(getState());
    if (expiredUser && expiredUser.id !== user.id) await dispatch(signOut());
    await tokenRepository.writeTokens(tokens);
    await dispatch(updateSession(() => dispatch(fetchSession())));
  };
}
