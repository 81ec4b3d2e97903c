import {
  convertLabelToCustomFood,
  createLabelMealItem,
  getServingSize,
  listAmountUnits,
} from './nutritionLabels';

const BISCUITS = { carbsG: 62.5, basis: 'per100g', servingSize: 30, sizeUnit: 'g' };
const CEREAL = { carbsG: 37, basis: 'perServing', servingSize: 55, sizeUnit: 'g' };
const CEREAL_BAR = { carbsG: 19, basis: 'perServing', sizeUnit: 'g' };
const JUICE = { carbsG: 10.6, basis: 'per100ml', sizeUnit: 'ml' };

test.each([
  [40, 'g', BISCUITS, { grams: 40, carbsG: 25 }],
  [2, 'serving', BISCUITS, { grams: 60, carbsG: 37.5 }],
  [40, 'g', CEREAL, { grams: 40, carbsG: 26.9 }],
  [0.5, 'serving', CEREAL_BAR, { carbsG: 9.5 }],
  [250, 'ml', JUICE, { carbsG: 26.5 }],
])('%d %s of %j is %j', (quantity, unit, label, expectedItem) => {
  const item = createLabelMealItem(label, { unit, quantity }, 'Food');

  expect(item).toEqual({ name: 'Food', ...expectedItem });
});

test.each([
  [CEREAL, ['serving', 'g']],
  [CEREAL_BAR, ['serving']],
  [JUICE, ['ml']],
])('%j can be measured in %j', (label, expectedUnits) => {
  expect(listAmountUnits(label)).toEqual(expectedUnits);
});

test('a serving in ml is not used with a figure per 100 g', () => {
  const reading = { basis: 'per100g', serving: { size: 125, sizeUnit: 'ml' } };

  expect(getServingSize(reading)).toBeUndefined();
});

test.each([
  [BISCUITS, { basis: 'per100g', carbsG: 62.5, servingGrams: 30 }],
  [CEREAL, { basis: 'perServing', carbsG: 37, servingGrams: 55 }],
  [JUICE, { basis: 'perServing', carbsG: 10.6 }],
  [
    { ...JUICE, servingSize: 250 },
    { basis: 'perServing', carbsG: 26.5 },
  ],
])('%j becomes the custom food %j', (label, expectedFields) => {
  expect(convertLabelToCustomFood(label)).toEqual(expectedFields);
});
