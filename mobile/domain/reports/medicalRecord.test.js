import { loadMedicalRecord } from './medicalRecord';
import { buildEntryAt, TARGET_RANGE } from '../../test/readings';
import { createReadOnlyLog } from '../../test/readOnlyLog';

function loadRecord(entries) {
  const period = { firstDay: '2025-12-15', lastDay: '2026-01-31' };
  return loadMedicalRecord(createReadOnlyLog(entries), { period, profile: TARGET_RANGE });
}

const buildDose = (day, insulinKind, insulinUnits) =>
  buildEntryAt(day, 8, { type: 'insulin', insulinKind, insulinUnits });

test("a reading belongs to the month on the patient's clock", async () => {
  const { months } = await loadRecord([
    buildEntryAt('2025-12-31', 8, { glucoseMmol: 5, utcOffsetMinutes: 480 }),
    buildEntryAt('2025-12-31', 20, { glucoseMmol: 9, utcOffsetMinutes: 480 }),
  ]);

  expect(months.map(({ statistics }) => statistics.meanMmol)).toEqual([5, 9]);
});

test('insulin is totalled by kind and averaged over the logged days', async () => {
  const { overall } = await loadRecord([
    buildDose('2025-12-20', 'rapid', 0.1),
    buildDose('2026-01-02', 'rapid', 0.2),
    buildDose('2026-01-02', 'basal', 9.7),
  ]);

  expect(overall).toMatchObject({
    totals: { rapidUnits: 0.3, basalUnits: 9.7 },
    dailyInsulin: { average: 5, dayCount: 2 },
  });
});

describe('a low across the end of a month', () => {
  const readings = [
    buildEntryAt('2025-12-31', 23.9, { glucoseMmol: 3.5 }),
    buildEntryAt('2026-01-01', 0.1, { glucoseMmol: 2.8 }),
    buildEntryAt('2026-01-01', 0.3, { glucoseMmol: 3.6 }),
  ];

  test('counts once, in the month of its start', async () => {
    expect((await loadRecord(readings)).months.map(({ lowCount }) => lowCount)).toEqual([1, 0]);
  });

  test('has the band of its lowest reading', async () => {
    expect((await loadRecord(readings)).lows).toMatchObject([{ band: 'veryLow' }]);
  });
});
