import {
  appendMessages,
  ATTACHED_DAY_COUNTS,
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
} from './consultations';
import { getFieldSchema } from '../test/openApi';

const buildMessages = (ids) => ids.map((id) => ({ id }));

test.each([
  ['appends consecutive messages', [3, 4], [1, 2, 3, 4]],
  ['ignores known messages', [2, 3], [1, 2, 3]],
  ['leaves out a message after a gap', [4], [1, 2]],
])('%s', (name, newIds, expectedIds) => {
  const messages = appendMessages(buildMessages([1, 2]), buildMessages(newIds));

  expect(messages).toEqual(buildMessages(expectedIds));
});

test.each([
  ['NewConsultationRequest', 'subject', { maxLength: MAX_SUBJECT_LENGTH }],
  ['NewConsultationRequest', 'text', { maxLength: MAX_MESSAGE_LENGTH }],
  ['NewConsultationRequest', 'attachedDayCount', { maximum: ATTACHED_DAY_COUNTS.at(-1) }],
  ['MessageRequest', 'text', { maxLength: MAX_MESSAGE_LENGTH }],
])('limit of %s.%s matches the server', (componentName, fieldName, expectedLimit) => {
  expect(getFieldSchema(componentName, fieldName)).toMatchObject(expectedLimit);
});
