import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import { StaffCard } from './StaffCard';
import { useRevokeStaffVerificationMutation } from '../../../api/staffApi';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/toast';
import { formatInstant } from '../../../locales/formatters';
import { formatPhoneNumber } from '../../../locales/phoneFormatters';

export function VerifiedStaffCard({ user }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [revokeVerification] = useRevokeStaffVerificationMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const { decidedAt, fullName, licenceNumber, workplace } = user.decidedApplication ?? {};
  const name = fullName ?? user.displayName;

  async function submitRevocation(body) {
    await revokeVerification({ id: user.id, body }).unwrap();
    showSuccess(t('staff.revoke.done', { name }));
  }

  return (
    <StaffCard
      name={name}
      staffKind={user.staffKind}
      credentials={{
        displayName: user.displayName !== name && user.displayName,
        workplace,
        licenceNumber,
        phone: formatPhoneNumber(user.phone),
        decidedAt: decidedAt && formatInstant(t, decidedAt, 'full'),
      }}
    >
      <Button
        isCompact
        variant="tinted"
        tone="danger"
        label={t('staff.revoke.action')}
        onPress={() => setIsRevoking(true)}
      />
      {isRevoking && (
        <ReasonSheet
          title={t('staff.revoke.title', { name })}
          message={t('staff.revoke.message')}
          submitLabel={t('staff.revoke.action')}
          onSubmit={submitRevocation}
          onDismiss={() => setIsRevoking(false)}
        />
      )}
    </StaffCard>
  );
}
