import { callEndpoint } from './callEndpoint';
import { updatePreferences } from './preferencesSlice';
import { selectUserId } from './sessionSlice';
import { updateCurrentUser, updateSession } from './sessionThunks';
import { syncAccount } from './syncThunks';
import { profilesApi } from '../api/profilesApi';
import { getLogPrefix } from '../storage/keys';

const { endpoints } = profilesApi;

function omitProfile(profiles, profileId) {
  return profiles.filter(({ id }) => id !== profileId);
}

function startSync() {
  // syncAccount records a failure in the store, and the automatic sync retries it.
  return (dispatch) => dispatch(syncAccount()).catch(() => {});
}

export function activateProfile(profileId) {
  return updatePreferences({ activeProfileId: profileId });
}

/** Adds the profile that `endpoint` returns to the session, and activates it. */
function addProfile(endpoint, body) {
  return async (dispatch) => {
    const profile = await dispatch(callEndpoint(endpoint, body));
    await dispatch(
      updateSession(({ profiles }) => ({
        profiles: [...omitProfile(profiles, profile.id), profile],
      })),
    );
    await dispatch(activateProfile(profile.id));
    return profile;
  };
}

export function createProfile(fields) {
  return addProfile(endpoints.createProfile, fields);
}

export function joinProfile(code) {
  return async (dispatch) => {
    const profile = await dispatch(addProfile(endpoints.redeemInvitation, { code }));
    dispatch(startSync());
    return profile;
  };
}

export function updateDisplayName(displayName) {
  return async (dispatch) => {
    await dispatch(updateCurrentUser({ displayName }));
    // Refreshes the name in each profile's `authors`.
    dispatch(startSync());
  };
}

export function updateProfile(profileId, changes) {
  return async (dispatch) => {
    const request = { profileId, body: changes };
    const updatedProfile = await dispatch(callEndpoint(endpoints.updateProfile, request));
    await dispatch(
      updateSession(({ profiles }) => ({
        profiles: profiles.map((profile) => (profile.id === profileId ? updatedProfile : profile)),
      })),
    );
  };
}

/** Removes a profile that the user deleted or left from this phone, unsynced entries included. */
export function removeLocalProfile(profileId) {
  return async (dispatch, getState, { storage, syncEngine }) => {
    const logPrefix = getLogPrefix(selectUserId(getState()), profileId);
    await dispatch(
      updateSession(({ profiles }) => ({ profiles: omitProfile(profiles, profileId) })),
    );
    // A download in flight would otherwise write its page after the removal.
    await syncEngine.runWithSyncCancelled(() => storage.removeByPrefix(logPrefix));
  };
}
