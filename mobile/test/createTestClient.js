import { createTestServices } from './createTestServices';
import { buildProfile, TEST_USER } from './factories';
import { InMemoryServer } from './inMemoryServer';
import { ApiClient } from '../api/client';
import { JsonStorage } from '../storage/jsonStorage';
import { LogRepository } from '../storage/logRepository';
import { TokenRepository } from '../storage/tokenRepository';
import { ServerClock } from '../sync/serverClock';
import { syncLog } from '../sync/syncLog';

/** One phone's storage and sync of the server's first profile, without React or Redux. */
export function createTestClient({
  server = new InMemoryServer({ profiles: [buildProfile()] }),
  getTimeMs = () => Date.now(),
} = {}) {
  const services = createTestServices(server);
  const storage = new JsonStorage(services.asyncStorage);
  const clock = new ServerClock(storage, getTimeMs);
  const tokenRepository = new TokenRepository(services.secureStorage);
  const apiClient = new ApiClient({ services, tokenRepository, clock });
  const profileId = server.profiles[0].id;
  const client = {
    server,
    services,
    apiClient,
    asyncStorage: services.asyncStorage,
    restartApp() {
      const userId = TEST_USER.id;
      client.repository = new LogRepository({ storage, clock, userId, profileId, onChange() {} });
    },
    syncLog: () => syncLog({ apiClient, clock, repository: client.repository, profileId }),
    listEntries: () => client.repository.listEntries('2026-01-01', '2026-01-10'),
    listServerEntries: () => server.listEntries(profileId),
  };
  client.restartApp();
  return client;
}
