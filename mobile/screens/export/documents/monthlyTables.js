import { renderEmptyMessage, renderSection, renderTable } from './layout';
import { roundOutOfRangePercents, roundToDecimals } from '../../../domain/numbers';
import { markup } from '../../../domain/reports/markup';
import { formatGlucoseQuantity, formatInsulinQuantity } from '../../../locales/entryFormatters';
import {
  formatDay,
  formatTimeInRange,
  formatTimeOutOfRange,
  MISSING_VALUE,
} from '../../../locales/formatters';
import { formatCount, formatDecimalPercent } from '../reportFormatters';

/** A row for each month that `hasData`, and one for the whole period. */
function renderMonthlyTable(t, { months, overall }, { hasData, emptyMessage, columns }) {
  if (!hasData(overall)) return renderEmptyMessage(emptyMessage);
  const renderLabel = (row) =>
    row === overall
      ? markup`<b>${t('reports.record.wholePeriod')}</b>`
      : formatDay(t, row.firstDay, 'month');
  return renderTable(
    [...months.filter(hasData), overall],
    [[t('reports.columns.month'), renderLabel], ...columns],
  );
}

export function renderMonthlyGlucose({ t, profile: { unit } }, record) {
  const formatMmol = (glucoseMmol) => formatGlucoseQuantity(t, glucoseMmol, unit).value;
  const statisticColumns = [
    [t('reports.columns.readings'), 'readingCount', (count) => formatCount(t, count)],
    [t('analysis.mean'), 'meanMmol', formatMmol],
    [t('reports.columns.deviation'), 'standardDeviationMmol', formatMmol],
    [t('reports.columns.variation'), 'coefficientOfVariationPercent', formatDecimalPercent],
    [t('reports.columns.below'), 'belowRangePercent', formatTimeOutOfRange],
    [t('common.bands.inRange'), 'inRangePercent', formatTimeInRange],
    [t('reports.columns.above'), 'aboveRangePercent', formatTimeOutOfRange],
  ].map(([title, field, formatValue]) => [
    title,
    (row) => formatValue(roundOutOfRangePercents(row.statistics)[field]),
  ]);
  const table = renderMonthlyTable(t, record, {
    hasData: (row) => row.readingDayCount > 0,
    emptyMessage: t('analysis.empty.title'),
    columns: [
      [t('reports.columns.days'), (row) => row.readingDayCount],
      ...statisticColumns,
      [t('reports.columns.lows'), (row) => row.lowCount],
      [t('reports.columns.hba1c'), (row) => formatDecimalPercent(row.hba1c.percent)],
    ],
  });
  const subtitle = t('reports.record.monthly.subtitle', { unit: t(`common.units.${unit}`) });
  return renderSection(
    { title: t('reports.record.monthly.title'), subtitle, canSplit: true },
    table,
  );
}

export function renderMonthlyInsulin({ t }, record) {
  // A kind that was never logged is not a dose of zero.
  const formatUnits = (units) =>
    units > 0 ? formatInsulinQuantity(t, units).value : MISSING_VALUE;
  const formatAverage = ({ average }, decimalCount) =>
    average === null ? MISSING_VALUE : roundToDecimals(average, decimalCount).toFixed(decimalCount);
  const table = renderMonthlyTable(t, record, {
    hasData: ({ totals }) => totals.insulinUnits > 0 || totals.carbsG > 0,
    emptyMessage: t('reports.record.insulin.empty'),
    columns: [
      [t('reports.columns.insulinDays'), (row) => row.dailyInsulin.dayCount],
      [t('common.insulinKinds.rapid'), (row) => formatUnits(row.totals.rapidUnits)],
      [t('common.insulinKinds.basal'), (row) => formatUnits(row.totals.basalUnits)],
      [t('reports.columns.total'), (row) => formatUnits(row.totals.insulinUnits)],
      [t('reports.columns.dailyInsulin'), (row) => formatAverage(row.dailyInsulin, 1)],
      [t('reports.columns.dailyCarbs'), (row) => formatAverage(row.dailyCarbs, 0)],
    ],
  });
  const subtitle = t('reports.record.insulin.subtitle');
  return renderSection({ title: t('reports.record.insulin.title'), subtitle }, table);
}
