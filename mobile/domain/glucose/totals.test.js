import { computeDailyAverage, computeTotals } from './totals';

const buildDose = (insulinUnits, insulinKind = 'rapid') => ({
  type: 'insulin',
  insulinUnits,
  insulinKind,
});

test.each([
  [[0.05, 0.5, 2.5], 3.05],
  [[0.1, 0.2], 0.3],
])('doses of %j units total %d', (amounts, expected) => {
  expect(computeTotals(amounts.map((amount) => buildDose(amount))).insulinUnits).toBe(expected);
});

test('rapid and basal insulin are totalled separately', () => {
  const doses = [buildDose(2), buildDose(3), buildDose(9, 'basal')];

  expect(computeTotals(doses)).toMatchObject({ rapidUnits: 5, basalUnits: 9 });
});

test('a day with nothing logged does not lower the daily average', () => {
  const dailyTotals = [{ carbsG: 100 }, { carbsG: 0 }, { carbsG: 200 }];

  expect(computeDailyAverage(dailyTotals, 'carbsG')).toEqual({ average: 150, dayCount: 2 });
});
