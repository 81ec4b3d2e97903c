function markSynced(entry) {
  return { ...entry, syncState: 'synced' };
}

/** Returns the server's newest known version of every entry that a sync response mentions. */
export function collectServerVersions(uploadedEntries, { results, changes }) {
  const versionById = new Map();
  results.forEach((result, index) => {
    if (result.status === 'accepted') versionById.set(result.id, uploadedEntries[index]);
    if (result.status === 'superseded') versionById.set(result.id, result.entry);
  });
  for (const change of changes) versionById.set(change.id, change);
  return [...versionById.values()].map(markSynced);
}

export function markFailed(entry, syncErrorCode) {
  return { ...entry, syncState: 'failed', syncErrorCode };
}

export function markPending({ syncErrorCode, ...entry }) {
  return { ...entry, syncState: 'pending' };
}

export function collectRejectedEntries(uploadedEntries, { results }) {
  return results.flatMap((result, index) =>
    result.status === 'rejected' ? [markFailed(uploadedEntries[index], result.code)] : [],
  );
}

/** The newer `updatedAt` wins, and the server wins a tie. */
export function isSupersededBy(localEntry, serverEntry) {
  return localEntry.updatedAt <= serverEntry.updatedAt;
}
