import { StyleSheet, View } from 'react-native';

import { BAND_FILLS } from '../../constants/colors';

const THICKNESS = 18;
const MIN_SEGMENT_LENGTH = 4;

/** A decorative stacked bar of `percents` by band, lowest band first. State the values beside it. */
export function BandBar({ percents, isVertical }) {
  return (
    <View aria-hidden style={[styles.bar, isVertical ? styles.vertical : styles.horizontal]}>
      {Object.entries(percents)
        .filter(([, percent]) => percent > 0)
        .map(([band, percent]) => (
          <View
            key={band}
            style={[styles.segment, { flexGrow: percent, backgroundColor: BAND_FILLS[band] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, borderRadius: 6, overflow: 'hidden' },
  horizontal: { flexDirection: 'row', height: THICKNESS },
  vertical: { flexDirection: 'column-reverse', width: 2 * THICKNESS },
  segment: { flexBasis: MIN_SEGMENT_LENGTH },
});
