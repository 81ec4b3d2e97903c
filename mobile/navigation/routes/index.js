import { ENTRY_ROUTES } from './entry';
import { FOOD_ROUTES } from './foods';
import { LABEL_ROUTES } from './label';
import { PHOTO_ROUTES } from './photo';
import { PROFILE_ROUTES } from './profiles';

/** The screens that open above the tabs. Each item holds the props of a Stack.Screen. */
export const STACK_ROUTES = [
  ...ENTRY_ROUTES,
  ...FOOD_ROUTES,
  ...LABEL_ROUTES,
  ...PHOTO_ROUTES,
  ...PROFILE_ROUTES,
];
