const SYNC_INTERVAL_MS = 60_000;
const INITIAL_RETRY_DELAY_MS = 2000;

/** Repeats `runSync` every minute while started, and sooner, with backoff, after a failure. */
export class SyncScheduler {
  constructor(runSync) {
    this.runSync = runSync;
    this.isStarted = false;
    this.isRunning = false;
    this.isRequested = false;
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

  /** Requests during a run share one further run, so that they do not pile up on a slow network. */
  async requestSync() {
    this.isRequested = true;
    if (this.isRunning) return;
    this.isRunning = true;
    while (this.isRequested) {
      this.isRequested = false;
      try {
        await this.runSync();
        this.failureCount = 0;
      } catch {
        this.failureCount += 1;
      }
    }
    this.isRunning = false;
    clearTimeout(this.timeoutId);
    if (this.isStarted) this.timeoutId = setTimeout(() => this.requestSync(), this.getDelayMs());
  }

  getDelayMs() {
    if (this.failureCount === 0) return SYNC_INTERVAL_MS;
    return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), SYNC_INTERVAL_MS);
  }
}
