import { updateDisplayName, updateProfile } from './profileThunks';
import { selectProfiles, selectUser } from './sessionSlice';
import { invalidateFeeds } from '../api/communityApi';
import { isOwnProfile } from '../domain/profiles';

/** Saves the user's display name, and `tag` on each profile that they own. */
export function updateCommunityIdentity({ displayName, tag }) {
  return async (dispatch, getState) => {
    for (const profile of selectProfiles(getState()).filter(isOwnProfile)) {
      if (profile.communityTag !== tag)
        await dispatch(updateProfile(profile.id, { communityTag: tag }));
    }
    if (displayName !== selectUser(getState()).displayName)
      await dispatch(updateDisplayName(displayName));
    dispatch(invalidateFeeds());
  };
}
