import { lruMemoize } from '@reduxjs/toolkit';

import { CUSTOM_FOODS, LIBRARY_CHANGES } from './foodDocuments';
import { convertCustomFood } from '../../domain/foods/customFoods';
import { createFoodLibrary } from '../../domain/foods/search';
import { useDocument } from '../documents';

const buildLibrary = lruMemoize((changesById, customRecordsById) => {
  const changedFoods = Object.values(changesById).map((food) => ({ ...food, custom: false }));
  const customFoods = Object.values(customRecordsById)
    .filter((record) => !record.deleted)
    .map(convertCustomFood);
  const library = createFoodLibrary({
    extraFoods: [...changedFoods.filter((food) => !food.retired), ...customFoods],
    retiredFoodIds: changedFoods.filter((food) => food.retired).map((food) => food.id),
  });
  const listFoods = (foodIds) => foodIds.flatMap((id) => library.getFood(id) ?? []);
  return { ...library, listFoods, changedFoods, customFoods };
});

/**
 * Returns a query, as QueryState takes it. Its `currentData` is the library of createFoodLibrary,
 * with admin changes and the user's foods applied, plus `changedFoods`, `customFoods` and
 * `listFoods(foodIds)`. The first call loads the catalog, so use it only where foods are shown.
 */
export function useFoodLibrary() {
  const [changesQuery] = useDocument(LIBRARY_CHANGES);
  const [customQuery] = useDocument(CUSTOM_FOODS);
  if (!changesQuery.currentData) return changesQuery;
  if (!customQuery.currentData) return customQuery;
  return {
    currentData: buildLibrary(
      changesQuery.currentData.recordsById,
      customQuery.currentData.recordsById,
    ),
  };
}
