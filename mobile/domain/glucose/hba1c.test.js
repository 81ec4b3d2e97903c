import { predictHba1c, predictRecentHba1c } from './hba1c';
import { buildDailyReadings } from '../../test/readings';

const MEAN_OF_7 = { 8: 6, 12: 7, 18: 8 };

test('13 qualifying days are not enough', () => {
  const readings = buildDailyReadings('2026-01-01', 13, MEAN_OF_7);

  expect(predictHba1c(readings)).toEqual({ percent: null, qualifyingDayCount: 13 });
});

test('14 days with a mean of 7.0 mmol/L predict 6.02%', () => {
  expect(predictHba1c(buildDailyReadings('2026-01-01', 14, MEAN_OF_7)).percent).toBeCloseTo(6.02);
});

test('a day with two readings is left out of the estimate', () => {
  const readings = [
    ...buildDailyReadings('2026-01-01', 14, MEAN_OF_7),
    ...buildDailyReadings('2026-01-15', 1, { 8: 20, 12: 20 }),
  ];

  expect(predictHba1c(readings).percent).toBeCloseTo(6.02);
});

test('the recent estimate uses only the latest 14 qualifying days', () => {
  const readings = buildDailyReadings('2026-01-01', 20, MEAN_OF_7);

  expect(predictRecentHba1c(readings)).toMatchObject({
    firstDay: '2026-01-07',
    lastDay: '2026-01-20',
  });
});
