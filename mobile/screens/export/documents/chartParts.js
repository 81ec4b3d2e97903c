import { BAND_FILLS, LIGHT_COLORS } from '../../../constants/colors';
import { buildCirclesPath } from '../../../domain/glucose/chartGeometry';
import { classifyAgainstTarget } from '../../../domain/glucose/classification';
import { markup } from '../../../domain/reports/markup';
import { getEntryHour } from '../../../domain/time';

const LABEL_HEIGHT = 9;

export function renderTargetBand(plot, { targetLow, targetHigh }) {
  const top = plot.scaleY(targetHigh);
  return markup`<rect x="${plot.left}" y="${top}" width="${plot.right - plot.left}"
    height="${plot.scaleY(targetLow) - top}" fill="${LIGHT_COLORS.inRangeTint}"/>`;
}

/** The plot's frame, with a vertical line at each of `hours`. */
export function renderGrid({ left, right, top, bottom, scaleX }, hours) {
  const lines = hours.map((hour) => `M${scaleX(hour)} ${top}V${bottom}`);
  return markup`<path d="M${left} ${top}H${right}V${bottom}H${left}z${lines}" fill="none"
    stroke="${LIGHT_COLORS.inputBorder}" stroke-opacity="0.3"/>`;
}

/** Labels the ascending `ticks`. A label moves up if a narrow target leaves it no room. */
export function renderGlucoseLabels(plot, ticks) {
  let y = Infinity;
  return ticks.map(({ value, label }) => {
    y = Math.min(plot.scaleY(value), y - LABEL_HEIGHT);
    return markup`<text x="${plot.left - 4}" y="${y}" dy="0.35em" text-anchor="end">${label}</text>`;
  });
}

/** Returns `{ x, y, band }` for each reading, by its time of day. */
export function locateReadings(plot, readings, profile) {
  return readings.map((reading) => ({
    x: plot.scaleX(getEntryHour(reading)),
    y: plot.scaleY(reading.glucoseMmol),
    band: classifyAgainstTarget(reading.glucoseMmol, profile),
  }));
}

export function renderDots(points, radius) {
  // Lows are drawn last, so that nothing covers them.
  return ['inRange', 'high', 'low'].map((band) => {
    const bandPoints = points.filter((point) => point.band === band);
    return markup`<path d="${buildCirclesPath(bandPoints, radius)}" fill="${BAND_FILLS[band]}"/>`;
  });
}
