import { canBeLoggedTwice, listMatches, selectClosestMatches } from './duplicates';
import { getEntryKind } from './entryKinds';
import { splitByDays } from '../batches';
import { compareEntryTimes, groupEntriesByDay } from '../entries';
import { addDays, getEntryDay } from '../time';

const listDaysAround = (day) => [addDays(day, -1), day, addDays(day, 1)];
const isTreatment = ({ type }) => type === 'insulin' || type === 'carbs';

async function compareIds(log, entries, onProgress) {
  const newEntries = [];
  const removedEntries = [];
  const batches = splitByDays(entries);
  for (const [index, batch] of batches.entries()) {
    const storedVersions = await log.findStoredVersions(batch);
    for (const entry of batch) {
      const stored = storedVersions.get(entry.id);
      if (!stored) newEntries.push(entry);
      else if (stored.deleted) removedEntries.push(entry);
    }
    onProgress?.((index + 1) / batches.length);
  }
  return { newEntries, removedEntries };
}

/** Returns a map from `days` and their neighbours to what other sources than the file logged. */
async function loadLoggedEntries(log, days, fileIds) {
  const entriesByDay = new Map();
  for (const day of new Set(days.flatMap(listDaysAround))) {
    const entries = await log.listEntries(day, day);
    entriesByDay.set(
      day,
      entries.filter((entry) => canBeLoggedTwice(entry) && !fileIds.has(entry.id)),
    );
  }
  return entriesByDay;
}

/**
 * Compares a file's `entries` with `log`. Returns `newEntries`, `removedEntries`, `storedCount`,
 * the `duplicates` among the first two as `{ entry, loggedEntry }`, and `loggedEntriesByDay`.
 */
export async function planImport(log, entries, onProgress) {
  const { newEntries, removedEntries } = await compareIds(log, entries, onProgress);
  const candidatesByDay = groupEntriesByDay(
    [...newEntries, ...removedEntries].filter(canBeLoggedTwice),
  );
  const fileIds = new Set(entries.filter(canBeLoggedTwice).map(({ id }) => id));
  const loggedEntriesByDay = await loadLoggedEntries(log, [...candidatesByDay.keys()], fileIds);
  const matches = [...candidatesByDay].flatMap(([day, candidates]) => {
    const loggedEntries = listDaysAround(day).flatMap((nearDay) => loggedEntriesByDay.get(nearDay));
    return candidates.flatMap((entry) => listMatches(entry, loggedEntries));
  });
  return {
    newEntries,
    removedEntries,
    storedCount: entries.length - newEntries.length - removedEntries.length,
    duplicates: selectClosestMatches(matches).sort((first, second) =>
      compareEntryTimes(first.entry, second.entry),
    ),
    loggedEntriesByDay,
  };
}

/** Returns the `addedEntries` and `restoredEntries` that saving `plan` with these choices writes. */
export function selectPlannedEntries(plan, { shouldRestore, shouldAddDuplicates }) {
  const excludedIds = new Set(
    shouldAddDuplicates ? [] : plan.duplicates.map(({ entry }) => entry.id),
  );
  const isIncluded = ({ id }) => !excludedIds.has(id);
  return {
    addedEntries: plan.newEntries.filter(isIncluded),
    restoredEntries: shouldRestore ? plan.removedEntries.filter(isIncluded) : [],
  };
}

/**
 * Counts the days on which `entries` add insulin or carbs beside logged ones of the same kind that
 * match nothing in the file. These may be the same events, recorded too differently to tell.
 */
export function countOverlappingDays({ duplicates, loggedEntriesByDay }, entries) {
  const matchedIds = new Set(duplicates.map(({ loggedEntry }) => loggedEntry.id));
  const hasOverlap = (entry) =>
    loggedEntriesByDay
      .get(getEntryDay(entry))
      .some((logged) => !matchedIds.has(logged.id) && getEntryKind(logged) === getEntryKind(entry));
  return groupEntriesByDay(entries.filter((entry) => isTreatment(entry) && hasOverlap(entry))).size;
}
