import { FAVOURITE_FOOD_IDS } from './foodDocuments';
import { updateDocument } from '../documents';

export function toggleFavouriteFood(foodId) {
  return updateDocument(FAVOURITE_FOOD_IDS, (foodIds) =>
    foodIds.includes(foodId) ? foodIds.filter((id) => id !== foodId) : [foodId, ...foodIds],
  );
}
