import { createAppStore } from './createAppStore';
import { removeLocalProfile, updateProfile } from './profileThunks';
import { selectActiveProfile } from './sessionSlice';
import { updateSession } from './sessionThunks';
import { convertToMmol, formatGlucose } from '../domain/glucose/units';
import { createDataLayer } from '../sync/dataLayer';
import { createTestServices } from '../test/createTestServices';
import { buildEntry, buildProfile, TEST_USER } from '../test/factories';
import { InMemoryServer } from '../test/inMemoryServer';

const PROFILE = buildProfile({ unit: 'mgdL' });

beforeEach(() => jest.useFakeTimers());

function createServer() {
  const server = new InMemoryServer({ profiles: [PROFILE] });
  server.setRoute(`PATCH /profiles/${PROFILE.id}`, ({ body }) => ({ ...PROFILE, ...body }));
  return server;
}

async function createDevice(server) {
  const services = createTestServices(server);
  const dataLayer = createDataLayer(services);
  const store = createAppStore({ services, dataLayer });
  await store.dispatch(updateSession(() => ({ user: TEST_USER, profiles: [PROFILE] })));
  return {
    store,
    syncEngine: dataLayer.syncEngine,
    repository: dataLayer.logRepositories.getRepository(TEST_USER.id, PROFILE.id),
    listProfileKeys: () =>
      [...services.asyncStorage.values.keys()].filter((key) => key.includes(PROFILE.id)),
  };
}

test('every whole value from 20 to 600 mg/dL survives storage, sync and a unit switch', async () => {
  const server = createServer();
  const [firstDevice, secondDevice] = [await createDevice(server), await createDevice(server)];
  const valuesMgdl = Array.from({ length: 581 }, (_, index) => 20 + index);
  await firstDevice.repository.addEntries(
    valuesMgdl.map((value) =>
      buildEntry({
        glucoseMmol: convertToMmol(value, 'mgdL'),
        time: new Date(Date.UTC(2026, 0, 5, 0, value)).toISOString(),
      }),
    ),
  );

  await firstDevice.store.dispatch(updateProfile(PROFILE.id, { unit: 'mmolL' }));
  await firstDevice.syncEngine.runSync();
  await secondDevice.syncEngine.runSync();
  await secondDevice.store.dispatch(updateProfile(PROFILE.id, { unit: 'mgdL' }));

  const { unit } = selectActiveProfile(secondDevice.store.getState());
  const entries = await secondDevice.repository.listEntries('2026-01-05', '2026-01-05');
  const displayedTexts = entries.map((entry) => formatGlucose(entry.glucoseMmol, unit));
  expect(displayedTexts).toEqual(valuesMgdl.map(String));
});

test('removing a profile removes its unsynced entries', async () => {
  const { store, repository, listProfileKeys } = await createDevice(createServer());
  await repository.addEntries([buildEntry()]);

  await store.dispatch(removeLocalProfile(PROFILE.id));

  expect(listProfileKeys()).toEqual([]);
});

test('removing a profile removes a page that was still downloading', async () => {
  const server = createServer();
  server.storeEntry(PROFILE.id, buildEntry());
  const { store, syncEngine, listProfileKeys } = await createDevice(server);
  let removal;
  server.setRoute('POST /sync', async ({ body }) => {
    removal = store.dispatch(removeLocalProfile(PROFILE.id));
    await jest.advanceTimersByTimeAsync(1);
    return server.syncEntries(body);
  });

  await Promise.allSettled([syncEngine.runSync()]);
  await removal;

  expect(listProfileKeys()).toEqual([]);
});
