import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCloseProfile } from './useCloseProfile';
import { useRevokeCaregiverMutation } from '../../api/profilesApi';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';
import { useLogRepository } from '../../store/logHooks';
import { selectUserId } from '../../store/sessionSlice';

async function describeLeaving(t, repository) {
  const pendingEntries = await repository.listQueuedEntries('pending');
  const failedEntries = await repository.listQueuedEntries('failed');
  const count = pendingEntries.length + failedEntries.length;
  const message = t('profiles.leave.message');
  return count > 0 ? `${message}\n\n${t('profiles.leave.unsynced', { count })}` : message;
}

export function LeaveProfileButton({ profile }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const userId = useSelector(selectUserId);
  const repository = useLogRepository(profile.id);
  const [revokeCaregiver] = useRevokeCaregiverMutation();
  const closeProfile = useCloseProfile(profile.id);

  const [confirmLeaving, submitState] = useSubmit(async () => {
    const isConfirmed = await confirmAction({
      title: t('profiles.leave.title', { name: profile.name }),
      message: await describeLeaving(t, repository),
      confirmLabel: t('profiles.leave.action'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await revokeCaregiver({ profileId: profile.id, userId }).unwrap();
    await closeProfile();
  });

  return (
    <SubmitFooter
      variant="plain"
      tone="danger"
      icon="exit-outline"
      label={t('profiles.leave.action')}
      state={submitState}
      onPress={confirmLeaving}
    />
  );
}
