import { roundToDecimals } from '../numbers';

export const MGDL_PER_MMOL = 18;
export const GLUCOSE_UNITS = ['mmolL', 'mgdL'];
const STORED_DECIMAL_COUNT = 4;

export function convertMgdlToMmol(glucoseMgdl) {
  return roundToDecimals(glucoseMgdl / MGDL_PER_MMOL, STORED_DECIMAL_COUNT);
}

/** Returns whole mg/dL, the scale on which every threshold is compared. */
export function convertMmolToMgdl(glucoseMmol) {
  return Math.round(glucoseMmol * MGDL_PER_MMOL);
}

/** Converts a value typed in `unit` to the stored mmol/L. */
export function convertToMmol(value, unit) {
  return unit === 'mgdL' ? convertMgdlToMmol(value) : roundToDecimals(value, STORED_DECIMAL_COUNT);
}

export function formatGlucose(glucoseMmol, unit) {
  if (unit === 'mgdL') return String(convertMmolToMgdl(glucoseMmol));
  return roundToDecimals(glucoseMmol, 1).toFixed(1);
}
