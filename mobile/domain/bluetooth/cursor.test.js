import { advanceCursor } from './cursor';

test.each([
  ['a complete transfer in any order', [3, 1, 2], { isComplete: true }, 3],
  ['an interrupted transfer that ends in a live reading', [1, 2, 90], {}, 2],
  ['an interrupted transfer of the newest records first', [9, 8, 7], {}, undefined],
  ['a malformed packet', [1, 3], { isComplete: true, malformedPacketCount: 1 }, undefined],
])('passes no missing record after %s', (_, positions, transfer, expectedPosition) => {
  const records = positions.map((position) => ({ position, clockMs: position }));

  expect(advanceCursor(undefined, { records, ...transfer })?.position).toBe(expectedPosition);
});
