import {
  computeAmountCarbs,
  computeAmountForCarbs,
  computeMealCarbs,
  convertGramsToAmount,
  createMealItem,
  listAmountNutrients,
} from './portions';
import { BOWL, buildFood, buildServingFood } from '../../test/foodFactories';

test.each([
  [{ portion: BOWL, quantity: 1 }, 42],
  [{ portion: BOWL, quantity: 1.5 }, 63],
  [{ portion: null, quantity: 80 }, 23],
])('rounds the carbs in %j of a library food to %d g', (amount, expectedCarbsG) => {
  expect(computeAmountCarbs(buildFood(), amount)).toBe(expectedCarbsG);
});

test.each([undefined, 37])(
  'one custom serving of weight %s has the carbs typed',
  (servingGrams) => {
    const food = buildServingFood({ servingGrams });

    expect(computeAmountCarbs(food, { portion: food.portions[0], quantity: 1 })).toBe(12.5);
  },
);

test('a serving of unknown weight gives an item without grams', () => {
  const food = buildServingFood();

  const item = createMealItem(food, { portion: food.portions[0], quantity: 2 }, 'Bun');

  expect(item).toEqual({ foodId: 'bun', name: 'Bun', carbsG: 25 });
});

test('the meal total is the sum of the rounded items', () => {
  const item = createMealItem(buildFood(), { portion: BOWL, quantity: 1 }, 'Rice');

  expect(computeMealCarbs([item, item])).toBe(84);
});

test('the meal total has no floating-point remainder', () => {
  expect(computeMealCarbs([{ carbsG: 0.1 }, { carbsG: 0.2 }])).toBe(0.3);
});

test('lists a zero nutrient but not an unknown one', () => {
  const food = buildFood({ proteinPer100g: 2.6, fatPer100g: 0 });

  expect(listAmountNutrients(food, { portion: BOWL, quantity: 1 })).toEqual([
    { nutrient: 'protein', grams: 3.9 },
    { nutrient: 'fat', grams: 0 },
  ]);
});

test('finds the grams that give 15 g of carbs', () => {
  expect(computeAmountForCarbs(buildFood(), 15)).toEqual({ portion: null, quantity: 53 });
});

test('finds the servings of unknown weight that give 15 g of carbs', () => {
  expect(computeAmountForCarbs(buildServingFood(), 15).quantity).toBe(1.2);
});

test.each([0, 0.1])('no amount of a food with %d g per 100 g gives 15 g', (carbsPer100g) => {
  expect(computeAmountForCarbs(buildFood({ carbsPer100g }), 15)).toBeNull();
});

test.each([
  [225, { portion: BOWL, quantity: 1.5 }],
  [160, { portion: null, quantity: 160 }],
])('expresses %d g as %j', (grams, expectedAmount) => {
  expect(convertGramsToAmount([BOWL], grams)).toEqual(expectedAmount);
});
