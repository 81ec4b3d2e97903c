import {
  locateReadings,
  renderDots,
  renderGlucoseLabels,
  renderGrid,
  renderTargetBand,
} from './chartParts';
import { renderSection } from './layout';
import { CLOCK_AXIS, createGlucoseAxis } from '../../../components/charts/axes';
import { BAND_FILLS, LIGHT_COLORS } from '../../../constants/colors';
import {
  buildLinePath,
  buildOverlaySeries,
  createPlot,
} from '../../../domain/glucose/chartGeometry';
import { BAND_LIMITS_MGDL, classifyAgainstTarget } from '../../../domain/glucose/classification';
import { listGlucoseValues } from '../../../domain/glucose/statistics';
import { convertMgdlToMmol, formatGlucose } from '../../../domain/glucose/units';
import { markup } from '../../../domain/reports/markup';
import { CONTENT_WIDTH_PX } from '../../../domain/reports/page';
import { formatHour, joinDetails } from '../../../locales/formatters';

const LAYOUT = {
  width: CONTENT_WIDTH_PX,
  height: 290,
  padding: { left: 28, top: 6, right: 14, bottom: 20 },
};
// The axis spans at least 0 to 350 mg/dL, as clinicians expect, so that two reports can be compared.
const MIN_AXIS_EXTENT_MMOL = [0.5, 19.5];
const TICK_HOURS = [0, 3, 6, 9, 12, 15, 18, 21, 24];
const OUTER_OPACITY = 0.22;
const INNER_OPACITY = 0.55;
const DOT_RADIUS = 2.6;

function renderPercentiles(plot, hourlyPercentiles, { targetLow, targetHigh }) {
  const series = buildOverlaySeries(hourlyPercentiles);
  const listPoints = (name) =>
    series.map((point) => ({ x: plot.scaleX(point.x), y: plot.scaleY(point[name]) }));
  const listVertices = (lowerName, upperName) =>
    [...listPoints(lowerName), ...listPoints(upperName).reverse()].map(
      ({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)} `,
    );
  const zones = [
    { band: 'high', top: plot.top, bottom: plot.scaleY(targetHigh) },
    { band: 'inRange', top: plot.scaleY(targetHigh), bottom: plot.scaleY(targetLow) },
    { band: 'low', top: plot.scaleY(targetLow), bottom: plot.bottom },
  ];
  const areas = zones.map(
    ({ band, top, bottom }) => markup`
      <clipPath id="${band}"><rect y="${top}" width="${plot.right}" height="${bottom - top}"/></clipPath>
      <g clip-path="url(#${band})" fill="${BAND_FILLS[band]}">
        <polygon points="${listVertices('p5', 'p95')}" fill-opacity="${OUTER_OPACITY}"/>
        <polygon points="${listVertices('p25', 'p75')}" fill-opacity="${INNER_OPACITY}"/>
      </g>`,
  );
  return markup`${areas}<path id="median" d="${buildLinePath(listPoints('p50'))}" fill="none"
    stroke="${LIGHT_COLORS.text}" stroke-width="2.5" stroke-linejoin="round"/>`;
}

/** Returns ticks at the very low and very high limits, where they are outside the target. */
function listLimitTicks(profile) {
  return [BAND_LIMITS_MGDL.veryLow, BAND_LIMITS_MGDL.veryHigh]
    .map(convertMgdlToMmol)
    .filter((value) => classifyAgainstTarget(value, profile) !== 'inRange')
    .map((value) => ({ value, label: formatGlucose(value, profile.unit) }));
}

function renderAxes(plot, glucoseAxis, profile) {
  const buildLine = (value) => `M${plot.left} ${plot.scaleY(value)}H${plot.right}`;
  const targetLines = glucoseAxis.targetRange.map(buildLine);
  const limitTicks = listLimitTicks(profile);
  const ticks = [...glucoseAxis.ticks, ...limitTicks].sort(
    (first, second) => first.value - second.value,
  );
  const hourLabels = TICK_HOURS.map(
    (hour) => markup`<text x="${plot.scaleX(hour)}" y="${plot.bottom + 14}"
      text-anchor="middle">${formatHour(hour)}</text>`,
  );
  return [
    renderGrid(plot, TICK_HOURS),
    markup`<path d="${targetLines}" stroke="${LIGHT_COLORS.inRange}"/>`,
    markup`<path d="${limitTicks.map(({ value }) => buildLine(value))}"
      stroke="${LIGHT_COLORS.inputBorder}" stroke-dasharray="2 4"/>`,
    renderGlucoseLabels(plot, ticks),
    hourLabels,
  ];
}

function renderLegend(t) {
  const items = [
    { label: t('analysis.overlay.median'), fill: LIGHT_COLORS.text, height: 3 },
    { label: '25–75%', fill: BAND_FILLS.inRange, opacity: INNER_OPACITY + OUTER_OPACITY / 2 },
    { label: '5–95%', fill: BAND_FILLS.inRange, opacity: OUTER_OPACITY },
    { label: t('profiles.detail.targetRange'), fill: LIGHT_COLORS.inRange, height: 1 },
  ].map(
    ({ label, fill, height = 10, opacity = 1 }) => markup`<svg width="18" height="${height}">
      <rect width="18" height="${height}" fill="${fill}" fill-opacity="${opacity}"/></svg>${label}`,
  );
  return markup`<div class="legend">${items}</div>`;
}

/** All days folded onto 24 hours: percentile bands, or the readings if there are too few for bands. */
export function renderOverlayChart({ t, profile }, { hourlyPercentiles, readings }) {
  const valuesMmol = hourlyPercentiles?.map(({ p95 }) => p95) ?? listGlucoseValues(readings);
  const glucoseAxis = createGlucoseAxis(valuesMmol.concat(MIN_AXIS_EXTENT_MMOL), profile);
  const plot = createPlot({ ...LAYOUT, domain: { x: CLOCK_AXIS.domain, y: glucoseAxis.domain } });
  const series = hourlyPercentiles
    ? renderPercentiles(plot, hourlyPercentiles, profile)
    : [
        renderTargetBand(plot, profile),
        renderDots(locateReadings(plot, readings, profile), DOT_RADIUS),
      ];
  const title = t('reports.overlay.title');
  const subtitle = joinDetails([
    hourlyPercentiles ? t('reports.overlay.percentiles') : t('analysis.overlay.pointsSubtitle'),
    t(`common.units.${profile.unit}`),
  ]);
  return renderSection({ title, subtitle }, [
    markup`<svg role="img" aria-label="${title}" width="${LAYOUT.width}" height="${LAYOUT.height}">
      ${series}${renderAxes(plot, glucoseAxis, profile)}
    </svg>`,
    hourlyPercentiles && renderLegend(t),
  ]);
}
