import {
  convertToEntryChanges,
  convertToFormValues,
  convertToNewEntries,
  createNewEntryValues,
} from './entryConversion';
import { buildEntry } from '../../test/factories';

const NOW = new Date('2026-01-05T15:00:00.000Z');
const MEAL = {
  carbsG: 42,
  mealItems: [{ name: 'Rice', grams: 150, carbsG: 42 }],
  source: 'photoAI',
};

function convertInput(input, types) {
  return convertToNewEntries(
    { ...createNewEntryValues({ unit: 'mmolL' }, NOW), ...input },
    types,
    NOW,
  );
}

function convertEdit(entry, input) {
  return convertToEntryChanges({ ...convertToFormValues(entry, 'mmolL'), ...input }, entry, NOW);
}

test('an empty section is not saved', () => {
  expect(convertInput({ carbs: '20' }, ['glucose', 'carbs'])).toMatchObject([{ type: 'carbs' }]);
});

test('a hidden section is not saved', () => {
  expect(convertInput({ glucose: '5.6', insulin: '4' }, ['glucose'])).toMatchObject([
    { type: 'glucose' },
  ]);
});

test('the note is saved once, on the first entry', () => {
  const entries = convertInput({ glucose: '5.6', carbs: '20', note: 'Party' }, [
    'glucose',
    'carbs',
  ]);

  expect(entries.map(({ note }) => note)).toEqual(['Party', undefined]);
});

test.each([
  ['low', 'mmolL', 1.1],
  ['high', 'mmolL', 33.3],
  ['low', 'mgdL', 1.1111],
  ['high', 'mgdL', 33.3333],
])(
  'the %s limit of a meter in %s replaces the typed number with %d',
  (deviceLimit, unit, glucoseMmol) => {
    expect(convertInput({ glucose: '5', deviceLimit, unit }, ['glucose'])).toMatchObject([
      { glucoseMmol, deviceLimitExceeded: deviceLimit },
    ]);
  },
);

test('a total typed over a photo estimate keeps the foods and becomes manual', () => {
  expect(convertInput({ meal: MEAL, carbs: '30' }, ['carbs'])).toMatchObject([
    { carbsG: 30, mealItems: MEAL.mealItems, source: 'manual' },
  ]);
});

test.each([0.025, 0.05, 0.5, 2.5])('%d units open for editing unchanged', (insulinUnits) => {
  const entry = buildEntry({ type: 'insulin', insulinUnits, insulinKind: 'rapid' });

  expect(Number(convertToFormValues(entry, 'mmolL').insulin)).toBe(insulinUnits);
});

test.each([
  { glucoseMmol: 5.5556, source: 'device', readingKind: 'sensor' },
  { glucoseMmol: 2.2222, deviceLimitExceeded: 'low' },
  { type: 'insulin', insulinUnits: 0.05, insulinKind: 'basal' },
  { type: 'carbs', ...MEAL },
  { type: 'note', note: 'Old' },
])('editing the note of %j changes nothing else', (fields) => {
  expect(convertEdit(buildEntry(fields), { note: 'New' })).toStrictEqual({ note: 'New' });
});

test('typing a number over LO removes the limit', () => {
  const entry = buildEntry({ glucoseMmol: 1.1, deviceLimitExceeded: 'low' });

  expect(convertEdit(entry, { deviceLimit: '', glucose: '2.1' })).toStrictEqual({
    glucoseMmol: 2.1,
    deviceLimitExceeded: undefined,
  });
});
