import {
  getRecentHba1cFirstDay,
  HBA1C_REQUIRED_DAY_COUNT,
  predictHba1c,
  predictRecentHba1c,
} from './hba1c';
import { computeHourlyPercentiles, hasEnoughDataForBands } from './hourlyPercentiles';
import { summarizeMealContexts } from './mealContexts';
import { findPatterns } from './patterns';
import { computeBandPercents, computeGlucoseStatistics } from './statistics';
import { computeDailyTotals } from './totals';
import { isReading } from '../entries';
import { addDays, listDays } from '../time';

export const ANALYSIS_DAY_COUNTS = [7, 14, 30, 90];

/** Computes every figure that depends only on the `entries` from `firstDay` to `lastDay`. */
export function analyzeEntries(entries, { firstDay, lastDay, targetRange }) {
  const readings = entries.filter(isReading);
  const hourlyPercentiles = computeHourlyPercentiles(readings);
  return {
    firstDay,
    lastDay,
    statistics: computeGlucoseStatistics(readings, targetRange),
    bandPercents: computeBandPercents(readings),
    overlay: hasEnoughDataForBands(hourlyPercentiles) ? { hourlyPercentiles } : { readings },
    patterns: findPatterns(readings, targetRange),
    mealContexts: summarizeMealContexts(readings),
    dailyTotals: computeDailyTotals(entries, listDays(firstDay, lastDay)),
    hba1c: predictHba1c(readings),
  };
}

async function loadReadings(logSource, firstDay, lastDay) {
  return (await logSource.listEntries(firstDay, lastDay)).filter(isReading);
}

/** Analyses the `dayCount` days up to `lastDay`, and adds the period before as `previousStatistics`. */
export async function loadAnalysis(logSource, { lastDay, dayCount, targetRange }) {
  const firstDay = addDays(lastDay, 1 - dayCount);
  const previousStatistics = computeGlucoseStatistics(
    await loadReadings(logSource, addDays(firstDay, -dayCount), addDays(firstDay, -1)),
    targetRange,
  );
  const entries = await logSource.listEntries(firstDay, lastDay);
  const analysis = analyzeEntries(entries, { firstDay, lastDay, targetRange });
  if (dayCount !== HBA1C_REQUIRED_DAY_COUNT) return { ...analysis, previousStatistics };

  // At 14 days the estimate is Home's, so that one missed day does not remove it.
  const recentReadings = await loadReadings(logSource, getRecentHba1cFirstDay(lastDay), lastDay);
  return { ...analysis, previousStatistics, hba1c: predictRecentHba1c(recentReadings) };
}
