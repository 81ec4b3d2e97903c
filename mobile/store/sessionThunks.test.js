import { createAppStore } from './createAppStore';
import { deleteAccount, loadStoredState, refreshSession, signOut } from './sessionThunks';
import { SESSION_KEY } from '../storage/keys';
import { createDataLayer, runBackgroundSync } from '../sync/dataLayer';
import { createTestServices } from '../test/createTestServices';
import { buildEntry, buildProfile, TEST_USER } from '../test/factories';
import { InMemoryServer } from '../test/inMemoryServer';

beforeEach(() => jest.useFakeTimers());

async function createSignedInStore() {
  const profile = buildProfile();
  const server = new InMemoryServer({ profiles: [profile] });
  server.storeEntry(profile.id, buildEntry({ note: 'synced note' }));
  const services = createTestServices(server, { images: { clearCaches: jest.fn() } });
  const dataLayer = createDataLayer(services);
  await dataLayer.storage.writeValue(SESSION_KEY, { user: TEST_USER, profiles: [profile] });
  await dataLayer.syncEngine.runSync();
  const store = createAppStore({ services, dataLayer });
  await store.dispatch(loadStoredState());
  return {
    store,
    server,
    services,
    profile,
    getRepository: (userId) => dataLayer.logRepositories.getRepository(userId, profile.id),
    getStoredText: () => [...services.asyncStorage.values.values()].join(),
  };
}

test('sign-out removes synced entries from the phone', async () => {
  const { store, getStoredText } = await createSignedInStore();

  await store.dispatch(signOut());

  expect(getStoredText()).not.toContain('synced note');
});

test('sign-out revokes the refresh token', async () => {
  const { store, server } = await createSignedInStore();

  await store.dispatch(signOut());

  expect(server.listRequests('POST /auth/sign-out')).toMatchObject([
    { body: { refresh: 'refresh' } },
  ]);
});

test('sign-out keeps unsynced entries for that account alone', async () => {
  const { store, getRepository } = await createSignedInStore();
  await getRepository(TEST_USER.id).addEntries([buildEntry()]);

  await store.dispatch(signOut());

  expect(await getRepository(TEST_USER.id).listQueuedEntries('pending')).toHaveLength(1);
  expect(await getRepository('other-user').listQueuedEntries('pending')).toHaveLength(0);
});

test('a profile that the account lost is removed from the phone', async () => {
  const { store, server, getStoredText } = await createSignedInStore();
  server.profiles = [];

  await store.dispatch(refreshSession());

  expect(getStoredText()).not.toMatch(/synced note|Mia/);
});

test('the background task uploads pending entries without the store', async () => {
  const { server, services, profile, getRepository } = await createSignedInStore();
  await getRepository(TEST_USER.id).addEntries([buildEntry()]);

  await runBackgroundSync(createDataLayer(services));

  expect(server.listEntries(profile.id)).toHaveLength(2);
});

test.each([
  ['a refresh', 'GET /me', refreshSession],
  ['a repeated deletion', 'DELETE /me', deleteAccount],
])('%s erases an account that the server has deleted', async (name, route, createThunk) => {
  const { store, server, getRepository, getStoredText } = await createSignedInStore();
  await getRepository(TEST_USER.id).addEntries([buildEntry({ note: 'pending note' })]);
  server.refuseRoute(route, 401, 'user_inactive');
  server.refuseRoute('POST /auth/refresh', 401, 'account_deleted');

  await store.dispatch(createThunk());

  expect(getStoredText()).not.toMatch(/note|Mia|Mum/);
});

test('an expired session erases nothing', async () => {
  const { store, server, getStoredText } = await createSignedInStore();
  server.refuseRoute('GET /me', 401, 'token_not_valid');
  server.refuseRoute('POST /auth/refresh', 401, 'token_not_valid');

  await expect(store.dispatch(refreshSession())).rejects.toMatchObject({ code: 'session_expired' });

  expect(getStoredText()).toContain('synced note');
});
