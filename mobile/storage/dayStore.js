import { ShardedMap } from './shardedMap';
import { compareEntryTimes, groupEntriesByDay, isSensorReading } from '../domain/entries';
import { addDays, getEntryDay } from '../domain/time';

const omitEntries = (otherEntries) => otherEntries;
const insertEntries = (otherEntries, entries) =>
  [...otherEntries, ...entries].sort(compareEntryTimes);

/**
 * One profile's entries and tombstones: a key for each local day, sorted by time, and an index from
 * id to day. Sensor readings stay out of the index. The caller serialises writes.
 */
export class DayStore {
  constructor(storage, logPrefix) {
    this.storage = storage;
    this.dayPrefix = `${logPrefix}day:`;
    this.index = new ShardedMap(storage, `${logPrefix}index:`);
  }

  /** Returns a map from each of `days` to its entries. */
  async readDays(days) {
    const entryLists = await this.storage.readValues(days.map((day) => this.dayPrefix + day));
    return new Map(days.map((day, index) => [day, entryLists[index] ?? []]));
  }

  async listStoredDays() {
    const keys = await this.storage.listKeys(this.dayPrefix);
    return keys.map((key) => key.slice(this.dayPrefix.length)).sort();
  }

  /** Returns a map from id to stored version that covers the ids and days of `entries`. */
  async findStoredVersions(entries) {
    const indexedIds = entries.filter((entry) => !isSensorReading(entry)).map(({ id }) => id);
    const indexedDays = (await this.index.readValues(indexedIds)).filter(Boolean);
    const ownDays = new Set([...indexedDays, ...groupEntriesByDay(entries).keys()]);
    const entryLists = [...(await this.readDays([...ownDays])).values()];
    // The same sensor reading imported under another time zone can be on an adjacent day.
    const sensorDays = [...groupEntriesByDay(entries.filter(isSensorReading)).keys()];
    const adjacentDays = new Set(sensorDays.flatMap((day) => [addDays(day, -1), addDays(day, 1)]));
    for (const day of adjacentDays) {
      if (!ownDays.has(day)) entryLists.push(await this.readAdjacentDay(day));
    }
    return new Map([].concat(...entryLists).map((entry) => [entry.id, entry]));
  }

  /** An unreadable day counts as empty here, so that it does not block writes to its neighbours. */
  async readAdjacentDay(day) {
    return (await this.storage.readValue(this.dayPrefix + day).catch(() => null)) ?? [];
  }

  /** Computes, without writing, what `commitWrites` needs to put `entries` over `storedVersions`. */
  async prepareWrites(entries, storedVersions) {
    const movedVersions = entries
      .filter((entry) => storedVersions.has(entry.id))
      .filter((entry) => getEntryDay(storedVersions.get(entry.id)) !== getEntryDay(entry))
      .map((entry) => storedVersions.get(entry.id));
    return {
      oldDayPairs: await this.buildDayPairs(movedVersions, omitEntries),
      indexPairs: entries
        .filter((entry) => !isSensorReading(entry))
        .map((entry) => [entry.id, getEntryDay(entry)]),
      newDayPairs: await this.buildDayPairs(entries, insertEntries),
    };
  }

  /** In this order, an interruption never leaves an entry on two days, or on an unindexed day. */
  async commitWrites({ oldDayPairs, indexPairs, newDayPairs }) {
    await this.storage.writeValues(oldDayPairs);
    await this.index.writeValues(indexPairs);
    await this.storage.writeValues(newDayPairs);
  }

  async removeEntries(entries) {
    await this.storage.writeValues(await this.buildDayPairs(entries, omitEntries));
  }

  async removeAll() {
    await this.storage.removeByPrefix(this.dayPrefix);
    await this.index.removeAll();
  }

  /** Returns `[key, buildDay(stored entries with other ids, that day's entries)]` for each day. */
  async buildDayPairs(entries, buildDay) {
    const ids = new Set(entries.map(({ id }) => id));
    const entriesByDay = groupEntriesByDay(entries);
    const storedEntriesByDay = await this.readDays([...entriesByDay.keys()]);
    return [...entriesByDay].map(([day, dayEntries]) => {
      const otherEntries = storedEntriesByDay.get(day).filter(({ id }) => !ids.has(id));
      return [this.dayPrefix + day, buildDay(otherEntries, dayEntries)];
    });
  }
}
