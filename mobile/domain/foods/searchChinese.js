import { memoizeLoader } from './memoizeLoader';

const CHINESE_CHARACTER = /[\u3400-\u9fff]/;
const CHINESE_CHARACTERS = /[\u3400-\u9fff]/g;

const loadCharacterTables = memoizeLoader(() => require('./generated/chineseCharacters.json'));

const loadSyllablesByCharacter = memoizeLoader(() => {
  const syllablesByCharacter = new Map();
  for (const [syllable, characters] of Object.entries(loadCharacterTables().charactersBySyllable)) {
    for (const character of characters) syllablesByCharacter.set(character, syllable);
  }
  return syllablesByCharacter;
});

export function containsChinese(text) {
  return CHINESE_CHARACTER.test(text);
}

export function simplifyChinese(text) {
  return text.replace(
    CHINESE_CHARACTERS,
    (character) => loadCharacterTables().simplifiedByTraditional[character] ?? character,
  );
}

/** Replaces each Chinese character in `tokens` with its usual toneless reading. */
export function convertToPinyin(tokens) {
  return tokens.map((token) => loadSyllablesByCharacter().get(token) ?? token);
}
