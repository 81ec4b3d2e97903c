import { OWN_PORTIONS } from './foodDocuments';
import { hasKnownWeight } from '../../domain/foods/portions';
import { useDocument } from '../documents';

/** `portions` lists the user's own portions of `food`, which have a `foodId`, then the food's. */
export function useFoodPortions(food) {
  const [{ currentData: allOwnPortions = [] }, updateOwnPortions] = useDocument(OWN_PORTIONS);
  const ownPortions = allOwnPortions.filter(({ foodId }) => foodId === food.id);
  const excludePortion = (portions, name) =>
    portions.filter((portion) => portion.foodId !== food.id || portion.name !== name);
  return {
    portions: hasKnownWeight(food) ? [...ownPortions, ...food.portions] : food.portions,
    saveOwnPortion: (portion) =>
      updateOwnPortions((portions) => [portion, ...excludePortion(portions, portion.name)]),
    removeOwnPortion: ({ name }) => updateOwnPortions((portions) => excludePortion(portions, name)),
  };
}
