import * as yup from 'yup';

import { ARTICLE_MAX_LENGTHS } from '../../../domain/articles';
import { LECTURE_MAX_LENGTHS } from '../../../domain/lectures';

/** Holds the `id` and form `values` of the unpublished article. */
export const ARTICLE_DRAFT_DOCUMENT = {
  name: 'articleDraft',
  defaultValue: null,
  keepAfterSignOut: true,
};

function createTextSchema(t, max) {
  return yup.string().trim().max(max, t('common.validation.maxLength', { max }));
}

function createRequiredTextSchema(t, max) {
  return createTextSchema(t, max).required(t('common.validation.required'));
}

export function createArticleSchema(t) {
  return yup.object({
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
  return yup.object({
    title: createRequiredTextSchema(t, LECTURE_MAX_LENGTHS.title),
    description: createTextSchema(t, LECTURE_MAX_LENGTHS.description),
    startAt: yup.string().required(t('learn.lectureEditor.invalid.startAt')),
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
