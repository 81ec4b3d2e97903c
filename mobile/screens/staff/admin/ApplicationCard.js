import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReasonSheet } from './ReasonSheet';
import { StaffCard } from './StaffCard';
import {
  useApproveStaffApplicationMutation,
  useRejectStaffApplicationMutation,
} from '../../../api/staffApi';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/toast';
import { formatInstant } from '../../../locales/formatters';
import { formatPhoneNumber } from '../../../locales/phoneFormatters';

function EarlierDecisionNotice({ application: { decidedAt, reason, status } }) {
  const { t } = useTranslation();
  const date = formatInstant(t, decidedAt, 'full');
  return (
    <Notice
      tone="warning"
      icon="time"
      message={t(`staff.verification.earlier.${status}`, { date, reason })}
    />
  );
}

export function ApplicationCard({ application }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showError, showSuccess } = useToast();
  const [approveApplication, { isLoading: isApproving }] = useApproveStaffApplicationMutation();
  const [rejectApplication] = useRejectStaffApplicationMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { id, createdAt, fullName: name, licenceNumber, staffKind, user, workplace } = application;

  async function confirmApproval() {
    const isConfirmed = await confirmAction({
      title: t('staff.approve.title', { name }),
      message: t('staff.approve.message'),
      confirmLabel: t('staff.approve.action'),
    });
    if (!isConfirmed) return;
    await approveApplication(id).unwrap();
    showSuccess(t('staff.approve.done', { name }));
  }

  async function submitRejection(body) {
    await rejectApplication({ id, body }).unwrap();
    showSuccess(t('staff.reject.done'));
  }

  return (
    <StaffCard
      name={name}
      staffKind={staffKind}
      credentials={{
        workplace,
        licenceNumber,
        phone: formatPhoneNumber(user.phone),
        createdAt: formatInstant(t, createdAt),
      }}
    >
      {user.decidedApplication && <EarlierDecisionNotice application={user.decidedApplication} />}
      <Row>
        <Button
          isCompact
          variant="tinted"
          tone="neutral"
          label={t('staff.reject.action')}
          disabled={isApproving}
          onPress={() => setIsRejecting(true)}
          style={styles.action}
        />
        <Button
          isCompact
          icon="shield-checkmark"
          label={t('staff.approve.action')}
          isLoading={isApproving}
          onPress={() => confirmApproval().catch(showError)}
          style={styles.action}
        />
      </Row>
      {isRejecting && (
        <ReasonSheet
          title={t('staff.reject.title', { name })}
          message={t('staff.reject.message')}
          submitLabel={t('staff.reject.action')}
          onSubmit={submitRejection}
          onDismiss={() => setIsRejecting(false)}
        />
      )}
    </StaffCard>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
