import { MISSING_VALUE } from './formatters';
import { classifyForDisplay } from '../domain/glucose/classification';
import { formatGlucose } from '../domain/glucose/units';
import { CARBS_LIMITS, INSULIN_LIMITS, KETONES_LIMITS } from '../domain/limits';
import { formatDecimal } from '../domain/numbers';

// Each quantity is `{ value, unit }`, the props of the Quantity component.

export function joinQuantity({ value, unit }) {
  return unit ? `${value} ${unit}` : value;
}

export function formatGlucoseQuantity(t, glucoseMmol, unit) {
  if (glucoseMmol === null) return { value: MISSING_VALUE };
  return { value: formatGlucose(glucoseMmol, unit), unit: t(`common.units.${unit}`) };
}

export function formatInsulinQuantity(t, insulinUnits) {
  const value = formatDecimal(insulinUnits, INSULIN_LIMITS.decimalCount);
  return { value, unit: t('common.units.insulin', { count: Number(value) }) };
}

export function formatCarbsQuantity(t, carbsG) {
  return { value: formatDecimal(carbsG, CARBS_LIMITS.decimalCount), unit: t('common.units.grams') };
}

/** Returns the entry's quantity, or null for a note. */
export function formatEntryQuantity(t, entry, glucoseUnit) {
  switch (entry.type) {
    case 'glucose':
      return entry.deviceLimitExceeded
        ? { value: t(`common.deviceLimits.${entry.readingKind}.${entry.deviceLimitExceeded}`) }
        : formatGlucoseQuantity(t, entry.glucoseMmol, glucoseUnit);
    case 'insulin':
      return formatInsulinQuantity(t, entry.insulinUnits);
    case 'carbs':
      return formatCarbsQuantity(t, entry.carbsG);
    case 'exercise':
      return { value: String(entry.exerciseMin), unit: t('common.units.minutes') };
    case 'ketones':
      return {
        value: formatDecimal(entry.ketonesMmol, KETONES_LIMITS.decimalCount),
        unit: t('common.units.mmolL'),
      };
    default:
      return null;
  }
}

export function formatEntryTitle(t, entry, profile) {
  if (entry.type === 'glucose') {
    return t(`common.bands.${classifyForDisplay(entry.glucoseMmol, profile)}`);
  }
  if (entry.type === 'insulin') return t(`common.insulinTitles.${entry.insulinKind}`);
  if (entry.mealItems?.length > 0) {
    return entry.mealItems.map((item) => item.name).join(' + ');
  }
  return t(`common.entryTypes.${entry.type}`);
}

export function formatGlucoseRange(lowMmol, highMmol, unit) {
  return `${formatGlucose(lowMmol, unit)}–${formatGlucose(highMmol, unit)}`;
}

/** Names the lowest and highest of `readings`, with the word for one beyond a device's limit. */
export function formatReadingExtremes(t, readings, unit) {
  const sortedReadings = [...readings].sort(
    (first, second) => first.glucoseMmol - second.glucoseMmol,
  );
  return t('log.readingExtremes', {
    lowest: formatEntryQuantity(t, sortedReadings[0], unit).value,
    highest: joinQuantity(formatEntryQuantity(t, sortedReadings.at(-1), unit)),
  });
}
