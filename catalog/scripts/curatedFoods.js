import { parseOptionalNumber, readCsv, splitList } from './csv';
import { FOOD_CATEGORIES } from '../../mobile/domain/foods/catalog';
import { roundToDecimals } from '../../mobile/domain/numbers';

export const NUTRIENT_COLUMNS = {
  carbsPer100g: 'carbs_g',
  fibrePer100g: 'fibre_g',
  proteinPer100g: 'protein_g',
  fatPer100g: 'fat_g',
};

export const SOURCE_TABLES = {
  fndds: { source: 'usda', fibreConvention: 'included' },
  sr: { source: 'usda', fibreConvention: 'included' },
  tfda: { source: 'tfda', fibreConvention: 'included' },
  sg: { source: 'sg', fibreConvention: 'unspecified' },
  cofid: { source: 'cofid', fibreConvention: 'excluded' },
  mext: { source: 'mext', fibreConvention: 'excluded' },
};

const AMOUNT = /^([a-z0-9-]+)([=~])(\d+(?:\.\d+)?)$/;

export function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

function getRequiredRow(rowsById, id) {
  if (!rowsById.has(id)) throw new Error(`The catalog refers to the undefined id "${id}"`);
  return rowsById.get(id);
}

/** Parses "cup=158; bowl~200", where "~" marks a weight that no table gives. */
export function parseAmounts(cell) {
  return splitList(cell).map((text) => {
    const [, id, operator, grams] = text.match(AMOUNT) ?? [];
    if (!id) throw new Error(`An amount must be id=grams or id~grams, got "${text}"`);
    return { id, grams: Number(grams), isApproximate: operator === '~' };
  });
}

export function readCatalogSource() {
  const foodRows = FOOD_CATEGORIES.filter((category) => category !== 'other').flatMap((category) =>
    readCsv(`catalog/foods/${category}.csv`).map((row) => ({ ...row, category })),
  );
  const sourcedRows = [...foodRows, ...readCsv('catalog/ingredients.csv')].filter(
    (row) => row.source_id !== 'recipe',
  );
  return {
    foodRows,
    sourcedRowsById: indexById(sourcedRows),
    recipesById: indexById(readCsv('catalog/recipes.csv')),
    portionsById: indexById(readCsv('catalog/portions.csv')),
  };
}

export function getSourceTable(row) {
  return SOURCE_TABLES[row.source_id.split(':')[0]];
}

function mapNutrients(getValue) {
  return Object.fromEntries(
    Object.entries(NUTRIENT_COLUMNS).map(([field, column]) => [field, getValue(column)]),
  );
}

function readSourcedFigures(row) {
  return { ...mapNutrients((column) => parseOptionalNumber(row[column])), ...getSourceTable(row) };
}

/** Returns grams of the nutrient per 100 g as served, or undefined if an ingredient lacks it. */
function computeRecipeNutrient(ingredients, column, finishedGrams) {
  if (ingredients.some(({ row }) => row[column] === '')) return undefined;
  const total = ingredients.reduce((sum, { row, grams }) => sum + Number(row[column]) * grams, 0);
  return roundToDecimals(total / finishedGrams, 1);
}

function computeRecipeFigures(recipe, sourcedRowsById) {
  const ingredients = parseAmounts(recipe.ingredients).map(({ id, grams }) => ({
    row: getRequiredRow(sourcedRowsById, id),
    grams,
  }));
  const finishedGrams = Number(recipe.finished_grams);
  const conventions = ingredients
    .filter(({ row }) => Number(row.carbs_g) > 0)
    .map(({ row }) => getSourceTable(row).fibreConvention);
  return {
    ...mapNutrients((column) => computeRecipeNutrient(ingredients, column, finishedGrams)),
    source: 'recipe',
    fibreConvention: new Set(conventions).size === 1 ? conventions[0] : 'unspecified',
    recipe: ingredients.map(({ row, grams }) => ({ name: row.name, nameZh: row.name_zh, grams })),
  };
}

/** Returns the curated foods, most popular first and otherwise in the order of their files. */
export function buildCuratedFoods() {
  const { foodRows, sourcedRowsById, recipesById, portionsById } = readCatalogSource();
  const foods = foodRows.map((row) => ({
    id: row.id,
    name: row.name,
    nameZh: row.name_zh,
    category: row.category,
    state: row.state,
    eatenFormId: row.eaten_form_id || undefined,
    ...(row.source_id === 'recipe'
      ? computeRecipeFigures(getRequiredRow(recipesById, row.id), sourcedRowsById)
      : readSourcedFigures(row)),
    portions: parseAmounts(row.portions).map(({ id, ...weight }) => {
      const portion = getRequiredRow(portionsById, id);
      return { name: portion.name, nameZh: portion.name_zh, ...weight };
    }),
    aliases: splitList(row.aliases).filter((alias) => !alias.includes('@')),
    regionalAliases: splitList(row.aliases).filter((alias) => alias.includes('@')),
    popularity: Number(row.popularity),
    custom: false,
  }));
  return foods.sort((first, second) => second.popularity - first.popularity);
}
