import fc from 'fast-check';
import Papa from 'papaparse';

import { buildEntriesCsv } from './entriesCsv';
import { buildEntry } from '../../test/factories';
import { parseExportFile } from '../import/parseExportFile';

const omitSyncFields = ({ updatedAt, deleted, ...fields }) => fields;
const roundTrip = (entry, unit = 'mmolL') =>
  parseExportFile(buildEntriesCsv([entry], { unit }), {}).entries;
const readRow = (entry, unit = 'mmolL') =>
  Papa.parse(buildEntriesCsv([entry], { unit }), { header: true }).data[0];

test('the file starts with a byte order mark', () => {
  expect(buildEntriesCsv([], { unit: 'mmolL' })).toMatch(/^\uFEFFLocal time,/);
});

test("a row has the patient's local time and the profile's unit", () => {
  const entry = buildEntry({ glucoseMmol: 5.5556, utcOffsetMinutes: 480 });

  expect(readRow(entry, 'mgdL')).toMatchObject({
    'Local time': '2026-01-05 16:00:00',
    'Glucose (mg/dL)': '100',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1\n2'])(
  'note %j is not a formula',
  (note) => {
    expect(readRow(buildEntry({ note })).Note).toBe(`'${note}`);
  },
);

test.each([
  {
    glucoseMmol: 33.3333,
    readingKind: 'sensor',
    deviceLimitExceeded: 'high',
    source: 'device',
    deviceId: '22222222-2222-4222-8222-222222222222',
  },
  {
    type: 'insulin',
    insulinUnits: 1.125,
    insulinKind: 'basal',
    time: '2026-01-05T08:00:01.234Z',
    utcOffsetMinutes: -210,
  },
  {
    type: 'carbs',
    carbsG: 0,
    mealTag: 'beforeMeal',
    source: 'photoAI',
    mealItems: [{ foodId: 'egg', name: '=鸡蛋, "煮"', grams: 50, carbsG: 0 }],
  },
  { type: 'exercise', exerciseMin: 45 },
  { type: 'ketones', ketonesMmol: 0 },
  { type: 'note', note: '=王小明 <b>& 😀\r\n"a";b' },
  { type: 'note', note: "'=1" },
])('%j survives a round trip', (fields) => {
  const entry = buildEntry(fields);

  expect(roundTrip(entry)).toMatchObject([omitSyncFields(entry)]);
});

test('any stored glucose survives a round trip through mg/dL', () => {
  const glucoseValues = fc.integer({ min: 11_000, max: 333_333 }).map((value) => value / 10_000);

  fc.assert(
    fc.property(glucoseValues, (glucoseMmol) => {
      expect(roundTrip(buildEntry({ glucoseMmol }), 'mgdL')).toMatchObject([{ glucoseMmol }]);
    }),
  );
});
