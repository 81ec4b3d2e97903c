import { callEndpoint } from './callEndpoint';
import { updatePreferences } from './preferencesSlice';
import { updateSession } from './sessionThunks';
import { profilesApi } from '../api/profilesApi';

export function activateProfile(profileId) {
  return updatePreferences({ activeProfileId: profileId });
}

export function createProfile(fields) {
  return async (dispatch) => {
    const profile = await dispatch(callEndpoint(profilesApi.endpoints.createProfile, fields));
    await dispatch(
      updateSession(({ profiles }) => ({
        profiles: [...profiles.filter(({ id }) => id !== profile.id), profile],
      })),
    );
    await dispatch(activateProfile(profile.id));
  };
}
