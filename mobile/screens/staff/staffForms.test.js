import { MAX_LENGTHS, STAFF_KINDS } from './staffForms';
import { getFieldSchema } from '../../test/openApi';

test.each([
  ['StaffApplicationRequest', 'fullName'],
  ['StaffApplicationRequest', 'workplace'],
  ['StaffApplicationRequest', 'licenceNumber'],
  ['StaffDecisionRequest', 'reason'],
])('length limit of %s.%s matches the server', (componentName, fieldName) => {
  expect(getFieldSchema(componentName, fieldName).maxLength).toBe(MAX_LENGTHS[fieldName]);
});

test('professions match the server', () => {
  expect(getFieldSchema('StaffApplicationRequest', 'staffKind').enum).toEqual(STAFF_KINDS);
});
