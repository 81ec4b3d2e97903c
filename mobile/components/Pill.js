import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { RADIUS, SPACING } from '../constants/theme';

/** A status label. Use Chip for something pressable. */
export function Pill({ label, icon, tone = 'primary', style }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon ? <Icon name={icon} size={15} color={tone} /> : null}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
});
