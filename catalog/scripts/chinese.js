import { Converter } from 'opencc-js';
import { pinyin } from 'pinyin-pro';

import { containsChinese } from '../../mobile/domain/foods/searchChinese';

const FIRST_CODE_POINT = 0x4e00;
const LAST_CODE_POINT = 0x9fa5;

// Characters with several readings, as they are read in the names of foods.
const FOOD_READINGS = {
  茄: 'qie',
  卜: 'bo',
  什: 'shi',
  长: 'chang',
  参: 'shen',
  蛤: 'ge',
  地: 'di',
  咖: 'ka',
  调: 'tiao',
  粘: 'nian',
};

function readCharacter(character) {
  return FOOD_READINGS[character] ?? pinyin(character, { toneType: 'none', v: true });
}

/** Returns the syllables of `tokens`, reading each character in the context of its word. */
export function readPinyinInContext(tokens) {
  const text = tokens.map((token) => (containsChinese(token) ? token : '_')).join('');
  const syllables = pinyin(text, { toneType: 'none', type: 'array', v: true });
  return tokens.map((token, index) => {
    if (!containsChinese(token)) return token;
    if (token === '咖' && tokens[index + 1] === '喱') return 'ga';
    return FOOD_READINGS[token] ?? syllables[index];
  });
}

/** Returns the tables with which the app reads queries and the names of users' foods. */
export function buildCharacterTables() {
  const convertToSimplified = Converter({ from: 'tw', to: 'cn' });
  const simplifiedByTraditional = {};
  const charactersBySyllable = {};
  for (let codePoint = FIRST_CODE_POINT; codePoint <= LAST_CODE_POINT; codePoint += 1) {
    const character = String.fromCodePoint(codePoint);
    const simplified = convertToSimplified(character);
    const syllable = readCharacter(character);
    if (simplified !== character && containsChinese(simplified)) {
      simplifiedByTraditional[character] = simplified;
    } else if (!containsChinese(syllable)) {
      charactersBySyllable[syllable] = (charactersBySyllable[syllable] ?? '') + character;
    }
  }
  return { simplifiedByTraditional, charactersBySyllable };
}
