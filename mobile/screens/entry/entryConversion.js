import { EMPTY_VALUES, listTypesToSave } from './entryForm';
import { createEntryTimeOnDay } from '../../domain/entryTime';
import { convertToMmol, formatGlucose } from '../../domain/glucose/units';
import { CARBS_LIMITS, GLUCOSE_LIMITS } from '../../domain/limits';
import { formatDecimal, parseDecimal, roundToDecimals } from '../../domain/numbers';
import { createEntryTime, getLocalDay, MINUTE_MS } from '../../domain/time';

const VALUE_FIELD_BY_TYPE = {
  insulin: 'insulinUnits',
  carbs: 'carbsG',
  exercise: 'exerciseMin',
  ketones: 'ketonesMmol',
  note: 'note',
};

export function formatMealTotal(meal) {
  return formatDecimal(meal.carbsG, CARBS_LIMITS.decimalCount);
}

export function isMealTotalOverridden({ carbs, meal }) {
  return parseDecimal(carbs) !== roundToDecimals(meal.carbsG, CARBS_LIMITS.decimalCount);
}

export function createNewEntryValues({ unit, day, meal }, now) {
  return {
    ...EMPTY_VALUES,
    unit,
    ...(day && day < getLocalDay(now) && { when: createEntryTimeOnDay(day, now) }),
    ...(meal && { meal, carbs: formatMealTotal(meal) }),
  };
}

export function convertToFormValues(entry, unit) {
  const { type, time, utcOffsetMinutes, carbsG, mealItems, source } = entry;
  return {
    ...EMPTY_VALUES,
    unit,
    [type]:
      type === 'glucose'
        ? formatGlucose(entry.glucoseMmol, unit)
        : String(entry[VALUE_FIELD_BY_TYPE[type]]),
    note: entry.note ?? '',
    deviceLimit: entry.deviceLimitExceeded ?? '',
    insulinKind: entry.insulinKind ?? '',
    meal: mealItems?.length > 0 ? { carbsG, mealItems, source } : null,
    when: { time, utcOffsetMinutes },
    mealTag: entry.mealTag,
  };
}

export function resolveEntryTime(when, now) {
  if (when.time) return { time: when.time, utcOffsetMinutes: when.utcOffsetMinutes };
  return createEntryTime(new Date(now - when.minutesAgo * MINUTE_MS));
}

export function convertGlucose({ glucose, deviceLimit, unit }) {
  const { min, max } = GLUCOSE_LIMITS[unit];
  const value = { low: min, high: max }[deviceLimit] ?? parseDecimal(glucose);
  return { glucoseMmol: convertToMmol(value, unit), deviceLimitExceeded: deviceLimit || undefined };
}

function convertValue(values, type) {
  if (type === 'note') return {};
  if (type === 'glucose') return convertGlucose(values);
  return { [VALUE_FIELD_BY_TYPE[type]]: parseDecimal(values[type]) };
}

/** A total that was typed over keeps its foods, but is no longer the photo's estimate. */
function getCarbsSource(values) {
  return values.meal && !isMealTotalOverridden(values) ? values.meal.source : 'manual';
}

/** Returns an entry's editable fields, grouped into those that only make sense together. */
function listFieldGroups(values, type, now) {
  return [
    convertValue(values, type),
    resolveEntryTime(values.when, now),
    { insulinKind: type === 'insulin' ? values.insulinKind : undefined },
    { mealItems: type === 'carbs' ? values.meal?.mealItems : undefined },
    { source: type === 'carbs' ? getCarbsSource(values) : 'manual' },
    { mealTag: values.mealTag },
    { note: values.note.trim() || undefined },
  ];
}

export function convertToNewEntry(values, type, now) {
  const readingKind = type === 'glucose' ? 'meter' : undefined;
  return Object.assign({ type, readingKind }, ...listFieldGroups(values, type, now));
}

/** Returns one entry for each of the visible `types` that has input. The first takes the note. */
export function convertToNewEntries(values, types, now) {
  return listTypesToSave(values, types).map((type, index) =>
    convertToNewEntry(index === 0 ? values : { ...values, note: '' }, type, now),
  );
}

/**
 * Returns only the fields that differ from `entry`. Display rounding then never changes a stored
 * value, and another caregiver's edit to a different field is kept.
 */
export function convertToEntryChanges(values, entry, now) {
  const initialGroups = listFieldGroups(convertToFormValues(entry, values.unit), entry.type, now);
  const changedGroups = listFieldGroups(values, entry.type, now).filter(
    (group, index) => JSON.stringify(group) !== JSON.stringify(initialGroups[index]),
  );
  return Object.assign({}, ...changedGroups);
}
