import { createRecheck, DEFAULT_REMINDER_SETTINGS, listReminders } from './reminders';
import { buildEntry, TEST_USER } from '../test/factories';

const createInstant = (clockTime) => `2026-01-05T${clockTime}:00.000Z`;

function listTimes(settings, entries) {
  const reminders = listReminders({
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    entries,
    userId: TEST_USER.id,
  });
  return reminders.map(({ time }) => time.slice(11, 16));
}

describe('a recheck after a low', () => {
  const low = buildEntry({ glucoseMmol: 3.5, time: createInstant('08:00') });
  const createSettings = (isSaved) => ({
    rechecks: {
      lowRecheck: createRecheck(
        { kind: 'lowRecheck', entry: low, isSaved },
        new Date(createInstant('08:05')),
      ),
    },
  });
  const newerReading = buildEntry({ time: createInstant('08:10') });

  test('is due 15 minutes after it is set', () => {
    expect(listTimes(createSettings(true), [low])).toEqual(['08:20']);
  });

  test.each([
    ['the low is deleted', []],
    ['the low is corrected', [{ ...low, glucoseMmol: 13.5 }]],
    ['a later meter reading is not low', [low, newerReading]],
  ])('ends when %s', (_, entries) => {
    expect(listTimes(createSettings(true), entries)).toEqual([]);
  });

  test.each([
    ['a later sensor reading', { readingKind: 'sensor' }],
    ['a later reading that is still low', { glucoseMmol: 3.7 }],
    ['a reading from before it was set', { time: createInstant('08:03') }],
  ])('outlasts %s', (_, fields) => {
    const entries = [low, { ...newerReading, ...fields }];

    expect(listTimes(createSettings(true), entries)).toEqual(['08:20']);
  });

  test('applies to a low that could not be saved', () => {
    expect(listTimes(createSettings(false), [])).toEqual(['08:20']);
  });
});

describe('the after-meal reminder', () => {
  const settings = { afterMealMinutes: 120 };
  const buildCarbs = (clockTime, authorId = TEST_USER.id) =>
    buildEntry({ type: 'carbs', carbsG: 15, time: createInstant(clockTime), authorId });

  test('is off by default', () => {
    expect(listTimes({}, [buildCarbs('12:00')])).toEqual([]);
  });

  test('follows the latest carbs', () => {
    expect(listTimes(settings, [buildCarbs('12:00'), buildCarbs('12:30')])).toEqual(['14:30']);
  });

  test('ignores carbs that another caregiver logged', () => {
    expect(listTimes(settings, [buildCarbs('12:00', 'other-user')])).toEqual([]);
  });

  test('ignores carbs that treat a low', () => {
    const low = buildEntry({ glucoseMmol: 3.2, time: createInstant('03:00') });

    expect(listTimes(settings, [low, buildCarbs('03:02')])).toEqual([]);
  });
});
