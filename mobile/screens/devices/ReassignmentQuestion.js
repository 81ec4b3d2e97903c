import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getProfileTextOptions } from '../../locales/profileTextOptions';

export function ReassignmentQuestion({ profile, onConfirm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people"
      tone="warning"
      title={t('devices.reassignment.title')}
      message={t('devices.reassignment.message', getProfileTextOptions(profile))}
    >
      <Button label={t('devices.reassignment.cancel')} onPress={() => navigation.goBack()} />
      <Button
        variant="tinted"
        label={t('devices.reassignment.confirm', getProfileTextOptions(profile))}
        onPress={onConfirm}
      />
    </EmptyState>
  );
}
