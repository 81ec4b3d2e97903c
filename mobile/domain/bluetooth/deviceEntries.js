import { comparePositions, isCursorRecord } from './cursor';
import { createImportedEntryId } from '../import/importIds';
import { MAX_FUTURE_OFFSET_MS } from '../limits';
import { createEntryTime } from '../time';

const EARLIEST_TIME_MS = Date.UTC(2000, 0);

const formatClockTime = (clockMs) => new Date(clockMs).toISOString().slice(0, 19);

function resolveTimeMs({ clockMs, timeMs }, clockCorrection) {
  if (timeMs !== undefined) return timeMs;
  if (clockMs === null) return NaN;
  // A record that is later than the meter's present time predates the clock's reset.
  if (clockCorrection && clockMs <= clockCorrection.deviceClockMs) {
    return clockCorrection.phoneTimeMs - (clockCorrection.deviceClockMs - clockMs);
  }
  // A date and time without an offset is parsed in the phone's time zone.
  return Date.parse(formatClockTime(clockMs));
}

/** Always corrects a wrong clock, which would otherwise let another profile's readings through. */
function predatesReassignment(record, { clockMismatch }, { reassignedAt }) {
  return Boolean(reassignedAt) && resolveTimeMs(record, clockMismatch) < Date.parse(reassignedAt);
}

function findSkipReason(record, timeMs) {
  if (record.skipReason) return record.skipReason;
  if (Number.isNaN(timeMs) || timeMs < EARLIEST_TIME_MS) return 'unknownTime';
  return timeMs > Date.now() + MAX_FUTURE_OFFSET_MS ? 'futureTime' : null;
}

/** Returns a function that gives each record its entry id, numbering those that share a time. */
function createIdGenerator(deviceId) {
  const occurrenceCounts = new Map();
  return function generateId({ clockMs, fields: { type, readingKind } }) {
    const key = `${type}:${clockMs}`;
    const occurrence = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrence + 1);
    const clockTime = formatClockTime(clockMs);
    return createImportedEntryId({ deviceId, type, kind: readingKind, clockTime, occurrence });
  };
}

/**
 * Converts a download into `{ entries, skippedCounts, cursorEntryId }`. `cursorEntryId` identifies
 * the entry, if any, that the previous import has already dealt with.
 */
export function buildDeviceEntries(download, { device, shouldCorrectClock }) {
  const clockCorrection = shouldCorrectClock ? download.clockMismatch : null;
  const generateId = createIdGenerator(device.id);
  const entries = [];
  const skippedCounts = { incomplete: download.malformedPacketCount };
  let cursorEntryId = null;
  for (const record of [...download.records].sort(comparePositions)) {
    const isAtCursor = isCursorRecord(record, download.cursor);
    const timeMs = resolveTimeMs(record, clockCorrection);
    const skipReason = predatesReassignment(record, download, device)
      ? 'otherProfile'
      : findSkipReason(record, timeMs);
    if (skipReason) {
      if (!isAtCursor) skippedCounts[skipReason] = (skippedCounts[skipReason] ?? 0) + 1;
      continue;
    }
    const id = generateId(record);
    if (isAtCursor) cursorEntryId = id;
    entries.push({
      id,
      ...createEntryTime(new Date(timeMs)),
      mealTag: 'other',
      source: 'device',
      deviceId: device.id,
      ...record.fields,
    });
  }
  return { entries, skippedCounts, cursorEntryId };
}
