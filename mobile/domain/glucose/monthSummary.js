import { summarizeDays, summarizeReadings } from './daySummary';
import { isReading } from '../entries';
import { listDays } from '../time';

/** Loads the `summary` of the days from `firstDay` to `lastDay`, and a map of their `daySummaries`. */
export async function loadMonthSummary(logSource, { firstDay, lastDay, targetRange }) {
  const readings = (await logSource.listEntries(firstDay, lastDay)).filter(isReading);
  return {
    summary: summarizeReadings(readings, targetRange),
    daySummaries: summarizeDays(readings, listDays(firstDay, lastDay), targetRange),
  };
}
