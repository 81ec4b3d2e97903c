import { computeGlucoseStatistics } from './statistics';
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
