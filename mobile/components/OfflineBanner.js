import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Pill } from './Pill';
import { SPACING } from '../constants/theme';
import { selectIsOnline } from '../store/syncSlice';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useSelector(selectIsOnline)) return null;
  return (
    <Pill tone="warning" icon="cloud-offline" label={t('common.offline')} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
