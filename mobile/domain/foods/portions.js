import { CARBS_LIMITS } from '../limits';
import { computeSum, roundToDecimals } from '../numbers';
import { GRAMS_LIMITS } from './limits';

/**
 * @typedef {object} Amount How much of a food is eaten.
 * @property {object | null} portion A household portion, or null if `quantity` is in grams.
 * @property {number | null} quantity Null while the typed text is invalid.
 */

export const PORTION_QUANTITY_LIMITS = { min: 0.1, max: 99, decimalCount: 2 };
export const PORTION_QUANTITY_STEP = 0.5;
export const OPTIONAL_NUTRIENTS = ['fibre', 'protein', 'fat'];
const DEFAULT_GRAMS = 100;

/** False only for a custom food that was entered per serving, without the serving's weight. */
export function hasKnownWeight(food) {
  return food.carbsPer100g !== undefined;
}

/** A table's average supports whole grams only. A custom food's figure is exact, as on its label. */
function roundCarbs(food, carbsG) {
  return roundToDecimals(carbsG, food.custom ? 1 : 0);
}

/** Returns the carbs in `grams` of `food`, rounded as they are shown and logged. */
function computeCarbs(food, grams) {
  return roundCarbs(food, (food.carbsPer100g * grams) / 100);
}

/** Returns the weight of `amount`, or undefined for a serving of unknown weight. */
export function computeAmountGrams({ portion, quantity }) {
  if (portion === null) return quantity;
  return portion.grams === undefined ? undefined : roundToDecimals(portion.grams * quantity, 2);
}

export function computeAmountCarbs(food, amount) {
  if (hasKnownWeight(food)) return computeCarbs(food, computeAmountGrams(amount));
  return roundCarbs(food, food.serving.carbsG * amount.quantity);
}

/** Lists `{ nutrient, grams }` for those of fibre, protein and fat that are known. */
export function listAmountNutrients(food, amount) {
  const isWeighed = hasKnownWeight(food);
  const factor = isWeighed ? computeAmountGrams(amount) / 100 : amount.quantity;
  return OPTIONAL_NUTRIENTS.flatMap((nutrient) => {
    const grams = isWeighed ? food[`${nutrient}Per100g`] : food.serving[`${nutrient}G`];
    return grams === undefined ? [] : { nutrient, grams: roundToDecimals(grams * factor, 1) };
  });
}

export function hasCarbs(food) {
  return (food.carbsPer100g ?? food.serving.carbsG) > 0;
}

/**
 * Returns the amount of `food` that has `carbsG`, in whole grams or in servings of unknown weight.
 * Returns null if that amount is outside the limits of a meal item.
 */
export function computeAmountForCarbs(food, carbsG) {
  const amount = hasKnownWeight(food)
    ? { portion: null, quantity: Math.round((carbsG * 100) / food.carbsPer100g) }
    : { portion: food.portions[0], quantity: roundToDecimals(carbsG / food.serving.carbsG, 2) };
  const { min, max } = amount.portion ? PORTION_QUANTITY_LIMITS : GRAMS_LIMITS;
  return amount.quantity >= min && amount.quantity <= max ? amount : null;
}

/** Returns one of the first of `portions`, or 100 g if there is none. */
export function createDefaultAmount(portions) {
  if (portions.length === 0) return { portion: null, quantity: DEFAULT_GRAMS };
  return { portion: portions[0], quantity: 1 };
}

/** Expresses `grams` in whole or half `portions` if one fits exactly, and otherwise in grams. */
export function convertGramsToAmount(portions, grams) {
  const amounts = portions
    .map((portion) => ({ portion, quantity: roundToDecimals(grams / portion.grams, 6) }))
    .filter(({ quantity }) => quantity > 0 && quantity <= PORTION_QUANTITY_LIMITS.max)
    .filter(({ quantity }) => quantity % PORTION_QUANTITY_STEP === 0);
  const singlePortion = amounts.find(({ quantity }) => quantity === 1);
  return singlePortion ?? amounts[0] ?? { portion: null, quantity: grams };
}

/** Returns the meal item that a log entry keeps. `name` is in the user's language. */
export function createMealItem(food, amount, name) {
  const grams = computeAmountGrams(amount);
  return { foodId: food.id, name, grams, carbsG: computeAmountCarbs(food, amount) };
}

/** Adds the items' already rounded carbs, so that the items shown add up to the total shown. */
export function computeMealCarbs(mealItems) {
  const totalG = computeSum(mealItems.map((item) => item.carbsG));
  return roundToDecimals(totalG, CARBS_LIMITS.decimalCount);
}
