import { summarizeMealContexts } from './mealContexts';
import { buildEntry } from '../../test/factories';

test('readings are summarised by meal tag', () => {
  const readings = [
    buildEntry({ mealTag: 'afterMeal', glucoseMmol: 11 }),
    buildEntry({ mealTag: 'fasting', glucoseMmol: 5 }),
    buildEntry({ mealTag: 'fasting', glucoseMmol: 8 }),
  ];

  expect(summarizeMealContexts(readings)).toEqual([
    { mealTag: 'fasting', readingCount: 2, meanMmol: 6.5, minMmol: 5, maxMmol: 8 },
    { mealTag: 'afterMeal', readingCount: 1, meanMmol: 11, minMmol: 11, maxMmol: 11 },
  ]);
});

test('an untagged sensor reading has no meal context', () => {
  expect(summarizeMealContexts([buildEntry({ readingKind: 'sensor' })])).toEqual([]);
});
