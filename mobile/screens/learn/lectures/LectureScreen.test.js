import { act, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../domain/time';
import { navigationRef } from '../../../navigation/navigationRef';
import { pressButton } from '../../../test/entryActions';
import { buildLecture } from '../../../test/learningFactories';
import { MemoryNotifications } from '../../../test/memoryNotifications';
import { renderApp } from '../../../test/renderApp';

async function renderLecture(overrides, services) {
  const lecture = buildLecture(overrides);
  const app = await renderApp({
    routes: { [`GET /lectures/${lecture.id}`]: () => lecture },
    screenName: 'Lecture',
    params: { lectureId: lecture.id },
    services,
  });
  await screen.findByRole('heading', { name: lecture.title });
  return { ...app, lecture };
}

function waitForScheduled({ localNotifications }, expectedNotifications) {
  return waitFor(() =>
    expect(localNotifications.listScheduled()).toMatchObject(expectedNotifications),
  );
}

async function renderReminder() {
  const app = await renderLecture();
  await pressButton('Remind me');
  await waitForScheduled(app.services, [{ time: '2026-01-05T15:50:00.000Z' }]);
  return app;
}

test('the countdown turns into the live stream', async () => {
  const { lecture, services } = await renderLecture({ startAt: '2026-01-05T15:00:10Z' });
  await screen.findByText(/^Starts in \d+ s$/);

  await act(() => jest.advanceTimersByTimeAsync(11_000));

  expect(screen.UNSAFE_getByType(services.video.Player).props.url).toBe(lecture.streamUrl);
});

test('a failed stream loads again on retry', async () => {
  const { services } = await renderLecture({ status: 'live' });
  act(() => screen.UNSAFE_getByType(services.video.Player).props.onError());

  await pressButton('Try again');

  expect(screen.getByLabelText('Loading the video')).toBeOnTheScreen();
});

test('a reminder follows a rescheduled lecture after its screen is closed', async () => {
  const { lecture, services } = await renderReminder();
  await pressButton('Back');

  lecture.startAt = '2026-01-05T18:00:00Z';
  await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE_MS));

  await waitForScheduled(services, [
    { time: '2026-01-05T17:50:00.000Z', title: 'Your lecture starts at 15:00' },
  ]);
});

test('pressing a set reminder cancels it', async () => {
  const { services } = await renderReminder();

  await pressButton('Reminder set for 12:50');

  await waitForScheduled(services, []);
});

test('a new daily reminder leaves a lecture reminder scheduled', async () => {
  const { services } = await renderReminder();
  await act(async () => navigationRef.navigate('Reminders'));
  services.dateTimePicker.openDialog.mockResolvedValue(new Date(2026, 0, 5, 7, 30));

  await pressButton('Add a time');

  await waitForScheduled(services, [{ body: 'Sick days' }, { dailyTime: '07:30' }]);
});

test('a denied permission offers the settings', async () => {
  await renderLecture(
    {},
    { localNotifications: new MemoryNotifications({ permissionStatus: 'denied' }) },
  );

  await pressButton('Remind me');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
