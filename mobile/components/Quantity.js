import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** A formatted number with its unit in smaller type. */
export function Quantity({ value, unit, variant = 'header', color }) {
  return (
    <Text variant={variant} color={color} style={styles.value}>
      {value}
      {unit ? (
        <Text variant={variant === 'display' ? 'bodyStrong' : 'label'} color="textMuted">
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
});
