import { CARBS_LIMITS } from '../limits';
import { roundToDecimals } from '../numbers';
import { GRAMS_LIMITS, MAX_MEAL_ITEM_COUNT } from './limits';
import {
  computeMealCarbs,
  convertGramsToAmount,
  createDefaultAmount,
  createMealItem,
  hasKnownWeight,
} from './portions';

/** Returns `{ code, values }` for the first limit of a log entry that `mealItems` exceed, or null. */
export function findMealLimitError(mealItems) {
  if (mealItems.length > MAX_MEAL_ITEM_COUNT) {
    return { code: 'meal_item_limit', values: { max: MAX_MEAL_ITEM_COUNT } };
  }
  if (mealItems.some((item) => item.grams > GRAMS_LIMITS.max)) {
    return { code: 'meal_weight_limit', values: { max: GRAMS_LIMITS.max } };
  }
  if (computeMealCarbs(mealItems) > CARBS_LIMITS.max) {
    return { code: 'meal_carbs_limit', values: { max: CARBS_LIMITS.max } };
  }
  return null;
}

function countServings(food, item) {
  const servingCarbsG = food?.serving?.carbsG;
  return servingCarbsG > 0 ? item.carbsG / servingCarbsG : undefined;
}

/** Returns the amount of `food` that `item` holds, for changing it. */
export function convertItemToAmount(item, food, portions) {
  if (item.grams > 0 && hasKnownWeight(food)) return convertGramsToAmount(portions, item.grams);
  const quantity = roundToDecimals(countServings(food, item) ?? 0, 2);
  return quantity ? { portion: food.portions[0], quantity } : createDefaultAmount(portions);
}

/** Adds `servingCount` to each item without a weight, so that restoreSavedItems can recompute it. */
export function createSavedItems(mealItems, library) {
  return mealItems.map((item) =>
    item.grams === undefined
      ? { ...item, servingCount: countServings(library.getFood(item.foodId), item) }
      : item,
  );
}

/** Recomputes a saved meal from today's figures. A food that is gone keeps its saved figure. */
export function restoreSavedItems(savedItems, library) {
  return savedItems.map(({ servingCount, ...item }) => {
    const food = library.getFood(item.foodId);
    if (food && hasKnownWeight(food) && item.grams !== undefined) {
      return createMealItem(food, { portion: null, quantity: item.grams }, item.name);
    }
    if (food?.serving && servingCount) {
      return createMealItem(food, { portion: food.portions[0], quantity: servingCount }, item.name);
    }
    return item;
  });
}
