import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { Chart } from './Chart';
import { buildBarsPath, findNearestPoint } from '../../domain/glucose/chartGeometry';
import { computeSum, formatDecimal } from '../../domain/numbers';
import { formatDay } from '../../locales/formatters';

const CHART_HEIGHT = 116;
const BAR_WIDTH_RATIO = 0.62;

function createAmountAxis(maxAmount) {
  const step = 10 ** Math.floor(Math.log10(maxAmount)) / 2;
  const topValue = Math.ceil(maxAmount / step) * step;
  const ticks = [0, topValue / 2, topValue].map((value) => ({
    value,
    label: formatDecimal(value, 2),
  }));
  return { domain: [0, topValue], ticks };
}

function createDayAxis(t, rows) {
  const lastIndex = rows.length - 1;
  const ticks = [0, Math.round(lastIndex / 2), lastIndex].map((index) => ({
    value: index,
    label: formatDay(t, rows[index].day, 'short'),
  }));
  return { domain: [-0.5, lastIndex + 0.5], ticks };
}

/**
 * One bar for each of `rows`, stacked from `series` of `{ field, fill, opacity? }`. At least one
 * amount must be positive. `describeRow(row)` returns the `{ title, detail }` of a touched bar.
 */
export function DailyBarChart({ rows, series, summary, describeRow }) {
  const { t } = useTranslation();
  const sumSeries = (row, seriesCount = series.length) =>
    computeSum(series.slice(0, seriesCount).map(({ field }) => row[field]));

  function findSelection(plot, touch) {
    const points = rows.map((row, index) => ({ row, x: plot.scaleX(index) }));
    const { row, x } = findNearestPoint(points, (point) => Math.abs(point.x - touch.x));
    return { x, y: plot.scaleY(sumSeries(row)), ...describeRow(row) };
  }

  function buildSeriesPath(plot, seriesIndex) {
    const bars = rows.map((row, index) => ({
      x: plot.scaleX(index),
      bottom: plot.scaleY(sumSeries(row, seriesIndex)),
      top: plot.scaleY(sumSeries(row, seriesIndex + 1)),
    }));
    return buildBarsPath(bars, ((plot.right - plot.left) / rows.length) * BAR_WIDTH_RATIO);
  }

  return (
    <Chart
      height={CHART_HEIGHT}
      summary={summary}
      xAxis={createDayAxis(t, rows)}
      yAxis={createAmountAxis(Math.max(...rows.map((row) => sumSeries(row))))}
      findSelection={findSelection}
    >
      {(plot) =>
        series.map(({ field, fill, opacity }, index) => (
          <Path key={field} d={buildSeriesPath(plot, index)} fill={fill} fillOpacity={opacity} />
        ))
      }
    </Chart>
  );
}
