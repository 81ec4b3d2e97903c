import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

/** Returns the rows of the file at `filePath`, by default as objects keyed by its header. */
export function readCsv(filePath, options = { header: true }) {
  const { data, errors } = Papa.parse(readFileSync(filePath, 'utf8'), {
    delimiter: ',',
    skipEmptyLines: true,
    ...options,
  });
  if (errors.length > 0) {
    throw new Error(`${filePath}, row ${errors[0].row + 1}: ${errors[0].message}`);
  }
  return data;
}

export function splitList(cell) {
  return cell ? cell.split('; ') : [];
}

/** An empty cell is an unknown value, not zero. */
export function parseOptionalNumber(cell) {
  return cell === '' ? undefined : Number(cell);
}

/** Returns the command's argument, resolved from the directory in which npm was called. */
export function getPathArgument(usage) {
  if (!process.argv[2]) {
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
  return path.resolve(process.env.INIT_CWD ?? '.', process.argv[2]);
}
