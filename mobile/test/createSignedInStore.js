import { createTestServices } from './createTestServices';
import { buildEntry, buildProfile, TEST_USER } from './factories';
import { InMemoryServer } from './inMemoryServer';
import { SESSION_KEY } from '../storage/keys';
import { createAppStore } from '../store/createAppStore';
import { loadStoredState } from '../store/sessionThunks';
import { createDataLayer } from '../sync/dataLayer';

/** The store without React, with one profile whose log has one entry with the note "synced note". */
export async function createSignedInStore() {
  const profile = buildProfile();
  const server = new InMemoryServer({ profiles: [profile] });
  server.storeEntry(profile.id, buildEntry({ note: 'synced note' }));
  const services = createTestServices(server);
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
