import { ARTICLE_TOPICS } from '../../../domain/articles';

export function listTopicOptions(t) {
  return ARTICLE_TOPICS.map((value) => ({ value, label: t(`learn.topics.${value}`) }));
}

export function formatReadingTime(t, { readingMinutes }) {
  return t('learn.articles.readingTime', { minutes: readingMinutes });
}
