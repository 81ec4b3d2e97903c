import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCaregiverName } from './caregiverName';
import { RolePicker } from './RolePicker';
import {
  useChangeCaregiverRoleMutation,
  useRevokeCaregiverMutation,
} from '../../../api/profilesApi';
import { BottomSheet } from '../../../components/BottomSheet';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { useToast } from '../../../components/toast';
import { formatPhoneNumber } from '../../../locales/phoneFormatters';
import { getProfileTextOptions } from '../../../locales/profileTextOptions';

export function CaregiverSheet({ profile, caregiver, onDismiss }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useToast();
  const [changeCaregiverRole] = useChangeCaregiverRoleMutation();
  const [revokeCaregiver] = useRevokeCaregiverMutation();
  const [role, setRole] = useState(caregiver.role);
  const caregiverName = getCaregiverName(t, caregiver);
  const grantKey = { profileId: profile.id, userId: caregiver.userId };

  const [saveRole, saveState] = useSubmit(async () => {
    await changeCaregiverRole({ ...grantKey, role }).unwrap();
    showSuccess(t('profiles.sharing.roleChanged'));
    onDismiss();
  });

  const [confirmRevocation, revocationState] = useSubmit(async () => {
    const isConfirmed = await confirmAction({
      title: t('profiles.revoke.title', { caregiver: caregiverName }),
      message: t('profiles.revoke.message', getProfileTextOptions(profile)),
      confirmLabel: t('profiles.revoke.action'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await revokeCaregiver(grantKey).unwrap();
    showSuccess(t('profiles.revoke.done', { caregiver: caregiverName }));
    onDismiss();
  });

  return (
    <BottomSheet
      title={caregiverName}
      subtitle={caregiver.displayName && formatPhoneNumber(caregiver.phone)}
      onDismiss={onDismiss}
      footer={
        <>
          <SubmitFooter
            label={t('common.save')}
            disabled={role === caregiver.role}
            state={saveState}
            onPress={saveRole}
          />
          <SubmitFooter
            variant="tinted"
            tone="danger"
            icon="person-remove"
            label={t('profiles.revoke.action')}
            state={revocationState}
            onPress={confirmRevocation}
          />
        </>
      }
    >
      <RolePicker value={role} onChange={setRole} />
    </BottomSheet>
  );
}
