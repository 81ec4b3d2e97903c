import { convertCustomFood } from './foods/customFoods';
import { createMealItem } from './foods/portions';

/**
 * @typedef {object} Label
 * @property {number} carbsG The figure as printed, per `basis`.
 * @property {'per100g' | 'per100ml' | 'perServing' | null} basis
 * @property {number} [servingSize] In `sizeUnit`.
 * @property {'g' | 'ml'} sizeUnit
 *
 * @typedef {{ unit: 'serving' | 'g' | 'ml', quantity: number }} LabelAmount
 */

export const LABEL_BASES = ['per100g', 'per100ml', 'perServing'];
const SIZE_UNITS_BY_BASIS = { per100g: 'g', per100ml: 'ml' };

/** Returns the unit of `basis`, or for a serving the unit found in the server's `reading`. */
export function getSizeUnit(basis, reading) {
  const readingUnit = SIZE_UNITS_BY_BASIS[reading?.basis] ?? reading?.serving?.sizeUnit;
  return SIZE_UNITS_BY_BASIS[basis] ?? readingUnit ?? 'g';
}

/** Omits a serving in ml beside a figure per 100 g, as on ice cream: the density is unknown. */
export function getServingSize(reading) {
  const hasBasisUnit = reading?.serving?.sizeUnit === getSizeUnit(reading?.basis, reading);
  return hasBasisUnit ? reading.serving.size : undefined;
}

/** Lists the units of a LabelAmount whose carbs can be computed from the label. */
export function listAmountUnits({ basis, servingSize, sizeUnit }) {
  if (servingSize !== undefined) return ['serving', sizeUnit];
  return basis === 'perServing' ? ['serving'] : [sizeUnit];
}

/** A meal item's `grams` is a weight, so a food measured in ml has none. */
export function createLabelMealItem(label, { unit, quantity }, name) {
  const food = convertCustomFood(convertLabelToCustomFood({ ...label, sizeUnit: 'g' }));
  const portion = unit === 'serving' ? food.portions[0] : null;
  const { grams, carbsG } = createMealItem(food, { portion, quantity }, name);
  return { name, grams: label.sizeUnit === 'g' ? grams : undefined, carbsG };
}

/** Returns the ml in one serving of the custom food, or undefined unless that is a known volume. */
export function getServingVolume({ basis, servingSize, sizeUnit }) {
  if (sizeUnit !== 'ml') return undefined;
  return basis === 'perServing' ? servingSize : (servingSize ?? 100);
}

/** Custom foods have weights only, so a volume becomes a serving of unknown weight. */
export function convertLabelToCustomFood(label) {
  const { carbsG, basis, servingSize, sizeUnit } = label;
  const isPerServing = basis === 'perServing';
  if (sizeUnit === 'g') {
    return { basis: isPerServing ? basis : 'per100g', carbsG, servingGrams: servingSize };
  }
  const servingCarbsG = isPerServing ? carbsG : (carbsG * getServingVolume(label)) / 100;
  return { basis: 'perServing', carbsG: servingCarbsG };
}
