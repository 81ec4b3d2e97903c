import { countPeriodDays, loadReportEntries } from './periodEntries';
import { groupEntriesByDay, isReading, isSensorReading } from '../entries';
import { analyzePeriod } from '../glucose/analysis';
import { getEntryClockMs, HOUR_MS } from '../time';

export const MAX_DETAIL_DAY_COUNT = 90;
const MIN_SENSOR_DAY_COUNT = 14;
const MIN_SENSOR_HOUR_PERCENT = 70;

function findCaution({ dayCount, sensorCount, sensorHourPercent }) {
  if (sensorCount === 0) return 'meterOnly';
  const isEnough = dayCount >= MIN_SENSOR_DAY_COUNT && sensorHourPercent >= MIN_SENSOR_HOUR_PERCENT;
  return isEnough ? null : 'littleSensorData';
}

function computeCoverage(entries, days, period) {
  const dayCount = countPeriodDays(period);
  const sensorReadings = entries.filter(isSensorReading);
  const sensorHours = new Set(
    sensorReadings.map((reading) => Math.floor(getEntryClockMs(reading) / HOUR_MS)),
  );
  return {
    dayCount,
    readingDayCount: days.filter((day) => day.entries.some(isReading)).length,
    sensorCount: sensorReadings.length,
    sensorHourPercent: (sensorHours.size * 100) / (dayCount * 24),
  };
}

/**
 * Loads the figures of a glucose report. `detailDays` are the latest days that have entries, as
 * `{ day, entries }`, oldest first. `caution` is meterOnly, littleSensorData or null.
 */
export async function loadGlucoseReport(repository, { period, profile }) {
  const entries = await loadReportEntries(repository, period);
  const days = [...groupEntriesByDay(entries)].map(([day, dayEntries]) => ({
    day,
    entries: dayEntries,
  }));
  const coverage = computeCoverage(entries, days, period);
  return {
    analysis: await analyzePeriod(repository, entries, { ...period, targetRange: profile }),
    coverage,
    caution: findCaution(coverage),
    detailDays: days.slice(-MAX_DETAIL_DAY_COUNT),
    hasOmittedDays: days.length > MAX_DETAIL_DAY_COUNT,
  };
}

/** Returns whether a logbook lists `entry`. Sensor readings are charted instead. */
export function isLogbookEntry(entry) {
  return !isSensorReading(entry) || Boolean(entry.note);
}
