import { isOwnProfile } from '../domain/profiles';

/** Returns `t` options that name the patient, or select a key's `_self` text for the user's own log. */
export function getProfileTextOptions(profile) {
  const isUserPatient = isOwnProfile(profile) && !profile.isGuardian;
  return { name: profile.name, context: isUserPatient ? 'self' : undefined };
}
