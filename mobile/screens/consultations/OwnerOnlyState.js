import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { CallButtons } from '../alerts/CallButtons';

export function OwnerOnlyState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people"
      title={t('consultations.ownerOnly.title')}
      message={t('consultations.ownerOnly.message')}
    >
      <CallButtons offersHelpline />
    </EmptyState>
  );
}
