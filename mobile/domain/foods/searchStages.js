import { findEndingMatches, findNameMatches, findTypoMatches } from './searchMatches';
import { removeAmountWords, replaceBritishWords } from './searchText';
import { findUsdaMatches } from './searchUsda';

function findFirstMatches(stages) {
  for (const runStage of stages) {
    const matches = runStage();
    if (matches.length > 0) return matches;
  }
  return [];
}

/**
 * Returns matches of { food, score } from names, then USDA foods, then looser readings of `tokens`.
 * `searchIndexes` runs a function on each name index; `attachFoods` resolves the ids of matches.
 */
export function findMatches(tokens, { searchIndexes, attachFoods, languageTag, limit }) {
  const americanTokens = replaceBritishWords(tokens);
  const foodTokens = removeAmountWords(americanTokens);
  const findNames = (words) => searchIndexes((index) => findNameMatches(index, words, languageTag));
  const findTypos = (editCount) =>
    searchIndexes((index) => findTypoMatches(index, foodTokens, editCount));
  const findEndings = () => searchIndexes((index) => findEndingMatches(index, foodTokens));

  const matches = findNames(tokens);
  if (americanTokens.join() !== tokens.join()) matches.push(...findNames(americanTokens));
  if (matches.length === 0 && foodTokens.length < americanTokens.length) {
    matches.push(...findNames(foodTokens));
  }
  if (new Set(matches.map(({ food }) => food)).size >= limit) return matches;

  const usdaResults = findUsdaMatches(americanTokens, limit);
  const usdaMatches = attachFoods(usdaResults);
  const wholeWordResults = usdaResults.filter(({ isWholeWord }) => isWholeWord);
  if (matches.length > 0 || wholeWordResults.some(({ isLeadingWord }) => isLeadingWord)) {
    return [...matches, ...usdaMatches];
  }
  // The query is spelt correctly, but USDA has it only as the flavour or filling of another food.
  if (wholeWordResults.length > 0) return [...findEndings(), ...usdaMatches];

  return findFirstMatches([
    () => [...findTypos(1), ...usdaMatches],
    () => findTypos(2),
    findEndings,
  ]);
}
