import { joinTokens, stemWord } from './searchText';

export function findNameMatches(index, tokens) {
  const key = joinTokens(tokens);
  return [
    ...index
      .search(key, { fields: ['names', 'baseNames', 'pinyin', 'initials'], prefix: true })
      .map(({ id, match }) => ({ id, score: match[key] ? 100 : 60 })),
    ...findWordMatches(index, tokens, 55),
  ];
}

export function findWordMatches(index, tokens, score) {
  return index
    .search(tokens.map(stemWord).join(' '), { fields: ['words'], prefix: true, combineWith: 'AND' })
    .map(({ id }) => ({ id, score }));
}
