import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { getErrorMessage } from '../../locales/errorMessages';

export function RecognitionProgress({ title, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Row gap="md">
        <ActivityIndicator color={colors.primary} />
        <Column fill>
          <Text variant="section" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('photo.progress.message')}
          </Text>
        </Column>
        <Button isCompact variant="tinted" label={t('common.cancel')} onPress={onCancel} />
      </Row>
      <ListSkeleton />
    </>
  );
}

export function RecognitionUnavailable({ error, onRetry, onSearch }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error.status === 0 ? 'cloud-offline' : 'alert-circle'}
      tone="warning"
      title={t('photo.unavailable')}
      message={getErrorMessage(t, error)}
    >
      <Button icon="search" label={t('photo.foodSearch')} onPress={onSearch} />
      <Button variant="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function NoFoodFound({ onRetake, onSearch }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="restaurant"
      tone="carbs"
      title={t('photo.noFood.title')}
      message={t('photo.noFood.message')}
    >
      <Button icon="camera" label={t('photo.noFood.retake')} onPress={onRetake} />
      <Button variant="tinted" icon="search" label={t('photo.foodSearch')} onPress={onSearch} />
    </EmptyState>
  );
}
