import { string } from 'yup';

export function createRequiredTextSchema(t, max) {
  return string()
    .trim()
    .required(t('common.validation.required'))
    .max(max, t('common.validation.maxLength', { max }));
}
