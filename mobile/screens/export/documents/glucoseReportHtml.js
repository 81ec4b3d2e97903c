import { renderDailyCharts } from './dailyCharts';
import { renderBands, renderStatistics } from './keyFigures';
import { renderCaution, renderDocument, renderFacts, renderSection, renderTable } from './layout';
import { renderLogbook } from './logbook';
import { renderOverlayChart } from './overlayChart';
import { computeDailyAverage } from '../../../domain/glucose/totals';
import { formatGlucose } from '../../../domain/glucose/units';
import { roundToDecimals } from '../../../domain/numbers';
import { loadGlucoseReport, MAX_DETAIL_DAY_COUNT } from '../../../domain/reports/glucoseReport';
import { markup } from '../../../domain/reports/markup';
import {
  formatCarbsQuantity,
  formatInsulinQuantity,
  joinQuantity,
} from '../../../locales/entryFormatters';
import { formatHour, joinDetails } from '../../../locales/formatters';
import { formatCount } from '../reportFormatters';

function renderPattern(t, { kind, dayPart, startHour, endHour, matchingDayCount, dayCount }) {
  const details = joinDetails([
    `${formatHour(startHour)}–${formatHour(endHour)}`,
    t('analysis.patterns.days', { matchingDayCount, dayCount }),
  ]);
  return markup`<div class="pattern">
    <b class="${kind}">${t(`analysis.patterns.${kind}.${dayPart}`)}</b> <small>${details}</small>
  </div>`;
}

function renderPatterns({ t }, patterns) {
  if (patterns.length === 0) return null;
  return renderSection(
    { title: t('reports.patterns') },
    patterns.map((pattern) => renderPattern(t, pattern)),
  );
}

function renderMealContexts({ t, profile: { unit } }, mealContexts) {
  if (mealContexts.length === 0) return null;
  const subtitle = t('reports.document.inUnit', { unit: t(`common.units.${unit}`) });
  return renderSection(
    { title: t('analysis.meals.title'), subtitle },
    renderTable(mealContexts, [
      [t('reports.columns.context'), ({ mealTag }) => t(`common.mealTags.${mealTag}`)],
      [t('reports.columns.readings'), ({ readingCount }) => formatCount(t, readingCount)],
      [t('analysis.mean'), ({ meanMmol }) => markup`<b>${formatGlucose(meanMmol, unit)}</b>`],
      [t('reports.columns.lowest'), ({ minMmol }) => formatGlucose(minMmol, unit)],
      [t('reports.columns.highest'), ({ maxMmol }) => formatGlucose(maxMmol, unit)],
    ]),
  );
}

function renderDailyAverages({ t }, dailyTotals) {
  const facts = [
    [
      t('analysis.totals.insulin'),
      'insulinUnits',
      (units) => formatInsulinQuantity(t, roundToDecimals(units, 1)),
    ],
    [t('analysis.totals.carbs'), 'carbsG', (grams) => formatCarbsQuantity(t, Math.round(grams))],
  ].flatMap(([label, field, formatQuantity]) => {
    const { average, dayCount } = computeDailyAverage(dailyTotals, field);
    if (dayCount === 0) return [];
    const amount = joinQuantity(formatQuantity(average));
    return [[label, t('analysis.totals.average', { amount, count: dayCount })]];
  });
  return (
    facts.length > 0 && renderSection({ title: t('reports.dailyAverages') }, renderFacts(facts))
  );
}

/** Resolves to the HTML of a glucose report. `context.period` must have a reading. */
export async function buildGlucoseReportHtml(repository, context) {
  const { t } = context;
  const report = await loadGlucoseReport(repository, context);
  const { analysis, coverage, caution, detailDays, hasOmittedDays } = report;
  const detailLimit = t('reports.detailLimit', { dayCount: MAX_DETAIL_DAY_COUNT });
  return renderDocument(
    context,
    t('reports.kinds.glucoseReport.title'),
    markup`
      <div class="columns">
        ${renderBands(context, analysis.bandPercents)}
        ${renderStatistics(context, analysis, coverage)}
      </div>
      ${caution && renderCaution(t(`reports.figures.cautions.${caution}`))}
      ${renderOverlayChart(context, analysis.overlay)}
      ${renderPatterns(context, analysis.patterns)}
      <div class="newPage">
        ${renderMealContexts(context, analysis.mealContexts)}
        ${renderDailyAverages(context, analysis.dailyTotals)}
        ${hasOmittedDays && renderCaution(detailLimit)}
        ${renderDailyCharts(context, detailDays)}
        ${renderLogbook(context, detailDays)}
      </div>`,
  );
}
