import { groupValuesByDayAndHour } from './hourlyValues';
import { findPatterns } from './patterns';
import { buildDailyReadings, TARGET_RANGE } from '../../test/readings';

const findReadingPatterns = (readings) =>
  findPatterns(groupValuesByDayAndHour(readings), TARGET_RANGE);

function buildNights({ lowNightCount, nightCount }) {
  return [
    ...buildDailyReadings('2026-01-01', nightCount, { 2: 5 }),
    ...buildDailyReadings('2026-01-01', lowNightCount, { 3: 3.4, 3.5: 3.2 }),
  ];
}

test('a repeated low is counted in nights, not readings', () => {
  const readings = buildNights({ lowNightCount: 4, nightCount: 14 });

  expect(findReadingPatterns(readings)).toEqual([
    { kind: 'low', startHour: 2, endHour: 4, dayPart: 'night', matchingDayCount: 4, dayCount: 14 },
  ]);
});

test.each([
  [2, 7],
  [4, 30],
])('lows on %d of %d nights are no pattern', (lowNightCount, nightCount) => {
  expect(findReadingPatterns(buildNights({ lowNightCount, nightCount }))).toEqual([]);
});

test('a window that is mostly above the target is a high pattern', () => {
  const readings = buildDailyReadings('2026-01-01', 6, { 8: 9, 9: 12, 9.5: 11 });

  expect(findReadingPatterns(readings)).toMatchObject([
    { kind: 'high', startHour: 8, matchingDayCount: 6 },
  ]);
});

test('a brief daily peak is no pattern', () => {
  const readings = buildDailyReadings('2026-01-01', 6, { 8: 9, 9: 12, 9.5: 9 });

  expect(findReadingPatterns(readings)).toEqual([]);
});
