import { AdminFoodScreen } from '../../screens/foods/admin/AdminFoodScreen';
import { AdminFoodsScreen } from '../../screens/foods/admin/AdminFoodsScreen';
import { CustomFoodScreen } from '../../screens/foods/CustomFoodScreen';
import { FoodSearchScreen } from '../../screens/foods/FoodSearchScreen';
import { FoodSourcesScreen } from '../../screens/foods/FoodSourcesScreen';

export const FOOD_ROUTES = [
  // { profileId, mealItems?, selection?: { foodId, itemIndex? } }; `selection` is the open food.
  { name: 'FoodSearch', component: FoodSearchScreen },
  // { foodId } to edit, or { name? } to add
  { name: 'CustomFood', component: CustomFoodScreen },
  { name: 'FoodSources', component: FoodSourcesScreen },
  { name: 'AdminFoods', component: AdminFoodsScreen },
  // { foodId? }
  { name: 'AdminFood', component: AdminFoodScreen },
];
