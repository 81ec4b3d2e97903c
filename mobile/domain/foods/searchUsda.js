import { getBundledFood, loadUsdaIndex } from './catalogBundle';
import { containsChinese } from './searchChinese';
import { removeShortWords } from './searchDocuments';
import { searchWords } from './searchMatches';
import { splitTokens, stemWord } from './searchText';

// Every score stays below zero, and so below every match of a curated or user's food.
const BASE_SCORE = -100;
const LEADING_WORD_BONUS = 20;
const WHOLE_WORD_BONUS = 30;
const PENALTY_PER_CHARACTER = 0.2;
const CANDIDATES_PER_RESULT = 2;

function scoreUsdaResult({ id, terms }, lastWord) {
  const { name } = getBundledFood(id);
  const [leadingWord] = splitTokens(name.split(' ', 1)[0]);
  const isWholeWord = terms.includes(lastWord);
  const isLeadingWord = terms.includes(stemWord(leadingWord));
  const bonus = (isWholeWord ? WHOLE_WORD_BONUS : 0) + (isLeadingWord ? LEADING_WORD_BONUS : 0);
  return {
    id,
    isWholeWord,
    isLeadingWord,
    score: BASE_SCORE + bonus - name.length * PENALTY_PER_CHARACTER,
  };
}

/** Returns enough matches to rank the best `limit`, with the eaten forms of raw and dry ones. */
export function findUsdaMatches(tokens, limit) {
  const words = removeShortWords(tokens);
  if (words.length === 0 || tokens.some(containsChinese)) return [];
  const results = searchWords(loadUsdaIndex(), words);
  const candidates = results.slice(0, limit * CANDIDATES_PER_RESULT);
  const eatenFormIds = new Set(candidates.map(({ id }) => getBundledFood(id).eatenFormId));
  const eatenForms = results.slice(candidates.length).filter(({ id }) => eatenFormIds.has(id));
  const lastWord = stemWord(words.at(-1));
  return [...candidates, ...eatenForms].map((result) => scoreUsdaResult(result, lastWord));
}
