import { isLowReading } from './classification';
import { groupReadingsByHour } from './hourlyPercentiles';
import { computeGlucoseStatistics } from './statistics';
import { groupEntriesByDay } from '../entries';

const WINDOW_HOURS = 2;
const MIN_MATCHING_DAY_COUNT = 3;
const MIN_MATCHING_PERCENT = { low: 20, high: 40 };
const MAX_PATTERN_COUNT_PER_KIND = 2;

function getDayPart(startHour) {
  if (startHour < 6 || startHour >= 22) return 'night';
  if (startHour < 12) return 'morning';
  return startHour < 18 ? 'afternoon' : 'evening';
}

/** Splits the clock into windows, each with one list of readings for every day that has any. */
function listWindows(readings) {
  const readingsByHour = groupReadingsByHour(readings);
  return Array.from({ length: 24 / WINDOW_HOURS }, (_, index) => {
    const startHour = index * WINDOW_HOURS;
    const endHour = startHour + WINDOW_HOURS;
    const windowReadings = [].concat(...readingsByHour.slice(startHour, endHour));
    return { startHour, endHour, dailyReadings: [...groupEntriesByDay(windowReadings).values()] };
  });
}

function findRecurringWindows(windows, kind, isMatchingDay) {
  return windows
    .map(({ startHour, endHour, dailyReadings }) => ({
      kind,
      startHour,
      endHour,
      dayPart: getDayPart(startHour),
      matchingDayCount: dailyReadings.filter(isMatchingDay).length,
      dayCount: dailyReadings.length,
    }))
    .filter(
      ({ matchingDayCount, dayCount }) =>
        matchingDayCount >= MIN_MATCHING_DAY_COUNT &&
        matchingDayCount * 100 >= dayCount * MIN_MATCHING_PERCENT[kind],
    )
    .sort((first, second) => second.matchingDayCount - first.matchingDayCount)
    .slice(0, MAX_PATTERN_COUNT_PER_KIND);
}

/**
 * Returns the times of day that are repeatedly low, then those repeatedly high, as
 * `{ kind, startHour, endHour, dayPart, matchingDayCount, dayCount }`.
 */
export function findPatterns(readings, targetRange) {
  const windows = listWindows(readings);
  const hasLow = (dayReadings) => dayReadings.some(isLowReading);
  const isMostlyHigh = (dayReadings) =>
    computeGlucoseStatistics(dayReadings, targetRange).aboveRangePercent > 50;
  return [
    ...findRecurringWindows(windows, 'low', hasLow),
    ...findRecurringWindows(windows, 'high', isMostlyHigh),
  ];
}
