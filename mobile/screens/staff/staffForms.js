import { object, string } from 'yup';

import { createRequiredTextSchema } from '../../components/form/textSchema';

export const STAFF_KINDS = ['doctor', 'nurse', 'educator', 'dietitian', 'counsellor'];
export const MAX_LENGTHS = { fullName: 40, workplace: 100, licenceNumber: 40, reason: 300 };

export function createApplicationSchema(t) {
  return object({
    staffKind: string().required(t('common.validation.choose')),
    fullName: createRequiredTextSchema(t, MAX_LENGTHS.fullName),
    workplace: createRequiredTextSchema(t, MAX_LENGTHS.workplace),
    licenceNumber: createRequiredTextSchema(t, MAX_LENGTHS.licenceNumber),
  });
}

export function createReasonSchema(t) {
  return object({ reason: createRequiredTextSchema(t, MAX_LENGTHS.reason) });
}
