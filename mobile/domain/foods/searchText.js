// Names and queries pass through the same functions. Run `npm run build:foods` after a change.
import { simplifyChinese } from './searchChinese';

// One Chinese character, or a run of digits and Latin, Greek, Cyrillic, kana or Hangul letters.
const TOKEN = /[\u3400-\u9fff]|[a-z0-9\u00df-\u1fff\u3040-\u30ff]+/g;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const STOP_WORDS = new Set(['and', 'with', 'of', 'in', 'on', 'the', 'or']);

const AMOUNT_WORD =
  /^(\d+(g|ml|oz)?|g|ml|oz|an?|one|two|half|some|small|medium|large|big|fresh|plain|homemade|(bowl|bottle|can|cup|glass|piece|plate|slice)e?s?)$/;

const CARB_MODIFIER =
  /^(diet|zero|free|no|low|light|lite|keto|sugar(free|less)?|(un)?sweetened|candied|dry|dried|raw|uncooked|breaded|battered|[无低少零糖干生炸])$/;

const AMERICAN_WORDS = new Map([
  ['aubergine', 'eggplant'],
  ['bbq', 'barbecue'],
  ['beetroot', 'beet'],
  ['chilli', 'chili'],
  ['coriander', 'cilantro'],
  ['courgette', 'zucchini'],
  ['donut', 'doughnut'],
  ['fibre', 'fiber'],
  ['flavour', 'flavor'],
  ['flavoured', 'flavored'],
  ['liquorice', 'licorice'],
  ['minced', 'ground'],
  ['omelette', 'omelet'],
  ['pitta', 'pita'],
  ['prawn', 'shrimp'],
  ['rocket', 'arugula'],
  ['soya', 'soy'],
  ['swede', 'rutabaga'],
  ['tinned', 'canned'],
  ['treacle', 'molasses'],
  ['veg', 'vegetable'],
  ['veggi', 'vegetable'],
  ['venison', 'deer'],
  ['wholemeal', 'whole wheat'],
  ['yoghurt', 'yogurt'],
]);

/** Splits `text` into lower-case words without accents, and single simplified characters. */
export function splitTokens(text) {
  const plainText = text.normalize('NFKD').toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '');
  const tokens = simplifyChinese(plainText).match(TOKEN) ?? [];
  // A leading stop word may be the start of a name: "on" for "onion".
  return tokens.filter((token, index) => index === 0 || !STOP_WORDS.has(token));
}

/** Gives a singular and its plural one form: berry and berries, cookie and cookies. */
export function stemWord(word) {
  if (word.length < 4) return word;
  return word
    .replace(/oes?$/, 'o')
    .replace(/(ch|sh|ss|x)es$/, '$1')
    .replace(/([^su])s$/, '$1')
    .replace(/(.[^aeiou])(ie|y)$/, '$1i');
}

/** Returns the form in which whole names are compared, so "icecream" equals "ice creams". */
export function joinTokens(tokens) {
  return stemWord(tokens.join(''));
}

/** Returns `tokens` with British words and variant spellings replaced by the catalog's words. */
export function replaceBritishWords(tokens) {
  return tokens.flatMap((token) => AMERICAN_WORDS.get(stemWord(token))?.split(' ') ?? token);
}

/** Returns whether `token` changes the carbohydrate of the food that it precedes. */
export function isCarbModifier(token) {
  return CARB_MODIFIER.test(token);
}

/** Returns "toast" for "2 slices toast", or `tokens` unchanged if no other word remains. */
export function removeAmountWords(tokens) {
  const foodTokens = tokens.filter((token) => !AMOUNT_WORD.test(token));
  return foodTokens.length > 0 ? foodTokens : tokens;
}
