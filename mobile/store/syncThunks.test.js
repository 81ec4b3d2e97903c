import { signOut } from './sessionThunks';
import { selectSyncErrorCode } from './syncSlice';
import { syncAccount } from './syncThunks';
import { createSignedInStore } from '../test/createSignedInStore';
import { buildEntry, TEST_USER } from '../test/factories';

beforeEach(() => jest.useFakeTimers());

test.each(['GET /me', 'GET /profiles', 'GET /config'])(
  'the log is synced although %s fails',
  async (route) => {
    const { store, server, profile, getRepository } = await createSignedInStore();
    await getRepository(TEST_USER.id).addEntries([buildEntry()]);
    server.refuseRoute(route, 500, 'server_error');

    await store.dispatch(syncAccount()).catch(() => {});

    expect(server.listEntries(profile.id)).toHaveLength(2);
  },
);

test('a failed refresh rejects, so that it is retried', async () => {
  const { store, server } = await createSignedInStore();
  server.refuseRoute('GET /profiles', 500, 'server_error');

  await expect(store.dispatch(syncAccount())).rejects.toMatchObject({ code: 'server_error' });
});

test('a sync that sign-out cancels leaves no error for the next account', async () => {
  const { store, server } = await createSignedInStore();
  const requestArrival = server.suspendRoute('GET /me');
  const sync = store.dispatch(syncAccount()).catch(() => {});
  await requestArrival;

  await store.dispatch(signOut());
  await sync;

  expect(selectSyncErrorCode(store.getState())).toBeNull();
});
