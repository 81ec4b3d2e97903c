import { floorPercent, formatDecimal, parseDecimal, roundOutOfRangePercents } from './numbers';

test.each(['5.6', '5,6', '５．６', '5。6', '5，6', ' 5.6 ', '05.60'])(
  'parses %j as 5.6',
  (text) => {
    expect(parseDecimal(text)).toBe(5.6);
  },
);

test.each([
  ['.5', 0.5],
  ['5.', 5],
  ['0,025', 0.025],
  ['2.125', 2.125],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', '1,2,3', '5.6.1', '1e2', '5.6abc', '5 6', '5²', '0x10', 'Infinity'])(
  'rejects invalid %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('rejects a comma that could separate thousands', () => {
  expect(parseDecimal('1,250')).toBeNull();
});

test('formats a sum without floating-point noise', () => {
  expect(formatDecimal(0.1 + 0.2, 3)).toBe('0.3');
});

test.each([
  [69.99, 69],
  [0.57 * 100, 57],
])('displays %d percent as %d', (percent, expected) => {
  expect(floorPercent(percent)).toBe(expected);
});

test.each([
  [0, 80.6, 19.4, 0, 20],
  [4.2, 95.8, 0, 5, 0],
  [3.4, 70.4, 26.2, 4, 26],
  [3.6, 70.8, 25.6, 4, 26],
  [0.1, 80.2, 19.7, 0.1, 20],
  [19.7, 80.2, 0.1, 20, 0.1],
  [0, 100, 0, 0, 0],
])(
  'rounds %d below, %d in range and %d above to %d below and %d above',
  (belowRangePercent, inRangePercent, aboveRangePercent, expectedBelow, expectedAbove) => {
    expect(
      roundOutOfRangePercents({ belowRangePercent, inRangePercent, aboveRangePercent }),
    ).toEqual({
      belowRangePercent: expectedBelow,
      inRangePercent,
      aboveRangePercent: expectedAbove,
    });
  },
);
