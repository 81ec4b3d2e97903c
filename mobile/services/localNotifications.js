import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/**
 * @typedef {object} LocalNotification Has either `time` or `dailyTime`.
 * @property {string} id Scheduling an id again replaces its notification.
 * @property {string} title
 * @property {string} body
 * @property {{ name: string, params?: object }} route The screen that a tap opens.
 * @property {string} [time] An ISO instant. iOS rejects one that is not in the future.
 * @property {string} [dailyTime] HH:mm in this phone's time zone.
 * @property {boolean} [isTimeSensitive] Passes a Focus mode and the notification summary on iOS.
 */

function createTrigger({ time, dailyTime }) {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (time) return { type: DATE, date: new Date(time), channelId: CHANNEL_ID };
  const [hour, minute] = dailyTime.split(':').map(Number);
  return { type: DAILY, hour, minute, channelId: CHANNEL_ID };
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function convertPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 reports status denied before the first request.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const localNotifications = {
  /** Call before scheduling. `channelName` is shown in Android's notification settings. */
  async configure({ channelName }) {
    // Without a handler, a notification that is due while the app is open is dropped.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  },

  /** Resolves to granted, undetermined (the system can still ask) or denied. */
  getPermissionStatus: () => Notifications.getPermissionsAsync().then(convertPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),

  /** Android 12 and later can delay a notification unless the user allows exact alarms. */
  hasExactAlarmSetting: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
  openExactAlarmSetting: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

  /** @param {LocalNotification} notification */
  async scheduleNotification(notification) {
    const { id, title, body, route, isTimeSensitive } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { route },
        sound: true,
        interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      },
      trigger: createTrigger(notification),
    });
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Also removes the notifications that have been delivered. */
  async cancelAllNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Calls `listener(route)` for each tap, also one that started the app. Returns the unsubscriber. */
  addTapListener(listener) {
    function handleResponse(response) {
      const route = response?.notification.request.content.data?.route;
      if (!route) return;
      Notifications.clearLastNotificationResponse();
      listener(route);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
