import { DAY_MS, getEntryClockMs, getEntryDay } from './time';

export function isReading(entry) {
  return entry.type === 'glucose';
}

export function isSensorReading(entry) {
  return entry.readingKind === 'sensor';
}

/** Orders oldest first. Instants are stored in toISOString form, which sorts as text. */
export function compareEntryTimes(first, second) {
  if (first.time === second.time) return 0;
  return first.time < second.time ? -1 : 1;
}

/** Returns the entry with the latest instant, or null if `entries` is empty. */
export function findNewestEntry(entries) {
  if (entries.length === 0) return null;
  return entries.reduce((newest, entry) => (entry.time >= newest.time ? entry : newest));
}

/** Returns a map from the patient's local day to its entries, which keep their order. */
export function groupEntriesByDay(entries) {
  // Formatting a date is slow, so it is done once a day instead of once an entry.
  const entriesByDayNumber = new Map();
  for (const entry of entries) {
    const dayNumber = Math.floor(getEntryClockMs(entry) / DAY_MS);
    const dayEntries = entriesByDayNumber.get(dayNumber);
    if (dayEntries) dayEntries.push(entry);
    else entriesByDayNumber.set(dayNumber, [entry]);
  }
  return new Map(
    [...entriesByDayNumber.values()].map((dayEntries) => [getEntryDay(dayEntries[0]), dayEntries]),
  );
}
