import { summarizeDays } from './daySummary';
import { computeGlucoseStatistics } from './statistics';
import { isReading } from '../entries';
import { listDays } from '../time';

/** Loads the `summary` of the days from `firstDay` to `lastDay`, and a map of their `daySummaries`. */
export async function loadMonthSummary(logSource, { firstDay, lastDay, targetRange }) {
  const readings = (await logSource.listEntries(firstDay, lastDay)).filter(isReading);
  const daySummaries = summarizeDays(readings, listDays(firstDay, lastDay), targetRange);
  const lowDayCount = [...daySummaries.values()].filter(({ lowCount }) => lowCount > 0).length;
  return {
    summary: { ...computeGlucoseStatistics(readings, targetRange), lowDayCount },
    daySummaries,
  };
}
