import { BAND_LIMITS_MGDL } from './classification';
import { convertMmolToMgdl } from './units';

const WINDOW_HOURS = 2;
const MIN_MATCHING_DAY_COUNT = 3;
const MIN_MATCHING_PERCENT = { low: 20, high: 40 };
const MAX_PATTERN_COUNT_PER_KIND = 2;

function getDayPart(startHour) {
  if (startHour < 6 || startHour >= 22) return 'night';
  if (startHour < 12) return 'morning';
  return startHour < 18 ? 'afternoon' : 'evening';
}

/** Splits the clock into windows, each with one list of mg/dL for every day that has readings. */
function listWindows(dayRows) {
  return Array.from({ length: 24 / WINDOW_HOURS }, (_, index) => {
    const startHour = index * WINDOW_HOURS;
    const endHour = startHour + WINDOW_HOURS;
    const dailyValues = dayRows
      .map((row) => [].concat(...row.slice(startHour, endHour)).map(convertMmolToMgdl))
      .filter((values) => values.length > 0);
    return { startHour, endHour, dailyValues };
  });
}

function findRecurringWindows(windows, kind, isMatchingDay) {
  return windows
    .map(({ startHour, endHour, dailyValues }) => ({
      kind,
      startHour,
      endHour,
      dayPart: getDayPart(startHour),
      matchingDayCount: dailyValues.filter(isMatchingDay).length,
      dayCount: dailyValues.length,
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
 * `{ kind, startHour, endHour, dayPart, matchingDayCount, dayCount }`. `dayRows` come from
 * groupValuesByDayAndHour.
 */
export function findPatterns(dayRows, { targetHigh }) {
  const windows = listWindows(dayRows);
  const targetHighMgdl = convertMmolToMgdl(targetHigh);
  const hasLow = (valuesMgdl) => valuesMgdl.some((value) => value < BAND_LIMITS_MGDL.low);
  const isMostlyHigh = (valuesMgdl) =>
    valuesMgdl.filter((value) => value > targetHighMgdl).length > valuesMgdl.length / 2;
  return [
    ...findRecurringWindows(windows, 'low', hasLow),
    ...findRecurringWindows(windows, 'high', isMostlyHigh),
  ];
}
