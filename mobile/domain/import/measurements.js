// A measurement is `{ fields }` of a log entry, or `{ skipReason, text }` for a cell that gives none.
import { convertMgdlToMmol, convertToMmol } from '../glucose/units';
import { CARBS_LIMITS, GLUCOSE_LIMITS, INSULIN_LIMITS, KETONES_LIMITS } from '../limits';
import { computeSum, parseDecimal, roundToDecimals } from '../numbers';

const UNIT_PATTERNS = {
  mgdL: /mg[ /_]*dl|мг\/дл|毫克\/分升/,
  mmolL: /mmol[ /_]*l|ммоль\/л|毫[摩莫][尔爾耳]?\/升/,
};
const LIMIT_PATTERNS = { low: /^(lo|low)$/i, high: /^(hi|high)$/i };

export const METER_LIMITS_MGDL = { low: 20, high: 600 };

export function getCell(cells, columnIndex) {
  return cells[columnIndex]?.trim() ?? '';
}

/** Returns the glucose unit that a lower-case column title names, or undefined. */
export function findGlucoseUnit(title = '') {
  return Object.keys(UNIT_PATTERNS).find((unit) => UNIT_PATTERNS[unit].test(title));
}

/** Returns NaN if invalid. No measurement reaches 1,000, so a comma is always a decimal mark. */
export function parseAmount(text) {
  return parseDecimal(text.replace(',', '.')) ?? NaN;
}

/** Returns the sum of those cells of `columnIndexes` that are filled, and their text. */
export function sumCells(cells, columnIndexes) {
  const texts = columnIndexes.map((index) => getCell(cells, index)).filter(Boolean);
  return { value: computeSum(texts.map(parseAmount)), text: texts.join(' + ') };
}

export function findSkipReason(value, { min, max }) {
  if (Number.isNaN(value)) return 'invalidValue';
  return value < min || value > max ? 'outOfRange' : null;
}

export function buildLimitFields(deviceLimitExceeded, { readingKind, limitsMgdl }) {
  const glucoseMmol = convertMgdlToMmol(limitsMgdl[deviceLimitExceeded]);
  return { type: 'glucose', readingKind, glucoseMmol, deviceLimitExceeded };
}

/** `device` is `{ readingKind, limitsMgdl }`. */
export function readGlucose(text, unit, device) {
  const value = parseAmount(text);
  const skipReason = findSkipReason(value, GLUCOSE_LIMITS[unit]);
  if (!skipReason) {
    const { readingKind } = device;
    return { fields: { type: 'glucose', readingKind, glucoseMmol: convertToMmol(value, unit) } };
  }
  const limit = Object.keys(LIMIT_PATTERNS).find((name) => LIMIT_PATTERNS[name].test(text));
  return limit ? { fields: buildLimitFields(limit, device) } : { skipReason, text, device };
}

function readAmount({ value, text }, limits, buildFields) {
  const skipReason = findSkipReason(value, limits);
  if (skipReason) return { skipReason, text };
  return { fields: buildFields(roundToDecimals(value, limits.decimalCount)) };
}

/** `amount` comes from sumCells. Returns null for no insulin. */
export function readInsulin(amount, insulinKind) {
  if (amount.value === 0) return null;
  return readAmount(amount, INSULIN_LIMITS, (insulinUnits) => ({
    type: 'insulin',
    insulinKind,
    insulinUnits,
  }));
}

/** `amount` comes from sumCells. Returns null for no carbs. */
export function readCarbs(amount) {
  if (amount.value === 0) return null;
  return readAmount(amount, CARBS_LIMITS, (carbsG) => ({ type: 'carbs', carbsG }));
}

/** `amount` comes from sumCells. Returns null for an empty cell; zero is a result. */
export function readKetones(amount) {
  if (!amount.text) return null;
  return readAmount(amount, KETONES_LIMITS, (ketonesMmol) => ({ type: 'ketones', ketonesMmol }));
}
