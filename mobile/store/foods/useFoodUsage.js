import { useMemo } from 'react';

import { FAVOURITE_FOOD_IDS } from './foodDocuments';
import { splitIntoBatches } from '../../domain/batches';
import { compareEntryTimes } from '../../domain/entries';
import {
  countMealsByFoodId,
  listPastMeals,
  listRecentFoodIds,
} from '../../domain/foods/mealHistory';
import { addDays, getLocalDay, listDays } from '../../domain/time';
import { useDocument } from '../documents';
import { useLogQuery } from '../logHooks';

export const HISTORY_DAY_COUNT = 90;
// A sensor log is read in batches, so that parsing it does not block typing.
const BATCH_DAY_COUNT = 5;

async function loadPastMeals(repository) {
  const today = getLocalDay(new Date());
  const days = listDays(addDays(today, 1 - HISTORY_DAY_COUNT), today);
  const batches = [];
  for (const batchDays of splitIntoBatches(days, BATCH_DAY_COUNT)) {
    batches.push(await repository.listEntries(batchDays[0], batchDays.at(-1)));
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
