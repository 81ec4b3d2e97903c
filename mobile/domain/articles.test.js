import {
  ARTICLE_MAX_LENGTHS,
  ARTICLE_TOPICS,
  COVER_COUNT,
  filterArticles,
  isNewlyDiagnosed,
} from './articles';
import { buildArticle } from '../test/learningFactories';
import { getFieldSchema } from '../test/openApi';

test.each([
  ['none', '2026-01-01', true],
  ['none', '2025-12-31', false],
  ['newlyDiagnosed', '2025-01-01', true],
])('tag %s and diagnosis on %s is newly diagnosed: %s', (communityTag, diagnosisDate, expected) => {
  expect(isNewlyDiagnosed({ communityTag, diagnosisDate }, '2026-06-30')).toBe(expected);
});

test.each([
  [{ search: '' }, 1],
  [{ search: 'ＲＩＣＥ　bowl' }, 1],
  [{ search: 'rice school' }, 0],
  [{ search: '', topic: 'exercise' }, 0],
])('filter %j keeps %i articles', (filter, expectedCount) => {
  expect(filterArticles([buildArticle()], filter)).toHaveLength(expectedCount);
});

test.each([
  ['topic', { enum: ARTICLE_TOPICS }],
  ['coverIndex', { maximum: COVER_COUNT - 1 }],
  ...Object.entries(ARTICLE_MAX_LENGTHS).map(([name, maxLength]) => [name, { maxLength }]),
])('limits of %s match the server', (name, expectedSchema) => {
  expect(getFieldSchema('ArticleRequest', name)).toMatchObject(expectedSchema);
});
