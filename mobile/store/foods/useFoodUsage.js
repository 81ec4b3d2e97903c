import { useMemo } from 'react';

import { FAVOURITE_FOOD_IDS } from './foodDocuments';
import { compareEntryTimes } from '../../domain/entries';
import {
  countMealsByFoodId,
  listPastMeals,
  listRecentFoodIds,
} from '../../domain/foods/mealHistory';
import { addDays, getLocalDay } from '../../domain/time';
import { useDocument } from '../documents';
import { useLogQuery } from '../logHooks';

export const HISTORY_DAY_COUNT = 90;
// A sensor log is read in batches, so that parsing it does not block typing.
const BATCH_DAY_COUNT = 5;

async function loadPastMeals(repository) {
  const today = getLocalDay(new Date());
  const batches = [];
  for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= BATCH_DAY_COUNT) {
    const firstDay = addDays(today, -daysAgo);
    batches.push(await repository.listEntries(firstDay, addDays(firstDay, BATCH_DAY_COUNT - 1)));
  }
  return listPastMeals(batches.flat().sort(compareEntryTimes));
}

/**
 * Returns `{ pastMeals, recentFoodIds, useCountsByFoodId, favouriteFoodIds }`. They are empty until
 * loaded, because searching must not wait for them.
 */
export function useFoodUsage(profileId) {
  const loadedMeals = useLogQuery(profileId, loadPastMeals).currentData;
  const [{ currentData: favouriteFoodIds }] = useDocument(FAVOURITE_FOOD_IDS);
  return useMemo(() => {
    const pastMeals = loadedMeals ?? [];
    return {
      pastMeals,
      recentFoodIds: listRecentFoodIds(pastMeals),
      useCountsByFoodId: countMealsByFoodId(pastMeals),
      favouriteFoodIds: favouriteFoodIds ?? [],
    };
  }, [loadedMeals, favouriteFoodIds]);
}
