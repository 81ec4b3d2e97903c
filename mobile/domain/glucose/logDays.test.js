import { loadLogEnd, resolveLogDays } from './logDays';
import { createTestClient } from '../../test/createTestClient';
import { buildEntry } from '../../test/factories';

// 17:00 on 5 January for the viewer, and 04:00 on 6 January at +08:00.
const NOW = new Date('2026-01-05T20:00:00.000Z');
const PATIENT_ENTRY = { time: '2026-01-05T19:00:00.000Z', utcOffsetMinutes: 480 };

async function resolveDays(entryTimes) {
  const { repository } = createTestClient();
  await repository.addEntries(entryTimes.map((entryTime) => buildEntry(entryTime)));
  return resolveLogDays(await loadLogEnd(repository, '2026-01-05'), NOW);
}

test("an empty log ends on the viewer's day", async () => {
  expect(await resolveDays([])).toEqual({ today: '2026-01-05', lastDay: '2026-01-05' });
});

test("today is in the time zone of the patient's recent entry", async () => {
  expect((await resolveDays([PATIENT_ENTRY])).today).toBe('2026-01-06');
});

test('the time zone of an entry older than a day is ignored', async () => {
  const days = await resolveDays([{ time: '2026-01-04T19:00:00.000Z', utcOffsetMinutes: 480 }]);

  expect(days.today).toBe('2026-01-05');
});

test("the patient's day stays reachable after the viewer logs an entry", async () => {
  const viewerEntry = { time: '2026-01-05T19:30:00.000Z', utcOffsetMinutes: -180 };

  expect((await resolveDays([PATIENT_ENTRY, viewerEntry])).lastDay).toBe('2026-01-06');
});
