import { string } from 'yup';

import { MAX_CARE_NOTES_LENGTH } from '../../../domain/carePlans';

export function createNotesSchema(t) {
  const max = MAX_CARE_NOTES_LENGTH;
  return string().trim().max(max, t('common.validation.maxLength', { max }));
}
