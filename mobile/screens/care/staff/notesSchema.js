import { createTextSchema } from '../../../components/form/textSchema';
import { MAX_CARE_NOTES_LENGTH } from '../../../domain/carePlans';

export function createNotesSchema(t) {
  return createTextSchema(t, MAX_CARE_NOTES_LENGTH);
}
