import { StyleSheet } from 'react-native';

import { Text } from '../Text';

const X_LABEL_WIDTH = 60;
const MIN_X_LABEL_CENTER = 18;
const MIN_X_LABEL_DISTANCE = 36;
const LABEL_HEIGHT = 15;

/** Keeps each label that is at least `minDistance` from every label kept before it. */
function omitOverlaps(labels, minDistance) {
  const keptLabels = [];
  for (const label of labels) {
    const isClear = ({ center }) => Math.abs(center - label.center) >= minDistance;
    if (keptLabels.every(isClear)) keptLabels.push(label);
  }
  return keptLabels;
}

function AxisLabel({ style, ...props }) {
  return (
    <Text
      variant="small"
      color="textMuted"
      allowFontScaling={false}
      style={[styles.label, style]}
      {...props}
    />
  );
}

/** Labels the bottom and right edges of `plot`. Of two ticks that overlap, the earlier is shown. */
export function AxisLabels({ plot, xTicks, yTicks }) {
  const xLabels = xTicks.map(({ value, label }) => ({
    label,
    center: Math.max(MIN_X_LABEL_CENTER, plot.scaleX(value)),
  }));
  const yLabels = yTicks.map(({ value, label }) => ({ label, center: plot.scaleY(value) }));
  return (
    <>
      {omitOverlaps(xLabels, MIN_X_LABEL_DISTANCE).map(({ label, center }) => (
        <AxisLabel key={center} style={[styles.xLabel, { left: center - X_LABEL_WIDTH / 2 }]}>
          {label}
        </AxisLabel>
      ))}
      {omitOverlaps(yLabels, LABEL_HEIGHT).map(({ label, center }) => (
        <AxisLabel key={center} style={{ right: 0, top: center - LABEL_HEIGHT / 2 }}>
          {label}
        </AxisLabel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  xLabel: { bottom: 0, width: X_LABEL_WIDTH, textAlign: 'center' },
});
