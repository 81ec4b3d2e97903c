import { lazy, mixed, object, string } from 'yup';

import { createDecimalSchema, findDecimalError } from '../../components/form/decimalSchema';
import { createTextSchema } from '../../components/form/textSchema';
import {
  CARBS_LIMITS,
  EXERCISE_LIMITS,
  GLUCOSE_LIMITS,
  INSULIN_LIMITS,
  KETONES_LIMITS,
  MAX_FUTURE_OFFSET_MS,
  MAX_NOTE_LENGTH,
} from '../../domain/limits';

/**
 * Each entry type has its own field, named after it, so a number never moves between types.
 * `when` is `{ minutesAgo }`, resolved at save, or a fixed `{ time, utcOffsetMinutes }`.
 * `mealTag` stays empty until the user chooses one. A form also has `unit`, the glucose unit when it
 * opened: a later change to the profile must not reinterpret typed digits.
 */
export const EMPTY_VALUES = {
  glucose: '',
  insulin: '',
  carbs: '',
  exercise: '',
  ketones: '',
  note: '',
  deviceLimit: '',
  insulinKind: '',
  meal: null,
  when: { minutesAgo: 0 },
  mealTag: '',
};

export const DETAIL_FIELD_BY_TYPE = {
  glucose: 'deviceLimit',
  insulin: 'insulinKind',
  carbs: 'meal',
};

/** Returns the `limits` and the translated `unit` of an entry type's number. */
export function getValueRules(t, type, glucoseUnit) {
  return {
    glucose: { limits: GLUCOSE_LIMITS[glucoseUnit], unit: t(`common.units.${glucoseUnit}`) },
    insulin: { limits: INSULIN_LIMITS, unit: t('common.units.insulin_other') },
    carbs: { limits: CARBS_LIMITS, unit: t('common.units.grams') },
    exercise: { limits: EXERCISE_LIMITS, unit: t('common.units.minutes') },
    ketones: { limits: KETONES_LIMITS, unit: t('common.units.mmolL') },
  }[type];
}

export function hasInput(values, type) {
  return Boolean(values[type].trim() || values[DETAIL_FIELD_BY_TYPE[type]]);
}

function needsNumber(values, type) {
  return type !== 'note' && !(type === 'glucose' && values.deviceLimit);
}

export function hasValidValue(t, values, type) {
  if (!needsNumber(values, type)) return hasInput(values, type);
  return !findDecimalError(t, values[type], getValueRules(t, type, values.unit));
}

/** Returns the visible `types` that have input, or the first one if none has. */
export function listTypesToSave(values, types) {
  const filledTypes = types.filter((type) => hasInput(values, type));
  return filledTypes.length > 0 ? filledTypes : types.slice(0, 1);
}

export function createEntrySchema(t, types) {
  const isAllowedTime = ({ time }) =>
    !time || Date.parse(time) <= Date.now() + MAX_FUTURE_OFFSET_MS;
  const note = createTextSchema(t, MAX_NOTE_LENGTH);
  return lazy((values) => {
    const savedTypes = listTypesToSave(values, types);
    const numberFields = savedTypes
      .filter((type) => needsNumber(values, type))
      .map((type) => [type, createDecimalSchema(t, getValueRules(t, type, values.unit))]);
    return object({
      ...Object.fromEntries(numberFields),
      insulinKind: savedTypes.includes('insulin')
        ? string().required(t('common.validation.choose'))
        : string(),
      when: mixed().test('past', t('errors.entry_time_in_future'), isAllowedTime),
      note: savedTypes.includes('note') ? note.required(t('common.validation.required')) : note,
    });
  });
}
