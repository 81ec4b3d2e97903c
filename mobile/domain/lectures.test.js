import {
  computeCountdown,
  createLectureReminder,
  getLectureStatus,
  getWeekRange,
  LECTURE_MAX_LENGTHS,
  updateLectureReminders,
} from './lectures';
import { buildLecture } from '../test/learningFactories';
import { getFieldSchema } from '../test/openApi';

const NOW = new Date('2026-01-05T15:00:00Z');
const LECTURE = buildLecture();
const REMINDER = createLectureReminder(LECTURE, NOW);

test.each([
  ['2026-01-05T15:59:59Z', 'scheduled'],
  ['2026-01-05T16:00:00Z', 'live'],
  ['2026-01-05T20:00:00Z', 'ended'],
])('status at %s is %s', (time, expectedStatus) => {
  expect(getLectureStatus(LECTURE, new Date(time))).toBe(expectedStatus);
});

test.each(['live', 'ended'])('a slow clock does not undo status %s', (status) => {
  expect(getLectureStatus({ ...LECTURE, status }, NOW)).toBe(status);
});

test('Sunday evening belongs to the local week, although it is Monday in UTC', () => {
  expect(getWeekRange(new Date('2026-01-12T01:00:00Z'), 0)).toEqual({
    since: '2026-01-05T03:00:00.000Z',
    before: '2026-01-12T03:00:00.000Z',
  });
});

test('a week ends at local midnight across a daylight saving change', () => {
  expect(getWeekRange(new Date('2018-10-24T12:00:00Z'), 1)).toEqual({
    since: '2018-10-29T03:00:00.000Z',
    before: '2018-11-05T02:00:00.000Z',
  });
});

test('a countdown longer than a month keeps all its days', () => {
  expect(computeCountdown('2026-02-14T17:03:04Z', NOW)).toEqual({
    days: 40,
    hours: 2,
    minutes: 3,
    seconds: 4,
  });
});

test.each([
  ['2026-01-05T15:00:00Z', '2026-01-05T15:50:00.000Z'],
  ['2026-01-05T15:55:00Z', '2026-01-05T16:00:00.000Z'],
])('a reminder created at %s is due at %s', (time, expectedTime) => {
  expect(createLectureReminder(LECTURE, new Date(time)).time).toBe(expectedTime);
});

test('an unchanged lecture does not repeat a delivered reminder', () => {
  const now = new Date('2026-01-05T15:55:00Z');

  expect(updateLectureReminders([REMINDER], { [LECTURE.id]: LECTURE }, now)).toEqual([REMINDER]);
});

test('a reminder survives a failed request', () => {
  expect(updateLectureReminders([REMINDER], {}, NOW)).toEqual([REMINDER]);
});

test.each([
  ['deleted', null],
  ['ended', { ...LECTURE, status: 'ended' }],
])('a reminder is removed when its lecture is %s', (name, lecture) => {
  expect(updateLectureReminders([REMINDER], { [LECTURE.id]: lecture }, NOW)).toEqual([]);
});

test.each(Object.entries(LECTURE_MAX_LENGTHS))(
  'length limit of %s matches the server',
  (name, maxLength) => {
    const schema = getFieldSchema('LectureRequest', name);

    expect((schema.oneOf?.[0] ?? schema).maxLength).toBe(maxLength);
  },
);
