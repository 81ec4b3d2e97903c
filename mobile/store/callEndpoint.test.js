import { callEndpoint } from './callEndpoint';
import { signOut } from './sessionThunks';
import { profilesApi } from '../api/profilesApi';
import { createSignedInStore } from '../test/createSignedInStore';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['listProfiles', 'GET /profiles'],
  ['createProfile', 'POST /profiles'],
])('%s rejects if its response arrives after sign-out', async (endpointName, route) => {
  const { store, server, profile } = await createSignedInStore();
  const requestArrival = server.suspendRoute(route);
  const outcomes = Promise.allSettled([
    store.dispatch(callEndpoint(profilesApi.endpoints[endpointName])),
  ]);
  const sendResponse = await requestArrival;

  await store.dispatch(signOut());
  sendResponse(profile);

  expect(await outcomes).toMatchObject([{ status: 'rejected' }]);
});
