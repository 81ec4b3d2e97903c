import { createTestClient } from '../test/createTestClient';
import { buildEntry } from '../test/factories';

async function createClientWithEntry(overrides) {
  const client = createTestClient();
  const [entry] = await client.repository.addEntries([buildEntry(overrides)]);
  return { client, entry };
}

function corruptDay(client) {
  const key = [...client.asyncStorage.values.keys()].find((name) => name.includes(':day:'));
  client.asyncStorage.values.set(key, '[{"id":');
  return key;
}

test('a saved entry is pending', async () => {
  const { client } = await createClientWithEntry();

  expect(await client.listEntries()).toMatchObject([{ glucoseMmol: 5.6, syncState: 'pending' }]);
});

test('an entry moved to another day leaves its old day', async () => {
  const { client, entry } = await createClientWithEntry();

  await client.repository.updateEntry(entry, { time: '2026-01-02T08:00:00.000Z' });

  expect(await client.listEntries()).toMatchObject([{ time: '2026-01-02T08:00:00.000Z' }]);
});

test('editing a deleted entry is refused', async () => {
  const { client, entry } = await createClientWithEntry();
  await client.repository.deleteEntries([entry]);

  const update = client.repository.updateEntry(entry, { glucoseMmol: 7 });

  await expect(update).rejects.toMatchObject({ code: 'entry_deleted' });
});

test('moving a sensor reading is refused', async () => {
  const { client, entry } = await createClientWithEntry({ readingKind: 'sensor' });

  const update = client.repository.updateEntry(entry, { time: '2026-01-02T08:00:00.000Z' });

  await expect(update).rejects.toMatchObject({ code: 'sensor_time_fixed' });
});

test('an edit is newer than its previous version even if the clock has not advanced', async () => {
  const { repository } = createTestClient({ getTimeMs: () => 1000 });
  const [entry] = await repository.addEntries([buildEntry()]);

  const editedEntry = await repository.updateEntry(entry, { glucoseMmol: 7 });

  expect(editedEntry.updatedAt).toBe('1970-01-01T00:00:01.001Z');
});

test('concurrent saves to one day are all kept', async () => {
  const client = createTestClient();

  await Promise.all([1, 2, 3].map(() => client.repository.addEntries([buildEntry()])));

  expect(await client.listEntries()).toHaveLength(3);
});

test('a save to full storage is reported', async () => {
  const client = createTestClient();
  client.asyncStorage.remainingWriteCount = 0;

  const save = client.repository.addEntries([buildEntry()]);

  await expect(save).rejects.toMatchObject({ code: 'storage_write_failed' });
});

test('full storage leaves the saved entries readable', async () => {
  const { asyncStorage, listEntries, repository } = createTestClient();
  const [entry] = await repository.addEntries([buildEntry()]);
  asyncStorage.remainingWriteCount = 0;

  await repository.updateEntry(entry, { glucoseMmol: 9 }).catch(() => {});

  expect(await listEntries()).toMatchObject([{ glucoseMmol: 5.6 }]);
});

test('repeating a save that failed part-way adds no duplicate', async () => {
  const client = createTestClient();
  const entry = buildEntry();
  client.asyncStorage.remainingWriteCount = 1;
  await client.repository.addEntries([entry]).catch(() => {});
  client.asyncStorage.remainingWriteCount = Infinity;

  await client.repository.addEntries([entry]);

  expect(await client.listEntries()).toHaveLength(1);
});

test('an entry that was reported as unsaved does not appear later', async () => {
  const client = createTestClient();
  const { asyncStorage } = client;
  const writeQueue = asyncStorage.multiSet.bind(asyncStorage);
  jest
    .spyOn(asyncStorage, 'multiSet')
    .mockImplementationOnce(writeQueue)
    .mockRejectedValueOnce(new Error('database or disk is full'));

  await client.repository.addEntries([buildEntry()]).catch(() => {});

  expect(await client.listEntries()).toEqual([]);
});

test('an unreadable day is reported', async () => {
  const { client } = await createClientWithEntry();
  corruptDay(client);

  await expect(client.listEntries()).rejects.toMatchObject({ code: 'storage_unreadable' });
});

test('a save does not overwrite an unreadable day', async () => {
  const { client } = await createClientWithEntry();
  const key = corruptDay(client);

  await client.repository.addEntries([buildEntry()]).catch(() => {});

  expect(client.asyncStorage.values.get(key)).toBe('[{"id":');
});

