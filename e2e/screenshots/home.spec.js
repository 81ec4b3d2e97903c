import {
  getButton,
  getText,
  refuseRequests,
  saveScreenshot,
  signIn,
  stallRequests,
} from '../support/actions';
import { buildEntry, createPatientAccount } from '../support/api';
import { expect, t, test, testLogins } from '../support/fixtures';

test('home without readings', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await expect(getText(page, t('home.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'home-empty');
});

test('home during the first download', async ({ page }) => {
  await stallRequests(page, '/sync');
  await signIn(page, (await createPatientAccount()).user.phone);
  await expect(getText(page, t('sync.firstDownload.running'))).toBeVisible();
  await saveScreenshot(page, 'home-downloading');
});

test('home after an interrupted download', async ({ page }) => {
  await refuseRequests(page, '/sync', { status: 503, code: 'server_error' });
  await signIn(page, (await createPatientAccount()).user.phone);
  await expect(getText(page, t('sync.firstDownload.interrupted'))).toBeVisible();
  await saveScreenshot(page, 'home-download-interrupted');
});

test('home with an old meter reading', async ({ page }) => {
  const entries = [
    buildEntry({ minutesAgo: 420, glucoseMmol: 6.2 }),
    buildEntry({ minutesAgo: 410, type: 'insulin', insulinKind: 'rapid', insulinUnits: 3.5 }),
    buildEntry({ minutesAgo: 400, type: 'carbs', carbsG: 42 }),
    buildEntry({ minutesAgo: 300, glucoseMmol: 11.4 }),
    buildEntry({ minutesAgo: 200, glucoseMmol: 7.8 }),
  ];
  await signIn(page, (await createPatientAccount({ entries })).user.phone);
  await expect(getText(page, t('home.staleReading'))).toBeVisible();
  await saveScreenshot(page, 'home-stale');
});

test('home with sensor data', async ({ page }) => {
  await signIn(page, testLogins.guardian);
  await expect(getText(page, t('home.inRangeToday'))).toBeVisible({ timeout: 90_000 });
  await saveScreenshot(page, 'home');

  await getButton(page, t('home.switchProfile', { name: 'Mia' })).click();
  await saveScreenshot(page, 'home-profile-switcher');
});
