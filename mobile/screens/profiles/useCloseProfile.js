import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { removeLocalProfile } from '../../store/profileThunks';

/** Returns a function that leaves the screen of a deleted or left profile and removes its data. */
export function useCloseProfile(profileId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return function closeProfile() {
    // Going back first keeps ProfileGuard from replacing the screen with its notice.
    if (navigation.isFocused()) navigation.goBack();
    return dispatch(removeLocalProfile(profileId));
  };
}
