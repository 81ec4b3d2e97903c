import { groupEntriesByDay } from './entries';

// Up to 2,000 sensor readings. The screen can update between two batches.
const DAYS_PER_BATCH = 7;

export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Splits `entries` into batches of a few whole days, oldest day first. */
export function splitByDays(entries) {
  const entriesByDay = groupEntriesByDay(entries);
  return splitIntoBatches([...entriesByDay.keys()].sort(), DAYS_PER_BATCH).map((days) =>
    [].concat(...days.map((day) => entriesByDay.get(day))),
  );
}
