import { parseCsvChunk } from './csvRows';
import { clarityFormat } from './formats/clarity';
import { islettaFormat } from './formats/isletta';
import { libreViewFormat } from './formats/libreView';
import { mySugrFormat } from './formats/mySugr';
import { ImportError } from './importError';

/**
 * @typedef {object} ExportFormat
 * @property {string} name
 * @property {(titles: string[]) => ?object} matchHeader Returns at least `unit` for its own header.
 * @property {(cells: string[], header: object) => ?object} readRow Returns the row's `timeText` and
 *   `measurements`, and optionally `serial`, `sequence` and `utcOffsetMinutes`; null for metadata.
 */
const FORMATS = [islettaFormat, clarityFormat, libreViewFormat, mySugrFormat];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 50;
// ZIP, which includes Excel and Numbers workbooks, and PDF.
const BINARY_FILE_PATTERN = /^(PK\x03\x04|%PDF)/;

/** Finds the header row of a supported export, and with it the format and the delimiter. */
export function detectLayout(text) {
  if (!/\S/.test(text)) throw new ImportError('import_file_empty', 'text is blank');
  if (BINARY_FILE_PATTERN.test(text))
    throw new ImportError('import_file_not_csv', 'text is binary');

  for (const delimiter of DELIMITERS) {
    const rows = parseCsvChunk(text, 0, delimiter).slice(0, MAX_ROWS_ABOVE_HEADER + 1);
    for (const [rowIndex, { cells }] of rows.entries()) {
      const firstColumn = cells.findIndex((cell) => cell.trim());
      const titles = cells
        .slice(firstColumn)
        .map((cell) => cell.normalize('NFKC').trim().toLowerCase());
      for (const format of FORMATS) {
        const header = format.matchHeader(titles);
        if (header)
          return { format, header, delimiter, firstColumn, headerRowNumber: rowIndex + 1 };
      }
    }
  }
  throw new ImportError('import_format_unknown', 'No row matches the header of a supported format');
}
