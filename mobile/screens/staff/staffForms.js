import { object, string } from 'yup';

export const STAFF_KINDS = ['doctor', 'nurse', 'educator', 'dietitian', 'counsellor'];
export const MAX_LENGTHS = { fullName: 40, workplace: 100, licenceNumber: 40, reason: 300 };

function createTextSchema(t, max) {
  return string()
    .trim()
    .required(t('common.validation.required'))
    .max(max, t('common.validation.maxLength', { max }));
}

export function createApplicationSchema(t) {
  return object({
    staffKind: string().required(t('common.validation.choose')),
    fullName: createTextSchema(t, MAX_LENGTHS.fullName),
    workplace: createTextSchema(t, MAX_LENGTHS.workplace),
    licenceNumber: createTextSchema(t, MAX_LENGTHS.licenceNumber),
  });
}

export function createReasonSchema(t) {
  return object({ reason: createTextSchema(t, MAX_LENGTHS.reason) });
}
