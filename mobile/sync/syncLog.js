export const MAX_BATCH_SIZE = 1000;
const SYNC_TIMEOUT_MS = 60_000;
const RETRYABLE_STATUSES = [401, 408, 429];

function isRefusal({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

function omitSyncState({ syncState, ...entry }) {
  return entry;
}

/** Exchanges one batch, and returns whether another exchange is needed. */
async function syncBatch({ apiClient, clock, repository, profileId, signal }) {
  const { cursor } = await repository.readSyncPosition();
  const pendingEntries = await repository.listQueuedEntries('pending', MAX_BATCH_SIZE);
  /** @type {import('../api/schema').components['schemas']['SyncRequest']} */
  const body = { profileId, cursor, entries: pendingEntries.map(omitSyncState) };
  try {
    const request = { path: '/sync', method: 'POST', body, signal, timeoutMs: SYNC_TIMEOUT_MS };
    const response = await apiClient.sendRequest(request);
    await clock.applyServerTime(response.serverTime);
    await repository.applySyncResponse(body, response);
    return response.hasMore || pendingEntries.length === MAX_BATCH_SIZE;
  } catch (error) {
    if (error.code === 'profile_not_found') {
      await repository.removeSyncedData();
      return false;
    }
    if (!isRefusal(error) || pendingEntries.length === 0) throw error;
    await repository.markEntriesFailed(pendingEntries, error.code);
    return true;
  }
}

/** Uploads one profile's pending entries and downloads its changes. Throws if a retry is due. */
export async function syncLog(options) {
  let hasMore = true;
  while (hasMore) hasMore = await syncBatch(options);
}
