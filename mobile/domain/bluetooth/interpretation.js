// Each function returns `{ fields }` of a log entry, or `{ skipReason }`.
import { hasBit } from './packetReader';
import { convertToMmol } from '../glucose/units';
import { buildLimitFields, METER_LIMITS_MGDL } from '../import/measurements';
import { GLUCOSE_LIMITS, KETONES_LIMITS } from '../limits';
import { roundToDecimals } from '../numbers';

const METER = {
  readingKind: 'meter',
  limitsMgdl: METER_LIMITS_MGDL,
  statusBits: { high: 5, low: 6, faults: [1, 2, 3, 4, 7, 8, 9, 10] },
};
const SENSOR = {
  readingKind: 'sensor',
  limitsMgdl: { low: 40, high: 400 },
  statusBits: { high: 23, low: 22, faults: [2, 3, 5, 12, 13] },
};
const CONTROL_SOLUTION = { sampleType: 10, sampleLocation: 4 };
const MEAL_TAGS = { 1: 'beforeMeal', 2: 'afterMeal', 3: 'fasting', 5: 'bedtime' };
// i-SENS meters send ketones as a glucose packet, in tenths of mmol/L, with this meal value.
const KETONE_MEAL = 6;

function interpretGlucose({ value, unit, status }, device) {
  const { readingKind, statusBits } = device;
  const hasStatus = (bitIndex) => hasBit(status ?? 0, bitIndex);
  const buildLimit = (limit) => ({ fields: buildLimitFields(limit, device) });
  // A sensor can set its malfunction bit on a true High, so the limits are tested first.
  if (value === Infinity || hasStatus(statusBits.high)) return buildLimit('high');
  if (value === -Infinity || hasStatus(statusBits.low)) return buildLimit('low');
  if (statusBits.faults.some(hasStatus) || !(value > 0)) return { skipReason: 'deviceError' };

  const glucoseMmol = convertToMmol(value, unit);
  const { min, max } = GLUCOSE_LIMITS[unit];
  if (value < min) return buildLimit('low');
  if (value > max) return buildLimit('high');
  return { fields: { type: 'glucose', readingKind, glucoseMmol } };
}

function interpretKetones({ value, unit, status }) {
  const ketonesMmol = roundToDecimals(value / 10, KETONES_LIMITS.decimalCount);
  const { high, low, faults } = METER.statusBits;
  const isValid =
    unit === 'mgdL' &&
    ketonesMmol >= KETONES_LIMITS.min &&
    ketonesMmol <= KETONES_LIMITS.max &&
    ![high, low, ...faults].some((bitIndex) => hasBit(status ?? 0, bitIndex));
  return isValid ? { fields: { type: 'ketones', ketonesMmol } } : { skipReason: 'invalidKetones' };
}

export function interpretMeterMeasurement(measurement, context) {
  const isControlSolution =
    measurement.sampleType === CONTROL_SOLUTION.sampleType ||
    measurement.sampleLocation === CONTROL_SOLUTION.sampleLocation;
  if (isControlSolution) return { skipReason: 'controlSolution' };
  if (context?.meal === KETONE_MEAL) return interpretKetones(measurement);

  const { fields, skipReason } = interpretGlucose(measurement, METER);
  if (skipReason) return { skipReason };
  // Without its context, a ketone result cannot be told from a low glucose reading.
  if (measurement.hasContext && !context) return { skipReason: 'incomplete' };
  return { fields: { ...fields, mealTag: MEAL_TAGS[context?.meal] ?? 'other' } };
}

export function interpretCgmRecord({ glucoseMgdl, status }) {
  return interpretGlucose({ value: glucoseMgdl, unit: 'mgdL', status }, SENSOR);
}
