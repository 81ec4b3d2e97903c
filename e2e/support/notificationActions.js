import { getButton, getText, openTab, pickDateTime } from './actions';
import { t } from './fixtures';

export function setNotificationPermission(page, status) {
  return page.evaluate((value) => localStorage.setItem('notificationPermission', value), status);
}

export function listScheduledNotifications(page) {
  return page.evaluate(() => window.localNotifications.listScheduled());
}

export function tapNotification(page, notification) {
  return page.evaluate((value) => window.localNotifications.tapNotification(value), notification);
}

export async function openReminders(page) {
  await openTab(page, 'Me');
  await getText(page, t('me.reminders')).click();
}

export async function addDailyReminder(page, time) {
  await getButton(page, t('reminders.daily.add')).click();
  await pickDateTime(page, time);
}
