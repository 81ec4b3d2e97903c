import { buildEntries, hasOpenQuestions } from './buildEntries';
import { readExportFile } from './readExportFile';
import { runSteps } from './steps';

/**
 * Parses a whole export in one call; the screen runs the same two stages in time slices.
 * Returns `{ entries, skippedRows, formatName, unit, ambiguousDate, unknownInsulinLabels }`.
 * `entries` is empty until `options` answers what the last two leave open.
 *
 * @param {string} text
 * @param {object} options
 * @param {string} options.profileId
 * @param {string} options.timeZone An IANA name.
 * @param {'dayFirst' | 'monthFirst'} [options.dateOrder] Used only if the file is ambiguous.
 * @param {Record<string, 'rapid' | 'basal'>} [options.insulinKinds] By unknown insulin label.
 */
export function parseExportFile(text, options) {
  const file = runSteps(readExportFile(text));
  const { format, unit, ambiguousDate, unknownInsulinLabels } = file;
  const result = hasOpenQuestions(file, options)
    ? { entries: [], skippedRows: [] }
    : runSteps(buildEntries(file, options));
  return { ...result, formatName: format.name, unit, ambiguousDate, unknownInsulinLabels };
}
