import { computeDayRange } from '../domain/import/importSummary';

/** Runs each `[entries, writeEntries]` that has entries, and reports their combined progress. */
async function runWrites(writes, onProgress) {
  const totalCount = writes.reduce((count, [entries]) => count + entries.length, 0);
  let processedCount = 0;
  let writtenCount = 0;
  for (const [entries, writeEntries] of writes) {
    if (entries.length === 0) continue;
    const writtenEntries = await writeEntries(entries, (fraction) =>
      onProgress((processedCount + fraction * entries.length) / totalCount),
    );
    processedCount += entries.length;
    writtenCount += writtenEntries.length;
  }
  return writtenCount;
}

/** Returns the number of entries saved. `details` has at least the import's `id`. */
export async function saveImport(
  { log, history },
  details,
  { addedEntries, restoredEntries },
  onProgress,
) {
  const entries = addedEntries.concat(restoredEntries);
  const summary = {
    ...details,
    ...computeDayRange(entries),
    entryCount: entries.length,
    importedAt: new Date().toISOString(),
  };
  // Recorded first, so that an interrupted import can be removed too.
  await history.addImport(summary, { added: addedEntries, restored: restoredEntries });
  return runWrites(
    [
      [addedEntries, log.importEntries.bind(log)],
      [restoredEntries, log.restoreImportedEntries.bind(log)],
    ],
    onProgress,
  );
}

/** Returns the number of entries deleted. An added entry that has been edited since stays. */
export async function removeImport({ log, history }, importId, onProgress) {
  const deletedCount = await runWrites(
    [
      [await history.listReferences(importId, 'added'), log.deleteImportedEntries.bind(log)],
      [await history.listReferences(importId, 'restored'), log.deleteEntries.bind(log)],
    ],
    onProgress,
  );
  await history.removeImport(importId);
  return deletedCount;
}
