import { assert, integer, property } from 'fast-check';

import { convertToDecimalString, convertToFen, formatFen } from './money';

test.each([
  ['0.07', 7],
  ['19.99', 1999],
  ['1.10', 110],
  ['999999.99', 99999999],
])('converts %s yuan to %i fen', (yuan, expectedFen) => {
  expect(convertToFen(yuan)).toBe(expectedFen);
});

test('every amount up to the largest order survives conversion to text and back', () => {
  assert(
    property(integer({ min: 0, max: 1e10 }), (fen) => {
      expect(convertToFen(convertToDecimalString(fen))).toBe(fen);
    }),
  );
});

test.each([
  [5, '¥0.05'],
  [8990, '¥89.90'],
  [10000, '¥100'],
  [2680000, '¥26,800'],
  [123456789, '¥1,234,567.89'],
])('formats %i fen as %s', (fen, expectedText) => {
  expect(formatFen(fen)).toBe(expectedText);
});
