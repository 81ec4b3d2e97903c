import {
  GRAMS_LIMITS,
  MAX_ALIAS_COUNT,
  MAX_FOOD_NAME_LENGTH,
  MAX_MEAL_ITEM_COUNT,
  MAX_PORTION_COUNT,
  PER_100G_LIMITS,
  PORTION_GRAMS_LIMITS,
} from './limits';
import { getFieldSchema } from '../../test/openApi';
import { CARBS_LIMITS } from '../limits';

const convertToRange = ({ min, max }) => ({ minimum: min, maximum: max });

test.each([
  ['CustomFoodRequest', 'carbsG', convertToRange(CARBS_LIMITS)],
  ['CustomFoodRequest', 'name', { maxLength: MAX_FOOD_NAME_LENGTH }],
  ['CustomFoodRequest', 'servingGrams', convertToRange(GRAMS_LIMITS)],
  ['FoodRequest', 'aliases', { maxItems: MAX_ALIAS_COUNT }],
  ['FoodRequest', 'carbsPer100g', convertToRange(PER_100G_LIMITS)],
  ['FoodRequest', 'portions', { maxItems: MAX_PORTION_COUNT }],
  ['LogEntryRequest', 'mealItems', { maxItems: MAX_MEAL_ITEM_COUNT }],
  ['MealItemRequest', 'grams', { maximum: GRAMS_LIMITS.max }],
  ['MealItemRequest', 'name', { maxLength: MAX_FOOD_NAME_LENGTH }],
  ['PortionRequest', 'grams', convertToRange(PORTION_GRAMS_LIMITS)],
])('limits of %s.%s match the server', (componentName, fieldName, expectedLimits) => {
  expect(getFieldSchema(componentName, fieldName)).toMatchObject(expectedLimits);
});
