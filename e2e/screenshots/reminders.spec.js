import { getButton, saveScreenshot, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { addEntry } from '../support/entryActions';
import { t, test } from '../support/fixtures';
import {
  addDailyReminder,
  openReminders,
  setNotificationPermission,
} from '../support/notificationActions';

for (const permissionStatus of ['undetermined', 'denied']) {
  test(`reminders with notifications ${permissionStatus}`, async ({ page }) => {
    await setNotificationPermission(page, permissionStatus);
    await signIn(page, (await createPatientAccount()).user.phone);
    await openReminders(page);
    await saveScreenshot(page, `reminders-notifications-${permissionStatus}`);
  });
}

test('reminders in use', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  await signIn(page, (await createPatientAccount()).user.phone);
  await addEntry(page, { value: '3.6' });
  await getButton(page, t('common.close')).click();
  await openReminders(page);
  await page.getByRole('switch', { name: t('reminders.kinds.afterMeal') }).click();
  await addDailyReminder(page, '07:00');
  await addDailyReminder(page, '21:30');
  await saveScreenshot(page, 'reminders');
});
