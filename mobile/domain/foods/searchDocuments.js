import { containsChinese, convertToPinyin } from './searchChinese';
import { joinTokens, splitTokens, stemWord } from './searchText';

const PARENTHESES = /\s*[(（].*?[)）]/g;
const QUALIFIED_NAME = /^([^,（]+)(?:, |（)([^,，(）]+)/;

const TERM_OPTIONS = { tokenize: (text) => text.split(' '), processTerm: (term) => term };

export const NAME_INDEX_OPTIONS = {
  ...TERM_OPTIONS,
  fields: ['names', 'baseNames', 'endings', 'pinyin', 'pinyinEndings', 'initials', 'words'],
};
export const USDA_INDEX_OPTIONS = { ...TERM_OPTIONS, fields: ['words'] };

function joinTerms(terms) {
  return [...new Set(terms)].join(' ');
}

/** Returns "whole Milk" for "Milk, whole" and "煮 红薯" for "红薯（煮）". */
function listSpokenNames(name) {
  const [, baseName, qualifier] = name.match(QUALIFIED_NAME) ?? [];
  return qualifier ? [`${qualifier} ${baseName}`] : [];
}

function removeQualifiers(name) {
  return name.replace(PARENTHESES, '').split(',')[0];
}

function listEndings(tokens) {
  return tokens.slice(1).map((token, index) => tokens.slice(index + 1));
}

/** Returns the terms of a curated or user's food. `readPinyin` maps tokens to syllables. */
export function createNameDocument(food, readPinyin = convertToPinyin) {
  const displayNames = [food.name, food.nameZh].filter(Boolean);
  const aliases = food.aliases ?? [];
  const names = [...displayNames, ...displayNames.flatMap(listSpokenNames), ...aliases];
  const nameTokens = names.map(splitTokens);
  const baseNames = displayNames.map(removeQualifiers);
  const shortNames = [...baseNames, ...aliases];
  const readings = shortNames.filter(containsChinese).map((name) => readPinyin(splitTokens(name)));
  return {
    id: food.id,
    names: joinTerms(nameTokens.map(joinTokens)),
    baseNames: joinTerms(baseNames.map(splitTokens).map(joinTokens)),
    endings: joinTerms(shortNames.map(splitTokens).flatMap(listEndings).map(joinTokens)),
    pinyin: joinTerms(readings.map(joinTokens)),
    pinyinEndings: joinTerms(readings.flatMap(listEndings).map(joinTokens)),
    initials: joinTerms(readings.map((syllables) => syllables.map(([letter]) => letter).join(''))),
    words: joinTerms(nameTokens.flat().map(stemWord)),
  };
}

export function createUsdaDocument(food) {
  return { id: food.id, words: joinTerms(splitTokens(food.name).map(stemWord)) };
}
