import { countDaysBetween } from './time';

export const SERIES_TOPIC = 'justDiagnosed';
export const ARTICLE_TOPICS = [
  SERIES_TOPIC,
  'lowsAndHighs',
  'food',
  'numbers',
  'exercise',
  'everyday',
  'feelings',
];
export const ARTICLE_MAX_LENGTHS = { title: 120, summary: 200, body: 20_000 };
export const COVER_COUNT = 4;

const NEW_DIAGNOSIS_DAY_COUNT = 180;

export function isNewlyDiagnosed({ communityTag, diagnosisDate }, today) {
  return (
    communityTag === 'newlyDiagnosed' ||
    countDaysBetween(diagnosisDate, today) <= NEW_DIAGNOSIS_DAY_COUNT
  );
}

const normalizeText = (text) => text.normalize('NFKC').toLowerCase();

/** Keeps the articles of `topic`, if set, whose title or summary has every term of `search`. */
export function filterArticles(articles, { topic, search }) {
  const terms = normalizeText(search).split(/\s+/);
  return articles.filter((article) => {
    const text = normalizeText(`${article.title} ${article.summary}`);
    return (!topic || article.topic === topic) && terms.every((term) => text.includes(term));
  });
}
