export const PREFERENCES_KEY = 'preferences';
export const SESSION_KEY = 'session';
export const CLOCK_OFFSET_KEY = 'clockOffsetMs';

export function getAccountPrefix(userId) {
  return `account:${userId}:`;
}

export function getLogPrefix(userId, profileId) {
  return `${getAccountPrefix(userId)}log:${profileId}:`;
}

/** Keys with this prefix are removed at sign-out. */
export function getCachePrefix(userId) {
  return `${getAccountPrefix(userId)}cache:`;
}

export function getDocumentKey(userId, { name, keepAfterSignOut }) {
  const prefix = keepAfterSignOut ? `${getAccountPrefix(userId)}document:` : getCachePrefix(userId);
  return prefix + name;
}
