// Usage: npm run check:foods -- TABLES_DIRECTORY. See docs/food-catalog.md for the tables' format.
import path from 'node:path';

import { getPathArgument, parseOptionalNumber, readCsv } from './csv';
import {
  getSourceTable,
  indexById,
  NUTRIENT_COLUMNS,
  parseAmounts,
  readCatalogSource,
  SOURCE_TABLES,
} from './curatedFoods';

const FIBRE_CONVENTIONS_BY_DEFINITION = {
  total: 'included',
  available: 'excluded',
  available_monosaccharide: 'excluded',
  unspecified: 'unspecified',
};

const tablesDirectory = getPathArgument('npm run check:foods -- TABLES_DIRECTORY');
const readTable = (fileName) => readCsv(path.join(tablesDirectory, fileName));
const tableRowsById = indexById(
  Object.keys(SOURCE_TABLES).flatMap((tableName) => readTable(`foods-${tableName}.csv`)),
);
const tablePortions = readTable('portions.csv').filter(({ kind }) => kind === 'household');
const { foodRows, sourcedRowsById, portionsById } = readCatalogSource();

function listFigureErrors(row) {
  const tableRow = tableRowsById.get(row.source_id);
  if (!tableRow) return [`${row.id}: ${row.source_id} is not in the tables`];
  const errors = Object.values(NUTRIENT_COLUMNS)
    .filter((column) => parseOptionalNumber(row[column]) !== parseOptionalNumber(tableRow[column]))
    .map((column) => `${column} must be "${tableRow[column]}", got "${row[column]}"`);
  if (tableRow.flags) errors.push(`${row.source_id} is flagged ${tableRow.flags}`);
  const expectedConvention = FIBRE_CONVENTIONS_BY_DEFINITION[tableRow.carbs_definition];
  if (getSourceTable(row).fibreConvention !== expectedConvention) {
    errors.push(`fibreConvention must be ${expectedConvention}`);
  }
  return errors.map((error) => `${row.id}: ${error}`);
}

function isInTables({ row, id, grams }) {
  const labelPattern = new RegExp(portionsById.get(id).source_label_pattern, 'i');
  return tablePortions.some(
    (portion) =>
      portion.food_id === row.source_id &&
      Number(portion.grams) === grams &&
      portion.label.startsWith('1 ') &&
      labelPattern.test(portion.label.slice(2)),
  );
}

const sourcedPortions = foodRows.flatMap((row) =>
  parseAmounts(row.portions)
    .filter(({ isApproximate }) => !isApproximate)
    .map((portion) => ({ ...portion, row })),
);
const errors = [
  ...[...sourcedRowsById.values()].flatMap(listFigureErrors),
  ...sourcedPortions
    .filter((portion) => !isInTables(portion))
    .map(({ row, id, grams }) => `${row.id}: ${row.source_id} has no ${id} of ${grams} g`),
];

errors.forEach((error) => console.error(error));
console.log(
  `Checked ${sourcedRowsById.size} rows and ${sourcedPortions.length} portions: ${errors.length} errors.`,
);
process.exitCode = errors.length > 0 ? 1 : 0;
