import { lazy, object, string } from 'yup';

import { createDecimalSchema } from '../../components/form/decimalSchema';
import { createRequiredTextSchema } from '../../components/form/textSchema';
import { getNutrientLimits } from '../../domain/foods/customFoods';
import { GRAMS_LIMITS, MAX_FOOD_NAME_LENGTH, PER_100G_LIMITS } from '../../domain/foods/limits';
import { parseDecimal } from '../../domain/numbers';
import {
  convertLabelToCustomFood,
  getServingSize,
  getServingVolume,
  getSizeUnit,
} from '../../domain/nutritionLabels';
import { createGramsSchema } from '../foods/fieldSchemas';

// Leaves room for the volume that convertToFoodFields appends.
const MAX_NAME_LENGTH = MAX_FOOD_NAME_LENGTH - 20;

/** `reading` is undefined when the user types the figure without one. */
export function createLabelValues(reading) {
  return {
    carbsG: String(reading?.carbsG ?? ''),
    basis: reading?.basis ?? null,
    servingSize: String(getServingSize(reading) ?? ''),
    shouldSaveFood: false,
    name: '',
  };
}

export function convertToLabel(values, reading) {
  const servingSize = parseDecimal(values.servingSize);
  return {
    carbsG: parseDecimal(values.carbsG),
    basis: values.basis,
    servingSize: servingSize > 0 ? servingSize : undefined,
    sizeUnit: getSizeUnit(values.basis, reading),
  };
}

export function convertToFoodFields(t, label, name) {
  const volumeMl = getServingVolume(label);
  return {
    ...convertLabelToCustomFood(label),
    name: volumeMl ? t('label.save.nameWithVolume', { name, volumeMl }) : name,
  };
}

/** The schema of the fields that the carbs are computed from. */
export function createFigureSchema(t, label) {
  const carbsLimits =
    label.basis === 'perServing'
      ? getNutrientLimits(convertLabelToCustomFood(label))
      : PER_100G_LIMITS;
  const unit = t(`label.units.${label.sizeUnit}`);
  return object({
    carbsG: createGramsSchema(t, carbsLimits),
    basis: string().required(t('common.validation.choose')),
    servingSize: lazy((text) =>
      text.trim() === '' ? string() : createDecimalSchema(t, { limits: GRAMS_LIMITS, unit }),
    ),
  });
}

export function createLabelSchema(t, reading) {
  return lazy((values) =>
    createFigureSchema(t, convertToLabel(values, reading)).shape({
      name: values.shouldSaveFood ? createRequiredTextSchema(t, MAX_NAME_LENGTH) : string(),
    }),
  );
}
