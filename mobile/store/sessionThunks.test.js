import { deleteAccount, refreshSession, signOut } from './sessionThunks';
import { createDataLayer, runBackgroundSync } from '../sync/dataLayer';
import { createSignedInStore } from '../test/createSignedInStore';
import { buildEntry, TEST_USER } from '../test/factories';

beforeEach(() => jest.useFakeTimers());

test('sign-out removes cached images and exports', async () => {
  const { store, services } = await createSignedInStore();

  await store.dispatch(signOut());

  expect(services.images.clearCaches).toHaveBeenCalled();
});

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
