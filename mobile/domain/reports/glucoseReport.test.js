import { loadGlucoseReport } from './glucoseReport';
import { buildDailyReadings, TARGET_RANGE } from '../../test/readings';
import { createReadOnlyLog } from '../../test/readOnlyLog';
import { getPeriod, loadAnalysis } from '../glucose/analysis';

const LAST_DAY = '2026-01-14';

function loadReport(entries, dayCount) {
  const period = getPeriod(LAST_DAY, dayCount);
  return loadGlucoseReport(createReadOnlyLog(entries), { period, profile: TARGET_RANGE });
}

test.each([7, 14, 30, 90])('a %d-day report has the figures of Analysis', async (dayCount) => {
  const entries = buildDailyReadings('2025-12-01', 43, { 3: 3.4, 8: 6, 13: 12.5 });

  const { analysis } = await loadReport(entries, dayCount);

  const query = { lastDay: LAST_DAY, dayCount, targetRange: TARGET_RANGE };
  expect(analysis).toEqual(await loadAnalysis(createReadOnlyLog(entries), query));
});

test.each([
  ['meter', 24, 14, 'meterOnly'],
  ['sensor', 24, 13, 'littleSensorData'],
  ['sensor', 16, 14, 'littleSensorData'],
  ['sensor', 17, 14, null],
])(
  'a %s for %d hours on %d days gives the caution %s',
  async (readingKind, hourCount, dayCount, expected) => {
    const readings = buildDailyReadings('2026-01-01', 14, Array(hourCount).fill(6)).map(
      (reading) => ({ ...reading, readingKind }),
    );

    expect((await loadReport(readings, dayCount)).caution).toBe(expected);
  },
);

test('a long report details only its latest 90 days', async () => {
  const { detailDays } = await loadReport(buildDailyReadings('2025-10-01', 106, { 8: 6 }), 365);

  expect([detailDays.length, detailDays.at(-1).day]).toEqual([90, LAST_DAY]);
});
