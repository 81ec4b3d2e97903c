import { boolean, object, string } from 'yup';

import { createDecimalSchema } from '../../components/form/decimalSchema';
import { createNameSchema } from '../../components/form/textSchema';
import { convertToMmol, formatGlucose } from '../../domain/glucose/units';
import {
  INSULIN_CONFIRMATION_LIMITS,
  TARGET_HIGH_LIMITS,
  TARGET_LOW_LIMITS,
} from '../../domain/limits';
import { parseDecimal } from '../../domain/numbers';
import { getLocalDay } from '../../domain/time';

export const DEFAULT_TARGET_RANGE = { targetLow: 3.9, targetHigh: 10 };

const TARGET_LIMITS_BY_NAME = { targetLow: TARGET_LOW_LIMITS, targetHigh: TARGET_HIGH_LIMITS };
export const TARGET_FIELD_NAMES = Object.keys(TARGET_LIMITS_BY_NAME);

/**
 * `exactTargets` holds the mmol/L behind the rounded text of each target. Without it 75 mg/dL,
 * displayed as 4.2 mmol/L, would be saved as 76 mg/dL.
 */
export function convertToFormValues(profile) {
  const { isGuardian, name, birthDate, diagnosisDate, sex, unit, targetLow, targetHigh } = profile;
  return {
    isGuardian,
    name,
    birthDate,
    diagnosisDate,
    sex,
    unit,
    targetLow: formatGlucose(targetLow, unit),
    targetHigh: formatGlucose(targetHigh, unit),
    exactTargets: { targetLow, targetHigh },
    insulinConfirmationUnits: String(profile.insulinConfirmationUnits),
  };
}

export const NEW_PROFILE_VALUES = convertToFormValues({
  isGuardian: null,
  name: '',
  birthDate: '',
  diagnosisDate: '',
  sex: '',
  unit: 'mmolL',
  ...DEFAULT_TARGET_RANGE,
  insulinConfirmationUnits: 15,
});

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
    name: createNameSchema(t),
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
    insulinConfirmationUnits: createDecimalSchema(t, {
      limits: INSULIN_CONFIRMATION_LIMITS,
      unit: t('common.units.insulin_other'),
    }),
  });
}

function getTargetMmol(values, name) {
  const exactMmol = values.exactTargets[name];
  const isUnedited = values[name] === formatGlucose(exactMmol, values.unit);
  return isUnedited ? exactMmol : convertToMmol(parseDecimal(values[name]), values.unit);
}

/**
 * Returns the form's `values` in `newUnit`. Text outside the old unit's limits stays as it is:
 * "70" typed before choosing mg/dL already means mg/dL.
 */
export function convertFormUnit(values, newUnit) {
  const newValues = { ...values, unit: newUnit, exactTargets: { ...values.exactTargets } };
  for (const name of TARGET_FIELD_NAMES) {
    const { min, max } = TARGET_LIMITS_BY_NAME[name][values.unit];
    const typedValue = parseDecimal(values[name]);
    if (typedValue === null || typedValue < min || typedValue > max) continue;
    newValues.exactTargets[name] = getTargetMmol(values, name);
    newValues[name] = formatGlucose(newValues.exactTargets[name], newUnit);
  }
  return newValues;
}

export function convertToProfileFields(values) {
  const { exactTargets, ...fields } = values;
  return {
    ...fields,
    targetLow: getTargetMmol(values, 'targetLow'),
    targetHigh: getTargetMmol(values, 'targetHigh'),
    insulinConfirmationUnits: parseDecimal(values.insulinConfirmationUnits),
  };
}

/** Omits unchanged fields, so that saving does not undo an edit made on another phone. */
export function computeProfileChanges(initialProfile, values) {
  const fields = Object.entries(convertToProfileFields(values));
  return Object.fromEntries(fields.filter(([name, value]) => value !== initialProfile[name]));
}
