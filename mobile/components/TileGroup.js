import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { RADIUS, SPACING } from '../constants/theme';

/** A single choice among `options` of `{ value, label, icon }`, as a grid of tiles that wraps. */
export function TileGroup({ label, options, value, onChange, minTileWidth = 80 }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wrap style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onTone' : 'neutral';
        const backgroundColor = isSelected ? colors.primary : colors.neutralTint;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { backgroundColor, flexBasis: minTileWidth * fontScale }]}
          >
            <Icon name={option.icon} color={color} />
            <Text variant="label" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
