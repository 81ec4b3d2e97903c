// Any edit or delete is newer, including one that this phone has not downloaded yet.
export const IMPORTED_UPDATED_AT = new Date(0).toISOString();

/** Returns an `updatedAt` that supersedes the optional `previousVersion`, even if `nowMs` is earlier. */
export function createUpdatedAt(previousVersion, nowMs) {
  const earliestMs = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
