import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useDialer } from '../../components/useDialer';
import { selectAppConfig } from '../../store/sessionSlice';

export function ClinicCard() {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const appConfig = useSelector(selectAppConfig);
  return (
    <Card title={t('care.clinic.title')} subtitle={t('care.clinic.subtitle')}>
      <Row gap="md">
        <IconBadge icon="location" />
        <Column fill>
          <Text variant="bodyStrong">{appConfig.clinicName}</Text>
          <Text selectable variant="caption" color="textMuted">
            {appConfig.clinicAddress}
          </Text>
        </Column>
      </Row>
      <Button
        variant="tinted"
        icon="call"
        label={t('care.clinic.call', { phoneNumber: appConfig.clinicPhone })}
        onPress={() => dialNumber(appConfig.clinicPhone)}
      />
    </Card>
  );
}
