import { Mutex } from 'async-mutex';

import { DayStore } from './dayStore';
import { getLogPrefix } from './keys';
import { LogWriter } from './logWriter';
import { ShardedMap } from './shardedMap';
import { collectRejectedEntries, collectServerVersions, markFailed } from './syncResolution';
import { compareEntryTimes, isSensorReading } from '../domain/entries';
import { AppError } from '../domain/errors';
import { addDays, getEntryClockMs, listDays } from '../domain/time';
import { createUpdatedAt, IMPORTED_UPDATED_AT } from '../domain/versions';

const INITIAL_SYNC_POSITION = { cursor: 0, lastSyncedAt: null };

/** One account's copy of one profile's log. */
export class LogRepository {
  constructor({ storage, clock, userId, profileId, onChange }) {
    const prefix = getLogPrefix(userId, profileId);
    this.storage = storage;
    this.clock = clock;
    this.userId = userId;
    this.onChange = onChange;
    this.days = new DayStore(storage, prefix);
    this.queue = new ShardedMap(storage, `${prefix}queue:`);
    this.writer = new LogWriter(this.days, this.queue);
    this.syncPositionKey = `${prefix}syncPosition`;
    this.mutex = new Mutex();
    this.needsReplay = true;
    this.localChangeCount = 0;
  }

  /** Returns the undeleted entries from `firstDay` to `lastDay`, by day and then oldest first. */
  listEntries(firstDay, lastDay) {
    return this.runRead(() => this.readUndeletedEntries(listDays(firstDay, lastDay)));
  }

  /** Returns the days that have entries or tombstones, oldest first. */
  listStoredDays() {
    return this.runRead(() => this.days.listStoredDays());
  }

  /** Returns the newest matching entry, or null. It reads backwards one day at a time. */
  findLatestEntry(isMatch) {
    return this.runRead(async () => {
      for (const day of (await this.days.listStoredDays()).reverse()) {
        const matches = (await this.readUndeletedEntries([day])).filter(isMatch);
        if (matches.length === 0) continue;
        // After travelling west, a newer entry can be on the previous local day.
        const previousEntries = await this.readUndeletedEntries([addDays(day, -1)]);
        return [...previousEntries.filter(isMatch), ...matches].sort(compareEntryTimes).at(-1);
      }
      return null;
    });
  }

  /** Returns a map from id to entry or tombstone that covers the ids and days of `entries`. */
  findStoredVersions(entries) {
    return this.runRead(() => this.days.findStoredVersions(entries));
  }

  /** Returns up to `maxCount` queued entries and tombstones in `syncState` pending or failed. */
  listQueuedEntries(syncState, maxCount) {
    // Reads no day, so that an unreadable one cannot block sign-out.
    return this.mutex.runExclusive(() => this.writer.listQueuedEntries(syncState, maxCount));
  }

  /** Returns `{ cursor, lastSyncedAt }`. `lastSyncedAt` is null until a download has completed. */
  async readSyncPosition() {
    return (await this.storage.readValue(this.syncPositionKey)) ?? INITIAL_SYNC_POSITION;
  }

  /** Saves new entries, each with its `id`. Repeating the call after a failure adds no duplicate. */
  addEntries(entries) {
    return this.changeEntries(entries, (entry, storedEntry) => ({
      ...entry,
      authorId: this.userId,
      deleted: false,
      updatedAt: this.createUpdatedAt(storedEntry),
    }));
  }

  /**
   * Saves and returns those of `entries` whose id is not stored, as an entry or as a tombstone.
   * The optional `onProgress` receives fractions from 0 to 1.
   */
  importEntries(entries, onProgress) {
    const importedFields = {
      authorId: this.userId,
      deleted: false,
      updatedAt: IMPORTED_UPDATED_AT,
    };
    const buildVersion = (entry, stored) => (stored ? null : { ...entry, ...importedFields });
    return this.changeEntriesInBulk(entries, buildVersion, onProgress);
  }

  /** Deletes and returns those of `entries` that have not been edited after `maxUpdatedAt`. */
  deleteUneditedEntries(entries, { maxUpdatedAt = IMPORTED_UPDATED_AT, onProgress }) {
    const buildVersion = (_, stored) =>
      stored?.updatedAt <= maxUpdatedAt ? this.buildDeletionVersion(stored, true) : null;
    return this.changeEntriesInBulk(entries, buildVersion, onProgress);
  }

  /**
   * restoreEntries that takes the fields of `entries`: a tombstone holds a wrong instant after an
   * import with the wrong time zone, and another day's value after one with the wrong date order.
   */
  restoreImportedEntries(entries, onProgress) {
    const buildVersion = (entry, stored) => {
      const version = this.buildDeletionVersion(stored, false);
      if (!version || getEntryClockMs(entry) !== getEntryClockMs(stored)) return version;
      return { ...entry, authorId: version.authorId, deleted: false, updatedAt: version.updatedAt };
    };
    return this.changeEntriesInBulk(entries, buildVersion, onProgress);
  }

