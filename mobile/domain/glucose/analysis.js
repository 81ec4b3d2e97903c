import {
  getRecentHba1cFirstDay,
  HBA1C_REQUIRED_DAY_COUNT,
  predictHba1c,
  predictRecentHba1c,
} from './hba1c';
import { computeHourlyPercentiles, hasEnoughDataForBands } from './hourlyPercentiles';
import { groupValuesByDayAndHour } from './hourlyValues';
import { summarizeMealContexts } from './mealContexts';
import { findPatterns } from './patterns';
import { computeBandPercents, computeGlucoseStatistics } from './statistics';
import { computeDailyTotals } from './totals';
import { splitIntoBatches } from '../batches';
import { isReading } from '../entries';
import { addDays, countDaysBetween, listDays } from '../time';

export const ANALYSIS_DAY_COUNTS = [7, 14, 30, 90];
const BATCH_DAY_COUNT = 15;

/** Computes every figure that depends only on the `entries` from `firstDay` to `lastDay`. */
export function analyzeEntries(entries, { firstDay, lastDay, targetRange }) {
  const readings = entries.filter(isReading);
  const dayRows = groupValuesByDayAndHour(readings);
  const hourlyPercentiles = computeHourlyPercentiles(dayRows);
  return {
    firstDay,
    lastDay,
    statistics: computeGlucoseStatistics(readings, targetRange),
    bandPercents: computeBandPercents(readings),
    overlay: hasEnoughDataForBands(hourlyPercentiles) ? { hourlyPercentiles } : { readings },
    patterns: findPatterns(dayRows, targetRange),
    mealContexts: summarizeMealContexts(readings),
    dailyTotals: computeDailyTotals(entries, listDays(firstDay, lastDay)),
    hba1c: predictHba1c(readings),
  };
}

/** Reads a few days at a time, which bounds memory and lets a save run between two reads. */
export async function loadInBatches(logSource, { firstDay, lastDay }, selectEntries) {
  const batches = [];
  for (const batchDays of splitIntoBatches(listDays(firstDay, lastDay), BATCH_DAY_COUNT)) {
    batches.push(selectEntries(await logSource.listEntries(batchDays[0], batchDays.at(-1))));
  }
  return [].concat(...batches);
}

export function getPeriod(lastDay, dayCount) {
  return { firstDay: addDays(lastDay, 1 - dayCount), lastDay };
}

/** Loads the statistics of the `dayCount` days before `firstDay`. */
export async function loadPreviousStatistics(logSource, { firstDay, dayCount, targetRange }) {
  const period = getPeriod(addDays(firstDay, -1), dayCount);
  const readings = await loadInBatches(logSource, period, (entries) =>
    entries.filter(isReading).map(({ glucoseMmol }) => ({ glucoseMmol })),
  );
  return computeGlucoseStatistics(readings, targetRange);
}

/** analyzeEntries, except that a 14-day period's HbA1c may use earlier days of `logSource`. */
export async function analyzePeriod(logSource, entries, { firstDay, lastDay, targetRange }) {
  const analysis = analyzeEntries(entries, { firstDay, lastDay, targetRange });
  if (countDaysBetween(firstDay, lastDay) + 1 !== HBA1C_REQUIRED_DAY_COUNT) return analysis;

  // At 14 days the estimate is Home's, so that one missed day does not remove it.
  const recentEntries = await logSource.listEntries(getRecentHba1cFirstDay(lastDay), lastDay);
  return { ...analysis, hba1c: predictRecentHba1c(recentEntries.filter(isReading)) };
}

/** Analyses the `dayCount` days up to `lastDay`. */
export async function loadAnalysis(logSource, { lastDay, dayCount, targetRange }) {
  const period = getPeriod(lastDay, dayCount);
  const entries = await loadInBatches(logSource, period, (batch) => batch);
  return analyzePeriod(logSource, entries, { ...period, targetRange });
}
