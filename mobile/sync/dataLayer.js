import { ServerClock } from './serverClock';
import { SyncEngine } from './syncEngine';
import { ApiClient } from '../api/client';
import { DocumentRepository } from '../storage/documentRepository';
import { checkFormatVersion } from '../storage/formatVersion';
import { JsonStorage } from '../storage/jsonStorage';
import { LogRepositoryRegistry } from '../storage/logRepositoryRegistry';
import { TokenRepository } from '../storage/tokenRepository';

/** Wires storage, the API client and sync. The app and the background task share one instance. */
export function createDataLayer(services) {
  const storage = new JsonStorage(services.asyncStorage);
  const clock = new ServerClock(storage, () => Date.now());
  const tokenRepository = new TokenRepository(services.secureStorage);
  const apiClient = new ApiClient({ services, tokenRepository, clock });
  const logRepositories = new LogRepositoryRegistry({ storage, clock });
  return {
    apiClient,
    clock,
    documentRepository: new DocumentRepository(storage),
    logRepositories,
    storage,
    syncEngine: new SyncEngine({ apiClient, clock, logRepositories, storage }),
    tokenRepository,
  };
}

/** Must resolve before any other use of `dataLayer`. */
export async function openDataLayer({ storage, clock }) {
  await checkFormatVersion(storage);
  await clock.loadOffset();
}

export async function runBackgroundSync(dataLayer) {
  await openDataLayer(dataLayer);
  await dataLayer.syncEngine.runSync();
}
