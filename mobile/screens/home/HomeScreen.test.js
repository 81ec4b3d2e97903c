import { act, screen } from '@testing-library/react-native';

import { buildEntry, buildProfile, TEST_USER } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

test('a reading from before the last 30 days is still the latest, and is marked out of date', async () => {
  await renderApp({ entries: [buildEntry({ time: '2025-10-01T08:00:00.000Z' })] });

  expect(await screen.findByText('Out of date')).toBeVisible();
});

test('the last dose shows its age and who logged it', async () => {
  const authors = [TEST_USER, { id: 'another-user', displayName: 'Dad' }];
  const { repository } = await renderApp({ profiles: [buildProfile({ authors })] });
  const dose = { type: 'insulin', insulinKind: 'rapid', insulinUnits: 0.05 };

  await act(() =>
    repository.addEntries([buildEntry({ ...dose, time: '2026-01-05T13:40:00.000Z' })]),
  );

  expect(await screen.findByText('1 h 20 min ago · by Mum')).toBeVisible();
});

test('a viewer has no control that adds an entry', async () => {
  await renderApp({ profiles: [buildProfile({ accessRole: 'viewer' })] });

  await screen.findByText('No readings yet');

  expect(screen.queryAllByRole('button', { name: /^(Add|Glucose|Insulin|Photo)/ })).toEqual([]);
});

test('a partly downloaded log shows no latest reading', async () => {
  const { server, repository, dataLayer } = await renderApp();
  await screen.findByText('Add your first reading');
  server.setRoute('POST /sync', () => new Promise(() => {}));
  await dataLayer.storage.removeKeys([repository.syncPositionKey]);

  await act(() => repository.addEntries([buildEntry()]));

  await screen.findByText(/^Downloading this log/);
  expect(screen.queryByText(/Latest reading|Add your first reading/)).toBeNull();
});

test.each([
  ['patient', 1],
  ['staff', 0],
  ['admin', 0],
])('role %s has %i Shop entries', async (role, expectedCount) => {
  await renderApp({ user: { ...TEST_USER, role } });

  await screen.findByRole('button', { name: /Ask the care team/ });

  expect(screen.queryAllByRole('button', { name: /^Shop/ })).toHaveLength(expectedCount);
});
