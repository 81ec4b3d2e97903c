import { computeBandPercents, computeGlucoseStatistics, hasHighVariability } from './statistics';
import { convertMgdlToMmol } from './units';

function computeStatistics(valuesMmol) {
  const readings = valuesMmol.map((glucoseMmol) => ({ glucoseMmol }));
  return computeGlucoseStatistics(readings, { targetLow: 3.9, targetHigh: 10 });
}

test('range bounds are inclusive', () => {
  expect(computeStatistics([69, 70, 180, 181].map(convertMgdlToMmol))).toMatchObject({
    belowRangePercent: 25,
    inRangePercent: 50,
    aboveRangePercent: 25,
  });
});

test('variation uses the sample standard deviation', () => {
  expect(computeStatistics([6, 8, 10])).toMatchObject({
    meanMmol: 8,
    standardDeviationMmol: 2,
    coefficientOfVariationPercent: 25,
  });
});

test('one reading has no standard deviation', () => {
  expect(computeStatistics([6]).standardDeviationMmol).toBeNull();
});

test('no readings have no time in range', () => {
  expect(computeStatistics([]).inRangePercent).toBeNull();
});

test.each([
  ['mmol/L', { targetLow: 4, targetHigh: 10 }],
  ['mg/dL', { targetLow: convertMgdlToMmol(72), targetHigh: convertMgdlToMmol(180) }],
])('a target of 4.0-10.0 gives the same time in range when typed in %s', (_, targetRange) => {
  const readings = [71, 72, 180, 181].map((value) => ({ glucoseMmol: convertMgdlToMmol(value) }));

  expect(computeGlucoseStatistics(readings, targetRange).inRangePercent).toBe(50);
});

test.each([
  [36, false],
  [36.1, true],
  [null, false],
])('a variation of %s is high: %s', (coefficientOfVariationPercent, expected) => {
  expect(hasHighVariability({ coefficientOfVariationPercent })).toBe(expected);
});

test('each reading counts in exactly one of the five bands', () => {
  const readings = [2.9, 3, 3.9, 13.9, 14].map((glucoseMmol) => ({ glucoseMmol }));

  expect(computeBandPercents(readings)).toEqual({
    veryLow: 20,
    low: 20,
    inRange: 20,
    high: 20,
    veryHigh: 20,
  });
});
