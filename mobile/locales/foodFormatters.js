import { joinDetails } from './formatters';
import { hasKnownWeight } from '../domain/foods/portions';
import { formatDecimal } from '../domain/numbers';

const SMALL_PORTION_CARBS_G = 10;

/** Returns the name of a food or an ingredient, in English if it has none in `language`. */
export function formatFoodName(language, { name, nameZh }) {
  return (language === 'zh-CN' && nameZh) || name;
}

function formatPortionName(language, portion) {
  const name = formatFoodName(language, portion);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function formatGrams(t, grams) {
  return t('foods.grams', { grams: formatDecimal(grams, 2) });
}

/** Formats a portion with its weight, such as "Small bowl · about 150 g". */
export function formatPortion(t, language, portion) {
  const weight = portion.grams === undefined ? null : formatGrams(t, portion.grams);
  return joinDetails([
    formatPortionName(language, portion),
    portion.isApproximate ? t('foods.approximate', { weight }) : weight,
  ]);
}

/** A small portion keeps a decimal, because people multiply it: 20 pieces of 0.6 g are not 20 g. */
export function formatPortionCarbs(t, language, food, portion) {
  const carbsG = (food.carbsPer100g * portion.grams) / 100;
  return t('foods.portionCarbs', {
    portion: formatPortionName(language, portion),
    carbsG: formatDecimal(carbsG, carbsG < SMALL_PORTION_CARBS_G ? 1 : 0),
  });
}

/** Formats an amount as "1.5 × small bowl" or "120 g". */
export function formatAmount(t, language, { portion, quantity }) {
  if (portion === null) return formatGrams(t, quantity);
  // A Chinese portion name is a measure word, which follows the number directly.
  if (language === 'zh-CN' && portion.nameZh) return `${quantity} ${portion.nameZh}`;
  return `${quantity} × ${portion.name}`;
}

/** Returns `{ value, basis }`: the food's carbs, and "per 100 g" or "per serving". */
export function formatCarbDensity(t, food) {
  return hasKnownWeight(food)
    ? { value: formatDecimal(food.carbsPer100g, 1), basis: t('foods.per100g') }
    : { value: formatDecimal(food.serving.carbsG, 1), basis: t('foods.perServing') };
}

/** Formats a food's carbs and their origin: "28.2 g carbs per 100 g · USDA · fibre included". */
export function formatFoodSummary(t, food) {
  return joinDetails([
    t('foods.density', formatCarbDensity(t, food)),
    t(`foods.sources.names.${food.source}`),
    food.fibreConvention !== 'unspecified' && t(`foods.fibreConventions.${food.fibreConvention}`),
  ]);
}

export function formatRecipe(t, language, recipe) {
  const ingredients = recipe.map(
    (ingredient) => `${formatFoodName(language, ingredient)} ${formatGrams(t, ingredient.grams)}`,
  );
  return t('foods.recipe', { ingredients: joinDetails(ingredients) });
}
