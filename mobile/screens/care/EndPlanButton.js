import { useTranslation } from 'react-i18next';

import { useEndCarePlanMutation } from '../../api/careApi';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';
import { useToast } from '../../components/toast';

/** `message` tells this side what ending means. */
export function EndPlanButton({ planId, message, onEnded }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useToast();
  const [endCarePlan] = useEndCarePlanMutation();

  const [confirmEnd, submitState] = useSubmit(async () => {
    const isConfirmed = await confirmAction({
      title: t('care.end.title'),
      message,
      confirmLabel: t('care.end.action'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await endCarePlan(planId).unwrap();
    showSuccess(t('care.end.done'));
    onEnded?.();
  });

  return (
    <SubmitFooter
      variant="plain"
      tone="danger"
      label={t('care.end.action')}
      state={submitState}
      onPress={confirmEnd}
    />
  );
}
