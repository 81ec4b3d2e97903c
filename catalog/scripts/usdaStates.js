// SR28 has no column for the state of a food, so it is read from the description.
import { isUnprepared } from '../../mobile/domain/foods/catalog';

const UNCOOKED =
  /\b(unprepared|uncooked|not prepared|unbaked|undiluted|not reconstituted|as purchased)\b/;
const COOKED =
  /\b(cooked|boiled|baked|roasted|braised|broiled|grilled|fried|steamed|stewed|microwaved|heated|sauteed)\b/;
const MADE_UP = /\b(prepared|prep|reconstituted|diluted|brewed|ready-to-(eat|drink|serve|feed))\b/;
const DRY =
  /\b(dry|dehydrated|powder(ed)?)\b(?! (curd|roasted|heat))|(,|cocoa) mix\b|(coffee|tea).*instant|^(nuts, |seeds, )?\w+ flour/;
const NEEDS_PREPARATION = /\b(dough|frozen concentrate|liquid concentrate)\b|soup.*condensed/;
const DRY_AS_EATEN = /wine|salami|sausage|cheese, |dry-roasted/;
const READY_GRAIN = /canned|puffed|crunchy|chow mein/;
const STARCHY_VEGETABLE = /potato|yam|taro|cassava|plantain|corn|beans|peas|squash|pumpkin|root/;
const DRIED_STAPLE_CATEGORIES = ['vegetables', 'dairy'];

function classifyRawFood(text, category) {
  const isProduce =
    category === 'fruit' || category === 'vegetables' || /^(nuts|seeds)|erries/.test(text);
  return isProduce && !STARCHY_VEGETABLE.test(text) ? 'asEaten' : 'raw';
}

export function classifyUsdaState(description, category) {
  const text = description.toLowerCase();
  const isDry = DRY.test(text) && !DRY_AS_EATEN.test(text);
  if (category === 'fruit' && /dried|dehydrated/.test(text)) return 'asEaten';
  if (UNCOOKED.test(text)) return isDry ? 'dry' : 'raw';
  if (/\braw\b/.test(text) && !/from raw/.test(text)) return classifyRawFood(text, category);
  if (MADE_UP.test(text)) return 'asEaten';
  if (isDry) return 'dry';
  if (COOKED.test(text)) return 'cooked';
  if (NEEDS_PREPARATION.test(text)) return 'raw';
  if (/dried(?!.*in oil)/.test(text) && DRIED_STAPLE_CATEGORIES.includes(category)) return 'dry';
  // Grains and flours that name no preparation are listed as sold.
  return category === 'grains' && !READY_GRAIN.test(text) ? 'dry' : 'asEaten';
}

function listWords(food) {
  return food.name.toLowerCase().match(/[a-z0-9]+/g);
}

function computeSimilarity(firstWords, secondWords) {
  const sharedCount = new Set(firstWords.filter((word) => secondWords.includes(word))).size;
  return sharedCount / new Set([...firstWords, ...secondWords]).size;
}

/** Gives each raw or dry food the id of the prepared food with the most similar name, if any. */
export function linkEatenForms(foods) {
  const candidates = foods
    .filter((food) => food.state === 'cooked' || (!isUnprepared(food) && MADE_UP.test(food.name)))
    .map((food) => ({ id: food.id, words: listWords(food) }));
  return foods.map((food) => {
    if (!isUnprepared(food)) return food;
    const words = listWords(food);
    const [eatenForm] = candidates
      .filter((candidate) => candidate.words[0] === words[0])
      .map((candidate) => ({ ...candidate, similarity: computeSimilarity(words, candidate.words) }))
      .sort((first, second) => second.similarity - first.similarity);
    return { ...food, eatenFormId: eatenForm?.id };
  });
}
