import { lazy, object, string } from 'yup';

import {
  createGramsSchema,
  createOptionalGramsSchema,
  formatNumberFields,
  parseNumberFields,
} from './fieldSchemas';
import { createRequiredTextSchema } from '../../components/form/textSchema';
import { getNutrientLimits } from '../../domain/foods/customFoods';
import { GRAMS_LIMITS, MAX_FOOD_NAME_LENGTH } from '../../domain/foods/limits';

const NUMBER_FIELD_NAMES = ['servingGrams', 'carbsG', 'fibreG', 'proteinG', 'fatG'];

export function convertToCustomFoodValues(record) {
  return {
    name: record.name,
    basis: record.basis,
    ...formatNumberFields(record, NUMBER_FIELD_NAMES),
  };
}

export function convertToCustomFoodFields(values) {
  return { ...values, ...parseNumberFields(values, NUMBER_FIELD_NAMES) };
}

export function createCustomFoodSchema(t) {
  return lazy((values) => {
    const { basis, servingGrams } = convertToCustomFoodFields(values);
    // An invalid serving weight has its own error, and must not narrow the nutrients' range.
    const limits = getNutrientLimits({
      basis,
      servingGrams: servingGrams > 0 ? servingGrams : undefined,
    });
    return object({
      name: createRequiredTextSchema(t, MAX_FOOD_NAME_LENGTH),
      basis: string().required(),
      servingGrams: createOptionalGramsSchema(t, GRAMS_LIMITS),
      carbsG: createGramsSchema(t, limits),
      fibreG: createOptionalGramsSchema(t, limits),
      proteinG: createOptionalGramsSchema(t, limits),
      fatG: createOptionalGramsSchema(t, limits),
    });
  });
}
