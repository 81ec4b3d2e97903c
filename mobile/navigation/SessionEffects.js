import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useReminderEffects } from '../screens/reminders/useReminderEffects';
import { useServices } from '../store/dependencies';
import { useFoodSync } from '../store/foods/useFoodSync';
import { usePhotoConfirmationUpload } from '../store/photoConfirmations';
import { updateCurrentUser } from '../store/sessionThunks';
import { selectIsOnline } from '../store/syncSlice';
import { startAutomaticSync } from '../store/syncThunks';

function useAutomaticSync() {
  const dispatch = useDispatch();
  const { backgroundSync } = useServices();
  useEffect(() => {
    backgroundSync.registerTask();
    return dispatch(startAutomaticSync());
  }, [backgroundSync, dispatch]);
}

/** Tells the server which language its messages should use. */
function useLanguageUpload() {
  const dispatch = useDispatch();
  const { language } = useTranslation().i18n;
  const isOnline = useSelector(selectIsOnline);
  useEffect(() => {
    // A failed upload is repeated at the next start or reconnect.
    if (isOnline) dispatch(updateCurrentUser({ language })).catch(() => {});
  }, [dispatch, isOnline, language]);
}

/** Runs the work that lasts as long as an account is signed in. */
export function SessionEffects() {
  useAutomaticSync();
  useLanguageUpload();
  useFoodSync();
  usePhotoConfirmationUpload();
  useReminderEffects();
  return null;
}
