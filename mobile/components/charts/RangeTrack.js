import { StyleSheet, View } from 'react-native';

import { BAND_FILLS } from '../../constants/colors';
import { RADIUS } from '../../constants/theme';
import { createLinearScale } from '../../domain/glucose/chartGeometry';
import { classifyAgainstTarget } from '../../domain/glucose/classification';
import { useTheme } from '../ThemeProvider';

const DOT_SIZE = 16;

/** A decorative line from `minMmol` to `maxMmol` with a dot at `meanMmol`, over the target range. */
export function RangeTrack({ minMmol, meanMmol, maxMmol, domain, targetRange }) {
  const { colors } = useTheme();
  const scaleToPercent = createLinearScale(domain, 0, 100);
  const getSpanStyle = (startMmol, endMmol, backgroundColor) => ({
    left: `${scaleToPercent(startMmol)}%`,
    right: `${100 - scaleToPercent(endMmol)}%`,
    backgroundColor,
  });
  const dotStyle = {
    left: `${scaleToPercent(meanMmol)}%`,
    backgroundColor: BAND_FILLS[classifyAgainstTarget(meanMmol, targetRange)],
    borderColor: colors.surface,
  };
  const { targetLow, targetHigh } = targetRange;
  return (
    <View style={styles.track}>
      <View style={[styles.target, getSpanStyle(targetLow, targetHigh, colors.inRangeTint)]} />
      <View style={[styles.line, getSpanStyle(minMmol, maxMmol, colors.inputBorder)]} />
      <View style={[styles.dot, dotStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  target: { position: 'absolute', top: 0, bottom: 0 },
  line: { position: 'absolute', height: 3, borderRadius: RADIUS.full },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
});
