import { buildEntries } from './buildEntries';
import { readExportFile } from './readExportFile';
import { runSteps } from './steps';
import { IMPORTED_UPDATED_AT } from '../versions';

/**
 * Parses a whole export in one call; the screen runs the same two stages in time slices.
 * Returns `{ entries, skippedRows, formatName, unit, ambiguousDate, unknownInsulinLabels }`.
 * Nothing is guessed: with an `ambiguousDate` and no `dateOrder`, `entries` is empty, and a dose
 * whose label is not in `insulinKinds` is skipped.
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
  const { entries, skippedRows } =
    ambiguousDate && !options.dateOrder
      ? { entries: [], skippedRows: [] }
      : runSteps(buildEntries(file, options));
  const logFields = {
    profileId: options.profileId,
    updatedAt: IMPORTED_UPDATED_AT,
    deleted: false,
    syncState: 'pending',
  };
  return {
    entries: entries.map((entry) => ({ ...entry, ...logFields })),
    skippedRows,
    formatName: format.name,
    unit,
    ambiguousDate,
    unknownInsulinLabels,
  };
}
