import MiniSearch from 'minisearch';

import {
  getBundledFood,
  loadCuratedFoodsById,
  loadCuratedIndex,
  loadUsdaIndex,
} from './catalogBundle';
import { memoizeLoader } from './memoizeLoader';
import { createNameDocument, NAME_INDEX_OPTIONS } from './searchDocuments';
import { findNameMatches, findWordMatches } from './searchMatches';
import { replaceBritishWords, splitTokens } from './searchText';

const DEFAULT_RESULT_LIMIT = 30;

/** Returns the bundled catalog with `extraFoods` added or replaced and `retiredFoodIds` removed. */
export function createFoodLibrary({ extraFoods = [], retiredFoodIds = [] } = {}) {
  const retiredIds = new Set(retiredFoodIds);
  const extraFoodsById = new Map(extraFoods.map((food) => [food.id, food]));
  const loadExtraIndex = memoizeLoader(() => {
    const index = new MiniSearch(NAME_INDEX_OPTIONS);
    index.addAll([...extraFoodsById.values()].map((food) => createNameDocument(food)));
    return index;
  });

  function getFood(foodId) {
    if (retiredIds.has(foodId)) return undefined;
    return extraFoodsById.get(foodId) ?? getBundledFood(foodId);
  }

  function listCategoryFoods(category) {
    const foodIds = new Set([...loadCuratedFoodsById().keys(), ...extraFoodsById.keys()]);
    return [...foodIds].map(getFood).filter((food) => food?.category === category);
  }

  function searchFoods(query, { limit = DEFAULT_RESULT_LIMIT } = {}) {
    const tokens = replaceBritishWords(splitTokens(query));
    const matches = [
      ...findNameMatches(loadExtraIndex(), tokens),
      ...findNameMatches(loadCuratedIndex(), tokens),
      ...findWordMatches(loadUsdaIndex(), tokens, 0).slice(0, limit),
    ]
      .map(({ id, score }) => ({ food: getFood(id), score }))
      .filter(({ food }) => food)
      .map(({ food, score }) => ({ food, score: score + (food.popularity ?? 0) }))
      .sort((first, second) => second.score - first.score);
    return [...new Set(matches.map(({ food }) => food))].slice(0, limit);
  }

  return { getFood, listCategoryFoods, searchFoods };
}
