import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { useSyncSummary } from '../../components/log/useSyncSummary';
import { Text } from '../../components/Text';

export function SyncStateLine({ profileId }) {
  const { t } = useTranslation();
  const summary = useSyncSummary(profileId);
  if (!summary) return null;
  return (
    <Row gap="xs" justify="center">
      <Icon name="cloud-outline" size={15} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {t('home.syncState', { summary })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
