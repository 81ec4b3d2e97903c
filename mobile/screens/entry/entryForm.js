import { lazy, mixed, object, string } from 'yup';

import { createDecimalSchema } from '../../components/form/decimalSchema';
import { convertToMmol, formatGlucose } from '../../domain/glucose/units';
import {
  CARBS_LIMITS,
  EXERCISE_LIMITS,
  GLUCOSE_LIMITS,
  INSULIN_LIMITS,
  MAX_FUTURE_OFFSET_MS,
  MAX_NOTE_LENGTH,
} from '../../domain/limits';
import { parseDecimal } from '../../domain/numbers';
import { createEntryTime, MINUTE_MS } from '../../domain/time';

const VALUE_FIELD_BY_TYPE = {
  glucose: 'glucoseMmol',
  insulin: 'insulinUnits',
  carbs: 'carbsG',
  exercise: 'exerciseMin',
};

/** Returns the `limits` and the translated `unit` of an entry type's value. */
export function getValueRules(t, type, profile) {
  return {
    glucose: { limits: GLUCOSE_LIMITS[profile.unit], unit: t(`common.units.${profile.unit}`) },
    insulin: { limits: INSULIN_LIMITS, unit: t('common.units.insulin_other') },
    carbs: { limits: CARBS_LIMITS, unit: t('common.units.grams') },
    exercise: { limits: EXERCISE_LIMITS, unit: t('common.units.minutes') },
  }[type];
}

/** `when` is `{ minutesAgo }`, resolved at save, or a fixed `{ time, utcOffsetMinutes }`. */
export function createNewEntryValues(type) {
  return { type, value: '', insulinKind: '', when: { minutesAgo: 0 }, mealTag: 'other', note: '' };
}

export function convertToFormValues(entry, profile) {
  const { type, time, utcOffsetMinutes, mealTag, insulinKind = '', note = '' } = entry;
  const value =
    type === 'glucose'
      ? formatGlucose(entry.glucoseMmol, profile.unit)
      : String(entry[VALUE_FIELD_BY_TYPE[type]] ?? '');
  return { type, value, insulinKind, when: { time, utcOffsetMinutes }, mealTag, note };
}

function isAllowedTime({ time }) {
  return !time || Date.parse(time) <= Date.now() + MAX_FUTURE_OFFSET_MS;
}

export function createEntrySchema(t, profile) {
  const note = string()
    .trim()
    .max(MAX_NOTE_LENGTH, t('common.validation.maxLength', { max: MAX_NOTE_LENGTH }));
  return lazy(({ type }) =>
    object({
      value: type === 'note' ? string() : createDecimalSchema(t, getValueRules(t, type, profile)),
      insulinKind: type === 'insulin' ? string().required(t('common.validation.choose')) : string(),
      when: mixed().test('past', t('entry.time.future'), isAllowedTime),
      note: type === 'note' ? note.required(t('common.validation.required')) : note,
    }),
  );
}

function convertValue({ type, value }, profile) {
  if (type === 'note') return {};
  const number = parseDecimal(value);
  if (type !== 'glucose') return { [VALUE_FIELD_BY_TYPE[type]]: number };
  return { glucoseMmol: convertToMmol(number, profile.unit), deviceLimitExceeded: undefined };
}

function convertDetails({ insulinKind, when, mealTag, note }) {
  const time = when.time
    ? when
    : createEntryTime(new Date(Date.now() - when.minutesAgo * MINUTE_MS));
  return { ...time, mealTag, insulinKind: insulinKind || undefined, note: note || undefined };
}

export function convertToNewEntry(values, profile) {
  return {
    type: values.type,
    source: 'manual',
    readingKind: values.type === 'glucose' ? 'meter' : undefined,
    ...convertValue(values, profile),
    ...convertDetails(values),
  };
}

/** An untouched value is left out, so that display rounding never changes the stored one. */
export function convertToEntryChanges(values, entry, profile) {
  const isValueEdited = values.value !== convertToFormValues(entry, profile).value;
  return { ...(isValueEdited && convertValue(values, profile)), ...convertDetails(values) };
}
