import { containsChinese, convertToPinyin } from './searchChinese';
import { joinTokens, splitTokens, stemWord } from './searchText';

const PARENTHESES = /\s*[(（].*?[)）]/g;
const QUALIFIED_NAME = /^([^,（]+)(?:, |（)([^,，(）]+)/;

// Shorter Latin text starts too many words to be searched within the time of a keystroke.
export const MIN_WORD_LENGTH = 3;
const CHINESE_BUCKET_COUNT = 32;

/**
 * MiniSearch's radix tree scans a node's children linearly, and Chinese terms start with about 900
 * different characters. The prefix spreads them over buckets, on a branch that fuzzy search prunes.
 */
export function encodeTerm(term) {
  if (!containsChinese(term.charAt(0))) return term;
  const bucket = (term.charCodeAt(0) % CHINESE_BUCKET_COUNT).toString(CHINESE_BUCKET_COUNT);
  return `###${bucket}${term}`;
}

const TERM_OPTIONS = { tokenize: (text) => text.split(' '), processTerm: encodeTerm };

export const NAME_INDEX_OPTIONS = {
  ...TERM_OPTIONS,
  fields: [
    'names',
    'baseNames',
    'regionalNames',
    'endings',
    'pinyin',
    'pinyinEndings',
    'initials',
    'words',
  ],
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

export function createRegionalTerm(tokens, languageTag) {
  return `${languageTag}:${joinTokens(tokens)}`;
}

/** `alias` has the form "chips@en-GB". */
function parseRegionalAlias(alias) {
  const [name, languageTag] = alias.split('@');
  return createRegionalTerm(splitTokens(name), languageTag);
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
    regionalNames: joinTerms((food.regionalAliases ?? []).map(parseRegionalAlias)),
    endings: joinTerms(shortNames.map(splitTokens).flatMap(listEndings).map(joinTokens)),
    pinyin: joinTerms(readings.map(joinTokens)),
    pinyinEndings: joinTerms(readings.flatMap(listEndings).map(joinTokens)),
    initials: joinTerms(readings.map((syllables) => syllables.map(([letter]) => letter).join(''))),
    words: joinTerms(nameTokens.flat().map(stemWord)),
  };
}

export function removeShortWords(tokens) {
  return tokens.filter((token) => token.length >= MIN_WORD_LENGTH);
}

export function createUsdaDocument(food) {
  return { id: food.id, words: joinTerms(removeShortWords(splitTokens(food.name)).map(stemWord)) };
}
