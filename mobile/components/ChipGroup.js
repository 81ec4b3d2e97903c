import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { SPACING } from '../constants/theme';

/**
 * A single choice among `options` of `{ value, label, icon? }`. The chips wrap, or with
 * `isScrollable` scroll to the edges of the screen or card.
 */
export function ChipGroup({ label, options, value, onChange, isScrollable }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isScrollable && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
