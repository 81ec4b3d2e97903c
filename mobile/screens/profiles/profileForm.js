import { boolean, object, string } from 'yup';

import { createDecimalSchema } from '../../components/form/decimalSchema';
import { convertToMmol, formatGlucose } from '../../domain/glucose/units';
import { MAX_NAME_LENGTH, TARGET_HIGH_LIMITS, TARGET_LOW_LIMITS } from '../../domain/limits';
import { parseDecimal } from '../../domain/numbers';
import { getLocalDay } from '../../domain/time';

export const DEFAULT_TARGET_RANGE = { targetLow: 3.9, targetHigh: 10 };

export const NEW_PROFILE_VALUES = {
  isGuardian: null,
  name: '',
  birthDate: '',
  diagnosisDate: '',
  sex: '',
  unit: 'mmolL',
  targetLow: formatGlucose(DEFAULT_TARGET_RANGE.targetLow, 'mmolL'),
  targetHigh: formatGlucose(DEFAULT_TARGET_RANGE.targetHigh, 'mmolL'),
};

function createPastDateSchema(t) {
  return string()
    .required(t('profiles.form.dateRequired'))
    .test('past', t('profiles.form.futureDate'), (day) => day <= getLocalDay(new Date()));
}

function createTargetSchema(t, limitsByUnit) {
  return string().when('unit', ([unit], schema) =>
    createDecimalSchema(t, { limits: limitsByUnit[unit], unit: t(`common.units.${unit}`) }).concat(
      schema,
    ),
  );
}

export function createProfileSchema(t) {
  return object({
    isGuardian: boolean().required(t('common.validation.choose')),
    name: string()
      .trim()
      .required(t('common.validation.required'))
      .max(MAX_NAME_LENGTH, t('common.validation.maxLength', { max: MAX_NAME_LENGTH })),
    birthDate: createPastDateSchema(t),
    diagnosisDate: createPastDateSchema(t).test(
      'afterBirth',
      t('profiles.form.beforeBirth'),
      (day, { parent }) => !day || day >= parent.birthDate,
    ),
    sex: string().required(t('common.validation.choose')),
    unit: string().required(),
    targetLow: createTargetSchema(t, TARGET_LOW_LIMITS),
    targetHigh: createTargetSchema(t, TARGET_HIGH_LIMITS).test(
      'aboveLow',
      t('profiles.form.notAboveLow'),
      (text, { parent }) => parseDecimal(text) > parseDecimal(parent.targetLow),
    ),
  });
}

/** Rewrites a typed glucose value in another unit. Text that is not a number stays as it is. */
export function convertGlucoseText(text, fromUnit, toUnit) {
  const value = parseDecimal(text);
  return value === null ? text : formatGlucose(convertToMmol(value, fromUnit), toUnit);
}

export function convertToProfileFields(values) {
  return {
    ...values,
    targetLow: convertToMmol(parseDecimal(values.targetLow), values.unit),
    targetHigh: convertToMmol(parseDecimal(values.targetHigh), values.unit),
  };
}
