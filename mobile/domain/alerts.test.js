import { getAlertKind, listAlertEntries } from './alerts';
import { convertMgdlToMmol } from './glucose/units';
import { buildEntry } from '../test/factories';

const NOW = new Date('2026-01-05T08:00:00.000Z');

test.each([
  [53, 'veryLow'],
  [54, 'low'],
  [69, 'low'],
  [70, undefined],
  [180, undefined],
  [181, undefined],
  [250, undefined],
  [251, 'high'],
])('the alert for %d mg/dL is %s', (glucoseMgdl, expectedKind) => {
  expect(getAlertKind(buildEntry({ glucoseMmol: convertMgdlToMmol(glucoseMgdl) }))).toBe(
    expectedKind,
  );
});

test.each([
  [2.9, 'veryLow'],
  [3, 'low'],
  [3.8, 'low'],
  [3.9, undefined],
  [13.9, undefined],
  [14, 'high'],
])('the alert for %d mmol/L is %s', (glucoseMmol, expectedKind) => {
  expect(getAlertKind(buildEntry({ glucoseMmol }))).toBe(expectedKind);
});

test.each([
  [0.5, undefined],
  [0.6, 'ketonesRaised'],
  [1.5, 'ketonesRaised'],
  [1.6, 'ketonesHigh'],
  [2.9, 'ketonesHigh'],
  [3, 'ketonesVeryHigh'],
])('the alert for ketones of %d mmol/L is %s', (ketonesMmol, expectedKind) => {
  expect(getAlertKind(buildEntry({ type: 'ketones', ketonesMmol }))).toBe(expectedKind);
});

test.each([
  ['2026-01-05T06:59:59.000Z', 1],
  ['2026-01-05T06:59:00.000Z', 0],
])('at 08:00, a low from %s opens %d alerts', (time, expectedCount) => {
  expect(listAlertEntries([buildEntry({ glucoseMmol: 3, time })], NOW)).toHaveLength(expectedCount);
});

test('a low comes before ketones that are saved with it', () => {
  const ketones = buildEntry({ type: 'ketones', ketonesMmol: 3 });
  const low = buildEntry({ glucoseMmol: 3.5 });

  expect(listAlertEntries([ketones, low], NOW)).toEqual([low, ketones]);
});

test('a high that is saved with ketones does not ask for a ketone check', () => {
  const entries = [
    buildEntry({ glucoseMmol: 16 }),
    buildEntry({ type: 'ketones', ketonesMmol: 0.1 }),
  ];

  expect(listAlertEntries(entries, NOW)).toEqual([]);
});
