import { getEntryAmount, getEntryKind } from './entryKinds';
import { createDeviceId, createImportedEntryId } from './importIds';
import { findSecondPassRecords } from './repeatedHour';
import { OffsetResolver } from './timeZones';
import { compareEntryTimes } from '../entries';
import { MAX_FUTURE_OFFSET_MS } from '../limits';
import { MINUTE_MS } from '../time';

const RECORDS_PER_STEP = 250;
// Grouping takes about this share of the time, and hashing ids the rest.
const GROUPING_SHARE = 0.15;
const MAX_QUOTED_LENGTH = 40;
const EARLIEST_TIME_MS = Date.UTC(1971, 0);

function buildSkippedRow({ rowNumber }, reason, text = '') {
  return { rowNumber, reason, text: text.trim().slice(0, MAX_QUOTED_LENGTH) };
}

function findTimeSkipReason(timeMs, nowMs) {
  if (timeMs < EARLIEST_TIME_MS) return 'invalidTime';
  return timeMs > nowMs + MAX_FUTURE_OFFSET_MS ? 'futureTime' : null;
}

/** Isletta's own file holds whole entries, which keep their ids. */
function* collectOwnEntries(records, nowMs, skippedRows) {
  const entryById = new Map();
  for (const [index, record] of records.entries()) {
    if (index % RECORDS_PER_STEP === 0) yield index / records.length;
    const entry = record.measurement.fields;
    const reason = entryById.has(entry.id)
      ? 'repeated'
      : findTimeSkipReason(Date.parse(entry.time), nowMs);
    if (reason) skippedRows.push(buildSkippedRow(record, reason, entry.time));
    else entryById.set(entry.id, entry);
  }
  return [...entryById.values()];
}

/** Returns the records that have a valid time, as one list for each device and kind. */
function* groupIntoSeries(records, { dateOrder, timeZone, insulinKinds, nowMs }, skippedRows) {
  const offsetResolver = new OffsetResolver(timeZone);
  const seriesByKey = new Map();
  for (const [index, record] of records.entries()) {
    if (index % RECORDS_PER_STEP === 0) yield (GROUPING_SHARE * index) / records.length;
    const { serial, sequence, utcOffsetMinutes, measurement } = record;
    const day = record.date?.[dateOrder];
    if (!day) {
      skippedRows.push(buildSkippedRow(record, 'invalidTime', record.timeText));
      continue;
    }
    const clockTime = `${day}T${record.timeOfDay}`;
    const clockMs = Date.parse(`${clockTime}Z`);
    const offsets =
      utcOffsetMinutes === undefined ? offsetResolver.listOffsets(clockMs) : [utcOffsetMinutes];
    const reason = findTimeSkipReason(clockMs - offsets[0] * MINUTE_MS, nowMs);
    if (reason) {
      skippedRows.push(buildSkippedRow(record, reason, record.timeText));
      continue;
    }
    const fields = getEntryKind(measurement.fields)
      ? measurement.fields
      : { ...measurement.fields, insulinKind: insulinKinds[measurement.insulinLabel] };
    if (!getEntryKind(fields)) {
      skippedRows.push(buildSkippedRow(record, 'missingValue', measurement.insulinLabel));
      continue;
    }
    const key = `${serial}:${getEntryKind(fields)}`;
    if (!seriesByKey.has(key)) seriesByKey.set(key, []);
    const minuteNumber = Math.floor(clockMs / MINUTE_MS);
    seriesByKey
      .get(key)
      .push({ fields, serial, sequence, clockTime, clockMs, minuteNumber, offsets });
  }
  return [...seriesByKey.values()];
}

/** Orders by amount within a minute, so that occurrence numbers do not depend on the row order. */
function compareForIds(first, second) {
  return (
    first.minuteNumber - second.minuteNumber ||
    getEntryAmount(first.fields) - getEntryAmount(second.fields) ||
    first.clockMs - second.clockMs
  );
}

/** Yields the entries of one device and kind. */
function* generateSeriesEntries(series, deviceId) {
  const { type, readingKind, insulinKind } = series[0].fields;
  const kind = readingKind ?? insulinKind;
  const secondPassRecords = kind === 'sensor' ? findSecondPassRecords(series) : new Set();
  let previousMinuteNumber = null;
  let occurrence = 0;
  for (const record of [...series].sort(compareForIds)) {
    occurrence = record.minuteNumber === previousMinuteNumber ? occurrence + 1 : 0;
    previousMinuteNumber = record.minuteNumber;
    // Spreadsheets drop seconds when they save, so the id has none.
    const clockTime = `${record.clockTime.slice(0, 16)}:00`;
    const utcOffsetMinutes = record.offsets[secondPassRecords.has(record) ? 1 : 0];
    yield {
      id: createImportedEntryId({ deviceId, type, kind, clockTime, occurrence }),
      time: new Date(record.clockMs - utcOffsetMinutes * MINUTE_MS).toISOString(),
      utcOffsetMinutes,
      mealTag: 'other',
      source: 'device',
      deviceId,
      ...record.fields,
    };
  }
}

function* buildDeviceEntries(records, options, skippedRows) {
  const { profileId, vendor } = options;
  const entries = [];
  for (const series of yield* groupIntoSeries(records, options, skippedRows)) {
    const deviceId = createDeviceId({ profileId, vendor, serial: series[0].serial });
    for (const entry of generateSeriesEntries(series, deviceId)) {
      entries.push(entry);
      if (entries.length % RECORDS_PER_STEP === 0) {
        yield GROUPING_SHARE + ((1 - GROUPING_SHARE) * entries.length) / records.length;
      }
    }
  }
  return entries;
}

/** Returns whether `file` leaves open a date order or an insulin's kind that the answers lack. */
export function hasOpenQuestions(file, { dateOrder, insulinKinds = {} }) {
  return (
    !(file.dateOrder ?? dateOrder) ||
    file.unknownInsulinLabels.some((label) => !Object.hasOwn(insulinKinds, label))
  );
}

/** Builds `{ entries, skippedRows }` from readExportFile's result, yielding the fraction done. */
export function* buildEntries(file, { nowMs = Date.now(), ...answers }) {
  const skippedRows = [];
  const records = [];
  for (const record of file.records) {
    const { fields, skipReason, text } = record.measurement;
    if (fields) records.push(record);
    else skippedRows.push(buildSkippedRow(record, skipReason, text));
  }
  const dateOrder = file.dateOrder ?? answers.dateOrder;
  const options = { insulinKinds: {}, ...answers, nowMs, dateOrder, vendor: file.format.name };
  const entries = file.format.hasCompleteEntries
    ? yield* collectOwnEntries(records, nowMs, skippedRows)
    : yield* buildDeviceEntries(records, options, skippedRows);
  return {
    entries: entries.sort(compareEntryTimes),
    skippedRows: skippedRows.sort((first, second) => first.rowNumber - second.rowNumber),
  };
}
