import MiniSearch from 'minisearch';

import {
  getBundledFood,
  loadChineseIndex,
  loadCuratedFoodsById,
  loadEnglishIndex,
} from './catalogBundle';
import { USDA_ID_PREFIX } from './catalogRows';
import { memoizeLoader } from './memoizeLoader';
import { containsChinese } from './searchChinese';
import { createNameDocument, NAME_INDEX_OPTIONS } from './searchDocuments';
import { rankFoods } from './searchRanking';
import { findMatches } from './searchStages';
import { splitTokens } from './searchText';

const DEFAULT_RESULT_LIMIT = 30;
const MAX_QUERY_LENGTH = 100;

/** An admin's edit replaces a bundled food, but is still found and ranked as that food was. */
function inheritSearchFields(food) {
  const bundledFood = food.custom ? undefined : getBundledFood(food.id);
  if (!bundledFood) return food;
  const { aliases, regionalAliases, popularity, eatenFormId } = bundledFood;
  return { ...food, aliases, regionalAliases, popularity, eatenFormId };
}

/** Loads only the indexes that `query` needs. The Chinese index also holds the pinyin. */
function searchCuratedIndexes(findInIndex, query, isChineseReader) {
  const englishMatches = containsChinese(query) ? [] : findInIndex(loadEnglishIndex());
  if (englishMatches.length > 0 && !isChineseReader) return englishMatches;
  return [...englishMatches, ...findInIndex(loadChineseIndex())];
}

/** Returns the bundled catalog with `extraFoods` added or replaced and `retiredFoodIds` removed. */
export function createFoodLibrary({ extraFoods = [], retiredFoodIds = [] } = {}) {
  const retiredIds = new Set(retiredFoodIds);
  const loadExtraFoodsById = memoizeLoader(
    () => new Map(extraFoods.map((food) => [food.id, inheritSearchFields(food)])),
  );
  // Holds the extra foods, and the USDA foods that the user eats, which then rank as curated ones.
  const userIndex = new MiniSearch(NAME_INDEX_OPTIONS);

  function getFood(foodId) {
    if (retiredIds.has(foodId)) return undefined;
    return loadExtraFoodsById().get(foodId) ?? getBundledFood(foodId);
  }

  /** Returns the curated and extra foods of `category`, most popular first. */
  function listCategoryFoods(category) {
    const foodIds = new Set([...loadCuratedFoodsById().keys(), ...loadExtraFoodsById().keys()]);
    return [...foodIds].map(getFood).filter((food) => food?.category === category);
  }

  function indexUserFoods(usedFoodIds) {
    const usedUsdaIds = usedFoodIds.filter((foodId) => foodId.startsWith(USDA_ID_PREFIX));
    const foodIds = new Set([...loadExtraFoodsById().keys(), ...usedUsdaIds]);
    for (const foodId of foodIds) {
      const food = !userIndex.has(foodId) && getFood(foodId);
      if (food) userIndex.add(createNameDocument(food));
    }
    return foodIds;
  }

  function attachFoods(matches) {
    return matches
      .map(({ id, score }) => ({ food: getFood(id), score }))
      .filter(({ food }) => food);
  }

  function searchFoods(
    query,
    {
      languageTag = 'en',
      favouriteFoodIds = [],
      useCountsByFoodId = {},
      limit = DEFAULT_RESULT_LIMIT,
    } = {},
  ) {
    const tokens = splitTokens(query.trim().slice(0, MAX_QUERY_LENGTH));
    if (tokens.length === 0) return [];
    const userFoodIds = indexUserFoods([...favouriteFoodIds, ...Object.keys(useCountsByFoodId)]);
    const isChineseReader = languageTag.startsWith('zh');
    const searchIndexes = (findInIndex) =>
      attachFoods([
        ...findInIndex(userIndex).filter(({ id }) => userFoodIds.has(id)),
        ...searchCuratedIndexes(findInIndex, query, isChineseReader).filter(
          ({ id }) => !userFoodIds.has(id),
        ),
      ]);
    const matches = findMatches(tokens, { searchIndexes, attachFoods, languageTag, limit });
    const preferences = {
      favouriteIds: new Set(favouriteFoodIds),
      useCountsByFoodId,
      isChineseReader,
    };
    return rankFoods(matches, preferences).slice(0, limit);
  }

  return { getFood, listCategoryFoods, searchFoods };
}
