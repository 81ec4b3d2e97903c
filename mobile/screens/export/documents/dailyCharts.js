import {
  locateReadings,
  renderDots,
  renderGlucoseLabels,
  renderGrid,
  renderTargetBand,
} from './chartParts';
import { renderSection } from './layout';
import { CLOCK_AXIS, createGlucoseAxis } from '../../../components/charts/axes';
import { BAND_FILLS } from '../../../constants/colors';
import { isReading, isSensorReading } from '../../../domain/entries';
import { buildLinePath, createPlot } from '../../../domain/glucose/chartGeometry';
import { computeGlucoseStatistics, listGlucoseValues } from '../../../domain/glucose/statistics';
import { markup } from '../../../domain/reports/markup';
import { CONTENT_WIDTH_PX } from '../../../domain/reports/page';
import { addDays, listDays } from '../../../domain/time';
import { formatDay, formatTimeInRange } from '../../../locales/formatters';

const AXIS_WIDTH = 28;
const DAY_LAYOUT = {
  width: (CONTENT_WIDTH_PX - AXIS_WIDTH) / 7,
  height: 88,
  padding: { left: 0, top: 13, right: 4, bottom: 1 },
};
// Sensors store a reading every 5 or 15 minutes. A longer gap is not drawn across.
const MAX_LINE_GAP_HOURS = 20 / 60;
const DOT_RADIUS = 2;

function getMonday(day) {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

function renderSensorLine(plot, points) {
  const maxGapX = plot.scaleX(MAX_LINE_GAP_HOURS) - plot.left;
  const renderLine = (linePoints, band) =>
    markup`<path d="${buildLinePath(linePoints, maxGapX)}" stroke="${BAND_FILLS[band]}"/>`;
  const outOfRangeLines = ['high', 'low'].map((band) =>
    renderLine(
      points.filter((point) => point.band === band),
      band,
    ),
  );
  return markup`<g fill="none" stroke-width="1.3" stroke-linecap="round" stroke-linejoin="round">
    ${renderLine(points, 'inRange')}${outOfRangeLines}
  </g>`;
}

function renderDay({ t, profile }, plot, day, readings = []) {
  const { inRangePercent } = computeGlucoseStatistics(readings, profile);
  const meterReadings = readings.filter((reading) => !isSensorReading(reading));
  return [
    markup`<text y="9">${formatDay(t, day)}
      <tspan dx="2" font-weight="700">${formatTimeInRange(inRangePercent)}</tspan></text>`,
    renderTargetBand(plot, profile),
    renderGrid(plot, [12]),
    renderSensorLine(plot, locateReadings(plot, readings.filter(isSensorReading), profile)),
    renderDots(locateReadings(plot, meterReadings, profile), DOT_RADIUS),
  ];
}

/** One row of small charts, Monday to Sunday and on one scale, for each week that has readings. */
export function renderDailyCharts(context, detailDays) {
  const { t, profile, period } = context;
  const readingsByDay = new Map(
    detailDays
      .map(({ day, entries }) => [day, entries.filter(isReading)])
      .filter(([, readings]) => readings.length > 0),
  );
  if (readingsByDay.size === 0) return null;
  const glucoseAxis = createGlucoseAxis(
    [...readingsByDay.values()].flatMap(listGlucoseValues),
    profile,
  );
  const plot = createPlot({
    ...DAY_LAYOUT,
    domain: { x: CLOCK_AXIS.domain, y: glucoseAxis.domain },
  });

  function renderWeek(monday) {
    const charts = listDays(monday, addDays(monday, 6)).map((day, index) => {
      if (day < detailDays[0].day || day > period.lastDay) return null;
      const isFirstInRow = index === 0 || day === detailDays[0].day;
      return markup`<g transform="translate(${AXIS_WIDTH + index * DAY_LAYOUT.width})">
        ${isFirstInRow && renderGlucoseLabels(plot, glucoseAxis.ticks)}
        ${renderDay(context, plot, day, readingsByDay.get(day))}
      </g>`;
    });
    return markup`<div class="week">
      <svg width="${CONTENT_WIDTH_PX}" height="${DAY_LAYOUT.height}">${charts}</svg>
    </div>`;
  }

  const mondays = new Set([...readingsByDay.keys()].map(getMonday));
  return renderSection(
    { title: t('reports.daily.title'), subtitle: t('reports.daily.subtitle'), canSplit: true },
    [...mondays].map(renderWeek),
  );
}
