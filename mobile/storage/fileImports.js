import { computeDayRange } from '../domain/import/importSummary';

/** Returns the progress listeners of two consecutive writes, which share `onProgress` by size. */
function splitProgress(onProgress, firstEntries, secondEntries) {
  const firstShare = firstEntries.length / (firstEntries.length + secondEntries.length);
  return [
    (fraction) => onProgress(fraction * firstShare),
    (fraction) => onProgress(firstShare + fraction * (1 - firstShare)),
  ];
}

/** Returns the number of entries saved. `details` has at least the import's `id`. */
export async function saveImport({ log, history }, details, selection, onProgress) {
  const { addedEntries: added, restoredEntries: restored } = selection;
  const entries = added.concat(restored);
  const summary = {
    ...details,
    ...computeDayRange(entries),
    entryCount: entries.length,
    importedAt: new Date().toISOString(),
  };
  // Recorded first, so that an interrupted import can be removed too.
  await history.addImport(summary, { added, restored });

  const [onAddProgress, onRestoreProgress] = splitProgress(onProgress, added, restored);
  const addedVersions = await log.importEntries(added, onAddProgress);
  const restoredVersions = await log.restoreImportedEntries(restored, onRestoreProgress);
  const restoredAt = restoredVersions
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  await history.writeSummary({ ...summary, restoredAt });
  return addedVersions.length + restoredVersions.length;
}

/** Returns the number of entries deleted. An entry that has been edited since the import stays. */
export async function removeImport({ log, history }, importId, onProgress) {
  // An interrupted import has no `restoredAt`.
  const { restoredAt = new Date().toISOString() } = await history.readSummary(importId);
  const added = await history.listReferences(importId, 'added');
  const restored = await history.listReferences(importId, 'restored');

  const [onAddedProgress, onRestoredProgress] = splitProgress(onProgress, added, restored);
  const tombstoneLists = [
    await log.deleteUneditedEntries(added, { onProgress: onAddedProgress }),
    await log.deleteUneditedEntries(restored, {
      maxUpdatedAt: restoredAt,
      onProgress: onRestoredProgress,
    }),
  ];
  await history.removeImport(importId);
  return tombstoneLists.flat().length;
}
