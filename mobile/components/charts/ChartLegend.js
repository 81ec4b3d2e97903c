import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { Row } from '../Layout';
import { Text } from '../Text';

/** `items` are `{ label, fill, opacity?, isRound? }`. */
export function ChartLegend({ items }) {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {items.map(({ label, fill, opacity, isRound }) => (
        <Row key={label} gap="xs">
          <View
            style={[styles.swatch, isRound && styles.round, { backgroundColor: fill, opacity }]}
          />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  round: { borderRadius: RADIUS.full },
});
