import { Mutex } from 'async-mutex';

import { DayStore } from './dayStore';
import { getLogPrefix } from './keys';
import { ShardedMap } from './shardedMap';
import {
  collectRejectedEntries,
  collectServerVersions,
  isSupersededBy,
  markFailed,
  markPending,
} from './syncResolution';
import { compareEntryTimes, isSensorReading } from '../domain/entries';
import { AppError } from '../domain/errors';
import { addDays, listDays } from '../domain/time';

const INITIAL_SYNC_POSITION = { cursor: 0, lastSyncedAt: null };

const getIds = (entries) => entries.map(({ id }) => id);

/**
 * One account's copy of one profile's log. A local change is written to the queue and then to its
 * day, so replaying the queue completes any change that was interrupted.
 */
export class LogRepository {
  constructor({ storage, clock, userId, profileId, onChange }) {
    const prefix = getLogPrefix(userId, profileId);
    this.storage = storage;
    this.clock = clock;
    this.userId = userId;
    this.onChange = onChange;
    this.days = new DayStore(storage, prefix);
    this.queue = new ShardedMap(storage, `${prefix}queue:`);
    this.syncPositionKey = `${prefix}syncPosition`;
    this.mutex = new Mutex();
    this.needsReplay = true;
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

  /** Returns up to `maxCount` queued entries and tombstones in `syncState` pending or failed. */
  listQueuedEntries(syncState, maxCount) {
    return this.runRead(() =>
      this.queue.findValues((entry) => entry.syncState === syncState, maxCount),
    );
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
    return this.setDeleted(entries, true);
  }

  restoreEntries(entries) {
    return this.setDeleted(entries, false);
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
      await this.storeServerEntries(serverEntries);
      await this.storeFailures(collectRejectedEntries(request.entries, response));
      const position = await this.readSyncPosition();
      const wasCursorReset = position.cursor !== request.cursor;
      if (wasCursorReset) return;
      await this.storage.writeValue(this.syncPositionKey, {
        cursor: response.cursor,
        lastSyncedAt: response.hasMore ? position.lastSyncedAt : new Date().toISOString(),
      });
    });
  }

  markEntriesFailed(entries, syncErrorCode) {
    const failedEntries = entries.map((entry) => markFailed(entry, syncErrorCode));
    return this.runWrite({}, () => this.storeFailures(failedEntries));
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
      // Stays set if writeData throws part-way.
      this.needsReplay = true;
      const writeResult = await writeData();
      this.needsReplay = false;
      return writeResult;
    });
    this.onChange({ isLocalChange, hasEntryChanges });
    return result;
  }

  async readUndeletedEntries(days) {
    const entriesByDay = await this.days.readDays(days);
    return [].concat(...entriesByDay.values()).filter((entry) => !entry.deleted);
  }

  createUpdatedAt(previousVersion) {
    const earliestMs = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : 0;
    return new Date(Math.max(this.clock.getServerTimeMs(), earliestMs)).toISOString();
  }

  setDeleted(entries, deleted) {
    return this.changeEntries(entries, (_, storedEntry) => {
      if (!storedEntry || storedEntry.deleted === deleted) return null;
      return { ...storedEntry, deleted, updatedAt: this.createUpdatedAt(storedEntry) };
    });
  }

  /** Queues and returns `buildVersion(entry, storedEntry)` for each entry; null skips the entry. */
  changeEntries(entries, buildVersion) {
    return this.runWrite({ isLocalChange: true }, async () => {
      const storedVersions = await this.days.findStoredVersions(entries);
      const versions = entries
        .map((entry) => buildVersion(entry, storedVersions.get(entry.id)))
        .filter(Boolean)
        .map(markPending);
      await this.enqueueEntries(versions, storedVersions);
      return versions;
    });
  }

  async enqueueEntries(entries, storedVersions) {
    // Preparing reads the target days first, so an unreadable day leaves nothing in the queue.
    const dayWrites = await this.days.prepareWrites(entries, storedVersions);
    await this.queue.writeValues(entries.map((entry) => [entry.id, entry]));
    await this.days.commitWrites(dayWrites);
  }

  async storeServerEntries(serverEntries) {
    const queuedEntries = await this.queue.readValues(getIds(serverEntries));
    const winningEntries = serverEntries.filter(
      (entry, index) => !queuedEntries[index] || isSupersededBy(queuedEntries[index], entry),
    );
    const storedVersions = await this.days.findStoredVersions(winningEntries);
    await this.days.commitWrites(await this.days.prepareWrites(winningEntries, storedVersions));
    const queuedIds = new Set(getIds(queuedEntries.filter(Boolean)));
    await this.queue.removeValues(getIds(winningEntries).filter((id) => queuedIds.has(id)));
  }

  async storeFailures(failedEntries) {
    const queuedEntries = await this.queue.readValues(getIds(failedEntries));
    // An entry that was edited during its upload stays pending.
    const uneditedEntries = failedEntries.filter(
      (entry, index) => queuedEntries[index]?.updatedAt === entry.updatedAt,
    );
    await this.enqueueEntries(uneditedEntries, await this.days.findStoredVersions(uneditedEntries));
  }

  async replayQueue() {
    const queuedEntries = await this.queue.findValues(() => true);
    const storedVersions = await this.days.findStoredVersions(queuedEntries);
    const supersededIds = [];
    const unwrittenEntries = [];
    for (const entry of queuedEntries) {
      const stored = storedVersions.get(entry.id);
      if (stored?.syncState === 'synced' && isSupersededBy(entry, stored)) {
        supersededIds.push(entry.id);
      } else if (stored?.updatedAt !== entry.updatedAt || stored.syncState !== entry.syncState) {
        unwrittenEntries.push(entry);
      }
    }
    await this.days.commitWrites(await this.days.prepareWrites(unwrittenEntries, storedVersions));
    await this.queue.removeValues(supersededIds);
    this.needsReplay = false;
  }
}
