import { convertCustomFood } from './foods/customFoods';
import {
  createAddedItem,
  createEstimatedItems,
  createRepeatedItems,
  findHouseholdAmount,
  setItemAmount,
  summarizeReview,
  swapItemFood,
} from './photoReview';

const BOWL = { name: 'bowl', grams: 200 };
const RICE = { id: 'rice', name: 'Rice', carbsPer100g: 28, portions: [BOWL] };
const CONGEE = { id: 'congee', name: 'Congee', carbsPer100g: 10, portions: [] };
const library = { getFood: (foodId) => [RICE, CONGEE].find(({ id }) => id === foodId) };

const buildGrams = (quantity) => ({ portion: null, quantity });
const summarizeItems = (items) => summarizeReview(items, (food) => food.name);

function buildItem(overrides) {
  const alternatives = [{ foodId: 'congee', name: 'Congee', carbsPer100g: 10 }];
  const item = { foodId: 'rice', name: 'Rice', grams: 150, carbsPer100g: 28, alternatives };
  return createEstimatedItems([{ ...item, ...overrides }], library)[0];
}

test.each([
  [40, true],
  [50, false],
])('an unchecked %i g of a 10 g per 100 g food can be confirmed: %j', (grams, expected) => {
  expect(summarizeItems([buildItem({ grams, carbsPer100g: 10 })]).canConfirm).toBe(expected);
});

test('setting a portion counts as checking it', () => {
  const item = setItemAmount(buildItem(), { portion: BOWL, quantity: 1 });

  expect(summarizeItems([item])).toMatchObject({ carbsG: 56, canConfirm: true });
});

test('an added food needs no further check', () => {
  expect(summarizeItems([createAddedItem(RICE, buildGrams(100))]).canConfirm).toBe(true);
});

test('a swap keeps the weight', () => {
  expect(summarizeItems([swapItemFood(buildItem(), CONGEE)]).mealItems).toEqual([
    { foodId: 'congee', name: 'Congee', grams: 150, carbsG: 15 },
  ]);
});

test('a swap needs the portion checked again', () => {
  const item = swapItemFood(setItemAmount(buildItem(), buildGrams(200)), CONGEE);

  expect(summarizeItems([item]).uncheckedCount).toBe(1);
});

test('a swap offers the previous food as an alternative', () => {
  expect(swapItemFood(buildItem(), CONGEE).alternatives).toEqual([RICE]);
});

test('a swap to a food of unknown weight gives one serving', () => {
  const bar = convertCustomFood({ id: 'bar', name: 'Bar', basis: 'perServing', carbsG: 17.5 });

  expect(summarizeItems([swapItemFood(buildItem(), bar)]).carbsG).toBe(17.5);
});

test('a removed food is neither counted nor waiting for a check', () => {
  const items = [{ ...buildItem(), isRemoved: true }, createAddedItem(CONGEE, buildGrams(100))];

  expect(summarizeItems(items)).toMatchObject({ carbsG: 10, canConfirm: true });
});

test('an invalid amount hides the total', () => {
  const items = [
    setItemAmount(buildItem(), buildGrams(null)),
    createAddedItem(RICE, buildGrams(100)),
  ];

  expect(summarizeItems(items)).toMatchObject({ carbsG: null, canConfirm: false });
});

test.each([
  ['no foods', []],
  ['over 500 g of carbs', [createAddedItem(RICE, buildGrams(1800))]],
])('a meal with %s cannot be confirmed', (description, items) => {
  expect(summarizeItems(items).canConfirm).toBe(false);
});

test('a food that the phone lacks uses the name and figure from the server', () => {
  const item = buildItem({ foodId: 'bun', name: 'Bun', carbsPer100g: 50 });

  expect(summarizeItems([item]).mealItems).toEqual([
    { foodId: 'bun', name: 'Bun', grams: 150, carbsG: 75 },
  ]);
});

test('a repeated meal needs its portions checked', () => {
  const items = createRepeatedItems(
    [{ foodId: 'rice', name: 'Rice', grams: 100, carbsG: 28 }],
    library,
  );

  expect(summarizeItems(items).uncheckedCount).toBe(1);
});

test('a repeated meal uses the current figure of a library food', () => {
  const items = createRepeatedItems(
    [{ foodId: 'rice', name: 'Rice', grams: 100, carbsG: 40 }],
    library,
  );

  expect(summarizeItems(items).carbsG).toBe(28);
});

test.each([45, undefined])(
  'a repeated food that the phone lacks is unchanged at grams %j',
  (grams) => {
    const mealItems = [{ foodId: 'private', name: 'Bar', grams, carbsG: 17.5 }];

    expect(summarizeItems(createRepeatedItems(mealItems, library)).mealItems).toEqual(mealItems);
  },
);

test.each([
  [190, 1],
  [105, 0.5],
  [310, 1.5],
  [920, 5],
  [150, undefined],
  [20, undefined],
])('%i g is described as %j bowls', (grams, expectedQuantity) => {
  expect(findHouseholdAmount([BOWL], grams)?.quantity).toBe(expectedQuantity);
});
