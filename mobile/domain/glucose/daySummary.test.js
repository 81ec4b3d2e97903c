import { countLows, getDayColor, summarizeDays } from './daySummary';
import { buildEntry } from '../../test/factories';
import { buildEntryAt, TARGET_RANGE } from '../../test/readings';

test.each([
  [70, 'green'],
  [69.9, 'amber'],
  [50, 'amber'],
  [49.9, 'red'],
  [0, 'red'],
  [null, 'grey'],
])('a day with %s percent in range is %s', (inRangePercent, expected) => {
  expect(getDayColor(inRangePercent)).toBe(expected);
});

test.each([
  ['no reading below 3.9', { 0: 3.9 }, 0],
  ['a low recheck', { 0: 3.4, 20: 3.7, 35: 5 }, 1],
  ['a sensor hovering around the limit', { 0: 3.8, 5: 3.9, 10: 3.8 }, 1],
  ['a relapse after 15 minutes', { 0: 3.8, 5: 4.2, 10: 4.4, 15: 4.1, 20: 3.7 }, 2],
  ['two low fingersticks hours apart', { 0: 3.4, 300: 3.5 }, 2],
])('counts the lows in %s', (_, glucoseByMinute, expected) => {
  const readings = Object.entries(glucoseByMinute).map(([minute, glucoseMmol]) =>
    buildEntryAt('2026-01-05', minute / 60, { glucoseMmol }),
  );

  expect(countLows(readings)).toBe(expected);
});

test("a reading counts towards the patient's day, not the viewer's", () => {
  const reading = buildEntry({ time: '2026-01-04T19:00:00.000Z', utcOffsetMinutes: 480 });

  const summaries = summarizeDays([reading], ['2026-01-04', '2026-01-05'], TARGET_RANGE);

  expect([...summaries.values()]).toMatchObject([{ color: 'grey' }, { color: 'green' }]);
});
