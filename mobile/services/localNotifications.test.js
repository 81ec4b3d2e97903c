import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ROUTE = { name: 'AddEntry', params: { profileId: 'profile' } };
const RESPONSE = { notification: { request: { content: { data: { route: ROUTE } } } } };

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('creates a high-importance channel on Android', async () => {
  await localNotifications.configure({ channelName: 'Reminders' });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'reminders',
    expect.objectContaining({ name: 'Reminders', importance: 6 }),
  );
});

test('shows a notification that is due while the app is open', async () => {
  await localNotifications.configure({ channelName: 'Reminders' });

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  [{ time: '2026-01-05T08:15:00.000Z' }, { type: 'date', date: new Date('2026-01-05T08:15Z') }],
  [{ dailyTime: '07:05' }, { type: 'daily', hour: 7, minute: 5 }],
])('schedules %j on the channel', async (schedule, expectedTrigger) => {
  await localNotifications.scheduleNotification({ id: 'id', route: ROUTE, ...schedule });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'id',
    content: { data: { route: ROUTE }, sound: true },
    trigger: { ...expectedTrigger, channelId: 'reminders' },
  });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await localNotifications.getPermissionStatus()).toBe(expectedStatus);
});

test('a blocked Android channel counts as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await localNotifications.getPermissionStatus()).toBe('denied');
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  localNotifications.addTapListener(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener.mock.calls).toEqual([[ROUTE]]);
});

test('reports the tap that started the app once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  localNotifications.addTapListener(listener);
  localNotifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[ROUTE]]);
});
