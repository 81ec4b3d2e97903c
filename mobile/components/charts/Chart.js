import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AxisLabels } from './AxisLabels';
import { ChartCursor } from './ChartCursor';
import { createPlot } from '../../domain/glucose/chartGeometry';
import { useTheme } from '../ThemeProvider';

const PADDING = { left: 4, top: 6, right: 36, bottom: 20 };

function PlotBackground({ plot, yAxis: { ticks, targetRange = [] } }) {
  const { colors } = useTheme();
  const [targetBottom, targetTop] = targetRange.map(plot.scaleY);
  const gridPath = ticks
    .filter(({ value }) => !targetRange.includes(value))
    .map(({ value }) => `M${plot.left} ${plot.scaleY(value)}H${plot.right}`)
    .join('');
  return (
    <>
      <Path d={gridPath} stroke={colors.border} />
      {targetRange.length > 0 && (
        <Rect
          x={plot.left}
          y={targetTop}
          width={plot.right - plot.left}
          height={targetBottom - targetTop}
          rx={6}
          fill={colors.inRangeTint}
        />
      )}
    </>
  );
}

/**
 * A chart as wide as its parent. An axis is `{ domain, ticks }`, with ticks of `{ value, label }`;
 * `yAxis.targetRange` is shaded. `children(plot)` returns SVG elements, and `footerHeight` reserves
 * space for them below the plot. `findSelection(plot, touch)` returns `{ x, y, title, detail }`.
 */
export function Chart({
  height,
  footerHeight = 0,
  summary,
  xAxis,
  yAxis,
  findSelection,
  children,
}) {
  const [width, setWidth] = useState(0);
  const plot = createPlot({
    width,
    height: height + footerHeight,
    padding: { ...PADDING, bottom: PADDING.bottom + footerHeight },
    domain: { x: xAxis.domain, y: yAxis.domain },
  });
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: plot.layout.height }}
    >
      {plot.right > plot.left && (
        <>
          <Svg width={width} height={plot.layout.height}>
            <PlotBackground plot={plot} yAxis={yAxis} />
            {children(plot)}
          </Svg>
          <AxisLabels plot={plot} xTicks={xAxis.ticks} yTicks={yAxis.ticks} />
          <ChartCursor plot={plot} findSelection={findSelection} />
        </>
      )}
    </View>
  );
}
