import { suggestMealTag } from './mealTags';
import { buildEntry } from '../test/factories';

const createShanghaiTime = (clockTime) => ({
  time: new Date(`2026-01-05T${clockTime}+08:00`).toISOString(),
  utcOffsetMinutes: 480,
});

test.each([
  ['03:00', [], 'night'],
  ['07:00', [], 'fasting'],
  ['07:00', ['02:00'], 'other'],
  ['07:00', ['08:00'], 'fasting'],
  ['14:00', ['12:00'], 'afterMeal'],
  ['14:00', ['13:45'], 'other'],
  ['16:00', ['12:00'], 'other'],
  ['22:00', ['18:00'], 'bedtime'],
])('at %s with carbs at %j, suggests %s', (clockTime, mealClockTimes, expectedTag) => {
  const nearbyEntries = mealClockTimes.map((mealClockTime) =>
    buildEntry({ type: 'carbs', carbsG: 40, ...createShanghaiTime(mealClockTime) }),
  );

  expect(suggestMealTag({ entryTime: createShanghaiTime(clockTime), nearbyEntries })).toBe(
    expectedTag,
  );
});

test('suggests beforeMeal when a meal is logged with the entry', () => {
  const entryTime = createShanghaiTime('07:00');

  expect(suggestMealTag({ entryTime, isMeal: true, nearbyEntries: [] })).toBe('beforeMeal');
});
