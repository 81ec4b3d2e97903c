import { ENTRY_ROUTES } from './entry';
import { PROFILE_ROUTES } from './profiles';

/** The screens that open above the tabs. Each item holds the props of a Stack.Screen. */
export const STACK_ROUTES = [...ENTRY_ROUTES, ...PROFILE_ROUTES];
