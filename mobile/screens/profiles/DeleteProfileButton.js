import { useTranslation } from 'react-i18next';

import { getCaregiverName } from './sharing/caregiverName';
import { useCloseProfile } from './useCloseProfile';
import { useDeleteProfileMutation, useLazyGetSharingQuery } from '../../api/profilesApi';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';
import { useToast } from '../../components/toast';

function describeDeletion(t, { caregivers, invitations }) {
  const names = caregivers
    .map((caregiver) => getCaregiverName(t, caregiver))
    .join(t('profiles.delete.nameSeparator'));
  const paragraphs = [
    t('profiles.delete.message'),
    caregivers.length > 0 && t('profiles.delete.caregivers', { count: caregivers.length, names }),
    invitations.length > 0 && t('profiles.delete.invitations', { count: invitations.length }),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function DeleteProfileButton({ profile: { id, name } }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useToast();
  const [fetchSharing] = useLazyGetSharingQuery();
  const [deleteProfile] = useDeleteProfileMutation();
  const closeProfile = useCloseProfile(id);

  const [confirmDeletion, submitState] = useSubmit(async () => {
    const isConfirmed = await confirmAction({
      title: t('profiles.delete.title', { name }),
      message: describeDeletion(t, await fetchSharing(id).unwrap()),
      confirmLabel: t('profiles.delete.action'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await deleteProfile(id).unwrap();
    await closeProfile();
    showSuccess(t('profiles.delete.done', { name }));
  });

  return (
    <SubmitFooter
      variant="plain"
      tone="danger"
      icon="trash-outline"
      label={t('profiles.delete.action')}
      state={submitState}
      onPress={confirmDeletion}
    />
  );
}
