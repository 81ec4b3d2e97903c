import { storeOnReadableDays } from './readableDays';
import { isSupersededBy, markPending } from './syncResolution';
import { splitByDays } from '../domain/batches';

const getIdPairs = (entries) => entries.map((entry) => [entry.id, entry]);

function buildVersions(entries, storedVersions, buildVersion) {
  return entries
    .map((entry) => buildVersion(entry, storedVersions.get(entry.id)))
    .filter(Boolean)
    .map(markPending);
}

/**
 * Keeps a log's queue and days consistent. A local change is written to the queue and then to its
 * day, so replaying the queue completes any change that was interrupted. The caller serialises calls.
 */
export class LogWriter {
  constructor(days, queue) {
    this.days = days;
    this.queue = queue;
    // The sync status lists failures after every batch, which would otherwise read the whole queue.
    this.mayHaveFailures = true;
  }

  async listQueuedEntries(syncState, maxCount) {
    if (syncState === 'failed' && !this.mayHaveFailures) return [];
    const entries = await this.queue.findValues((entry) => entry.syncState === syncState, maxCount);
    if (syncState === 'failed') this.mayHaveFailures = entries.length > 0;
    return entries;
  }

  /** Queues and returns `buildVersion(entry, storedEntry)` for each entry; null skips the entry. */
  async changeEntries(entries, buildVersion) {
    const storedVersions = await this.days.findStoredVersions(entries);
    const versions = buildVersions(entries, storedVersions, buildVersion);
    try {
      await this.enqueueEntries(versions, storedVersions);
    } catch (error) {
      await this.dequeueUnwrittenEntries(versions.filter(({ id }) => !storedVersions.has(id)));
      throw error;
    }
    return versions;
  }

  /** A new entry that was reported as unsaved must not appear later, after it is typed again. */
  async dequeueUnwrittenEntries(newEntries) {
    const storedVersions = await this.days.findStoredVersions(newEntries);
    const unwrittenEntries = newEntries.filter(({ id }) => !storedVersions.has(id));
    await this.queue.removeValues(unwrittenEntries.map(({ id }) => id));
  }

  /**
   * changeEntries for any number of entries, none of which moves to another day. Every batch spans
   * all of the queue's keys, so the queue is written once: once a batch would take quadratic time.
   */
  async changeEntriesInBulk(entries, buildVersion, onProgress = () => {}) {
    const reportPhase = (phaseIndex, fraction) => onProgress((phaseIndex + fraction) / 3);
    const batches = splitByDays(entries);
    const versionById = new Map();
    for (const [index, batch] of batches.entries()) {
      const storedVersions = await this.days.findStoredVersions(batch);
      for (const version of buildVersions(batch, storedVersions, buildVersion)) {
        if (!versionById.has(version.id)) versionById.set(version.id, version);
      }
      reportPhase(0, (index + 1) / batches.length);
    }

    await this.queue.writeValues(versionById, (fraction) => reportPhase(1, fraction));

    const versions = [...versionById.values()];
    const versionBatches = splitByDays(versions);
    for (const [index, batch] of versionBatches.entries()) {
      await this.days.commitWrites(await this.days.prepareWrites(batch, new Map()));
      reportPhase(2, (index + 1) / versionBatches.length);
    }
    return versions;
  }

  async enqueueEntries(entries, storedVersions) {
    // Preparing reads the target days first, so an unreadable day leaves nothing in the queue.
    const dayWrites = await this.days.prepareWrites(entries, storedVersions);
    await this.queue.writeValues(getIdPairs(entries));
    await this.days.commitWrites(dayWrites);
  }

  /**
   * Returns the error of a day that is unreadable and was left out, or null. The versions that
   * `serverEntries` supersede stay in the queue until the next replay.
   */
  storeServerEntries(serverEntries) {
    return storeOnReadableDays(serverEntries, async (batch) => {
      const storedVersions = await this.days.findStoredVersions(batch);
      const winningEntries = batch.filter((entry) => {
        const stored = storedVersions.get(entry.id);
        return !stored || stored.syncState === 'synced' || isSupersededBy(stored, entry);
      });
      await this.days.commitWrites(await this.days.prepareWrites(winningEntries, storedVersions));
    });
  }

  async storeFailures(failedEntries) {
    if (failedEntries.length > 0) this.mayHaveFailures = true;
    const storedVersions = await this.days.findStoredVersions(failedEntries);
    // An entry that was edited or superseded during its upload keeps that newer version.
    const unchangedEntries = failedEntries.filter(({ id, updatedAt }) => {
      const stored = storedVersions.get(id);
      return stored?.updatedAt === updatedAt && stored.syncState === 'pending';
    });
    await this.enqueueEntries(unchangedEntries, storedVersions);
  }

  /** Returns whether every queued entry has reached its day. */
  async replayQueue() {
    const queuedEntries = await this.queue.findValues(() => true);
    const supersededIdLists = [];
    const dayError = await storeOnReadableDays(queuedEntries, async (batch) => {
      supersededIdLists.push(await this.replayEntries(batch));
    });
    await this.queue.removeValues(supersededIdLists.flat());
    return dayError === null;
  }

  /** Writes those of `queuedEntries` that their day lacks, and returns the superseded ids. */
  async replayEntries(queuedEntries) {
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
    return supersededIds;
  }
}
