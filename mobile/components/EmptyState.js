import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { IslandScene } from './artwork/IslandScene';
import { Column } from './Layout';
import { Text } from './Text';

/** Artwork, one sentence, and the next action as `children`. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IslandScene icon={icon} tone={tone} />
      <Column gap="xs" style={styles.content}>
        <Text variant="header" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children ? (
        <Column gap="sm" style={styles.content}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.lg },
  content: { width: '100%', maxWidth: 320 },
});
