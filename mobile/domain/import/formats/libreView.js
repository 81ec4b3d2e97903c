import {
  findGlucoseUnit,
  getCell,
  parseAmount,
  readCarbs,
  readGlucose,
  readInsulin,
  readKetones,
  sumCells,
} from '../measurements';

// LibreView translates titles, but keeps the column order.
const COLUMNS = {
  serial: 1,
  time: 2,
  recordType: 3,
  history: 4,
  scan: 5,
  rapidFlag: 6,
  rapidInsulin: 7,
  foodFlag: 8,
  carbGrams: 9,
  carbServings: 10,
  basalFlag: 11,
  basalInsulin: 12,
  strip: 14,
  ketones: 15,
};
// A reader's dose calculator: meal, correction and user change, which add up to the rapid dose.
const CALCULATOR_COLUMNS = [16, 17, 18];
const RECORD_TYPES = { history: 0, scan: 1, strip: 2, ketones: 3 };
const SENSOR = { readingKind: 'sensor', limitsMgdl: { low: 40, high: 500 } };
const METER = { readingKind: 'meter', limitsMgdl: { low: 20, high: 500 } };

function readMissingAmount(cells, columnIndexes) {
  return columnIndexes.some((index) => getCell(cells, index)) ? { skipReason: 'noAmount' } : null;
}

function readTreatments(cells) {
  const rapidColumns = getCell(cells, COLUMNS.rapidInsulin)
    ? [COLUMNS.rapidInsulin]
    : CALCULATOR_COLUMNS;
  return [
    readInsulin(sumCells(cells, rapidColumns), 'rapid') ??
      readMissingAmount(cells, [COLUMNS.rapidFlag]),
    readInsulin(sumCells(cells, [COLUMNS.basalInsulin]), 'basal') ??
      readMissingAmount(cells, [COLUMNS.basalFlag]),
    // The size of a serving is a setting that the file does not contain.
    readCarbs(sumCells(cells, [COLUMNS.carbGrams])) ??
      readMissingAmount(cells, [COLUMNS.foodFlag, COLUMNS.carbServings]),
  ];
}

function readMeasurements(cells, unit) {
  switch (parseAmount(getCell(cells, COLUMNS.recordType))) {
    case RECORD_TYPES.history:
      return [readGlucose(getCell(cells, COLUMNS.history), unit, SENSOR)];
    case RECORD_TYPES.scan:
      return [{ skipReason: 'scan' }];
    case RECORD_TYPES.strip:
      return [readGlucose(getCell(cells, COLUMNS.strip), unit, METER)];
    case RECORD_TYPES.ketones:
      return [readKetones(sumCells(cells, [COLUMNS.ketones]))].filter(Boolean);
    default:
      return readTreatments(cells).filter(Boolean);
  }
}

/** @type {import('../detectLayout').ExportFormat} */
export const libreViewFormat = {
  name: 'libreView',

  matchHeader(titles) {
    const units = [COLUMNS.history, COLUMNS.scan, COLUMNS.strip].map((index) =>
      findGlucoseUnit(titles[index]),
    );
    return units.every((unit) => unit && unit === units[0]) ? { unit: units[0] } : null;
  },

  readRow: (cells, { unit }) => ({
    timeText: getCell(cells, COLUMNS.time),
    serial: getCell(cells, COLUMNS.serial).toLowerCase(),
    measurements: readMeasurements(cells, unit),
  }),
};
