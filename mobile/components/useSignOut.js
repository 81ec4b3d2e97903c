import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { signOut } from '../store/sessionThunks';
import { countUnsyncedEntries } from '../store/syncThunks';
import { useDialogs } from './dialogs/DialogProvider';
import { useToast } from './toast';

/** Returns a function that signs out after a confirmation that names any unsynced entries. */
export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const { showError } = useToast();

  async function confirmSignOut() {
    const count = await dispatch(countUnsyncedEntries());
    const isConfirmed = await confirmAction({
      title: t('me.signOut.title'),
      message: count > 0 ? t('me.signOut.unsynced', { count }) : t('me.signOut.message'),
      confirmLabel: t('me.signOut.action'),
      tone: 'danger',
    });
    if (isConfirmed) await dispatch(signOut());
  }

  return () => confirmSignOut().catch(showError);
}
