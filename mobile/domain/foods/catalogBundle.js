// `npm run build:foods` writes ./generated. Each file is required on first use, not at app start.
import MiniSearch from 'minisearch';

import { unpackUsdaFood, USDA_ID_PREFIX } from './catalogRows';
import { memoizeLoader } from './memoizeLoader';
import { NAME_INDEX_OPTIONS, USDA_INDEX_OPTIONS } from './searchDocuments';

export const loadCuratedFoodsById = memoizeLoader(
  () => new Map(require('./generated/curatedFoods.json').map((food) => [food.id, food])),
);

export const loadEnglishIndex = memoizeLoader(() =>
  MiniSearch.loadJSON(require('./generated/englishIndex.json'), NAME_INDEX_OPTIONS),
);

export const loadChineseIndex = memoizeLoader(() =>
  MiniSearch.loadJSON(require('./generated/chineseIndex.json'), NAME_INDEX_OPTIONS),
);

export const loadUsdaIndex = memoizeLoader(() =>
  MiniSearch.loadJSON(require('./generated/usdaIndex.json'), USDA_INDEX_OPTIONS),
);

const loadUsdaRowsById = memoizeLoader(
  () => new Map(require('./generated/usdaFoods.json').map((row) => [row[0], row])),
);

const usdaFoodsById = new Map();

export function getBundledFood(foodId) {
  if (!foodId?.startsWith(USDA_ID_PREFIX)) return loadCuratedFoodsById().get(foodId);
  if (!usdaFoodsById.has(foodId)) {
    const row = loadUsdaRowsById().get(foodId);
    if (row) usdaFoodsById.set(foodId, unpackUsdaFood(row));
  }
  return usdaFoodsById.get(foodId);
}
