import { string } from 'yup';

/** A yup schema for optional, trimmed text of at most `max` characters. */
export function createTextSchema(t, max) {
  return string().trim().max(max, t('common.validation.maxLength', { max }));
}

export function createRequiredTextSchema(t, max) {
  return createTextSchema(t, max).required(t('common.validation.required'));
}
