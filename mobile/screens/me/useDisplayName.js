import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { updateDisplayName } from '../../store/profileThunks';
import { selectUser } from '../../store/sessionSlice';

/** Returns the user's display name when the form opened, and a function that saves a changed one. */
export function useDisplayName() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const [initialDisplayName] = useState(user.displayName);

  async function saveDisplayName(displayName) {
    if (displayName !== user.displayName) await dispatch(updateDisplayName(displayName));
  }

  return { initialDisplayName, saveDisplayName };
}
