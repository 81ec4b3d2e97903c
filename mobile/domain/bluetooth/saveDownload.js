import { buildDeviceEntries } from './deviceEntries';
import { listAlertEntries } from '../alerts';
import { findNewestEntry, isReading } from '../entries';
import { planImport } from '../import/importPlan';
import { addDays, getLocalDay } from '../time';

/**
 * An imported value opens an alert only if the log has no later value of its type. A sensor lags
 * behind the blood, so its readings do not supersede a meter's.
 */
async function findAlertEntries(log, addedEntries) {
  const now = new Date();
  const today = getLocalDay(now);
  const recentEntries = await log.listEntries(addDays(today, -1), addDays(today, 1));
  const newestIds = [
    recentEntries.filter(isReading),
    recentEntries.filter(({ readingKind }) => readingKind === 'meter'),
    recentEntries.filter(({ type }) => type === 'ketones'),
  ].map((entries) => findNewestEntry(entries)?.id);
  const urgentEntries = addedEntries
    .filter(({ id }) => newestIds.includes(id))
    // Tested singly first, so that an old ketone result does not suppress the high alert.
    .filter((entry) => listAlertEntries([entry], now).length > 0);
  return listAlertEntries(urgentEntries, now);
}

/**
 * Adds the readings of `download` that `log` lacks. Resolves to `{ addedEntries, alertEntries,
 * skippedCounts }`. `options` are those of buildDeviceEntries.
 */
export async function saveDownload(log, download, options) {
  const { entries, skippedCounts, cursorEntryId } = buildDeviceEntries(download, options);
  const plan = await planImport(log, entries);
  // A close match from the same meter is a repeated test, not a copy.
  const duplicateIds = plan.duplicates
    .filter(({ entry, loggedEntry }) => loggedEntry.deviceId !== entry.deviceId)
    .map(({ entry }) => entry.id)
    .filter((id) => id !== cursorEntryId);
  const excludedIds = new Set([...duplicateIds, cursorEntryId]);
  const newEntries = plan.newEntries.filter(({ id }) => !excludedIds.has(id));
  const addedEntries = await log.importEntries(newEntries);
  const counts = Object.entries({ ...skippedCounts, alreadyLogged: duplicateIds.length });
  return {
    addedEntries,
    alertEntries: await findAlertEntries(log, addedEntries),
    skippedCounts: Object.fromEntries(counts.filter(([, count]) => count > 0)),
  };
}
