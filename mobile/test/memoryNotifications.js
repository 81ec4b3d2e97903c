/** The localNotifications service in memory. */
export class MemoryNotifications {
  notificationsById = new Map();
  tapListener = null;

  /** `launchRoute` is the route of a notification whose tap started the app. */
  constructor({ permissionStatus = 'granted', launchRoute } = {}) {
    this.permissionStatus = permissionStatus;
    this.launchRoute = launchRoute;
  }

  listScheduled() {
    return [...this.notificationsById.values()];
  }

  async configure() {}

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = 'granted';
    return this.permissionStatus;
  }

  hasExactAlarmSetting() {
    return false;
  }

  async scheduleNotification(notification) {
    this.notificationsById.set(notification.id, notification);
  }

  async listScheduledIds() {
    return [...this.notificationsById.keys()];
  }

  async cancelNotification(id) {
    this.notificationsById.delete(id);
  }

  async cancelAllNotifications() {
    this.notificationsById.clear();
  }

  addTapListener(listener) {
    this.tapListener = listener;
    if (this.launchRoute) listener(this.launchRoute);
    return () => {
      this.tapListener = null;
    };
  }
}
