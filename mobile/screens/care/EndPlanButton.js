import { useTranslation } from 'react-i18next';

import { useEndCarePlanMutation } from '../../api/careApi';
import { ConfirmedActionButton } from '../../components/ConfirmedActionButton';

/** `message` tells this side what ending means. */
export function EndPlanButton({ planId, message, onEnded }) {
  const { t } = useTranslation();
  const [endCarePlan] = useEndCarePlanMutation();

  async function endPlan() {
    await endCarePlan(planId).unwrap();
    onEnded?.();
  }

  return (
    <ConfirmedActionButton
      variant="plain"
      tone="danger"
      label={t('care.end.action')}
      confirmation={{ title: t('care.end.title'), message }}
      successMessage={t('care.end.done')}
      runAction={endPlan}
    />
  );
}
