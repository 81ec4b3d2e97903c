import { detectDateOrder, parseDateCandidates, splitClockTime } from './clockTimes';
import { readCsvRows } from './csvRows';
import { detectLayout } from './detectLayout';
import { ImportError } from './importError';
import { LimitWords } from './limitWords';

const EMPTY_ROW_MEASUREMENTS = [{ skipReason: 'unsupported' }];
const MAX_FILE_SIZE_MB = 50;

export function checkFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_SIZE_MB * 1e6) {
    throw new ImportError(
      'import_file_too_large',
      `sizeBytes must be at most ${MAX_FILE_SIZE_MB} MB, got ${sizeBytes}`,
      { maxSizeMb: MAX_FILE_SIZE_MB },
    );
  }
}

/**
 * Reads what does not depend on the user's answers, yielding the fraction done. Each of the returned
 * `records` has a `measurement` and its row's `rowNumber`, `date` and `timeOfDay`.
 */
export function* readExportFile(textWithMark) {
  checkFileSize(textWithMark.length);
  const text = textWithMark.replace(/^\uFEFF+/, '');
  const { format, header, delimiter, firstColumn, headerRowNumber } = detectLayout(text);
  const records = [];
  const datesByText = new Map();
  const limitWords = new LimitWords();

  function getDate(dateText, rowNumber) {
    if (!datesByText.has(dateText)) {
      datesByText.set(dateText, { text: dateText, rowNumber, ...parseDateCandidates(dateText) });
    }
    return datesByText.get(dateText);
  }

  yield* readCsvRows(text, delimiter, (cells, rowNumber) => {
    if (rowNumber <= headerRowNumber || !cells.some((cell) => cell.trim())) return;
    const row = format.readRow(cells.slice(firstColumn), header);
    if (!row) return;
    const { timeText, serial, sequence, utcOffsetMinutes, measurements } = row;
    const clockTime = timeText ? splitClockTime(timeText) : null;
    const date = clockTime && getDate(clockTime.dateText, rowNumber);
    const timeOfDay = clockTime?.timeOfDay;
    for (const measurement of measurements.length > 0 ? measurements : EMPTY_ROW_MEASUREMENTS) {
      limitWords.addMeasurement(measurement);
      records.push({
        rowNumber,
        timeText,
        date,
        timeOfDay,
        serial,
        sequence,
        utcOffsetMinutes,
        measurement,
      });
    }
  });

  const unknownInsulinLabels = new Set();
  for (const { measurement, date } of records) {
    measurement.fields ??= limitWords.findFields(measurement);
    if (date && measurement.fields?.type === 'insulin' && !measurement.fields.insulinKind) {
      unknownInsulinLabels.add(measurement.insulinLabel);
    }
  }

  return {
    format,
    unit: header.unit,
    records,
    unknownInsulinLabels: [...unknownInsulinLabels].sort(),
    needsTimeZone:
      !format.hasCompleteEntries && records.some((record) => record.utcOffsetMinutes === undefined),
    ...detectDateOrder([...datesByText.values()]),
  };
}
