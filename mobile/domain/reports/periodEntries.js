import { buildEntriesCsv } from './entriesCsv';
import { isReading, isSensorReading } from '../entries';
import { loadInBatches } from '../glucose/analysis';
import { computeSum } from '../numbers';
import { countDaysBetween, getEntryDay } from '../time';

export function countPeriodDays({ firstDay, lastDay }) {
  return countDaysBetween(firstDay, lastDay) + 1;
}

/** loadInBatches over the stored part of a period, which without `firstDay` is the whole log. */
async function loadStoredBatches(repository, { firstDay, lastDay }, transformBatch) {
  const days = (await repository.listStoredDays()).filter(
    (day) => (!firstDay || day >= firstDay) && day <= lastDay,
  );
  if (days.length === 0) return [];
  return loadInBatches(repository, { firstDay: days[0], lastDay: days.at(-1) }, (entries) =>
    entries.length > 0 ? transformBatch(entries) : [],
  );
}

/**
 * Loads `{ period, readingCount, entryCount }`. Without `firstDay`, `period` starts on the day of the
 * first entry.
 */
export async function loadPeriodSummary(repository, { firstDay, lastDay }) {
  const batches = await loadStoredBatches(repository, { firstDay, lastDay }, (entries) => ({
    firstDay: getEntryDay(entries[0]),
    readingCount: entries.filter(isReading).length,
    entryCount: entries.length,
  }));
  return {
    period: { firstDay: firstDay ?? batches[0]?.firstDay ?? lastDay, lastDay },
    readingCount: computeSum(batches.map(({ readingCount }) => readingCount)),
    entryCount: computeSum(batches.map(({ entryCount }) => entryCount)),
  };
}

function omitSyncFields(reading) {
  const { type, time, utcOffsetMinutes, glucoseMmol } = reading;
  const { readingKind, deviceLimitExceeded, mealTag, note } = reading;
  return {
    type,
    time,
    utcOffsetMinutes,
    glucoseMmol,
    readingKind,
    deviceLimitExceeded,
    mealTag,
    note,
  };
}

/** Sensor readings lose their ids and sync fields, which are most of a long log's memory. */
export function loadReportEntries(repository, period) {
  return loadStoredBatches(repository, period, (entries) =>
    entries.map((entry) => (isSensorReading(entry) ? omitSyncFields(entry) : entry)),
  );
}

/** Loads the consecutive parts of one CSV file, so that a long log is never parsed all at once. */
export async function loadCsvChunks(repository, { period, profile }) {
  const header = buildEntriesCsv([], profile);
  const chunks = await loadStoredBatches(repository, period, (entries) =>
    buildEntriesCsv(entries, profile).slice(header.length),
  );
  return [header, ...chunks];
}
