import { createRequiredTextSchema } from '../../components/form/textSchema';
import { MAX_NAME_LENGTH } from '../../domain/limits';

/** A yup schema for a profile's name or a user's display name. */
export function createNameSchema(t) {
  return createRequiredTextSchema(t, MAX_NAME_LENGTH);
}
