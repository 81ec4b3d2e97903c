import { lazy, string } from 'yup';

import { createDecimalSchema } from '../../components/form/decimalSchema';
import { parseDecimal } from '../../domain/numbers';

export function createGramsSchema(t, limits) {
  return createDecimalSchema(t, { limits, unit: t('common.units.grams') });
}

export function createOptionalGramsSchema(t, limits) {
  return lazy((text) => (text.trim() === '' ? string() : createGramsSchema(t, limits)));
}

/** Parses the form `values` in `fieldNames`. An empty field means unknown, not zero. */
export function parseNumberFields(values, fieldNames) {
  return Object.fromEntries(
    fieldNames.map((name) => [name, parseDecimal(values[name]) ?? undefined]),
  );
}

export function formatNumberFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, String(record[name] ?? '')]));
}