test('the latest entry is found on an earlier local day after travelling west', async () => {
  const { repository } = createTestClient();
  await repository.addEntries([
    buildEntry({ time: '2026-01-05T01:00:00.000Z', utcOffsetMinutes: 480, glucoseMmol: 5 }),
    buildEntry({ time: '2026-01-05T06:00:00.000Z', utcOffsetMinutes: -480, glucoseMmol: 9 }),
  ]);

  expect(await repository.findLatestEntry(() => true)).toMatchObject({ glucoseMmol: 9 });
});

test('90 days of unsynced sensor readings fit the size limit of a key', async () => {
  const { repository } = createTestClient();
  const readings = Array.from({ length: 90 * 288 }, (_, index) =>
    buildEntry({ readingKind: 'sensor', time: new Date(1.7e12 + index * 300_000).toISOString() }),
  );

  await repository.addEntries(readings);

  expect((await repository.listQueuedEntries('pending')).length).toBe(25_920);
});

describe('with a queued entry on an unreadable day', () => {
  const NEXT_DAY = '2026-01-06';
  const time = `${NEXT_DAY}T08:00:00.000Z`;

  async function createDamagedClient() {
    const { client } = await createClientWithEntry();
    corruptDay(client);
    client.restartApp();
    return client;
  }

  test('the queue can be listed', async () => {
    const { repository } = await createDamagedClient();

    expect(await repository.listQueuedEntries('pending')).toHaveLength(1);
  });

  test.each(['meter', 'sensor'])('the next day takes a %s reading', async (readingKind) => {
    const { repository } = await createDamagedClient();

    await repository.addEntries([buildEntry({ time, readingKind })]);

    expect(await repository.listEntries(NEXT_DAY, NEXT_DAY)).toHaveLength(1);
  });

  test('sync reports it', async () => {
    const { syncLog } = await createDamagedClient();

    await expect(syncLog()).rejects.toMatchObject({ code: 'storage_unreadable' });
  });

  test('sync stores other days', async () => {
    const { repository, syncLog } = await createDamagedClient();
    await repository.addEntries([buildEntry({ time })]);

    await syncLog().catch(() => {});

    expect(await repository.listEntries(NEXT_DAY, NEXT_DAY)).toMatchObject([
      { syncState: 'synced' },
    ]);
  });

  test('sync does not advance the cursor', async () => {
    const { repository, syncLog } = await createDamagedClient();

    await syncLog().catch(() => {});

    expect(await repository.readSyncPosition()).toMatchObject({ cursor: 0 });
  });

  test('removing the synced data repairs the day', async () => {
    const client = await createDamagedClient();

    await client.repository.removeSyncedData();

    expect(await client.listEntries()).toHaveLength(1);
  });
});

describe('importEntries', () => {
  test('returns only the entries that were not stored', async () => {
    const { client, entry } = await createClientWithEntry();
    const newEntry = buildEntry();

    const addedEntries = await client.repository.importEntries([entry, newEntry, newEntry]);

    expect(addedEntries).toMatchObject([{ id: newEntry.id }]);
  });

  test.each(['meter', 'sensor'])('does not restore a deleted %s reading', async (readingKind) => {
    const { client, entry } = await createClientWithEntry({ readingKind });
    await client.repository.deleteEntries([entry]);

    await client.repository.importEntries([entry]);

    expect(await client.listEntries()).toEqual([]);
  });

  test('loses to a tombstone that has not been downloaded yet', async () => {
    const { client, entry } = await createClientWithEntry({ readingKind: 'sensor' });
    await client.repository.deleteEntries([entry]);
    await client.syncLog();
    const newClient = createTestClient({ server: client.server });

    await newClient.repository.importEntries([entry]);
    await newClient.syncLog();

    expect(await newClient.listEntries()).toEqual([]);
  });
});

test("a rejection does not replace the server's newer version", async () => {
  const { client, entry } = await createClientWithEntry();
  const results = [{ id: entry.id, status: 'rejected', code: 'read_only_access' }];
  const changes = [{ ...entry, glucoseMmol: 9, updatedAt: '2999-01-01T00:00:00.000Z' }];

  await client.repository.applySyncResponse({ cursor: 0, entries: [entry] }, { results, changes });

  expect(await client.listEntries()).toMatchObject([{ glucoseMmol: 9, syncState: 'synced' }]);
});
