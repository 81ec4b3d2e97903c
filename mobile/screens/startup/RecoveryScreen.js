import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { AppError } from '../../domain/errors';
import { getErrorMessage } from '../../locales/errorMessages';

export function RecoveryScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  const message =
    error instanceof AppError ? getErrorMessage(t, error) : t('common.recovery.message');
  return (
    <Screen>
      <ScrollBody>
        <Column fill justify="center">
          <EmptyState icon="help-buoy" title={t('common.recovery.title')} message={message}>
            <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
          </EmptyState>
        </Column>
      </ScrollBody>
    </Screen>
  );
}
