import { string } from 'yup';

import { MAX_NAME_LENGTH } from '../../domain/limits';

/** A yup schema for optional, trimmed text of at most `max` characters. */
export function createTextSchema(t, max) {
  return string().trim().max(max, t('common.validation.maxLength', { max }));
}

export function createRequiredTextSchema(t, max) {
  return createTextSchema(t, max).required(t('common.validation.required'));
}

/** A yup schema for the name of a profile, a user or a device. */
export function createNameSchema(t) {
  return createRequiredTextSchema(t, MAX_NAME_LENGTH);
}
