import { randomUUID } from 'node:crypto';

import { MemoryNotifications } from './memoryNotifications';
import { MemoryStorage } from './memoryStorage';

const addNoListener = () => () => {};

function createSecureStorage() {
  const values = new Map([['tokens', JSON.stringify({ access: 'access', refresh: 'refresh' })]]);
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** The services that every screen needs, signed in to `server`. A test adds its own in `overrides`. */
export function createTestServices(server, overrides) {
  return {
    apiBaseUrl: 'http://localhost',
    appState: { addForegroundListener: addNoListener },
    asyncStorage: new MemoryStorage(),
    backgroundSync: { registerTask: jest.fn() },
    createUuid: () => randomUUID(),
    dateTimePicker: { openDialog: jest.fn() },
    fetch: server.fetch,
    haptics: { notifySuccess: jest.fn() },
    images: { clearCaches: jest.fn() },
    linking: {
      dialNumber: jest.fn().mockResolvedValue(),
      openAppSettings: jest.fn(),
      openWebPage: jest.fn().mockResolvedValue(),
    },
    localization: { getLanguageTag: () => 'en-GB' },
    localNotifications: new MemoryNotifications(),
    network: { addConnectivityListener: addNoListener },
    secureStorage: createSecureStorage(),
    video: { Player: jest.fn(() => null) },
    ...overrides,
  };
}
