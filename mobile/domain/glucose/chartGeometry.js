// Scales, ticks and SVG path data. Nothing here depends on how a chart is rendered.
import { PERCENTILES } from './hourlyPercentiles';
import { convertToMmol } from './units';
import { computeExtent } from '../numbers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const GLUCOSE_TICK_STEPS = { mmolL: 5, mgdL: 50 };
const MIN_TICK_GAP_RATIO = 0.2;
const TIME_TICK_STEPS_MS = [1, 2, 3, 6, 12].map((hours) => hours * HOUR_MS);
const MAX_TIME_INTERVAL_COUNT = 4;

export function createLinearScale([domainStart, domainEnd], rangeStart, rangeEnd) {
  const factor = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (value) => rangeStart + (value - domainStart) * factor;
}

/** Returns `layout`, the edges of its plot area, and the scales from `domain` to pixels. */
export function createPlot(layout) {
  const { width, height, padding, domain } = layout;
  const { left, top } = padding;
  const right = width - padding.right;
  const bottom = height - padding.bottom;
  return {
    layout,
    left,
    right,
    top,
    bottom,
    scaleX: createLinearScale(domain.x, left, right),
    scaleY: createLinearScale(domain.y, bottom, top),
  };
}

/** Returns the `domain` and `tickValues`, in mmol/L, that hold `valuesMmol` and the target range. */
export function computeGlucoseAxis(valuesMmol, { targetLow, targetHigh, unit }) {
  const [minMmol, maxMmol] = computeExtent(valuesMmol);
  const domain = [Math.min(targetLow - 1, minMmol - 0.5), Math.max(targetHigh + 2, maxMmol + 0.5)];
  const stepMmol = convertToMmol(GLUCOSE_TICK_STEPS[unit], unit);
  const topTickMmol = Math.floor(domain[1] / stepMmol) * stepMmol;
  const minGapMmol = (domain[1] - domain[0]) * MIN_TICK_GAP_RATIO;
  const upperTickValues = topTickMmol - targetHigh >= minGapMmol ? [topTickMmol] : [];
  return { domain, tickValues: [targetLow, targetHigh, ...upperTickValues] };
}

/** Returns the instants in `[startMs, endMs]` that are round times at `utcOffsetMinutes`. */
export function listTimeTicksMs([startMs, endMs], utcOffsetMinutes) {
  const minStepMs = (endMs - startMs) / MAX_TIME_INTERVAL_COUNT;
  const stepMs =
    TIME_TICK_STEPS_MS.find((candidateMs) => candidateMs >= minStepMs) ??
    Math.ceil(minStepMs / DAY_MS) * DAY_MS;
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const firstTickMs = Math.ceil((startMs + offsetMs) / stepMs) * stepMs - offsetMs;
  const length = Math.floor((endMs - firstTickMs) / stepMs) + 1;
  return Array.from({ length }, (_, index) => firstTickMs + index * stepMs);
}

/** Sets `x` to the middle of each hour, and closes the curve at 0 and 24 with their shared value. */
export function buildOverlaySeries(hourlyPercentiles) {
  const midnightPercentiles = Object.fromEntries(
    Object.keys(PERCENTILES).map((name) => [
      name,
      (hourlyPercentiles[0][name] + hourlyPercentiles.at(-1)[name]) / 2,
    ]),
  );
  return [
    { ...midnightPercentiles, x: 0 },
    ...hourlyPercentiles.map((percentiles) => ({ ...percentiles, x: percentiles.hour + 0.5 })),
    { ...midnightPercentiles, x: 24 },
  ];
}

/** Returns one path with a circle at each of `points`. */
export function buildCirclesPath(points, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circle = `${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
  return points.map(({ x, y }) => `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${circle}`).join('');
}

/** Joins `points`, except where x goes back or grows by over `maxGapX`. A lone point is a dot. */
export function buildLinePath(points, maxGapX = Infinity) {
  return points
    .map(({ x, y }, index) => {
      const position = `${x.toFixed(1)} ${y.toFixed(1)}`;
      const gapX = index === 0 ? -1 : x - points[index - 1].x;
      return gapX < 0 || gapX > maxGapX ? `M${position}h0.01` : `L${position}`;
    })
    .join('');
}

/** Returns one path with a rectangle of `width` for each of `bars`, `{ x, top, bottom }`. */
export function buildBarsPath(bars, width) {
  return bars
    .map(({ x, top, bottom }) => {
      const [left, right] = [x - width / 2, x + width / 2].map((edge) => edge.toFixed(1));
      return `M${left} ${bottom.toFixed(1)}V${top.toFixed(1)}H${right}V${bottom.toFixed(1)}z`;
    })
    .join('');
}

/** Returns the point with the smallest `getDistance(point)`, or undefined if there are none. */
export function findNearestPoint(points, getDistance) {
  const distances = points.map(getDistance);
  const [minDistance] = computeExtent(distances);
  return points[distances.indexOf(minDistance)];
}
