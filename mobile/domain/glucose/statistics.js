import { convertMmolToMgdl } from './units';

const EMPTY_STATISTICS = {
  readingCount: 0,
  inRangeCount: 0,
  meanMmol: null,
  standardDeviationMmol: null,
  coefficientOfVariationPercent: null,
  belowRangePercent: null,
  inRangePercent: null,
  aboveRangePercent: null,
};

function computeSampleStandardDeviation(readings, meanMmol) {
  if (readings.length < 2) return null;
  let squaredDeviationSum = 0;
  for (const { glucoseMmol } of readings) squaredDeviationSum += (glucoseMmol - meanMmol) ** 2;
  return Math.sqrt(squaredDeviationSum / (readings.length - 1));
}

/** Summarises glucose `readings`. A figure that has too few readings is null. */
export function computeGlucoseStatistics(readings, { targetLow, targetHigh }) {
  const readingCount = readings.length;
  if (readingCount === 0) return EMPTY_STATISTICS;

  const targetLowMgdl = convertMmolToMgdl(targetLow);
  const targetHighMgdl = convertMmolToMgdl(targetHigh);
  let sumMmol = 0;
  let belowRangeCount = 0;
  let aboveRangeCount = 0;
  for (const { glucoseMmol } of readings) {
    const glucoseMgdl = convertMmolToMgdl(glucoseMmol);
    sumMmol += glucoseMmol;
    if (glucoseMgdl < targetLowMgdl) belowRangeCount += 1;
    if (glucoseMgdl > targetHighMgdl) aboveRangeCount += 1;
  }

  const inRangeCount = readingCount - belowRangeCount - aboveRangeCount;
  const meanMmol = sumMmol / readingCount;
  const standardDeviationMmol = computeSampleStandardDeviation(readings, meanMmol);
  return {
    readingCount,
    inRangeCount,
    meanMmol,
    standardDeviationMmol,
    coefficientOfVariationPercent:
      standardDeviationMmol === null ? null : (standardDeviationMmol * 100) / meanMmol,
    belowRangePercent: (belowRangeCount * 100) / readingCount,
    inRangePercent: (inRangeCount * 100) / readingCount,
    aboveRangePercent: (aboveRangeCount * 100) / readingCount,
  };
}
