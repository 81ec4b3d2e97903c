import { string } from 'yup';

import { MAX_NAME_LENGTH } from '../../domain/limits';

/** A yup schema for a profile's name or a user's display name. */
export function createNameSchema(t) {
  return string()
    .trim()
    .required(t('common.validation.required'))
    .max(MAX_NAME_LENGTH, t('common.validation.maxLength', { max: MAX_NAME_LENGTH }));
}
