import { useSelector } from 'react-redux';

import { selectProfileById } from './sessionSlice';

export function useProfile(profileId) {
  return useSelector((state) => selectProfileById(state, profileId));
}
