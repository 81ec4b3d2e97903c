import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../App';
import { createTestServices } from './createTestServices';
import { buildProfile, TEST_APP_CONFIG, TEST_USER } from './factories';
import { InMemoryServer } from './inMemoryServer';
import { navigationRef } from '../navigation/navigationRef';
import { PREFERENCES_KEY, SESSION_KEY } from '../storage/keys';
import { createDataLayer } from '../sync/dataLayer';

/** 12:00 on Monday 5 January in the tests' time zone, whose utcOffsetMinutes is -180. */
export const TEST_NOW = new Date('2026-01-05T15:00:00.000Z');

/**
 * Renders the whole app, signed in, with fake timers set to TEST_NOW. `entries` are already synced
 * to the first profile. `routes` maps API routes, such as 'GET /posts', to handlers. `screenName`
 * opens that screen with `params`.
 */
export async function renderApp({
  user = TEST_USER,
  profiles = [buildProfile()],
  entries = [],
  routes = {},
  services: serviceOverrides,
  screenName,
  params,
} = {}) {
  jest.useFakeTimers({ now: TEST_NOW });
  const server = new InMemoryServer({ user, profiles });
  for (const [route, handleRequest] of Object.entries(routes))
    server.setRoute(route, handleRequest);
  for (const entry of entries) server.storeEntry(profiles[0].id, entry);

  const services = createTestServices(server, serviceOverrides);
  const dataLayer = createDataLayer(services);
  await dataLayer.storage.writeValues([
    [PREFERENCES_KEY, { hasAcceptedDisclaimer: true }],
    [SESSION_KEY, { user, profiles, appConfig: TEST_APP_CONFIG }],
  ]);
  await dataLayer.syncEngine.runSync();

  render(<App services={services} dataLayer={dataLayer} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (screenName) await act(async () => navigationRef.navigate(screenName, params));

  const repository = dataLayer.logRepositories.getRepository(user.id, profiles[0]?.id);
  return { server, services, dataLayer, repository };
}