  /** Applies `changes` to the stored version of `entry`. An undefined value removes its field. */
  async updateEntry(entry, changes) {
    const [updatedEntry] = await this.changeEntries([entry], (_, storedEntry) => {
      if (!storedEntry || storedEntry.deleted) {
        throw new AppError('entry_deleted', `Entry ${entry.id} has been deleted`);
      }
      if (isSensorReading(storedEntry) && changes.time && changes.time !== storedEntry.time) {
        throw new AppError('sensor_time_fixed', `time of sensor reading ${entry.id} is immutable`);
      }
      return { ...storedEntry, ...changes, updatedAt: this.createUpdatedAt(storedEntry) };
    });
    return updatedEntry;
  }

  deleteEntries(entries) {
    return this.changeEntriesInBulk(entries, (_, stored) =>
      this.buildDeletionVersion(stored, true),
    );
  }

  restoreEntries(entries) {
    return this.changeEntriesInBulk(entries, (_, stored) =>
      this.buildDeletionVersion(stored, false),
    );
  }

  retryFailedEntries(entries) {
    return this.changeEntries(entries, (_, storedEntry) =>
      storedEntry?.syncState === 'failed' ? storedEntry : null,
    );
  }

  /** Drops a refused change. The download restarts, to bring back the server's version if any. */
  discardFailedEntry(entry) {
    return this.runWrite({ isLocalChange: true }, async () => {
      const [queuedEntry] = await this.queue.readValues([entry.id]);
      if (queuedEntry?.syncState !== 'failed') return;
      await this.storage.removeKeys([this.syncPositionKey]);
      await this.days.removeEntries([queuedEntry]);
      await this.queue.removeValues([entry.id]);
    });
  }

  /** Applies the `response` of POST /sync. The cursor is written after the changes it covers. */
  applySyncResponse(request, response) {
    const serverEntries = collectServerVersions(request.entries, response);
    const hasEntryChanges = request.entries.length + serverEntries.length > 0;
    return this.runWrite({ hasEntryChanges }, async () => {
      const dayError = await this.writer.storeServerEntries(serverEntries);
      await this.writer.storeFailures(collectRejectedEntries(request.entries, response));
      if (dayError) throw dayError;
      const position = await this.readSyncPosition();
      const wasCursorReset = position.cursor !== request.cursor;
      if (wasCursorReset) return;
      await this.storage.writeValue(this.syncPositionKey, {
        cursor: response.cursor,
        lastSyncedAt: response.hasMore ? position.lastSyncedAt : new Date().toISOString(),
      });
    });
  }

  /** Ends a sync. Dequeuing rewrites the whole queue, so it is not done for each response. */
  async dequeueSyncedEntries() {
    await this.mutex.runExclusive(() => this.replayQueue());
    this.onChange({ isLocalChange: false, hasEntryChanges: false });
  }

  markEntriesFailed(entries, syncErrorCode) {
    const failedEntries = entries.map((entry) => markFailed(entry, syncErrorCode));
    return this.runWrite({}, () => this.writer.storeFailures(failedEntries));
  }

  /** Removes everything but the queue. The cursor goes first, so that it never covers a gap. */
  async removeSyncedData() {
    await this.mutex.runExclusive(async () => {
      this.needsReplay = true;
      await this.storage.removeKeys([this.syncPositionKey]);
      await this.days.removeAll();
    });
  }

  // The remaining methods are internal, and run while the mutex is held or take it.

  runRead(readData) {
    return this.mutex.runExclusive(async () => {
      if (this.needsReplay) await this.replayQueue();
      return readData();
    });
  }

  async runWrite({ isLocalChange = false, hasEntryChanges = true }, writeData) {
    const result = await this.runRead(async () => {
      const wasReplayIncomplete = this.needsReplay;
      // Stays set if writeData throws part-way.
      this.needsReplay = true;
      const writeResult = await writeData();
      this.needsReplay = wasReplayIncomplete;
      return writeResult;
    });
    if (isLocalChange) this.localChangeCount += 1;
    this.onChange({ isLocalChange, hasEntryChanges });
    return result;
  }

  async replayQueue() {
    this.needsReplay = !(await this.writer.replayQueue());
  }

  async readUndeletedEntries(days) {
    const entriesByDay = await this.days.readDays(days);
    return [].concat(...entriesByDay.values()).filter((entry) => !entry.deleted);
  }

  createUpdatedAt(previousVersion) {
    return createUpdatedAt(previousVersion, this.clock.getServerTimeMs());
  }

  buildDeletionVersion(storedEntry, deleted) {
    if (!storedEntry || storedEntry.deleted === deleted) return null;
    return { ...storedEntry, deleted, updatedAt: this.createUpdatedAt(storedEntry) };
  }

  changeEntries(entries, buildVersion) {
    return this.runWrite({ isLocalChange: true }, () =>
      this.writer.changeEntries(entries, buildVersion),
    );
  }

  changeEntriesInBulk(entries, buildVersion, onProgress) {
    return this.runWrite({ isLocalChange: true }, () =>
      this.writer.changeEntriesInBulk(entries, buildVersion, onProgress),
    );
  }
}
