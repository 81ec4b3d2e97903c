import fc from 'fast-check';

import { createTestClient } from '../test/createTestClient';
import { buildEntry, buildProfile } from '../test/factories';
import { InMemoryServer } from '../test/inMemoryServer';

const CLIENT_COUNT = 3;
const EXPECTED_FAILURE_PATTERN = /(Removing|Writing) \d+ keys|Response lost/;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['add', 'addSensorReading', 'edit', 'move', 'delete'],
    ...['sync', 'sync', 'sync', 'syncWithLostResponse', 'removeSyncedData'],
  ),
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  entryIndex: fc.nat(2),
  dayOfMonth: fc.integer({ min: 2, max: 6 }),
  // The app is killed after this many storage writes.
  writeCount: fc.oneof(fc.constant(Infinity), fc.nat(6)),
});
const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.integer({ min: -1e7, max: 1e7 }), {
    minLength: CLIENT_COUNT,
    maxLength: CLIENT_COUNT,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

/** Returns the entry versions whose save resolved. */
async function runAction(client, { action, entryIndex, dayOfMonth }, stepIndex) {
  const { repository, server, services } = client;
  const time = `2026-01-0${dayOfMonth}T08:00:00.000Z`;
  const id = `0${stepIndex % 3}-${stepIndex}`;
  const entry = (await client.listEntries())[entryIndex];
  if (action === 'add') return repository.addEntries([buildEntry({ id, time })]);
  if (action === 'addSensorReading') {
    return repository.addEntries([buildEntry({ id, time, readingKind: 'sensor' })]);
  }
  if (action === 'delete' && entry) return repository.deleteEntries([entry]);
  if (action === 'edit' && entry) return [await repository.updateEntry(entry, { note: id })];
  if (action === 'move' && entry?.readingKind === 'meter') {
    return [await repository.updateEntry(entry, { time })];
  }
  if (action === 'syncWithLostResponse') {
    services.fetch = (...args) =>
      server.fetch(...args).then(() => Promise.reject(Error('Response lost')));
  }
  if (action.startsWith('sync')) await client.syncLog();
  if (action === 'removeSyncedData') await repository.removeSyncedData();
  return [];
}

async function runStep(client, step, stepIndex) {
  client.asyncStorage.remainingWriteCount = step.writeCount;
  try {
    return await runAction(client, step, stepIndex);
  } catch (error) {
    if (!EXPECTED_FAILURE_PATTERN.test(error.message)) throw error;
    client.restartApp();
    return [];
  } finally {
    client.asyncStorage.remainingWriteCount = Infinity;
    client.services.fetch = client.server.fetch;
  }
}

/** Runs the steps, and then lets every client sync without faults. */
async function runScenario({ clockSkewsMs, steps }) {
  let timeMs = Date.parse('2026-01-10');
  const server = new InMemoryServer({ profiles: [buildProfile()], getTimeMs: () => timeMs });
  server.changePageSize = 3;
  const clients = clockSkewsMs.map((skewMs) =>
    createTestClient({ server, getTimeMs: () => timeMs + skewMs }),
  );
  const savedVersions = [];
  for (const [stepIndex, step] of steps.entries()) {
    // Every second step shares its instant with the previous one, to produce ties.
    timeMs += (stepIndex % 2) * 1000;
    savedVersions.push(...(await runStep(clients[step.clientIndex], step, stepIndex)));
  }
  for (const client of [...clients, ...clients]) await client.syncLog();
  return { clients, savedVersions, serverEntries: clients[0].listServerEntries() };
}

function checkProperty(checkOutcome) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    await checkOutcome(await runScenario(scenario));
  });
  return fc.assert(property, { seed: 20270109, numRuns: 400 });
}

const sortById = (entries) =>
  [...entries].sort((first, second) => first.id.localeCompare(second.id));

test('no saved entry, edit or delete is lost to an older version', () =>
  checkProperty(({ savedVersions, serverEntries }) => {
    const lostVersions = savedVersions.filter(
      (version) =>
        !serverEntries.some(
          ({ id, updatedAt }) => id === version.id && updatedAt >= version.updatedAt,
        ),
    );
    expect(lostVersions).toEqual([]);
  }));

test('every client ends with each undeleted entry of the server exactly once', () =>
  checkProperty(async ({ clients, serverEntries }) => {
    const expectedEntries = serverEntries
      .filter((entry) => !entry.deleted)
      .map((entry) => ({ ...entry, syncState: 'synced' }));
    for (const client of clients) {
      expect(sortById(await client.listEntries())).toEqual(sortById(expectedEntries));
    }
  }));
