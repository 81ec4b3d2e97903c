import { TOPICS } from '../../domain/community';

export function listTopicOptions(t) {
  return TOPICS.map((topic) => ({ value: topic, label: t(`community.topics.${topic}`) }));
}
