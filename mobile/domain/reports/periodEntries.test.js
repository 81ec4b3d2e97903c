import { buildEntriesCsv } from './entriesCsv';
import { loadCsvChunks, loadPeriodSummary } from './periodEntries';
import { buildProfile } from '../../test/factories';
import { buildDailyReadings, buildEntryAt } from '../../test/readings';
import { createReadOnlyLog } from '../../test/readOnlyLog';

test('all data starts at the first entry that is not deleted', async () => {
  const log = createReadOnlyLog([
    buildEntryAt('2024-03-01', 8, { deleted: true }),
    buildEntryAt('2025-06-07', 8),
  ]);

  const { period } = await loadPeriodSummary(log, { lastDay: '2026-01-05' });

  expect(period).toEqual({ firstDay: '2025-06-07', lastDay: '2026-01-05' });
});

test('a period includes its first and last day and nothing outside', async () => {
  const log = createReadOnlyLog(buildDailyReadings('2026-01-01', 5, { 0: 6, 23: 6 }));

  const summary = await loadPeriodSummary(log, { firstDay: '2026-01-02', lastDay: '2026-01-04' });

  expect(summary.readingCount).toBe(6);
});

test('the chunks of a log with a long gap join into one CSV file', async () => {
  const entries = ['2025-01-01', '2025-06-01'].flatMap((day) =>
    buildDailyReadings(day, 20, { 8: 6 }),
  );
  const profile = buildProfile();
  const period = { firstDay: '2025-01-01', lastDay: '2025-12-31' };

  const chunks = await loadCsvChunks(createReadOnlyLog(entries), { period, profile });

  expect(chunks.join('')).toBe(buildEntriesCsv(entries, profile));
});
