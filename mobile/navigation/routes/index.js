import { ACCOUNT_ROUTES } from './account';
import { CARE_ROUTES } from './care';
import { COMMUNITY_ROUTES } from './community';
import { CONSULTATION_ROUTES } from './consultations';
import { DEVICE_ROUTES } from './devices';
import { ENTRY_ROUTES } from './entry';
import { FILE_IMPORT_ROUTES } from './fileImport';
import { FOOD_ROUTES } from './foods';
import { LABEL_ROUTES } from './label';
import { LEARN_ROUTES } from './learn';
import { PHOTO_ROUTES } from './photo';
import { PROFILE_ROUTES } from './profiles';
import { REPORT_ROUTES } from './reports';
import { SHOP_ROUTES } from './shop';

/** The screens that open above the tabs. Each item holds the props of a Stack.Screen. */
export const STACK_ROUTES = [
  ...ACCOUNT_ROUTES,
  ...CONSULTATION_ROUTES,
  ...CARE_ROUTES,
  ...DEVICE_ROUTES,
  ...FILE_IMPORT_ROUTES,
  ...REPORT_ROUTES,
  ...COMMUNITY_ROUTES,
  ...LEARN_ROUTES,
  ...SHOP_ROUTES,
  ...ENTRY_ROUTES,
  ...FOOD_ROUTES,
  ...LABEL_ROUTES,
  ...PHOTO_ROUTES,
  ...PROFILE_ROUTES,
];
