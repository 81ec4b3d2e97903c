import { splitByDays, splitIntoBatches } from '../domain/batches';

export const MAX_BATCH_SIZE = 1000;
const SYNC_TIMEOUT_MS = 60_000;
const RETRYABLE_STATUSES = [401, 408, 429];

function isAccessLost({ code }) {
  return code === 'profile_not_found';
}

function isRefusal({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

function omitSyncState({ syncState, ...entry }) {
  return entry;
}

/** Exchanges one batch, and returns whether the server may have more changes. */
async function syncBatch({ apiClient, clock, repository, profileId, signal }, pendingEntries) {
  const { cursor } = await repository.readSyncPosition();
  /** @type {import('../api/schema').components['schemas']['SyncRequest']} */
  const body = { profileId, cursor, entries: pendingEntries.map(omitSyncState) };
  try {
    const request = { path: '/sync', method: 'POST', body, signal, timeoutMs: SYNC_TIMEOUT_MS };
    const response = await apiClient.sendRequest(request);
    await clock.applyServerTime(response.serverTime);
    await repository.applySyncResponse(body, response);
    return response.hasMore;
  } catch (error) {
    if (isAccessLost(error) || !isRefusal(error) || pendingEntries.length === 0) throw error;
    await repository.markEntriesFailed(pendingEntries, error.code);
    return true;
  }
}

/** Returns whether it finished. A local change ends it early, so as not to wait behind a backlog. */
async function syncBatches(options) {
  const { repository } = options;
  const { localChangeCount } = repository;
  // In the queue's own order, each batch of a large import would rewrite all of its days.
  const pendingEntries = splitByDays(await repository.listQueuedEntries('pending')).flat();
  // Newest first, because caregivers are waiting for today's entries.
  const batches = splitIntoBatches(pendingEntries.reverse(), MAX_BATCH_SIZE);
  try {
    while (repository.localChangeCount === localChangeCount) {
      const hasMore = await syncBatch(options, batches.shift() ?? []);
      if (!hasMore && batches.length === 0) return true;
    }
    return false;
  } finally {
    await repository.dequeueSyncedEntries();
  }
}

/** Uploads one profile's pending entries and downloads its changes. Throws if a retry is due. */
export async function syncLog(options) {
  try {
    let isFinished = false;
    while (!isFinished) isFinished = await syncBatches(options);
  } catch (error) {
    if (!isAccessLost(error)) throw error;
    await options.repository.removeSyncedData();
  }
}
