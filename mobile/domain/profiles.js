export function canEditLog(profile) {
  return profile.accessRole === 'owner' || profile.accessRole === 'editor';
}

/** Returns who logged `entry`, or undefined if the profile was never shared or they have no name. */
export function findAuthorName(profile, entry) {
  if (profile.authors.length < 2) return undefined;
  return profile.authors.find((author) => author.id === entry.authorId)?.displayName || undefined;
}
