import { convertMmolToMgdl } from './units';

export const BAND_LIMITS_MGDL = { veryLow: 54, low: 70, high: 180, veryHigh: 250 };

/** Returns the fixed consensus band: veryLow, low, inRange, high or veryHigh. */
export function classifyGlucose(glucoseMmol) {
  const glucoseMgdl = convertMmolToMgdl(glucoseMmol);
  if (glucoseMgdl < BAND_LIMITS_MGDL.veryLow) return 'veryLow';
  if (glucoseMgdl < BAND_LIMITS_MGDL.low) return 'low';
  if (glucoseMgdl <= BAND_LIMITS_MGDL.high) return 'inRange';
  if (glucoseMgdl <= BAND_LIMITS_MGDL.veryHigh) return 'high';
  return 'veryHigh';
}

/** Returns whether the reading is in the fixed low or very low band, whatever the target. */
export function isLowReading({ glucoseMmol }) {
  return convertMmolToMgdl(glucoseMmol) < BAND_LIMITS_MGDL.low;
}

/** Returns low, inRange or high against a profile's inclusive target range. */
export function classifyAgainstTarget(glucoseMmol, { targetLow, targetHigh }) {
  const glucoseMgdl = convertMmolToMgdl(glucoseMmol);
  if (glucoseMgdl < convertMmolToMgdl(targetLow)) return 'low';
  if (glucoseMgdl > convertMmolToMgdl(targetHigh)) return 'high';
  return 'inRange';
}

/** Returns the band on a reading's label: the profile's target, or the fixed band at the extremes. */
export function classifyForDisplay(glucoseMmol, targetRange) {
  const targetBand = classifyAgainstTarget(glucoseMmol, targetRange);
  const fixedBand = classifyGlucose(glucoseMmol);
  const isExtreme = fixedBand === 'veryLow' || fixedBand === 'veryHigh';
  return isExtreme && targetBand !== 'inRange' ? fixedBand : targetBand;
}
