import { recordNativeCall } from './nativeCalls';

// Set this localStorage item to "denied" to preview a refused permission.
const PERMISSION_KEY = 'notificationPermission';

const notificationsById = new Map();
const tapListeners = new Set();

// Nothing fires in the preview. Tests and the browser's console list and tap notifications here.
window.localNotifications = {
  listScheduled: () => [...notificationsById.values()],
  tapNotification: ({ route }) => tapListeners.forEach((listener) => listener(route)),
};

const getPermissionStatus = async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';

export const localNotifications = {
  configure: async () => {},
  getPermissionStatus,
  requestPermission() {
    if (!localStorage.getItem(PERMISSION_KEY)) localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermissionStatus();
  },
  hasExactAlarmSetting: () => true,
  openExactAlarmSetting: async () => recordNativeCall('openExactAlarmSetting'),
  async scheduleNotification(notification) {
    notificationsById.set(notification.id, notification);
    recordNativeCall('scheduleNotification', notification);
  },
  listScheduledIds: async () => [...notificationsById.keys()],
  cancelNotification: async (id) => notificationsById.delete(id),
  cancelAllNotifications: async () => notificationsById.clear(),
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
