import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useDialer } from '../../components/useDialer';
import { SPACING } from '../../constants/theme';
import { selectAppConfig } from '../../store/sessionSlice';

export function CallButtons({ isUrgent, offersHelpline }) {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const { emergencyPhone, helplinePhone } = useSelector(selectAppConfig);
  return (
    <Row wrap align="stretch">
      <Button
        tone="danger"
        variant={isUrgent ? 'filled' : 'tinted'}
        icon="medkit"
        label={t('alerts.emergency', { phoneNumber: emergencyPhone })}
        onPress={() => dialNumber(emergencyPhone)}
        style={styles.button}
      />
      {offersHelpline && (
        <Button
          icon="call"
          label={t('common.helpline')}
          onPress={() => dialNumber(helplinePhone)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
