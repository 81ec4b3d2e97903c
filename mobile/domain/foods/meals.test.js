import {
  convertItemToAmount,
  createSavedItems,
  findMealLimitError,
  restoreSavedItems,
} from './meals';
import { buildFood, buildServingFood } from '../../test/foodFactories';

const RICE_ITEM = { foodId: 'rice', name: 'Rice', grams: 150, carbsG: 42 };
const BUN_ITEM = { foodId: 'bun', name: 'Bun', carbsG: 25 };

const createLibrary = (food) => ({ getFood: () => food });

test.each([
  [undefined, [{ carbsG: 500, grams: 5000 }]],
  ['meal_carbs_limit', [{ carbsG: 300 }, { carbsG: 201 }]],
  ['meal_weight_limit', [{ carbsG: 0, grams: 5001 }]],
  ['meal_item_limit', Array(51).fill({ carbsG: 1 })],
])('finds limit error %s', (expectedCode, mealItems) => {
  expect(findMealLimitError(mealItems)?.code).toBe(expectedCode);
});

test('an item without a weight reopens with its serving count', () => {
  const food = buildServingFood();

  expect(convertItemToAmount(BUN_ITEM, food, food.portions).quantity).toBe(2);
});

test('a saved meal uses the corrected figure of a weighed food', () => {
  const library = createLibrary(buildFood({ carbsPer100g: 30 }));

  expect(restoreSavedItems([RICE_ITEM], library)).toEqual([{ ...RICE_ITEM, carbsG: 45 }]);
});

test('a saved meal uses the corrected figure of a serving', () => {
  const savedItems = createSavedItems([BUN_ITEM], createLibrary(buildServingFood()));

  const items = restoreSavedItems(savedItems, createLibrary(buildServingFood({ carbsG: 20 })));

  expect(items).toEqual([{ ...BUN_ITEM, carbsG: 40 }]);
});

test('a saved meal keeps a food that has left the library', () => {
  expect(restoreSavedItems([RICE_ITEM], createLibrary(undefined))).toEqual([RICE_ITEM]);
});
