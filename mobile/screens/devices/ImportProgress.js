import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Quantity } from '../../components/Quantity';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { SPACING } from '../../constants/theme';

/** The counts are set during the transfer; `expectedCount` only if the device reports it. */
export function ImportProgress({ stepName, receivedCount, expectedCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`devices.progress.${stepName}.title`);
  const totalCount = expectedCount && Math.max(expectedCount, receivedCount);
  const percent = totalCount ? Math.floor((receivedCount / totalCount) * 100) : undefined;
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Ring percent={percent} fill={colors.primary} size={200} strokeWidth={14} />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          {receivedCount === undefined ? (
            <ActivityIndicator size="large" color={colors.primary} />
          ) : (
            <Quantity variant="display" value={receivedCount} />
          )}
          {totalCount ? (
            <Text color="textMuted">{t('devices.progress.total', { totalCount })}</Text>
          ) : null}
        </Column>
      </View>
      <Column gap="xs" aria-live="polite">
        <Text variant="header" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {t(`devices.progress.${stepName}.message`)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xl, paddingVertical: SPACING.xl },
});
