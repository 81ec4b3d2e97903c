import { getEntryDay } from './time';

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

/** Returns a map from the patient's local day to its entries, which keep their order. */
export function groupEntriesByDay(entries) {
  const entriesByDay = new Map();
  for (const entry of entries) {
    const day = getEntryDay(entry);
    if (entriesByDay.has(day)) entriesByDay.get(day).push(entry);
    else entriesByDay.set(day, [entry]);
  }
  return entriesByDay;
}
