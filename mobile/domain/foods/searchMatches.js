// Each function returns matches of { id, score }. A food may occur more than once.
import { containsChinese, convertToPinyin } from './searchChinese';
import { createRegionalTerm, encodeTerm, MIN_WORD_LENGTH } from './searchDocuments';
import { isCarbModifier, joinTokens, stemWord } from './searchText';

// The score of a query that equals a term of the field.
const EXACT_SCORES = {
  names: 100,
  pinyin: 92,
  baseNames: 90,
  initials: 74,
  endings: 68,
  pinyinEndings: 58,
};
// The score of a query that starts a term, before the bonus for the share of the term that it covers.
const PREFIX_SCORES = {
  baseNames: 56,
  names: 53,
  pinyin: 54,
  initials: 42,
  endings: 40,
  pinyinEndings: 34,
};
const MAX_COVERAGE_BONUS = 20;
const REGIONAL_SCORE = 120;
const WHOLE_WORDS_SCORE = 56;
const WORD_PREFIXES_SCORE = 42;
const MISSPELLED_NAME_SCORE = 50;
const MISSPELLED_WORDS_SCORE = 25;
const SAME_FIRST_LETTER_BONUS = 15;
const ENDING_SCORE = 30;

const PINYIN_FIELDS = ['pinyin', 'pinyinEndings', 'initials'];
// "man" starts "mango" for an English reader and "mantou" for a Chinese reader.
const FOREIGN_PINYIN_PENALTY = 32;

const MIN_TYPO_LENGTH = 4;
const MIN_TWO_TYPOS_LENGTH = 7;

function findWholeNameMatches(index, tokens, { prefixFields, isChineseReader }) {
  const name = joinTokens(tokens);
  const prefix = tokens.join('');
  const exactTerm = encodeTerm(name);
  const encodingLength = exactTerm.length - name.length;

  function scoreTerm(term, field) {
    if (term === exactTerm) return EXACT_SCORES[field];
    const coverage = prefix.length / (term.length - encodingLength);
    return PREFIX_SCORES[field] + MAX_COVERAGE_BONUS * coverage;
  }

  const results = [
    ...index.search(name, { fields: Object.keys(EXACT_SCORES) }),
    ...index.search(prefix, { fields: prefixFields, prefix: true }),
  ];
  return results.map(({ id, match, terms }) => {
    let score = 0;
    for (const term of terms) {
      for (const field of match[term]) {
        const isForeign = !isChineseReader && PINYIN_FIELDS.includes(field);
        const penalty = isForeign ? FOREIGN_PINYIN_PENALTY : 0;
        score = Math.max(score, scoreTerm(term, field) - penalty);
      }
    }
    return { id, score };
  });
}

/** Returns MiniSearch results that have every token as a word. The last may be unfinished. */
export function searchWords(index, tokens) {
  const words = tokens.map(stemWord);
  const lastToken = tokens.at(-1);
  const lastWordQueries = [{ queries: [lastToken], prefix: true }];
  if (words.at(-1) !== lastToken) lastWordQueries.push(words.at(-1));
  return index.search({
    fields: ['words'],
    combineWith: 'AND',
    queries: [...words.slice(0, -1), { combineWith: 'OR', queries: lastWordQueries }],
  });
}

/** Finds foods by a name, alias or pinyin reading, by its start or end, or by its words. */
export function findNameMatches(index, tokens, languageTag) {
  const isChineseReader = languageTag.startsWith('zh');
  const text = tokens.join('');
  if (text.length < MIN_WORD_LENGTH && !containsChinese(text)) {
    const prefixFields = isChineseReader ? ['names', 'pinyin'] : ['names'];
    return findWholeNameMatches(index, tokens, { prefixFields, isChineseReader });
  }
  const prefixFields = Object.keys(PREFIX_SCORES);
  const lastWord = stemWord(tokens.at(-1));
  return [
    ...findWholeNameMatches(index, tokens, { prefixFields, isChineseReader }),
    ...index
      .search(createRegionalTerm(tokens, languageTag), { fields: ['regionalNames'] })
      .map(({ id }) => ({ id, score: REGIONAL_SCORE })),
    ...searchWords(index, tokens).map(({ id, match }) => ({
      id,
      score: match[lastWord] ? WHOLE_WORDS_SCORE : WORD_PREFIXES_SCORE,
    })),
  ];
}

function listTranspositions(word) {
  return Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

/** MiniSearch counts swapped letters as two edits, so the swaps are listed as alternatives. */
function createTypoQuery(word, maxEditCount) {
  const swaps = listTranspositions(word).map(stemWord);
  const editCount = word.length < MIN_TWO_TYPOS_LENGTH ? 1 : maxEditCount;
  const fuzzy = word.length >= MIN_TYPO_LENGTH && editCount;
  return { combineWith: 'OR', queries: [{ queries: [stemWord(word)], fuzzy }, ...swaps] };
}

/** A wrong character from a pinyin keyboard has the reading of the intended one. */
function findHomophoneMatches(index, tokens) {
  if (tokens.length < 2) return [];
  return index
    .search(joinTokens(convertToPinyin(tokens)), { fields: ['pinyin'] })
    .map(({ id }) => ({ id, score: MISSPELLED_NAME_SCORE }));
}

/** Finds foods whose name or words are within `maxEditCount` edits of the query's. */
export function findTypoMatches(index, tokens, maxEditCount) {
  const text = tokens.join('');
  if (containsChinese(text)) return findHomophoneMatches(index, tokens);
  const nameResults = index.search({
    ...createTypoQuery(text, maxEditCount),
    fields: ['names', 'baseNames', 'pinyin'],
  });
  const wordResults = index.search({
    fields: ['words'],
    combineWith: 'AND',
    queries: tokens.map((token) => createTypoQuery(token, 1)),
  });
  return [
    ...nameResults.map(({ id, terms }) => {
      const hasSameFirstLetter = terms.some((term) => term[0] === text[0]);
      return {
        id,
        score: MISSPELLED_NAME_SCORE + (hasSameFirstLetter ? SAME_FIRST_LETTER_BONUS : 0),
      };
    }),
    ...wordResults.map(({ id }) => ({ id, score: MISSPELLED_WORDS_SCORE })),
  ];
}

/** Finds the longest name that ends the query, which is its head noun: 米饭 in 一碗米饭. */
export function findEndingMatches(index, tokens) {
  const ending = tokens.slice(1);
  if (isCarbModifier(tokens[0]) || ending.join('').length < 2) return [];
  const results = index.search(joinTokens(ending), { fields: ['names', 'baseNames'] });
  if (results.length === 0) return findEndingMatches(index, ending);
  return results.map(({ id }) => ({ id, score: ENDING_SCORE }));
}
