import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { useToast } from '../../../components/toast';
import { isOwnProfile } from '../../../domain/profiles';
import { selectProfiles, selectUserId } from '../../../store/sessionSlice';

/** Tells a caregiver when a shared profile leaves their session, since its screens vanish with it. */
export function useAccessEndedToast() {
  const { showError } = useToast();
  const userId = useSelector(selectUserId);
  const profiles = useSelector(selectProfiles);
  const previousSessionRef = useRef({ userId, profiles });

  useEffect(() => {
    const previousSession = previousSessionRef.current;
    previousSessionRef.current = { userId, profiles };
    if (previousSession.userId !== userId) return;
    const removedProfile = previousSession.profiles.find(
      (profile) => !isOwnProfile(profile) && !profiles.some(({ id }) => id === profile.id),
    );
    if (removedProfile) {
      showError({ code: 'profile_access_ended', values: { name: removedProfile.name } });
    }
  }, [profiles, showError, userId]);
}
