import { listGlucoseValues } from './statistics';
import { MGDL_PER_MMOL } from './units';
import { groupEntriesByDay } from '../entries';
import { computeMean } from '../numbers';
import { addDays } from '../time';

export const HBA1C_REQUIRED_DAY_COUNT = 14;
const RECENT_WINDOW_DAY_COUNT = 30;
const MIN_DAILY_READING_COUNT = 3;

/** Returns `[day, readings]` for each day with enough readings, oldest first. */
function listQualifyingDays(readings) {
  return [...groupEntriesByDay(readings)]
    .filter(([, dayReadings]) => dayReadings.length >= MIN_DAILY_READING_COUNT)
    .sort(([firstDay], [secondDay]) => (firstDay < secondDay ? -1 : 1));
}

function predictFromDays(qualifyingDays) {
  const qualifyingDayCount = qualifyingDays.length;
  if (qualifyingDayCount < HBA1C_REQUIRED_DAY_COUNT) return { percent: null, qualifyingDayCount };
  const readings = [].concat(...qualifyingDays.map(([, dayReadings]) => dayReadings));
  const meanMgdl = computeMean(listGlucoseValues(readings)) * MGDL_PER_MMOL;
  return {
    // The ADAG study's regression of mean glucose on HbA1c, inverted.
    percent: (meanMgdl + 46.7) / 28.7,
    qualifyingDayCount,
    firstDay: qualifyingDays[0][0],
    lastDay: qualifyingDays.at(-1)[0],
  };
}

/**
 * Returns `{ percent, qualifyingDayCount, firstDay, lastDay }` over every qualifying day of
 * `readings`. With too few days, `percent` is null and the dates are omitted.
 */
export function predictHba1c(readings) {
  return predictFromDays(listQualifyingDays(readings));
}

/** Returns the first day of the readings that predictRecentHba1c takes. */
export function getRecentHba1cFirstDay(lastDay) {
  return addDays(lastDay, 1 - RECENT_WINDOW_DAY_COUNT);
}

/** predictHba1c over only the latest 14 qualifying days of `readings`. */
export function predictRecentHba1c(readings) {
  return predictFromDays(listQualifyingDays(readings).slice(-HBA1C_REQUIRED_DAY_COUNT));
}
