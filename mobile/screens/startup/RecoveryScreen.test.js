import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { SESSION_KEY } from '../../storage/keys';
import { createDataLayer } from '../../sync/dataLayer';
import { createTestServices } from '../../test/createTestServices';
import { TEST_USER } from '../../test/factories';
import { InMemoryServer } from '../../test/inMemoryServer';
import { renderApp } from '../../test/renderApp';

jest.mock('../account/AboutScreen', () => ({
  AboutScreen() {
    throw new TypeError('Cannot render AboutScreen');
  },
}));

const TRUNCATED_JSON = '{"user":';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

function renderAppWithUnreadableSession() {
  const services = createTestServices(new InMemoryServer({ user: TEST_USER, profiles: [] }));
  services.asyncStorage.values.set(SESSION_KEY, TRUNCATED_JSON);
  render(<App services={services} dataLayer={createDataLayer(services)} />);
  return services;
}

test('a render error shows the recovery screen', async () => {
  await renderApp({ screenName: 'About' });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.getByText('Everything you saved is still on this phone.')).toBeOnTheScreen();
});

test('trying again after a render error returns to the tabs, still signed in', async () => {
  await renderApp({ screenName: 'About' });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
});

test('unreadable storage at start-up is reported and not overwritten', async () => {
  const { asyncStorage } = renderAppWithUnreadableSession();

  await screen.findByText(/Some data on this phone can’t be read/);

  expect(asyncStorage.values.get(SESSION_KEY)).toBe(TRUNCATED_JSON);
});
