import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { RADIUS, SPACING } from '../constants/theme';

const MIN_COLUMN_WIDTH = 90;
const MIN_COMPACT_COLUMN_WIDTH = 54;

/** Returns the most columns that fit and leave no row short. */
function countColumns(tileCount, maxColumnCount) {
  let columnCount = Math.max(1, Math.floor(maxColumnCount));
  while (tileCount % columnCount !== 0) columnCount -= 1;
  return columnCount;
}

/** A single choice among `options` of `{ value, label, icon }`, as a grid of equal tiles. */
export function TileGroup({ label, options, value, onChange, isCompact }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const minColumnWidth = (isCompact ? MIN_COMPACT_COLUMN_WIDTH : MIN_COLUMN_WIDTH) * fontScale;
  const columnCount = countColumns(options.length, (width - 2 * SPACING.lg) / minColumnWidth);
  // With the gaps, one more tile does not fit in the row; flexGrow then shares out the remainder.
  const flexBasis = `${100 / (columnCount + 1)}%`;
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
            style={[styles.tile, { backgroundColor, flexBasis }]}
          >
            <Icon name={option.icon} color={color} />
            <Text variant={isCompact ? 'small' : 'label'} color={color} align="center">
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
