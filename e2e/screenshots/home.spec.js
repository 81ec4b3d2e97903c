import { getButton, getText, openTab, saveScreenshot, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { fillEntry } from '../support/entryActions';
import { expect, t, test, testLogins } from '../support/fixtures';

test('home without readings', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await expect(getText(page, t('home.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'home-empty');

  await fillEntry(page, { value: '5.6' });
  await saveScreenshot(page, 'entry-glucose');
});

test('home with sensor data', async ({ page }) => {
  await signIn(page, testLogins.guardian);
  await openTab(page, 'Log');
  await expect(page.getByText(t('sync.summary.synced'))).toBeVisible({ timeout: 90_000 });
  await saveScreenshot(page, 'log-day');
  await openTab(page, 'Home');
  await saveScreenshot(page, 'home');

  await getButton(page, t('home.switchProfile', { name: 'Mia' })).click();
  await saveScreenshot(page, 'home-profile-switcher');
});
