import { createRemoteLogSource } from './remoteLogSource';
import { getEntryDay } from '../domain/time';
import { buildEntry } from '../test/factories';

const ENTRIES = ['03', '04', '05'].map((day) => buildEntry({ time: `2026-01-${day}T08:00:00Z` }));

async function fetchEntries(firstDay, lastDay) {
  return ENTRIES.filter((entry) => getEntryDay(entry) >= firstDay && getEntryDay(entry) <= lastDay);
}

test('only the days that no earlier request covers are fetched', async () => {
  const fetchSpy = jest.fn(fetchEntries);
  const logSource = createRemoteLogSource(fetchSpy);
  logSource.listEntries('2026-01-04', '2026-01-05');

  await logSource.listEntries('2026-01-01', '2026-01-05');

  expect(fetchSpy).toHaveBeenLastCalledWith('2026-01-01', '2026-01-03');
});

test('a range around a fetched day lists each entry once, in order', async () => {
  const logSource = createRemoteLogSource(fetchEntries);
  await logSource.listEntries('2026-01-04', '2026-01-04');

  expect(await logSource.listEntries('2026-01-01', '2026-01-06')).toEqual(ENTRIES);
});

test('a failed range is fetched again', async () => {
  const fetchSpy = jest.fn(fetchEntries).mockRejectedValueOnce(new Error('Network request failed'));
  const logSource = createRemoteLogSource(fetchSpy);
  await expect(logSource.listEntries('2026-01-03', '2026-01-05')).rejects.toThrow();

  expect(await logSource.listEntries('2026-01-03', '2026-01-05')).toEqual(ENTRIES);
});
