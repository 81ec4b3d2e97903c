import { AppError } from '../errors';
import { CARBS_LIMITS } from '../limits';
import { roundToDecimals } from '../numbers';
import { GRAMS_LIMITS, MAX_FOOD_NAME_LENGTH } from './limits';

/**
 * @typedef {object} CustomFoodFields Nutrients are grams per `basis`; an unknown one is undefined.
 * @property {string} name
 * @property {'per100g' | 'perServing'} basis
 * @property {number} carbsG
 * @property {number} [servingGrams]
 * @property {number} [fibreG]
 * @property {number} [proteinG]
 * @property {number} [fatG]
 */

const SERVING_NAMES = { name: 'serving', nameZh: '份' };

function getBasisGrams({ basis, servingGrams }) {
  return basis === 'per100g' ? 100 : servingGrams;
}

/** A nutrient cannot weigh more than the food that contains it. */
export function getNutrientLimits(fields) {
  return { ...CARBS_LIMITS, max: Math.min(CARBS_LIMITS.max, getBasisGrams(fields) ?? Infinity) };
}

function normalizeNumber(name, value, { min, max, decimalCount }) {
  if (!Number.isFinite(value) || value < min || value > max) {
    throw new AppError('validation_error', `${name} must be ${min}-${max}, got ${value}`);
  }
  return roundToDecimals(value, decimalCount);
}

/** Returns `fields` as the server accepts them, or throws, so that an upload is never refused. */
export function normalizeCustomFood(fields) {
  const name = fields.name.trim();
  if (name === '' || name.length > MAX_FOOD_NAME_LENGTH) {
    throw new AppError('validation_error', `name must have 1-${MAX_FOOD_NAME_LENGTH} characters`);
  }
  const nutrientLimits = getNutrientLimits(fields);
  const normalizeOptional = (fieldName, limits) =>
    (fields[fieldName] ?? null) === null
      ? undefined
      : normalizeNumber(fieldName, fields[fieldName], limits);
  return {
    name,
    basis: fields.basis,
    servingGrams: normalizeOptional('servingGrams', GRAMS_LIMITS),
    carbsG: normalizeNumber('carbsG', fields.carbsG, nutrientLimits),
    fibreG: normalizeOptional('fibreG', nutrientLimits),
    proteinG: normalizeOptional('proteinG', nutrientLimits),
    fatG: normalizeOptional('fatG', nutrientLimits),
  };
}

/**
 * Converts a stored custom food to the library's shape. A food entered per serving also has
 * `serving`, the nutrients of one; without the serving's weight it has no figures per 100 g.
 */
export function convertCustomFood(record) {
  const { id, name, basis, servingGrams, carbsG, fibreG, proteinG, fatG } = record;
  const basisGrams = getBasisGrams(record);
  const scaleTo100g = (grams) =>
    grams === undefined || basisGrams === undefined ? undefined : grams * (100 / basisGrams);
  const hasServing = basis === 'perServing' || servingGrams !== undefined;
  return {
    id,
    name,
    carbsPer100g: scaleTo100g(carbsG),
    fibrePer100g: scaleTo100g(fibreG),
    proteinPer100g: scaleTo100g(proteinG),
    fatPer100g: scaleTo100g(fatG),
    serving: basis === 'perServing' ? { carbsG, fibreG, proteinG, fatG } : undefined,
    portions: hasServing ? [{ ...SERVING_NAMES, grams: servingGrams, isApproximate: false }] : [],
    category: 'other',
    state: 'asEaten',
    source: 'custom',
    fibreConvention: 'unspecified',
    custom: true,
  };
}

/** Applies the server's versions. The newer `updatedAt` wins, and on a tie the server's. */
export function mergeCustomFoods(recordsById, serverRecords) {
  const mergedRecords = { ...recordsById };
  for (const record of serverRecords) {
    const localRecord = mergedRecords[record.id];
    if (!localRecord || localRecord.updatedAt <= record.updatedAt)
      mergedRecords[record.id] = record;
  }
  return mergedRecords;
}
