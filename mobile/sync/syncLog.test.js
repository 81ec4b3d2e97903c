import { createTestClient } from '../test/createTestClient';
import { buildEntry } from '../test/factories';
import { createRefusal } from '../test/inMemoryServer';

async function createClientWithPendingEntry() {
  const client = createTestClient();
  const [entry] = await client.repository.addEntries([buildEntry()]);
  return { client, entry, server: client.server };
}

function refuseUploads(server, status, code) {
  server.setRoute('POST /auth/refresh', () => ({ access: 'renewed', refresh: 'rotated' }));
  server.setRoute('POST /sync', ({ body }) => {
    if (body.entries.length > 0) throw createRefusal(status, code);
    return server.syncEntries(body);
  });
}

test('an uploaded entry becomes synced', async () => {
  const { client } = await createClientWithPendingEntry();

  await client.syncLog();

  expect(await client.listEntries()).toMatchObject([{ syncState: 'synced' }]);
});

test.each([401, 408, 429, 500, 503])('status %d leaves an entry pending', async (status) => {
  const { client, server } = await createClientWithPendingEntry();
  refuseUploads(server, status, 'any_code');

  await client.syncLog().catch(() => {});

  expect(await client.listEntries()).toMatchObject([{ syncState: 'pending' }]);
});

test('a refused request marks its entries failed, with the reason', async () => {
  const { client, server } = await createClientWithPendingEntry();
  refuseUploads(server, 400, 'validation_error');

  await client.syncLog();

  expect(await client.listEntries()).toMatchObject([
    { syncState: 'failed', syncErrorCode: 'validation_error' },
  ]);
});

test('a rejected entry is marked failed, with the reason', async () => {
  const { client, entry, server } = await createClientWithPendingEntry();
  server.storeEntry = () => ({ id: entry.id, status: 'rejected', code: 'future_time' });

  await client.syncLog();

  expect(await client.listEntries()).toMatchObject([
    { syncState: 'failed', syncErrorCode: 'future_time' },
  ]);
});

test('discarding a refused edit brings back the version on the server', async () => {
  const { client, entry, server } = await createClientWithPendingEntry();
  await client.syncLog();
  refuseUploads(server, 400, 'validation_error');
  await client.repository.updateEntry(entry, { glucoseMmol: 9 });
  await client.syncLog();

  await client.repository.discardFailedEntry(entry);
  await client.syncLog();

  expect(await client.listEntries()).toMatchObject([{ glucoseMmol: 5.6, syncState: 'synced' }]);
});

test('an entry edited during its upload stays pending', async () => {
  const { client, entry, server } = await createClientWithPendingEntry();
  server.setRoute('POST /sync', async ({ body }) => {
    await client.repository.updateEntry(entry, { glucoseMmol: 7 });
    return server.syncEntries(body);
  });

  await client.syncLog();

  expect(await client.listEntries()).toMatchObject([{ glucoseMmol: 7, syncState: 'pending' }]);
});

test('the later edit wins although the earlier phone has a fast clock', async () => {
  const { client, entry, server } = await createClientWithPendingEntry();
  const fastClient = createTestClient({ server, getTimeMs: () => Date.now() + 3_600_000 });
  await client.syncLog();
  await fastClient.syncLog();
  await fastClient.repository.updateEntry(entry, { glucoseMmol: 7 });
  server.getTimeMs = () => Date.now() + 60_000;
  await client.syncLog();
  await client.repository.updateEntry(entry, { glucoseMmol: 8 });

  await client.syncLog();
  await fastClient.syncLog();

  expect(await fastClient.listEntries()).toMatchObject([{ glucoseMmol: 8 }]);
});

test('a long queue is uploaded in batches', async () => {
  const client = createTestClient();
  await client.repository.addEntries(Array.from({ length: 1200 }, () => buildEntry()));

  await client.syncLog();

  const requests = client.server.listRequests('POST /sync');
  expect(requests.map(({ body }) => body.entries.length)).toEqual([1000, 200]);
});

test('revoked access removes synced entries and keeps unsynced ones', async () => {
  const { client, server } = await createClientWithPendingEntry();
  await client.syncLog();
  await client.repository.addEntries([buildEntry({ glucoseMmol: 9 })]);
  server.profiles = [];

  await client.syncLog();

  expect(await client.listEntries()).toMatchObject([{ glucoseMmol: 9 }]);
});

test('an interrupted upload keeps only its oldest, unsent entry pending', async () => {
  const { apiClient, repository, syncLog } = createTestClient();
  const oldEntries = Array.from({ length: 1000 }, () => buildEntry({ readingKind: 'sensor' }));
  await repository.importEntries([...oldEntries, buildEntry({ time: '2026-01-06T08:00:00.000Z' })]);
  const sendRequest = apiClient.sendRequest.bind(apiClient);
  apiClient.sendRequest = jest
    .fn()
    .mockImplementationOnce(sendRequest)
    .mockRejectedValue({ status: 0 });

  await syncLog().catch(() => {});

  expect(await repository.listQueuedEntries('pending')).toMatchObject([{ readingKind: 'sensor' }]);
});

test('an entry saved during a long download is uploaded with the next page', async () => {
  const { repository, server, syncLog } = createTestClient();
  server.changePageSize = 1;
  for (let index = 0; index < 3; index += 1) server.storeEntry(server.profiles[0].id, buildEntry());
  const savedEntry = buildEntry();
  server.setRoute('POST /sync', async ({ body }) => {
    if (body.cursor === 0) await repository.addEntries([savedEntry]);
    return server.syncEntries(body);
  });

  await syncLog();

  expect(server.listRequests('POST /sync')[1].body.entries).toMatchObject([{ id: savedEntry.id }]);
});

test('a download that full storage interrupted is repeated', async () => {
  const { asyncStorage, listEntries, server, syncLog } = createTestClient();
  server.storeEntry(server.profiles[0].id, buildEntry());
  asyncStorage.remainingWriteCount = 1;
  await syncLog().catch(() => {});
  asyncStorage.remainingWriteCount = Infinity;

  await syncLog();

  expect(await listEntries()).toHaveLength(1);
});
