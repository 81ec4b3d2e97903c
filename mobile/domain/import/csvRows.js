import Papa from 'papaparse';

import { ImportError } from './importError';

const CHUNK_LENGTH = 64 * 1024;

/** Returns the `{ cells, hasQuoteError, endIndex }` of the rows in one chunk from `startIndex`. */
export function parseCsvChunk(text, startIndex, delimiter) {
  const chunk = text.slice(startIndex, startIndex + CHUNK_LENGTH);
  const rows = [];
  Papa.parse(chunk, {
    delimiter,
    // Papa's own guess fails on mixed line ends. The CR of a CRLF is trimmed with the last cell.
    newline: chunk.includes('\n') ? '\n' : '\r',
    step: ({ data, errors, meta }) => {
      rows.push({
        cells: data,
        hasQuoteError: errors.length > 0,
        endIndex: startIndex + meta.cursor,
      });
    },
  });
  const isLastRowCut = startIndex + CHUNK_LENGTH < text.length;
  return isLastRowCut ? rows.slice(0, -1) : rows;
}

/** Calls `handleRow(cells, rowNumber)` for each row, and yields the fraction read after each chunk. */
export function* readCsvRows(text, delimiter, handleRow) {
  let startIndex = 0;
  let rowNumber = 1;
  // An unclosed quotation mark would otherwise turn the rows after it into one cell.
  const createError = () =>
    new ImportError('import_file_damaged', `Row ${rowNumber} is not valid CSV`, { rowNumber });

  while (startIndex < text.length) {
    const rows = parseCsvChunk(text, startIndex, delimiter);
    if (rows.length === 0) throw createError();
    for (const { cells, hasQuoteError } of rows) {
      if (hasQuoteError) throw createError();
      handleRow(cells, rowNumber);
      rowNumber += 1;
    }
    startIndex = rows.at(-1).endIndex;
    yield startIndex / text.length;
  }
}
