import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDocumentKey } from '../../storage/keys';
import { REMINDERS_DOCUMENT } from '../../store/reminderSettings';
import { buildEntry, buildProfile, TEST_USER } from '../../test/factories';
import { MemoryStorage } from '../../test/memoryStorage';
import { renderApp } from '../../test/renderApp';

const CAREGIVER = { id: 'grant', displayName: 'Dad', profileName: 'Mia' };

/** Opens the screen on a phone with a synced entry, an unsynced entry and a daily reminder. */
async function renderDeleteAccount() {
  const profile = buildProfile();
  const asyncStorage = new MemoryStorage();
  asyncStorage.values.set(
    getDocumentKey(TEST_USER.id, REMINDERS_DOCUMENT),
    JSON.stringify({ [profile.id]: { dailyTimes: ['07:00'] } }),
  );
  const app = await renderApp({
    profiles: [profile],
    entries: [buildEntry()],
    routes: { 'GET /me/caregivers': () => [CAREGIVER], 'DELETE /me': () => undefined },
    services: { asyncStorage, images: { clearCaches: jest.fn() } },
    screenName: 'DeleteAccount',
  });
  app.server.refuseRoute('POST /sync', 503, 'server_error');
  await act(() => app.repository.addEntries([buildEntry()]));
  await waitFor(() => expect(app.services.localNotifications.listScheduled()).toHaveLength(1));
  await screen.findByText('Who loses access');
  return app;
}

async function confirmDeletion() {
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));
}

test('names the caregivers who lose access', async () => {
  await renderDeleteAccount();

  expect(screen.getByText('Dad')).toBeVisible();
});

test('the phone holds nothing of a deleted account', async () => {
  const { services } = await renderDeleteAccount();

  await confirmDeletion();
  await screen.findByText('Your account was deleted');

  expect((await services.asyncStorage.getAllKeys()).sort()).toEqual([
    'clockOffsetMs',
    'formatVersion',
    'preferences',
  ]);
  expect(await services.secureStorage.getItem('tokens')).toBeNull();
  expect(services.localNotifications.listScheduled()).toEqual([]);
  expect(services.images.clearCaches).toHaveBeenCalled();
});

test('a failed request keeps the unsynced entries', async () => {
  const { repository, server } = await renderDeleteAccount();
  server.isReachable = false;

  await confirmDeletion();
  await screen.findByRole('alert');

  expect(await repository.listQueuedEntries('pending')).toHaveLength(1);
});
