const INVITATION_CODE_PATTERN = /[2-9A-Z]{5}-[2-9A-Z]{5}/;

export function isOwnProfile(profile) {
  return profile.accessRole === 'owner';
}

export function canEditLog(profile) {
  return isOwnProfile(profile) || profile.accessRole === 'editor';
}

/** Returns the display name of a present or past member, or undefined if they have none. */
export function findMemberName(profile, userId) {
  return profile.authors.find((author) => author.id === userId)?.displayName || undefined;
}

/** Returns who logged `entry`, or undefined if the profile was never shared or they have no name. */
export function findAuthorName(profile, entry) {
  if (profile.authors.length < 2) return undefined;
  return findMemberName(profile, entry.authorId);
}

/** Returns the completed years between two plain dates. */
export function computeAgeYears(birthDate, today) {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

/** Returns the code within a pasted invitation message, or else `text`, which the server normalises. */
export function extractInvitationCode(text) {
  return text.match(INVITATION_CODE_PATTERN)?.[0] ?? text.trim();
}
