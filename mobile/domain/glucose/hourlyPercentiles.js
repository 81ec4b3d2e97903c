export const PERCENTILES = { p5: 5, p25: 25, p50: 50, p75: 75, p95: 95 };
const MIN_DAY_COUNT_FOR_BANDS = 5;

function interpolatePercentile(sortedValues, percentile) {
  if (sortedValues.length === 0) return null;
  const rank = ((sortedValues.length - 1) * percentile) / 100;
  const lowerValue = sortedValues[Math.floor(rank)];
  return lowerValue + (sortedValues[Math.ceil(rank)] - lowerValue) * (rank % 1);
}

/**
 * Returns `{ hour, dayCount, p5, p25, p50, p75, p95 }` in mmol/L for each clock hour. `dayRows` come
 * from groupValuesByDayAndHour.
 */
export function computeHourlyPercentiles(dayRows) {
  return Array.from({ length: 24 }, (_, hour) => {
    const dailyValues = dayRows.map((row) => row[hour]).filter((values) => values.length > 0);
    const sortedValues = new Float64Array([].concat(...dailyValues)).sort();
    const percentilePairs = Object.entries(PERCENTILES).map(([name, percentile]) => [
      name,
      interpolatePercentile(sortedValues, percentile),
    ]);
    return { hour, dayCount: dailyValues.length, ...Object.fromEntries(percentilePairs) };
  });
}

/** Returns whether every hour has readings from enough days for percentile bands. */
export function hasEnoughDataForBands(hourlyPercentiles) {
  return hourlyPercentiles.every(({ dayCount }) => dayCount >= MIN_DAY_COUNT_FOR_BANDS);
}
