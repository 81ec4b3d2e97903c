import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './ThemeProvider';

/** A decorative progress ring. State the percentage in text beside it. */
export function Ring({ percent, fill, size = 52, strokeWidth = 8 }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <Svg width={size} height={size} aria-hidden>
      <Circle {...circle} stroke={colors.neutralTint} />
      {percent > 0 && (
        <Circle
          {...circle}
          stroke={fill}
          strokeLinecap="round"
          strokeDasharray={[(circumference * percent) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}
