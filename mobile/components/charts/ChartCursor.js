import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';

const HIDE_DELAY_MS = 4000;
const POINT_SIZE = 14;

function Selection({ plot, selection: { x, y, title, detail } }) {
  const { colors } = useTheme();
  const { width } = plot.layout;
  // The tooltip goes to the side that has more room, where the finger does not cover it.
  const tooltipPosition =
    x > width / 2
      ? { right: width - x + SPACING.md, maxWidth: x - SPACING.md }
      : { left: x + SPACING.md, maxWidth: width - x - SPACING.md };
  const linePosition = { left: x - 0.5, height: Math.max(y, plot.bottom) };
  const pointPosition = { left: x - POINT_SIZE / 2, top: y - POINT_SIZE / 2 };
  return (
    <>
      <View style={[styles.line, linePosition, { backgroundColor: colors.inputBorder }]} />
      <View style={[styles.point, pointPosition, { borderColor: colors.text }]} />
      <View style={[styles.tooltip, tooltipPosition, { backgroundColor: colors.text }]}>
        <Text variant="bodyStrong" color="surface" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="small" color="surface" maxFontSizeMultiplier={1.3} numberOfLines={4}>
          {detail}
        </Text>
      </View>
    </>
  );
}

/** Shows the value under a touch. It holds the touch itself, so a drag does not redraw the chart. */
export function ChartCursor({ plot, findSelection }) {
  const [touch, setTouch] = useState(null);
  const selection = touch && findSelection(plot, touch);

  useEffect(() => {
    if (!touch?.isReleased) return undefined;
    const timeoutId = setTimeout(() => setTouch(null), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [touch]);

  function trackTouch({ nativeEvent }) {
    setTouch({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  }

  return (
    <>
      {selection ? <Selection plot={plot} selection={selection} /> : null}
      {/* locationX is relative to the touched view, so the responder has no children. */}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={trackTouch}
        onResponderMove={trackTouch}
        onResponderRelease={() => setTouch((lastTouch) => ({ ...lastTouch, isReleased: true }))}
        onResponderTerminate={() => setTouch(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, width: 1 },
  point: {
    position: 'absolute',
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.badge,
  },
});
