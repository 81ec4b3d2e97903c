import { randomUUID } from 'node:crypto';

const DOCTOR = { id: randomUUID(), displayName: 'Dr Lin', staffKind: 'doctor' };

export function buildArticle(overrides) {
  return {
    id: randomUUID(),
    author: DOCTOR,
    title: 'Counting rice',
    summary: 'Start with one bowl.',
    body: 'Weigh it once.',
    topic: 'food',
    coverIndex: 0,
    language: 'en',
    readingMinutes: 1,
    publishedAt: '2026-01-01T08:00:00Z',
    ...overrides,
  };
}

export function buildLecture(overrides) {
  return {
    id: randomUUID(),
    host: DOCTOR,
    title: 'Sick days',
    description: '',
    startAt: '2026-01-05T16:00:00Z',
    endAt: '2026-01-05T20:00:00Z',
    status: 'scheduled',
    streamUrl: 'https://localhost/live.m3u8',
    replayUrl: '',
    ...overrides,
  };
}
