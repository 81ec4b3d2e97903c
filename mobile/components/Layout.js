import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';

/** `gap` is a key of SPACING. `fill` takes the space that the parent has left. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, fill, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      style={[styles.row, layout, wrap && styles.wrap, fill && styles.fill, style]}
      {...props}
    />
  );
}

export function Column({ gap, align, justify, fill, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
