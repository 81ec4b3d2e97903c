import { useTranslation } from 'react-i18next';

import { useWithdrawInvitationMutation } from '../../../api/profilesApi';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useToast } from '../../../components/toast';
import { formatInstant } from '../../../locales/formatters';

function InvitationRow({ profileId, invitation }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showError, showSuccess } = useToast();
  const [withdrawInvitation, { isLoading }] = useWithdrawInvitationMutation();

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('profiles.withdraw.title'),
      message: t('profiles.withdraw.message'),
      confirmLabel: t('profiles.withdraw.action'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await withdrawInvitation({ profileId, invitationId: invitation.id }).unwrap();
    showSuccess(t('profiles.withdraw.done'));
  }

  return (
    <ListRow
      icon="hourglass"
      tone="warning"
      title={t(`profiles.roles.${invitation.role}`)}
      subtitle={t('profiles.invitations.expiry', { time: formatInstant(t, invitation.expiresAt) })}
      trailing={
        <IconButton
          icon="close-circle-outline"
          color="danger"
          label={t('profiles.withdraw.action')}
          disabled={isLoading}
          onPress={() => confirmWithdrawal().catch(showError)}
        />
      }
    />
  );
}

export function InvitationList({ profileId, invitations }) {
  const { t } = useTranslation();
  return (
    <ListSection title={t('profiles.invitations.title')}>
      {invitations.map((invitation) => (
        <InvitationRow key={invitation.id} profileId={profileId} invitation={invitation} />
      ))}
    </ListSection>
  );
}
