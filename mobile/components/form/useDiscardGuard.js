import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../dialogs/DialogProvider';

/** Asks before leaving a screen with unsaved input. Call the returned function after a save. */
export function useDiscardGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isSavedRef = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      tone: 'danger',
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
