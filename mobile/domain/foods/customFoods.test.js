import { convertCustomFood, mergeCustomFoods, normalizeCustomFood } from './customFoods';

const FIELDS = { name: 'Bun', basis: 'per100g', carbsG: 45 };

test.each([
  [{ carbsG: 100.5 }, 'carbsG must be 0-100'],
  [{ carbsG: -1 }, 'carbsG must be 0-100'],
  [{ carbsG: undefined }, 'carbsG must be 0-100'],
  [{ basis: 'perServing', servingGrams: 30 }, 'carbsG must be 0-30'],
  [{ name: '  ' }, 'name must have'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => normalizeCustomFood({ ...FIELDS, ...overrides })).toThrow(expectedMessage);
});

test('derives carbs per 100 g from a serving of known weight', () => {
  const food = convertCustomFood({ ...FIELDS, basis: 'perServing', servingGrams: 200 });

  expect(food.carbsPer100g).toBe(22.5);
});

test.each([
  ['keeps a newer local edit pending', '2026-01-05T07:00:00.000Z', true],
  ['takes the server version on a tie', '2026-01-05T08:00:00.000Z', undefined],
])('%s', (_, updatedAt, expectedIsPending) => {
  const localRecord = { id: 'bun', updatedAt: '2026-01-05T08:00:00.000Z', isPending: true };

  const records = mergeCustomFoods({ bun: localRecord }, [{ id: 'bun', updatedAt }]);

  expect(records.bun.isPending).toBe(expectedIsPending);
});
