import {
  CommonActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Removes this screen, and those opened from it, once Add entry is above them. `popTo` replaces only
 * the top screen if Add entry was not open, so saving the entry would return to the camera.
 */
export function useCloseBehindAddEntry() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const state = useNavigationState((currentState) => currentState);

  useEffect(() => {
    const ownIndex = state.routes.findIndex((route) => route.key === key);
    const topRoute = state.routes.at(-1);
    if (ownIndex === -1 || topRoute.name !== 'AddEntry') return;
    const routes = [...state.routes.slice(0, ownIndex), topRoute];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: ownIndex }));
  }, [key, navigation, state]);
}
