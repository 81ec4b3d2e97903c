import {
  allowRequests,
  getButton,
  getText,
  openTab,
  refuseRequests,
  signIn,
  signInWithSmsCode,
} from '../support/actions';
import { createPatientAccount } from '../support/api';
import { addEntry } from '../support/entryActions';
import { expect, test } from '../support/fixtures';

test('acceptance 3: offline entries are pending, then sync to a second device', async ({
  page,
  openDevice,
}) => {
  const { user } = await createPatientAccount();
  await signIn(page, user.phone);
  await openTab(page, 'Log');

  await page.context().setOffline(true);
  await addEntry(page, { value: '5,6' });
  await addEntry(page, { type: 'carbs', value: '14,5' });
  await addEntry(page, { type: 'insulin', value: '2.5', insulinKind: 'rapid' });
  await expect(getText(page, 'Pending')).toHaveCount(3);

  await page.context().setOffline(false);
  await expect(getText(page, 'Synced')).toHaveCount(3);

  const secondPage = await openDevice();
  await signIn(secondPage, user.phone);
  await openTab(secondPage, 'Log');
  for (const name of [/5\.6 mmol\/L/, /14\.5 g/, /2\.5 units/]) {
    await expect(secondPage.getByRole('button', { name })).toBeVisible();
  }
});

test('an entry logged with an expired session syncs after signing in again', async ({ page }) => {
  const { user } = await createPatientAccount();
  await signIn(page, user.phone);
  await openTab(page, 'Log');
  await page.evaluate(() => localStorage.setItem('tokens', '{"access":"x","refresh":"x"}'));
  await addEntry(page, { value: '6.1' });

  await page.getByRole('button', { name: 'Sign in again to sync' }).click();
  await signInWithSmsCode(page, user.phone);

  await expect(getText(page, 'Synced')).toBeVisible();
});

test('a refused entry syncs after a retry', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openTab(page, 'Log');
  await refuseRequests(page, '/sync', { status: 400, code: 'invalid_entry' });
  await addEntry(page, { value: '6.1' });
  await page.getByRole('button', { name: '1 entry couldn’t sync' }).click();

  await allowRequests(page, '/sync');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Synced')).toBeVisible();
});
