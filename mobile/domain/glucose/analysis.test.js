import { loadAnalysis, loadPreviousStatistics } from './analysis';
import { createTestClient } from '../../test/createTestClient';
import { buildDailyReadings, TARGET_RANGE } from '../../test/readings';

const EVERY_HOUR = { ...Array(24).fill(6) };

async function analyzeJanuary(entries, dayCount) {
  const { repository } = createTestClient();
  await repository.addEntries(entries);
  return loadAnalysis(repository, { lastDay: '2026-01-31', dayCount, targetRange: TARGET_RANGE });
}

test('a period read in several batches has each of its days once', async () => {
  const { statistics } = await analyzeJanuary(buildDailyReadings('2025-10-01', 130, { 8: 6 }), 90);

  expect(statistics.readingCount).toBe(90);
});

test('the previous period is the same number of days just before', async () => {
  const { repository } = createTestClient();
  await repository.addEntries([
    ...buildDailyReadings('2026-01-10', 15, { 8: 12 }),
    ...buildDailyReadings('2026-01-25', 7, { 8: 6 }),
  ]);
  const query = { firstDay: '2026-01-25', dayCount: 7, targetRange: TARGET_RANGE };

  const statistics = await loadPreviousStatistics(repository, query);

  expect(statistics).toMatchObject({ readingCount: 7, meanMmol: 12 });
});

test.each([
  [14, '2026-01-02', 14],
  [14, '2026-01-01', 13],
  [7, '2026-01-18', 7],
  [90, '2025-12-01', 14],
])(
  'at %d days, 14 full days from %s count as %d for HbA1c',
  async (dayCount, firstDay, expected) => {
    const entries = buildDailyReadings(firstDay, 14, { 8: 6, 12: 7, 18: 8 });

    expect((await analyzeJanuary(entries, dayCount)).hba1c.qualifyingDayCount).toBe(expected);
  },
);

test.each([
  ['hourlyPercentiles', 'five full days', 5, EVERY_HOUR],
  ['readings', 'four full days', 4, EVERY_HOUR],
  ['readings', 'fingersticks', 14, { 8: 6, 12: 7, 18: 8 }],
])('the overlay has %s for %s', async (expected, _, dayCount, glucoseByHour) => {
  const { overlay } = await analyzeJanuary(
    buildDailyReadings('2026-01-18', dayCount, glucoseByHour),
    14,
  );

  expect(Object.keys(overlay)).toEqual([expected]);
});
