import { SAVED_MEALS } from './foodDocuments';
import { useDocument } from '../documents';

/** A saved meal is `{ name, items }`, and its name is unique. */
export function useSavedMeals() {
  const [{ currentData: savedMeals = [] }, updateMeals] = useDocument(SAVED_MEALS);
  const excludeMeal = (meals, { name }) => meals.filter((meal) => meal.name !== name);
  return {
    savedMeals,
    saveMeal: (meal) => updateMeals((meals) => [meal, ...excludeMeal(meals, meal)]),
    removeMeal: (meal) => updateMeals((meals) => excludeMeal(meals, meal)),
  };
}
