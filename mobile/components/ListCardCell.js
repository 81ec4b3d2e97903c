import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { useTheme } from './ThemeProvider';
import { RADIUS, SPACING } from '../constants/theme';

/** One row's slice of a ListCard, for the cells of a ListBody whose `gap` is 0. */
export function ListCardCell({ index, rowCount, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === rowCount - 1 && styles.lastCell,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstCell: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
