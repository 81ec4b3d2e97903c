import { renderSection } from './layout';
import { classifyAgainstTarget } from '../../../domain/glucose/classification';
import { computeTotals } from '../../../domain/glucose/totals';
import { isLogbookEntry } from '../../../domain/reports/glucoseReport';
import { markup } from '../../../domain/reports/markup';
import { getEntryHour } from '../../../domain/time';
import {
  formatCarbsQuantity,
  formatEntryQuantity,
  formatInsulinQuantity,
  joinQuantity,
} from '../../../locales/entryFormatters';
import { formatDay, formatEntryTime, formatHour, joinDetails } from '../../../locales/formatters';

// Night, and then one column around each meal.
const COLUMN_HOURS = [
  [0, 6],
  [6, 11],
  [11, 17],
  [17, 24],
];
const BAND_SYMBOLS = { low: '▼', high: '▲' };
const TYPE_ORDER = ['glucose', 'ketones', 'carbs', 'insulin', 'exercise'];

function renderMeasurement({ t, profile }, entry) {
  const quantity = formatEntryQuantity(t, entry, profile.unit);
  const amount = joinQuantity(quantity);
  switch (entry.type) {
    case 'glucose': {
      const band = classifyAgainstTarget(entry.glucoseMmol, profile);
      const mealTag = entry.mealTag !== 'other' && t(`common.mealTags.${entry.mealTag}`);
      return markup`<b class="${band}">${quantity.value}${BAND_SYMBOLS[band]}</b> ${mealTag}`;
    }
    case 'insulin':
      return t(`reports.logbook.doses.${entry.insulinKind}`, { amount });
    case 'carbs':
      return amount;
    default:
      return `${t(`common.entryTypes.${entry.type}`)} ${amount}`;
  }
}

/** One line for each clock time, since a reading, its meal and its dose are logged together. */
function renderCell(context, entries, [startHour, endHour]) {
  const measurements = entries.filter((entry) => {
    const hour = getEntryHour(entry);
    return entry.type !== 'note' && hour >= startHour && hour < endHour;
  });
  const lines = [...new Set(measurements.map(formatEntryTime))].map((time) => {
    const values = measurements
      .filter((entry) => formatEntryTime(entry) === time)
      .sort((first, second) => TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type))
      .map(
        (entry) => markup` <span class="${entry.type}">${renderMeasurement(context, entry)}</span>`,
      );
    return markup`<p><time>${time}</time>${values}</p>`;
  });
  return markup`<div>${lines}</div>`;
}

function renderDay(context, { day, entries }) {
  const { t } = context;
  const { carbsG, insulinUnits } = computeTotals(entries);
  const totals = joinDetails([
    carbsG > 0 && joinQuantity(formatCarbsQuantity(t, carbsG)),
    insulinUnits > 0 && joinQuantity(formatInsulinQuantity(t, insulinUnits)),
  ]);
  const notes = entries
    .filter((entry) => entry.note)
    .map(
      (entry) =>
        markup`<p class="note"><time>${formatDay(t, day, 'short')} ${formatEntryTime(entry)}</time> ${entry.note}</p>`,
    );
  // A block, not a table row: WebKit splits rows across pages whatever their break-inside.
  return markup`<div class="logDay">
    <div class="logRow">
      <div><b>${formatDay(t, day)}</b> <small>${totals}</small></div>
      ${COLUMN_HOURS.map((hours) => renderCell(context, entries, hours))}
    </div>
    ${notes}
  </div>`;
}

export function renderLogbook(context, detailDays) {
  const { t, profile } = context;
  const days = detailDays
    .map(({ day, entries }) => ({ day, entries: entries.filter(isLogbookEntry) }))
    .filter(({ entries }) => entries.length > 0);
  if (days.length === 0) return null;
  const columnTitles = [
    t('reports.logbook.dateAndTotals'),
    ...COLUMN_HOURS.map((hours) => hours.map(formatHour).join('–')),
  ].map((title) => markup`<b>${title}</b>`);
  const subtitle = t('reports.logbook.subtitle', { unit: t(`common.units.${profile.unit}`) });
  return renderSection({ title: t('reports.logbook.title'), subtitle, canSplit: true }, [
    markup`<div class="logDay logRow logHeader">${columnTitles}</div>`,
    days.map((day) => renderDay(context, day)),
  ]);
}
