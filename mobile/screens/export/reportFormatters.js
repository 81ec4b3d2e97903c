import { formatGlucoseQuantity, joinQuantity } from '../../locales/entryFormatters';
import { formatDay, MISSING_VALUE } from '../../locales/formatters';

export function formatPeriod(t, { firstDay, lastDay }) {
  return `${formatDay(t, firstDay, 'full')} – ${formatDay(t, lastDay, 'full')}`;
}

export function formatCount(t, count) {
  return count.toLocaleString(t('reports.document.language'));
}

export function formatDecimalPercent(percent) {
  return percent === null ? MISSING_VALUE : `${percent.toFixed(1)}%`;
}

export function formatGlucoseWithUnit(t, glucoseMmol, unit) {
  return joinQuantity(formatGlucoseQuantity(t, glucoseMmol, unit));
}
