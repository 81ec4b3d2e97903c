// Usage: npm run build:foods
import { writeFileSync } from 'node:fs';

import MiniSearch from 'minisearch';

import { buildCharacterTables, readPinyinInContext } from './chinese';
import { buildCuratedFoods } from './curatedFoods';
import { buildUsdaFoods } from './usdaFoods';
import { packUsdaFood } from '../../mobile/domain/foods/catalogRows';
import { containsChinese } from '../../mobile/domain/foods/searchChinese';
import {
  createNameDocument,
  createUsdaDocument,
  NAME_INDEX_OPTIONS,
  USDA_INDEX_OPTIONS,
} from '../../mobile/domain/foods/searchDocuments';

const BUNDLE_DIRECTORY = 'mobile/domain/foods/generated';
const SEED_PATH = 'server/foods/seed/foods.json';

function writeList(filePath, items) {
  writeFileSync(filePath, `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]\n`);
}

function writeValue(filePath, value) {
  writeFileSync(filePath, `${JSON.stringify(value)}\n`);
}

/** Returns the index as the JSON text that MiniSearch.loadJSON takes. */
function serializeIndex(documents, options) {
  const index = new MiniSearch(options);
  index.addAll(documents);
  return JSON.stringify(index);
}

function createEnglishDocument({ id, name, aliases, regionalAliases }) {
  const englishAliases = aliases.filter((alias) => !containsChinese(alias));
  return createNameDocument({ id, name, aliases: englishAliases, regionalAliases });
}

function createChineseDocument({ id, nameZh, aliases }) {
  const chineseAliases = aliases.filter(containsChinese);
  return createNameDocument({ id, nameZh, aliases: chineseAliases }, readPinyinInContext);
}

function removeRankingFields({ popularity, regionalAliases, eatenFormId, ...food }) {
  return food;
}

const curatedFoods = buildCuratedFoods();
const usdaFoods = buildUsdaFoods();
const englishDocuments = curatedFoods.map(createEnglishDocument);
const chineseDocuments = curatedFoods.map(createChineseDocument);
const usdaDocuments = usdaFoods.map(createUsdaDocument);

writeList(SEED_PATH, [...curatedFoods, ...usdaFoods].map(removeRankingFields));
writeList(`${BUNDLE_DIRECTORY}/curatedFoods.json`, curatedFoods);
writeList(`${BUNDLE_DIRECTORY}/usdaFoods.json`, usdaFoods.map(packUsdaFood));
writeValue(
  `${BUNDLE_DIRECTORY}/englishIndex.json`,
  serializeIndex(englishDocuments, NAME_INDEX_OPTIONS),
);
writeValue(
  `${BUNDLE_DIRECTORY}/chineseIndex.json`,
  serializeIndex(chineseDocuments, NAME_INDEX_OPTIONS),
);
writeValue(`${BUNDLE_DIRECTORY}/usdaIndex.json`, serializeIndex(usdaDocuments, USDA_INDEX_OPTIONS));
writeValue(`${BUNDLE_DIRECTORY}/chineseCharacters.json`, buildCharacterTables());
console.log(`Built ${curatedFoods.length} curated and ${usdaFoods.length} USDA foods.`);
