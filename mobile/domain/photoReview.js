import { convertCustomFood } from './foods/customFoods';
import { findMealLimitError } from './foods/meals';
import {
  computeAmountCarbs,
  computeAmountGrams,
  computeMealCarbs,
  createDefaultAmount,
  createMealItem,
  hasKnownWeight,
  PORTION_QUANTITY_STEP,
} from './foods/portions';

/**
 * @typedef {object} ReviewItem One food of a photographed meal.
 * @property {object} food
 * @property {import('./foods/portions').Amount} amount
 * @property {object[]} alternatives Other foods that it could be.
 * @property {boolean} isChecked True once the user has accepted or set the amount of this food.
 * @property {boolean} isRemoved A removed item stays in the list, so that it can be restored.
 */

const MIN_CHECKED_CARBS_G = 5;
const MAX_FRACTIONAL_QUANTITY = 3;
const MAX_HOUSEHOLD_QUANTITY = 12;
const MAX_HOUSEHOLD_ERROR_RATIO = 0.15;

function createReviewItem(food, amount, alternatives = []) {
  return { food, amount, alternatives, isChecked: false, isRemoved: false };
}

/** The server's figure wins, because the phone may not have an admin's latest edit yet. */
function convertCandidate({ foodId, name, carbsPer100g }, library) {
  return { id: foodId, name, portions: [], ...library.getFood(foodId), carbsPer100g };
}

export function createEstimatedItems(estimatedItems, library) {
  return estimatedItems.map((item) =>
    createReviewItem(
      convertCandidate(item, library),
      { portion: null, quantity: item.grams },
      item.alternatives.map((candidate) => convertCandidate(candidate, library)),
    ),
  );
}

/** A food that this phone lacks, such as another caregiver's custom food, keeps its past figure. */
export function createRepeatedItems(mealItems, library) {
  return mealItems.map(({ foodId, name, grams, carbsG }) => {
    const food = library.getFood(foodId);
    if (food && hasKnownWeight(food) && grams) {
      return createReviewItem(food, { portion: null, quantity: grams });
    }
    const servingGrams = grams || undefined;
    const pastFood = convertCustomFood({
      id: foodId,
      name,
      basis: 'perServing',
      servingGrams,
      carbsG,
    });
    return createReviewItem(pastFood, createDefaultAmount(pastFood.portions));
  });
}

export function createAddedItem(food, amount) {
  return setItemAmount(createReviewItem(food), amount);
}

export function setItemAmount(item, amount) {
  return { ...item, amount, isChecked: true };
}

export function hasValidAmount(item) {
  return item.amount.quantity !== null;
}

/** Keeps the weight, which must be checked again. The previous food becomes an alternative. */
export function swapItemFood(item, food) {
  const grams = hasValidAmount(item) ? computeAmountGrams(item.amount) : undefined;
  const amount =
    grams && hasKnownWeight(food)
      ? { portion: null, quantity: grams }
      : createDefaultAmount(food.portions);
  const alternatives = [item.food, ...item.alternatives].filter(({ id }) => id !== food.id);
  return createReviewItem(food, amount, alternatives);
}

/** Returns whether `item` has enough carbs for a wrong portion to matter. */
export function requiresPortionCheck(item) {
  return hasValidAmount(item) && computeAmountCarbs(item.food, item.amount) >= MIN_CHECKED_CARBS_G;
}

/** `carbsG` is null while an amount is invalid, so that a partial total is never shown. */
export function summarizeReview(items, getFoodName) {
  const keptItems = items.filter((item) => !item.isRemoved);
  const mealItems = keptItems
    .filter(hasValidAmount)
    .map(({ food, amount }) => createMealItem(food, amount, getFoodName(food)));
  const invalidCount = keptItems.length - mealItems.length;
  const uncheckedCount =
    invalidCount + keptItems.filter((item) => requiresPortionCheck(item) && !item.isChecked).length;
  const limitError = findMealLimitError(mealItems);
  return {
    mealItems,
    carbsG: invalidCount === 0 ? computeMealCarbs(mealItems) : null,
    uncheckedCount,
    limitError,
    canConfirm: mealItems.length > 0 && uncheckedCount === 0 && limitError === null,
  };
}

/** Returns `grams` in whole or half units of the first of `portions` that is close, or undefined. */
export function findHouseholdAmount(portions, grams) {
  return portions
    .map((portion) => {
      const exactQuantity = grams / portion.grams;
      const step = exactQuantity < MAX_FRACTIONAL_QUANTITY ? PORTION_QUANTITY_STEP : 1;
      return { portion, quantity: Math.round(exactQuantity / step) * step };
    })
    .filter(({ quantity }) => quantity <= MAX_HOUSEHOLD_QUANTITY)
    .find(
      (amount) => Math.abs(computeAmountGrams(amount) / grams - 1) <= MAX_HOUSEHOLD_ERROR_RATIO,
    );
}
