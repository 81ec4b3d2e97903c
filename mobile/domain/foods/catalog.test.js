import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FOOD_CATEGORIES, FOOD_SOURCE_CREDITS, isUnprepared } from './catalog';
import { getBundledFood } from './catalogBundle';
import curatedFoods from './generated/curatedFoods.json';
import usdaRows from './generated/usdaFoods.json';

const SEED_PATH = path.join(__dirname, '../../../server/foods/seed/foods.json');

const usdaFoods = usdaRows.map(([id]) => getBundledFood(id));
const allFoods = [...curatedFoods, ...usdaFoods];

function listInvalidIds(foods, isValid) {
  return foods.filter((food) => !isValid(food)).map(({ id }) => id);
}

function getSyncedFields({ id, name, carbsPer100g, state, portions }) {
  return JSON.stringify({ id, name, carbsPer100g, state, portions });
}

test('has at least 800 curated foods', () => {
  expect(curatedFoods.length).toBeGreaterThanOrEqual(800);
});

test('has every food of USDA SR28', () => {
  expect(usdaFoods).toHaveLength(8789);
});

test.each(['id', 'name', 'nameZh'])('gives each curated food its own %s', (field) => {
  const values = curatedFoods.map((food) => food[field]);

  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test.each([
  ['0-100 g of carbohydrate', (food) => food.carbsPer100g >= 0 && food.carbsPer100g <= 100],
  ['a known category', (food) => FOOD_CATEGORIES.includes(food.category)],
  ['a known state', (food) => ['raw', 'dry', 'cooked', 'asEaten'].includes(food.state)],
  [
    'a credited source or a recipe',
    (food) => FOOD_SOURCE_CREDITS[food.source] ?? food.recipe.length,
  ],
  [
    'named portions with a weight',
    (food) => food.portions.every(({ name, grams }) => name && grams > 0),
  ],
])('gives every food %s', (rule, isValid) => {
  expect(listInvalidIds(allFoods, isValid)).toEqual([]);
});

test.each([
  ['a slug as id', (food) => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(food.id)],
  ['a Chinese name', (food) => /[\u4e00-\u9fff]/.test(food.nameZh)],
  ['a portion in Chinese', (food) => food.portions.some(({ nameZh }) => nameZh)],
])('gives every curated food %s', (rule, isValid) => {
  expect(listInvalidIds(curatedFoods, isValid)).toEqual([]);
});

test('links raw and dry foods only to foods as eaten', () => {
  const linkedFoods = allFoods.filter(({ eatenFormId }) => eatenFormId);
  const isValid = (food) => isUnprepared(food) && !isUnprepared(getBundledFood(food.eatenFormId));

  expect(listInvalidIds(linkedFoods, isValid)).toEqual([]);
});

test('gives no cooked staple the carbohydrate of a dry one', () => {
  const cookedFoods = curatedFoods.filter(({ state }) => state === 'cooked');

  expect(listInvalidIds(cookedFoods, (food) => food.carbsPer100g < 45)).toEqual([]);
});

test('marks every portion of a recipe estimate as approximate', () => {
  const recipeFoods = curatedFoods.filter(({ source }) => source === 'recipe');
  const isValid = (food) => food.portions.every(({ isApproximate }) => isApproximate);

  expect(listInvalidIds(recipeFoods, isValid)).toEqual([]);
});

test('computes a recipe estimate from its ingredients', () => {
  // 30 g of millet at 71.69 g per 100 g, in 300 g of porridge.
  expect(getBundledFood('millet-porridge').carbsPer100g).toBe(7.2);
});

test.each([
  ['Rice, white, long-grain, regular, raw, enriched', 'raw'],
  ['Pasta, dry, enriched', 'dry'],
  ['Oats', 'dry'],
  ['Coffee, instant, with chicory', 'dry'],
  ['Fish, carp, cooked, dry heat', 'cooked'],
  ['Apples, raw, with skin', 'asEaten'],
  ['Figs, dried, uncooked', 'asEaten'],
])('labels the USDA food "%s" as %s', (name, expectedState) => {
  expect(usdaFoods.find((food) => food.name === name).state).toBe(expectedState);
});

test('bundles the same foods as the server seed', () => {
  const seedFoods = JSON.parse(readFileSync(SEED_PATH, 'utf8'));

  expect(allFoods.map(getSyncedFields)).toEqual(seedFoods.map(getSyncedFields));
});

test('loads no catalog file when a library is created', () => {
  const loadFile = jest.fn();

  jest.isolateModules(() => {
    for (const fileName of readdirSync(path.join(__dirname, 'generated'))) {
      jest.doMock(`./generated/${fileName}`, loadFile);
    }
    require('./search').createFoodLibrary({ extraFoods: [{ id: 'apple', name: '苹果' }] });
  });

  expect(loadFile).not.toHaveBeenCalled();
});
