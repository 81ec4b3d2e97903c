import { ImportError } from '../importError';
import {
  findGlucoseUnit,
  getCell,
  METER_LIMITS_MGDL,
  parseAmount,
  readCarbs,
  readGlucose,
  readInsulin,
  sumCells,
} from '../measurements';

// mySugr translates titles, but keeps the column order.
const COLUMNS = {
  date: 0,
  time: 1,
  glucose: 3,
  pen: 4,
  basal: 5,
  pump: 6,
  meal: 7,
  correction: 8,
  carbs: 11,
  hba1c: 21,
  timeZone: 25,
};
const METER = { readingKind: 'meter', limitsMgdl: METER_LIMITS_MGDL };
// As in "Meal Carbohydrates (Exchanges, Factor 12)".
const CARB_FACTOR_PATTERN = /\d+([.,]\d+)?/;
const UTC_OFFSET_PATTERN = /^(?:GMT|UTC)([+-])(0\d|1[0-4]):([0-5]\d)$/i;

function parseUtcOffset(text) {
  const [, sign, hours, minutes] = text.match(UTC_OFFSET_PATTERN) ?? [];
  return sign && Number(sign + (Number(hours) * 60 + Number(minutes)));
}

/** Pen and pump split the same bolus as meal and correction, and either pair may be filled. */
function sumBolus(cells) {
  const byPurpose = sumCells(cells, [COLUMNS.meal, COLUMNS.correction]);
  const byDevice = sumCells(cells, [COLUMNS.pen, COLUMNS.pump]);
  return !byPurpose.text || byDevice.value > byPurpose.value ? byDevice : byPurpose;
}

/** @type {import('../detectLayout').ExportFormat} */
export const mySugrFormat = {
  name: 'mySugr',

  matchHeader(titles) {
    const unit = findGlucoseUnit(titles[COLUMNS.glucose]);
    if (!unit || !/a1c|糖化/.test(titles[COLUMNS.hba1c])) return null;
    const title = titles[COLUMNS.carbs];
    const [factorText] = title.match(CARB_FACTOR_PATTERN) ?? [];
    if (!factorText) {
      throw new ImportError('import_carb_unit_unknown', `"${title}" has no factor`, { title });
    }
    return { unit, gramsPerCarbUnit: parseAmount(factorText) };
  },

  readRow(cells, { unit, gramsPerCarbUnit }) {
    const glucoseText = getCell(cells, COLUMNS.glucose);
    const carbs = sumCells(cells, [COLUMNS.carbs]);
    return {
      timeText: `${getCell(cells, COLUMNS.date)} ${getCell(cells, COLUMNS.time)}`,
      utcOffsetMinutes: parseUtcOffset(getCell(cells, COLUMNS.timeZone)),
      measurements: [
        glucoseText && readGlucose(glucoseText, unit, METER),
        readInsulin(sumBolus(cells), 'rapid'),
        readInsulin(sumCells(cells, [COLUMNS.basal]), 'basal'),
        readCarbs({ ...carbs, value: carbs.value * gramsPerCarbUnit }),
      ].filter(Boolean),
    };
  },
};
