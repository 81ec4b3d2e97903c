import { object, string } from 'yup';

import { createRequiredTextSchema, createTextSchema } from '../../../components/form/textSchema';
import { ARTICLE_MAX_LENGTHS } from '../../../domain/articles';
import { LECTURE_MAX_LENGTHS } from '../../../domain/lectures';

/** Holds the `id` and form `values` of the unpublished article. */
export const ARTICLE_DRAFT_DOCUMENT = {
  name: 'articleDraft',
  defaultValue: null,
  keepAfterSignOut: true,
};

export function createArticleSchema(t) {
  return object({
    title: createRequiredTextSchema(t, ARTICLE_MAX_LENGTHS.title),
    summary: createRequiredTextSchema(t, ARTICLE_MAX_LENGTHS.summary),
    body: createRequiredTextSchema(t, ARTICLE_MAX_LENGTHS.body),
  });
}

export function getArticleValues({
  title = '',
  summary = '',
  body = '',
  topic = 'everyday',
  coverIndex = 0,
} = {}) {
  return { title, summary, body, topic, coverIndex };
}

/** The server validates the range of `startAt` and the format of the URLs. */
export function createLectureSchema(t) {
  return object({
    title: createRequiredTextSchema(t, LECTURE_MAX_LENGTHS.title),
    description: createTextSchema(t, LECTURE_MAX_LENGTHS.description),
    startAt: string().required(t('learn.lectureEditor.invalid.startAt')),
    streamUrl: createRequiredTextSchema(t, LECTURE_MAX_LENGTHS.streamUrl),
    replayUrl: createTextSchema(t, LECTURE_MAX_LENGTHS.replayUrl),
  });
}

export function getLectureValues({
  title = '',
  description = '',
  startAt = '',
  streamUrl = '',
  replayUrl = '',
} = {}) {
  return { title, description, startAt, streamUrl, replayUrl };
}
