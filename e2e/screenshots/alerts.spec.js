import { getButton, getText, saveScreenshot, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { addEntry, fillEntry, getSaveButton } from '../support/entryActions';
import { expect, t, test } from '../support/fixtures';
import { setNotificationPermission } from '../support/notificationActions';

const ENTRY_BY_SCREENSHOT_NAME = {
  'alert-very-low': { value: '2.8' },
  'alert-high': { value: '16.2' },
  'alert-ketones-raised': { type: 'ketones', value: '0.8' },
  'alert-ketones-high': { type: 'ketones', value: '1.9' },
  'alert-ketones-very-high': { type: 'ketones', value: '3.4' },
};

test('alerts', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  for (const [name, entry] of Object.entries(ENTRY_BY_SCREENSHOT_NAME)) {
    await addEntry(page, entry);
    await saveScreenshot(page, name);
    await getButton(page, t('common.close')).click();
  }
});

test('low alert after a failed save', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  await signIn(page, (await createPatientAccount()).user.phone);
  await fillEntry(page, { value: '2.8' });
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await getSaveButton(page).click();
  await expect(getText(page, t('alerts.notSaved'))).toBeVisible();
  await saveScreenshot(page, 'alert-low-not-saved');
});

for (const permissionStatus of ['granted', 'denied']) {
  test(`low alert with notifications ${permissionStatus}`, async ({ page }) => {
    await setNotificationPermission(page, permissionStatus);
    await signIn(page, (await createPatientAccount()).user.phone);
    await addEntry(page, { value: '3.6' });
    await saveScreenshot(page, `alert-low-notifications-${permissionStatus}`);
  });
}
