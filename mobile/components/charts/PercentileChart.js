import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { CLOCK_AXIS, createGlucoseAxis } from './axes';
import { Chart } from './Chart';
import { ChartLegend } from './ChartLegend';
import { buildOverlaySeries, findNearestPoint } from '../../domain/glucose/chartGeometry';
import {
  formatGlucoseQuantity,
  formatGlucoseRange,
  joinQuantity,
} from '../../locales/entryFormatters';
import { formatHour } from '../../locales/formatters';
import { useTheme } from '../ThemeProvider';

const OUTER_BAND_OPACITY = 0.16;
const INNER_BAND_OPACITY = 0.32;

// Victory's own path forwards accessibility props, which react-native-svg's Path does not take.
function SeriesPath({ d, paint }) {
  return <Path d={d} {...paint} />;
}

function PercentileCurves({ plot, series }) {
  // An import would evaluate Victory's 500 modules at every start of the app.
  const { Area, Curve, VictoryArea, VictoryLine } = require('victory-native');
  const { colors } = useTheme();
  const curveProps = {
    ...plot.layout,
    data: series,
    interpolation: 'monotoneX',
    standalone: false,
    groupComponent: <G />,
  };
  const createBand = (fillOpacity) => (
    <Area pathComponent={<SeriesPath paint={{ fill: colors.primary, fillOpacity }} />} />
  );
  const medianCurve = (
    <Curve
      pathComponent={<SeriesPath paint={{ fill: 'none', stroke: colors.text, strokeWidth: 2.5 }} />}
    />
  );
  return (
    <>
      <VictoryArea {...curveProps} y0="p5" y="p95" dataComponent={createBand(OUTER_BAND_OPACITY)} />
      <VictoryArea
        {...curveProps}
        y0="p25"
        y="p75"
        dataComponent={createBand(INNER_BAND_OPACITY)}
      />
      <VictoryLine {...curveProps} y="p50" dataComponent={medianCurve} />
    </>
  );
}

/** The median of each clock hour, inside its 25-75 and 5-95 percentile bands. */
export function PercentileChart({ hourlyPercentiles, profile, height }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatMedian = ({ p50 }) => joinQuantity(formatGlucoseQuantity(t, p50, profile.unit));
  const hoursByMedian = [...hourlyPercentiles].sort((first, second) => first.p50 - second.p50);
  const summary = t('analysis.overlay.summary', {
    lowest: formatMedian(hoursByMedian[0]),
    lowestTime: formatHour(hoursByMedian[0].hour),
    highest: formatMedian(hoursByMedian.at(-1)),
    highestTime: formatHour(hoursByMedian.at(-1).hour),
  });
  const outerValuesMmol = hourlyPercentiles.flatMap(({ p5, p95 }) => [p5, p95]);

  function findSelection(plot, touch) {
    const getX = ({ hour }) => plot.scaleX(hour + 0.5);
    const nearest = findNearestPoint(hourlyPercentiles, (point) => Math.abs(getX(point) - touch.x));
    return {
      x: getX(nearest),
      y: plot.scaleY(nearest.p50),
      title: formatMedian(nearest),
      detail: t('analysis.overlay.selection', {
        start: formatHour(nearest.hour),
        end: formatHour(nearest.hour + 1),
        innerRange: formatGlucoseRange(nearest.p25, nearest.p75, profile.unit),
        outerRange: formatGlucoseRange(nearest.p5, nearest.p95, profile.unit),
      }),
    };
  }

  return (
    <>
      <Chart
        height={height}
        summary={summary}
        xAxis={CLOCK_AXIS}
        yAxis={createGlucoseAxis(outerValuesMmol, profile)}
        findSelection={findSelection}
      >
        {(plot) => <PercentileCurves plot={plot} series={buildOverlaySeries(hourlyPercentiles)} />}
      </Chart>
      <ChartLegend
        items={[
          { label: t('analysis.overlay.median'), fill: colors.text },
          {
            label: '25–75%',
            fill: colors.primary,
            opacity: INNER_BAND_OPACITY + OUTER_BAND_OPACITY,
          },
          { label: '5–95%', fill: colors.primary, opacity: OUTER_BAND_OPACITY },
        ]}
      />
    </>
  );
}
