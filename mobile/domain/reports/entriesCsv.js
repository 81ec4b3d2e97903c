import Papa from 'papaparse';

import { convertMgdlToMmol, MGDL_PER_MMOL } from '../glucose/units';
import { roundToDecimals } from '../numbers';
import { getEntryClockMs } from '../time';

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const UNIT_LABELS = { mmolL: 'mmol/L', mgdL: 'mg/dL' };

/** Matches a cell that is written after an apostrophe. Escaping an apostrophe makes it reversible. */
export const ESCAPED_CELL_PATTERN = /^(['\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** The title of each column by field. The glucose title is followed by its unit. */
export const CSV_COLUMN_TITLES = {
  localTime: 'Local time',
  type: 'Type',
  glucose: 'Glucose',
  readingKind: 'Reading kind',
  deviceLimitExceeded: 'Beyond device limit',
  insulinUnits: 'Insulin (units)',
  insulinKind: 'Insulin kind',
  carbsG: 'Carbs (g)',
  exerciseMin: 'Exercise (min)',
  ketonesMmol: 'Ketones (mmol/L)',
  mealTag: 'Meal context',
  note: 'Note',
  mealItems: 'Foods',
  source: 'Source',
  time: 'UTC time',
  utcOffsetMinutes: 'UTC offset (min)',
  deviceId: 'Device ID',
  id: 'Isletta ID',
};

/** Returns the value in `unit` with the fewest decimals that convert back to `glucoseMmol`. */
function convertGlucose(glucoseMmol, unit) {
  if (unit === 'mmolL') return glucoseMmol;
  const glucoseMgdl = glucoseMmol * MGDL_PER_MMOL;
  const decimalCount = [0, 1, 2].find(
    (count) => convertMgdlToMmol(roundToDecimals(glucoseMgdl, count)) === glucoseMmol,
  );
  return roundToDecimals(glucoseMgdl, decimalCount ?? 3);
}

function buildRow(entry, fields, unit) {
  const derivedValues = {
    localTime: new Date(getEntryClockMs(entry)).toISOString().slice(0, 19).replace('T', ' '),
    glucose: entry.glucoseMmol && convertGlucose(entry.glucoseMmol, unit),
    mealItems: entry.mealItems && JSON.stringify(entry.mealItems),
  };
  return fields.map((field) => derivedValues[field] ?? entry[field]);
}

/** Returns the text of a CSV file of `entries`, with glucose in the unit of `profile`. */
export function buildEntriesCsv(entries, { unit }) {
  const titles = { ...CSV_COLUMN_TITLES };
  titles.glucose += ` (${UNIT_LABELS[unit]})`;
  const fields = Object.keys(titles);
  const rows = [Object.values(titles), ...entries.map((entry) => buildRow(entry, fields, unit))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: ESCAPED_CELL_PATTERN })}\r\n`;
}
