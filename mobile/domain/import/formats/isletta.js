import moment from 'moment';
import { array, number, object, string } from 'yup';

import { GRAMS_LIMITS, MAX_FOOD_NAME_LENGTH, MAX_MEAL_ITEM_COUNT } from '../../foods/limits';
import { convertToMmol } from '../../glucose/units';
import {
  CARBS_LIMITS,
  EXERCISE_LIMITS,
  INSULIN_LIMITS,
  KETONES_LIMITS,
  MAX_NOTE_LENGTH,
} from '../../limits';
import { roundToDecimals } from '../../numbers';
import { CSV_COLUMN_TITLES, ESCAPED_CELL_PATTERN } from '../../reports/entriesCsv';
import { findGlucoseUnit, findSkipReason, getCell, parseAmount } from '../measurements';

const REQUIRED_FIELDS_BY_TYPE = {
  glucose: ['glucose', 'readingKind'],
  insulin: ['insulinUnits', 'insulinKind'],
  carbs: ['carbsG'],
  exercise: ['exerciseMin'],
  note: ['note'],
  ketones: ['ketonesMmol'],
};
// 600 mg/dL is stored as 33.3333, which is above the limit for typing in mmol/L.
const STORED_GLUCOSE_LIMITS = { min: 1.1, max: 33.3333, decimalCount: 4 };
const UTC_OFFSET_LIMITS = { min: -12 * 60, max: 14 * 60, decimalCount: 0 };
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/i;
const MEAL_ITEMS_SCHEMA = array(
  object({
    foodId: string().max(80),
    name: string().required().max(MAX_FOOD_NAME_LENGTH),
    grams: number().min(0).max(GRAMS_LIMITS.max),
    carbsG: number().required().min(CARBS_LIMITS.min).max(CARBS_LIMITS.max),
  }),
)
  .max(MAX_MEAL_ITEM_COUNT)
  .strict();

// Each parser returns null for invalid text.

function parseChoice(text, choices) {
  return choices.find((choice) => choice.toLowerCase() === text.toLowerCase()) ?? null;
}

function checkNumber(value, limits) {
  return findSkipReason(value, limits) ? null : roundToDecimals(value, limits.decimalCount);
}

function parseUuid(text) {
  return UUID_PATTERN.test(text) ? text.toLowerCase() : null;
}

function parseInstant(text) {
  const isUnchanged = new Date(text).toJSON() === text;
  if (isUnchanged) return text;
  return INSTANT_PATTERN.test(text)
    ? moment.utc(text.toUpperCase(), moment.ISO_8601).toJSON()
    : null;
}

function parseNote(text) {
  const isEscaped = text.startsWith("'") && ESCAPED_CELL_PATTERN.test(text.slice(1));
  const note = isEscaped ? text.slice(1) : text;
  return [...note].length <= MAX_NOTE_LENGTH ? note : null;
}

function parseMealItems(text) {
  try {
    return MEAL_ITEMS_SCHEMA.validateSync(JSON.parse(text));
  } catch {
    return null;
  }
}

// The local time is not read: it repeats the UTC time, and spreadsheets reformat it.
const PARSERS_BY_FIELD = {
  id: parseUuid,
  type: (text) => parseChoice(text, Object.keys(REQUIRED_FIELDS_BY_TYPE)),
  time: parseInstant,
  utcOffsetMinutes: (text) => checkNumber(parseAmount(text), UTC_OFFSET_LIMITS),
  glucose: (text, unit) =>
    checkNumber(convertToMmol(parseAmount(text), unit), STORED_GLUCOSE_LIMITS),
  readingKind: (text) => parseChoice(text, ['sensor', 'meter']),
  deviceLimitExceeded: (text) => parseChoice(text, ['low', 'high']),
  insulinUnits: (text) => checkNumber(parseAmount(text), INSULIN_LIMITS),
  insulinKind: (text) => parseChoice(text, ['rapid', 'basal']),
  carbsG: (text) => checkNumber(parseAmount(text), CARBS_LIMITS),
  exerciseMin: (text) => checkNumber(parseAmount(text), EXERCISE_LIMITS),
  ketonesMmol: (text) => checkNumber(parseAmount(text), KETONES_LIMITS),
  mealTag: (text) =>
    parseChoice(text, ['other', 'fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'night']),
  note: parseNote,
  mealItems: parseMealItems,
  source: (text) => parseChoice(text, ['device', 'manual', 'photoAI']),
  deviceId: parseUuid,
};

function readEntry(cells, { unit, columns }) {
  const values = { mealTag: 'other', source: 'manual' };
  for (const { field, index } of columns) {
    const text = getCell(cells, index);
    if (!text) continue;
    values[field] = PARSERS_BY_FIELD[field](text, unit);
    if (values[field] === null) return { skipReason: 'invalidValue', text };
  }
  const requiredFields = [
    'id',
    'type',
    'time',
    'utcOffsetMinutes',
    ...(REQUIRED_FIELDS_BY_TYPE[values.type] ?? []),
  ];
  const missingField = requiredFields.find((field) => values[field] === undefined);
  if (missingField) return { skipReason: 'missingValue', text: CSV_COLUMN_TITLES[missingField] };
  const { glucose, ...fields } = values;
  if (glucose) fields.glucoseMmol = glucose;
  return { fields };
}

/** @type {import('../detectLayout').ExportFormat} */
export const islettaFormat = {
  name: 'isletta',
  hasCompleteEntries: true,

  matchHeader(titles) {
    const findColumn = (field) => {
      const expectedTitle = CSV_COLUMN_TITLES[field].toLowerCase();
      return titles.findIndex((title) =>
        field === 'glucose' ? title.startsWith(expectedTitle) : title === expectedTitle,
      );
    };
    const unit = findGlucoseUnit(titles[findColumn('glucose')]);
    if (!unit || findColumn('id') === -1) return null;
    const columns = Object.keys(PARSERS_BY_FIELD).map((field) => ({
      field,
      index: findColumn(field),
    }));
    return { unit, columns };
  },

  readRow: (cells, header) => ({ measurements: [readEntry(cells, header)] }),
};
