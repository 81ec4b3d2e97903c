import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/time';
import { navigationRef } from '../../navigation/navigationRef';
import { pressButton, renderAddEntry, submitValue } from '../../test/entryActions';
import { buildProfile } from '../../test/factories';
import { MemoryNotifications } from '../../test/memoryNotifications';
import { renderApp } from '../../test/renderApp';

const PROFILES = [buildProfile(), buildProfile({ name: 'Leo' })];
const LEO_ROUTE = { name: 'AddEntry', params: { profileId: PROFILES[1].id } };

function waitForScheduled({ localNotifications }, expectedNotifications) {
  return waitFor(() =>
    expect(localNotifications.listScheduled()).toMatchObject(expectedNotifications),
  );
}

async function renderDailyReminder(services) {
  const app = await renderApp({ profiles: PROFILES, screenName: 'Reminders', services });
  app.services.dateTimePicker.openDialog.mockResolvedValue(new Date(2026, 0, 5, 7, 30));
  await pressButton('Add a time');
  await waitFor(() =>
    expect(app.services.localNotifications.listScheduled().at(-1)?.dailyTime).toBe('07:30'),
  );
  return app;
}

test('saving a low schedules a recheck that contains no value', async () => {
  const { profile, services } = await renderAddEntry();

  await submitValue('Glucose reading', '3.6');

  await waitForScheduled(services, [
    {
      title: 'Time to check again',
      body: 'Tap to log it for Mia.',
      time: expect.stringMatching(/^2026-01-05T15:15/),
      route: { name: 'AddEntry', params: { profileId: profile.id, type: 'glucose' } },
    },
  ]);
});

test('correcting a mistyped low cancels its recheck', async () => {
  const { services } = await renderAddEntry();
  await submitValue('Glucose reading', '2.8');
  await waitForScheduled(services, [{ title: 'Time to check again' }]);

  await pressButton(/^Wrong number/);
  await submitValue('Glucose reading', '12.8');

  await waitForScheduled(services, []);
});

test('removing a daily time leaves other notifications scheduled', async () => {
  const localNotifications = new MemoryNotifications();
  await localNotifications.scheduleNotification({ id: 'other' });
  const { services } = await renderDailyReminder({ localNotifications });

  await pressButton('Remove the 07:30 reminder');

  await waitForScheduled(services, [{ id: 'other' }]);
});

test('reminders are cancelled when their profile is gone', async () => {
  const { server, services } = await renderDailyReminder();

  server.profiles = PROFILES.slice(1);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  await waitForScheduled(services, []);
});

test('reminders are cancelled at sign-out', async () => {
  const { services } = await renderDailyReminder();
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Me' }, { pop: true }));

  await pressButton('Sign out');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitForScheduled(services, []);
});

test('reminders stay scheduled when the app closes', async () => {
  const { services } = await renderDailyReminder();

  await screen.unmountAsync();

  expect(services.localNotifications.listScheduled()).toHaveLength(1);
});

test('a tap opens a new form although one is open for another profile', async () => {
  const params = { profileId: PROFILES[0].id };
  const { services } = await renderApp({ profiles: PROFILES, screenName: 'AddEntry', params });

  await act(async () => services.localNotifications.tapListener(LEO_ROUTE));

  expect(navigationRef.getRootState().routes.slice(1)).toMatchObject([{ params }, LEO_ROUTE]);
});

test('a tap that starts the app opens the form for its profile', async () => {
  const localNotifications = new MemoryNotifications({ launchRoute: LEO_ROUTE });

  await renderApp({ profiles: PROFILES, services: { localNotifications } });

  expect(await screen.findByText(/^For Leo/)).toBeOnTheScreen();
});
