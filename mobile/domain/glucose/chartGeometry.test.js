import { buildLinePath, computeGlucoseAxis, createPlot, listTimeTicksMs } from './chartGeometry';
import { convertMmolToMgdl } from './units';
import { TARGET_RANGE } from '../../test/readings';

test('a plot puts the highest value at the top of its padded area', () => {
  const plot = createPlot({
    width: 100,
    height: 100,
    padding: { left: 0, right: 0, top: 10, bottom: 20 },
    domain: { x: [0, 24], y: [2, 12] },
  });

  expect([2, 12].map(plot.scaleY)).toEqual([80, 10]);
});

test('the glucose axis clips no reading', () => {
  const { domain } = computeGlucoseAxis([1.1, 33.3], { ...TARGET_RANGE, unit: 'mmolL' });

  expect(domain).toEqual([expect.closeTo(0.6), expect.closeTo(33.8)]);
});

test("glucose ticks are the target and a round value in the profile's unit", () => {
  const { tickValues } = computeGlucoseAxis([17], { ...TARGET_RANGE, unit: 'mgdL' });

  expect(tickValues.map(convertMmolToMgdl)).toEqual([70, 180, 300]);
});

test("time ticks are round on the patient's clock in a half-hour time zone", () => {
  const domain = ['2026-01-05T01:00+05:30', '2026-01-05T13:00+05:30'].map(Date.parse);
  const expected = ['03', '06', '09', '12'].map((hour) =>
    Date.parse(`2026-01-05T${hour}:00+05:30`),
  );

  expect(listTimeTicksMs(domain, 330)).toEqual(expected);
});

test.each([
  [2, 'L2.0 1.0'],
  [4, 'M4.0 1.0h0.01'],
  [0, 'M0.0 1.0h0.01'],
])('a line from x = 1 with a maximum gap of 2 reaches x = %d by %s', (x, expectedCommand) => {
  expect(
    buildLinePath(
      [
        { x: 1, y: 1 },
        { x, y: 1 },
      ],
      2,
    ),
  ).toBe(`M1.0 1.0h0.01${expectedCommand}`);
});
