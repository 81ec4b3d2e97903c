import { listGlucoseValues } from './statistics';
import { groupEntriesByDay } from '../entries';
import { getEntryHour } from '../time';

export const PERCENTILES = { p5: 5, p25: 25, p50: 50, p75: 75, p95: 95 };
const MIN_DAY_COUNT_FOR_BANDS = 5;

/** Returns 24 lists of readings, indexed by the patient's clock hour. */
export function groupReadingsByHour(readings) {
  const readingsByHour = Array.from({ length: 24 }, () => []);
  for (const reading of readings) readingsByHour[Math.floor(getEntryHour(reading))].push(reading);
  return readingsByHour;
}

function interpolatePercentile(sortedValues, percentile) {
  if (sortedValues.length === 0) return null;
  const rank = ((sortedValues.length - 1) * percentile) / 100;
  const lowerValue = sortedValues[Math.floor(rank)];
  return lowerValue + (sortedValues[Math.ceil(rank)] - lowerValue) * (rank % 1);
}

/** Returns `{ hour, readingCount, dayCount, p5, p25, p50, p75, p95 }` in mmol/L for each hour. */
export function computeHourlyPercentiles(readings) {
  return groupReadingsByHour(readings).map((hourReadings, hour) => {
    const sortedValues = new Float64Array(listGlucoseValues(hourReadings)).sort();
    const percentilePairs = Object.entries(PERCENTILES).map(([name, percentile]) => [
      name,
      interpolatePercentile(sortedValues, percentile),
    ]);
    return {
      hour,
      readingCount: hourReadings.length,
      dayCount: groupEntriesByDay(hourReadings).size,
      ...Object.fromEntries(percentilePairs),
    };
  });
}

/** Returns whether every hour has readings from enough days for percentile bands. */
export function hasEnoughDataForBands(hourlyPercentiles) {
  return hourlyPercentiles.every(({ dayCount }) => dayCount >= MIN_DAY_COUNT_FOR_BANDS);
}
