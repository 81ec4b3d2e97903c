import { isUnprepared } from './catalog';

const BONUS_PER_POPULARITY_LEVEL = 7;
const UNPREPARED_PENALTY = 15;
const CUSTOM_BONUS = 25;
const FAVOURITE_BONUS = 35;
const RECENT_BONUS = 25;
const BONUS_PER_USE = 1;
const MAX_COUNTED_USES = 8;
const MIN_SCORE_GAP = 0.01;

function computePersonalBonus(food, { favouriteIds, useCountsByFoodId }) {
  const useCount = Math.min(useCountsByFoodId[food.id] ?? 0, MAX_COUNTED_USES);
  return (
    (food.custom ? CUSTOM_BONUS : 0) +
    (favouriteIds.has(food.id) ? FAVOURITE_BONUS : 0) +
    (useCount > 0 ? RECENT_BONUS + useCount * BONUS_PER_USE : 0)
  );
}

function scoreFood(food, matchScore, preferences) {
  if (isUnprepared(food)) return matchScore - UNPREPARED_PENALTY;
  const popularityBonus = (food.popularity ?? 0) * BONUS_PER_POPULARITY_LEVEL;
  return matchScore + popularityBonus + computePersonalBonus(food, preferences);
}

/**
 * Dry noodles have three times the carbohydrate of cooked noodles, so a personal bonus raises a raw
 * or dry food only as far as the position below its eaten form.
 */
function rankBelowEatenForm(result, eatenResult, preferences) {
  eatenResult.score = Math.max(eatenResult.score, result.score + MIN_SCORE_GAP);
  result.score = Math.min(
    result.score + computePersonalBonus(result.food, preferences),
    eatenResult.score - MIN_SCORE_GAP,
  );
}

/** Returns the foods of `matches`, each { food, score }, best first and without repeats. */
export function rankFoods(matches, preferences) {
  const resultsById = new Map();
  for (const { food, score } of matches) {
    const result = resultsById.get(food.id);
    if (result) result.score = Math.max(result.score, score);
    else resultsById.set(food.id, { food, score });
  }
  const results = [...resultsById.values()];
  for (const result of results) {
    const { food } = result;
    result.score = scoreFood(food, result.score, preferences);
    result.nameLength = ((preferences.isChineseReader && food.nameZh) || food.name).length;
  }
  for (const result of results.filter(({ food }) => isUnprepared(food))) {
    const eatenResult = resultsById.get(result.food.eatenFormId);
    if (eatenResult) rankBelowEatenForm(result, eatenResult, preferences);
  }
  return results
    .sort((first, second) => second.score - first.score || first.nameLength - second.nameLength)
    .map(({ food }) => food);
}
