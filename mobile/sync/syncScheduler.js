const SYNC_INTERVAL_MS = 60_000;
const INITIAL_RETRY_DELAY_MS = 2000;

/** Repeats `runSync` every minute while started, and sooner, with backoff, after a failure. */
export class SyncScheduler {
  constructor(runSync) {
    this.runSync = runSync;
    this.isStarted = false;
    this.failureCount = 0;
    this.timeoutId = null;
  }

  startSchedule() {
    this.isStarted = true;
    this.requestSync();
  }

  stopSchedule() {
    this.isStarted = false;
    clearTimeout(this.timeoutId);
  }

  async requestSync() {
    try {
      await this.runSync();
      this.failureCount = 0;
    } catch {
      this.failureCount += 1;
    }
    clearTimeout(this.timeoutId);
    if (this.isStarted) this.timeoutId = setTimeout(() => this.requestSync(), this.getDelayMs());
  }

  getDelayMs() {
    if (this.failureCount === 0) return SYNC_INTERVAL_MS;
    return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), SYNC_INTERVAL_MS);
  }
}
