import { ImportError } from './importError';
import { DAY_MS } from '../time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const TIME_PATTERN =
  /[\sT,](上午|下午|午前|午後|오전|오후)?\s*(\d{1,2})[:.]([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)?\s*([ap]\.?\s?m\.?|上午|下午)?$/i;
// A spreadsheet's day count, as a cell without a date format is saved.
const SERIAL_DATE_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);
const AFTERNOON_PATTERN = /^(p|下午|午後|오후)/i;
// English, German, Dutch, Nordic, French, Spanish, Portuguese and Italian, without accents.
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|maa|mrt)/,
  /^a[pbv]r/,
  /^(ma[yijg]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[czs]|dic)/,
];

function formatSerialDate(text) {
  const secondCount = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
  return new Date(SERIAL_DATE_EPOCH_MS + secondCount * 1000).toISOString().slice(0, 19);
}

/** Returns `{ dateText, timeOfDay }` with the time as HH:mm:ss, or null if `text` has no valid time. */
export function splitClockTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) return SERIAL_DATE_PATTERN.test(text) ? splitClockTime(formatSerialDate(text)) : null;
  const dayPeriod = match[1] ?? match[5];
  let hour = Number(match[2]);
  if (hour > (dayPeriod ? 12 : 23)) return null;
  if (dayPeriod) hour = (hour % 12) + (AFTERNOON_PATTERN.test(dayPeriod) ? 12 : 0);
  return {
    dateText: text.slice(0, match.index),
    timeOfDay: `${String(hour).padStart(2, '0')}:${match[3]}:${match[4] ?? '00'}`,
  };
}

function buildDay(yearText, monthText, dayText) {
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const day = `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  const date = new Date(Date.UTC(Number(year), Number(monthText) - 1, Number(dayText)));
  return date.toJSON()?.startsWith(`${day}T`) ? day : null;
}

function findMonthText(dateText) {
  const plainText = dateText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const monthIndexes = (plainText.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)))
    .filter((index) => index !== -1);
  return monthIndexes.length === 1 ? String(monthIndexes[0] + 1) : null;
}

/** Returns the day that `dateText` spells in each of DATE_ORDERS, or null where it is invalid. */
export function parseDateCandidates(dateText) {
  const numbers = dateText.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const monthText = findMonthText(dateText);
  let day = null;
  if (numbers.length === 2 && monthText) {
    day =
      first.length === 4 ? buildDay(first, monthText, second) : buildDay(second, monthText, first);
  } else if (numbers.length === 3 && first.length === 4) {
    day = buildDay(first, second, third);
  } else if (numbers.length === 3) {
    return { dayFirst: buildDay(third, second, first), monthFirst: buildDay(third, first, second) };
  }
  return { dayFirst: day, monthFirst: day };
}

/**
 * Decides once for a file. `dates` are its distinct `{ text, rowNumber, dayFirst, monthFirst }`.
 * Returns `{ dateOrder }`, or `{ ambiguousDate }` if every date is valid in both orders.
 */
export function detectDateOrder(dates) {
  const dayFirstDate = dates.find((date) => date.dayFirst && !date.monthFirst);
  const monthFirstDate = dates.find((date) => date.monthFirst && !date.dayFirst);
  if (dayFirstDate && monthFirstDate) {
    throw new ImportError(
      'import_date_orders_mixed',
      `"${dayFirstDate.text}" is day-first and "${monthFirstDate.text}" is month-first`,
      { dayFirstDate, monthFirstDate },
    );
  }
  if (monthFirstDate) return { dateOrder: 'monthFirst' };
  const ambiguousDate = !dayFirstDate && dates.find((date) => date.dayFirst !== date.monthFirst);
  return ambiguousDate ? { ambiguousDate } : { dateOrder: 'dayFirst' };
}
