import { isLowReading } from './classification';
import { computeGlucoseStatistics } from './statistics';
import { compareEntryTimes, groupEntriesByDay } from '../entries';
import { MINUTE_MS } from '../time';

const GREEN_MIN_PERCENT = 70;
const AMBER_MIN_PERCENT = 50;
const LOW_RECOVERY_MS = 15 * MINUTE_MS;
const LOW_MAX_GAP_MS = 45 * MINUTE_MS;

/** Returns green, amber or red for the unrounded `inRangePercent`, and grey for null. */
export function getDayColor(inRangePercent) {
  if (inRangePercent === null) return 'grey';
  if (inRangePercent >= GREEN_MIN_PERCENT) return 'green';
  return inRangePercent >= AMBER_MIN_PERCENT ? 'amber' : 'red';
}

/**
 * Returns the low readings of each run, oldest run first. A run ends after LOW_RECOVERY_MS not low,
 * or LOW_MAX_GAP_MS.
 */
export function listLowRuns(readings) {
  const runs = [];
  let runEndMs = -Infinity;
  for (const reading of [...readings].sort(compareEntryTimes)) {
    const timeMs = Date.parse(reading.time);
    if (isLowReading(reading)) {
      if (timeMs >= runEndMs) runs.push([]);
      runs.at(-1).push(reading);
      runEndMs = timeMs + LOW_MAX_GAP_MS;
    } else {
      runEndMs = Math.min(runEndMs, timeMs + LOW_RECOVERY_MS);
    }
  }
  return runs;
}

export function countLows(readings) {
  return listLowRuns(readings).length;
}

/** Returns the statistics of `readings` with their `color` and `lowCount`. */
export function summarizeReadings(readings, targetRange) {
  const statistics = computeGlucoseStatistics(readings, targetRange);
  return {
    ...statistics,
    color: getDayColor(statistics.inRangePercent),
    lowCount: countLows(readings),
  };
}

/** Returns a map from each of `days` to the summary of its readings. */
export function summarizeDays(readings, days, targetRange) {
  const readingsByDay = groupEntriesByDay(readings);
  return new Map(
    days.map((day) => [day, summarizeReadings(readingsByDay.get(day) ?? [], targetRange)]),
  );
}
