import {
  findGlucoseUnit,
  getCell,
  METER_LIMITS_MGDL,
  readCarbs,
  readGlucose,
  readInsulin,
  sumCells,
} from '../measurements';

// Clarity translates titles and event names, but keeps the column order and the word EGV.
const COLUMNS = {
  time: 1,
  eventType: 2,
  subtype: 3,
  glucose: 7,
  insulin: 8,
  carbs: 9,
  rateOfChange: 11,
  transmitterTime: 12,
};
const SENSOR = { readingKind: 'sensor', limitsMgdl: { low: 40, high: 400 } };
const METER = { readingKind: 'meter', limitsMgdl: METER_LIMITS_MGDL };
const INSULIN_KIND_PATTERNS = {
  rapid: /fast|r[aá]pid|schnell|snel|snabb|hurtig|速效/,
  basal: /long|l[aå]ng|lent|basal|[长長]效/,
};

function readDose(cells) {
  const insulinLabel = getCell(cells, COLUMNS.subtype).toLowerCase();
  const kinds = Object.keys(INSULIN_KIND_PATTERNS).filter((kind) =>
    INSULIN_KIND_PATTERNS[kind].test(insulinLabel),
  );
  const dose = readInsulin(
    sumCells(cells, [COLUMNS.insulin]),
    kinds.length === 1 ? kinds[0] : undefined,
  );
  return dose && { ...dose, insulinLabel };
}

function readEvent(cells, unit) {
  const glucoseText = getCell(cells, COLUMNS.glucose);
  // An alert also has a glucose value, its threshold, and names itself in the subtype.
  const isCalibration = glucoseText && !getCell(cells, COLUMNS.subtype);
  return [
    isCalibration && readGlucose(glucoseText, unit, METER),
    readDose(cells),
    readCarbs(sumCells(cells, [COLUMNS.carbs])),
  ].filter(Boolean);
}

/** @type {import('../detectLayout').ExportFormat} */
export const clarityFormat = {
  name: 'clarity',

  matchHeader(titles) {
    const unit = findGlucoseUnit(titles[COLUMNS.glucose]);
    return unit && findGlucoseUnit(titles[COLUMNS.rateOfChange]) ? { unit } : null;
  },

  readRow(cells, { unit }) {
    const timeText = getCell(cells, COLUMNS.time);
    if (getCell(cells, COLUMNS.eventType).toUpperCase() === 'EGV') {
      return {
        timeText,
        sequence: Number(getCell(cells, COLUMNS.transmitterTime)),
        measurements: [readGlucose(getCell(cells, COLUMNS.glucose), unit, SENSOR)],
      };
    }
    const measurements = readEvent(cells, unit);
    return timeText || measurements.length > 0 ? { timeText, measurements } : null;
  },
};
