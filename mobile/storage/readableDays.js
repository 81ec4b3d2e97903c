import { splitByDays } from '../domain/batches';
import { groupEntriesByDay } from '../domain/entries';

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
  for (const batch of splitByDays(entries)) {
    if (!(await catchUnreadable(storeEntries(batch)))) continue;
    for (const dayEntries of groupEntriesByDay(batch).values()) {
      dayError = (await catchUnreadable(storeEntries(dayEntries))) ?? dayError;
    }
  }
  return dayError;
}
