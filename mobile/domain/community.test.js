import {
  applyLike,
  AUTHOR_ROLES,
  computeSubmissionId,
  countCharacters,
  findMemberTag,
  MAX_COMMENT_LENGTH,
  MAX_POST_IMAGE_COUNT,
  MAX_POST_LENGTH,
  REPORT_REASONS,
  splitIntoGridRows,
  TOPICS,
} from './community';
import { buildProfile } from '../test/factories';
import { getFieldSchema, OPEN_API } from '../test/openApi';

const DRAFT_ID = '11111111-1111-4111-8111-111111111111';

test.each([
  ['PostRequest', 'text', { maxLength: MAX_POST_LENGTH }],
  ['PostRequest', 'imageIds', { maxItems: MAX_POST_IMAGE_COUNT }],
  ['PostRequest', 'topic', { enum: TOPICS }],
  ['CommentRequest', 'text', { maxLength: MAX_COMMENT_LENGTH }],
  ['PostReportRequest', 'reason', { enum: REPORT_REASONS }],
])('rules of %s.%s match the server', (componentName, fieldName, expectedRules) => {
  expect(getFieldSchema(componentName, fieldName)).toMatchObject(expectedRules);
});

test('author roles match the server', () => {
  const { schema } = OPEN_API.paths['/posts'].get.parameters.find(({ name }) => name === 'role');

  expect(new Set(schema.enum)).toEqual(new Set(AUTHOR_ROLES));
});

test('counts an emoji as one character', () => {
  expect(countCharacters('加油🎉')).toBe(3);
});

test.each([
  [[{ communityTag: 'experienced' }, { communityTag: 'newlyDiagnosed' }], 'newlyDiagnosed'],
  [[{ communityTag: 'none' }, { communityTag: 'experienced' }], 'experienced'],
  [[{ communityTag: 'experienced', accessRole: 'editor' }], undefined],
])('member tag of profiles %j is %s', (overrides, expectedTag) => {
  expect(findMemberTag(overrides.map(buildProfile))).toBe(expectedTag);
});

test.each([
  [false, true, 6],
  [true, false, 4],
  [true, true, 5],
])('changing a like from %s to %s turns 5 likes into %i', (wasLiked, isLiked, likeCount) => {
  expect(applyLike({ isLiked: wasLiked, likeCount: 5 }, isLiked)).toEqual({ isLiked, likeCount });
});

test('a retry has the same submission id', () => {
  expect(computeSubmissionId(DRAFT_ID, 'Hello')).toBe(computeSubmissionId(DRAFT_ID, 'Hello'));
});

test('edited content has another submission id', () => {
  expect(computeSubmissionId(DRAFT_ID, 'Hello')).not.toBe(computeSubmissionId(DRAFT_ID, 'Hello!'));
});

test.each([
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [5, [2, 3]],
  [7, [2, 2, 3]],
  [9, [3, 3, 3]],
])('splits %i images into rows of %j', (imageCount, expectedLengths) => {
  const rows = splitIntoGridRows(Array(imageCount).fill({}));

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
});
