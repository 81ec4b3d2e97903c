import { array, object, string } from 'yup';

import { createRequiredTextSchema, createTextSchema } from '../../../components/form/textSchema';
import {
  PORTION_GRAMS_LIMITS,
  MAX_ALIAS_COUNT,
  MAX_FOOD_NAME_LENGTH,
  PER_100G_LIMITS,
} from '../../../domain/foods/limits';
import { parseDecimal } from '../../../domain/numbers';
import {
  createGramsSchema,
  createOptionalGramsSchema,
  formatNumberFields,
  parseNumberFields,
} from '../fieldSchemas';

const NUTRIENT_FIELD_NAMES = ['carbsPer100g', 'fibrePer100g', 'proteinPer100g', 'fatPer100g'];

export const NEW_PORTION_VALUES = { name: '', nameZh: '', grams: '', isApproximate: true };

function parseAliases(text) {
  return text
    .split('\n')
    .map((alias) => alias.trim())
    .filter(Boolean);
}

/** Without `food`, returns the values of an empty form. */
export function convertToLibraryFoodValues(food = {}) {
  const {
    name = '',
    nameZh = '',
    aliases = [],
    category = '',
    state = '',
    fibreConvention = 'unspecified',
    portions = [],
  } = food;
  return {
    name,
    nameZh,
    aliases: aliases.join('\n'),
    category,
    state,
    fibreConvention,
    ...formatNumberFields(food, NUTRIENT_FIELD_NAMES),
    portions: portions.map((portion) => ({
      ...NEW_PORTION_VALUES,
      ...portion,
      grams: String(portion.grams),
    })),
  };
}

export function convertToLibraryFoodFields(values) {
  return {
    ...values,
    ...parseNumberFields(values, NUTRIENT_FIELD_NAMES),
    aliases: parseAliases(values.aliases),
    portions: values.portions.map((portion) => ({
      ...portion,
      grams: parseDecimal(portion.grams),
    })),
  };
}

export function createLibraryFoodSchema(t) {
  const nameSchemas = {
    name: createRequiredTextSchema(t, MAX_FOOD_NAME_LENGTH),
    nameZh: createTextSchema(t, MAX_FOOD_NAME_LENGTH),
  };
  const aliasMessage = t('foods.admin.aliasLimit', {
    maxCount: MAX_ALIAS_COUNT,
    maxLength: MAX_FOOD_NAME_LENGTH,
  });
  return object({
    ...nameSchemas,
    aliases: string().test('limits', aliasMessage, (text) => {
      const aliases = parseAliases(text);
      return (
        aliases.length <= MAX_ALIAS_COUNT &&
        aliases.every((alias) => alias.length <= MAX_FOOD_NAME_LENGTH)
      );
    }),
    carbsPer100g: createGramsSchema(t, PER_100G_LIMITS),
    fibrePer100g: createOptionalGramsSchema(t, PER_100G_LIMITS),
    proteinPer100g: createOptionalGramsSchema(t, PER_100G_LIMITS),
    fatPer100g: createOptionalGramsSchema(t, PER_100G_LIMITS),
    category: string().required(t('common.validation.choose')),
    state: string().required(t('common.validation.choose')),
    portions: array(object({ ...nameSchemas, grams: createGramsSchema(t, PORTION_GRAMS_LIMITS) })),
  });
}
