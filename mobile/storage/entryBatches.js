import { groupEntriesByDay } from '../domain/entries';

// About a week of sensor readings. The screen can update while a batch is read or written.
const BATCH_SIZE = 2000;

export function splitIntoBatches(items, batchSize = BATCH_SIZE) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

async function catchUnreadable(promise) {
  try {
    await promise;
    return null;
  } catch (error) {
    if (error.code !== 'storage_unreadable') throw error;
    return error;
  }
}

/**
 * Runs the idempotent `storeEntries(batch)` over `entries`, so that an unreadable day holds back
 * only its own entries. Returns the error of such a day, or null.
 */
export async function storeOnReadableDays(entries, storeEntries) {
  let dayError = null;
  for (const batch of splitIntoBatches(entries)) {
    if (!(await catchUnreadable(storeEntries(batch)))) continue;
    for (const dayEntries of groupEntriesByDay(batch).values()) {
      dayError = (await catchUnreadable(storeEntries(dayEntries))) ?? dayError;
    }
  }
  return dayError;
}
