import { Mutex } from 'async-mutex';

import { syncLog } from './syncLog';
import { SESSION_KEY } from '../storage/keys';

/** Syncs the signed-in account's profiles, one run at a time, for the app and the background task. */
export class SyncEngine {
  constructor({ apiClient, clock, logRepositories, storage }) {
    this.apiClient = apiClient;
    this.clock = clock;
    this.logRepositories = logRepositories;
    this.storage = storage;
    this.mutex = new Mutex();
    this.abortController = new AbortController();
    this.queuedRun = null;
  }

  /** Resolves when a run that started after this call has finished. Waiting calls share a run. */
  runSync() {
    const { signal } = this.abortController;
    this.queuedRun ??= this.mutex.runExclusive(() => {
      this.queuedRun = null;
      return this.syncProfiles(signal);
    });
    return this.queuedRun;
  }

  /** Cancels the running sync, and starts no other until `runTask` has finished. */
  runWithSyncCancelled(runTask) {
    this.abortController.abort();
    this.abortController = new AbortController();
    return this.mutex.runExclusive(runTask);
  }

  async syncProfiles(signal) {
    const session = await this.storage.readValue(SESSION_KEY);
    if (!session) return;
    const { apiClient, clock } = this;
    // One profile's failure must not hold back the others.
    const outcomes = await Promise.allSettled(
      session.profiles.map(({ id: profileId }) => {
        const repository = this.logRepositories.getRepository(session.user.id, profileId);
        return syncLog({ apiClient, clock, repository, profileId, signal });
      }),
    );
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  }
}
