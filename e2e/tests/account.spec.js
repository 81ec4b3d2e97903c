import { confirmDialog, getButton, getText, openTab, signIn } from '../support/actions';
import { callApi, createPatientAccount } from '../support/api';
import { expect, t, test } from '../support/fixtures';
import { openMeRow } from '../support/staffActions';

test('the privacy switches are stored on the server', async ({ page }) => {
  const account = await createPatientAccount();
  await signIn(page, account.user.phone);
  await openMeRow(page, 'privacy');

  await page.getByRole('switch', { name: t('account.privacy.shareLog') }).click();
  await page.getByRole('switch', { name: t('account.privacy.keepPhotos') }).click();
  await confirmDialog(page, t('account.privacy.deletePhotos.action'));

  await expect
    .poll(() => callApi('GET', `/profiles/${account.profile.id}`, { account }))
    .toMatchObject({ shareLogWithCareTeam: true, keepMealPhotos: false });
});

test('deleting the account signs out every phone', async ({ page, openDevice }) => {
  const { user } = await createPatientAccount();
  const secondPage = await openDevice();
  await signIn(page, user.phone);
  await signIn(secondPage, user.phone);
  await openTab(secondPage, 'Me');

  await openMeRow(page, 'deleteAccount');
  await getButton(page, t('account.deletion.action')).click();
  await confirmDialog(page, t('account.deletion.confirm.action'));
  await expect(getText(page, t('account.deletion.done'))).toBeVisible();
  await secondPage.reload();

  await expect(getButton(page, t('auth.signIn.sendCode'))).toBeVisible();
  await expect(getButton(secondPage, t('auth.signIn.sendCode'))).toBeVisible();
});
