import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { getErrorMessage } from '../locales/errorMessages';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error.status === 0 ? 'cloud-offline' : 'alert-circle'}
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, error)}
    >
      <Button variant="tinted" icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
