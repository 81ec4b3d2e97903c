import {
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  openTab,
  signIn,
} from '../support/actions';
import { createPatientAccount, createPhoneNumber, createSession } from '../support/api';
import { expect, t, test } from '../support/fixtures';
import { getRow } from '../support/profileActions';
import {
  decideStaffApplication,
  openMeRow,
  openNotifications,
  openStaffVerification,
  submitStaffApplication,
} from '../support/staffActions';

async function submitReason(page, action, reason) {
  await getTextbox(page, t('staff.fields.reason')).fill(reason);
  await getButton(page.getByRole('dialog'), action).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function submitApplicationForm(page, fullName) {
  await getButton(page, t('staff.application.statuses.none.action')).click();
  await getRadio(page, t('common.staffKinds.nurse')).click();
  await getTextbox(page, t('staff.fields.fullName')).fill(fullName);
  await getTextbox(page, t('staff.fields.workplace')).fill('Sample Hospital');
  await getTextbox(page, t('staff.fields.licenceNumber')).fill('N-1');
  await getButton(page, t('staff.form.submit')).click();
}

test('a new user applies as staff without creating a profile', async ({ page }) => {
  await signIn(page, createPhoneNumber());
  await getRow(page, t('me.staffApplication')).click();

  await submitApplicationForm(page, 'Bo Wen');

  await expect(getText(page, t('staff.application.statuses.pending.title'))).toBeVisible();
});

test('an applicant whom an admin verifies gets the Staff tab', async ({ page, openDevice }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openMeRow(page, 'staffApplication');
  await submitApplicationForm(page, 'Ada Lin');
  await expect(getText(page, t('staff.application.statuses.pending.title'))).toBeVisible();

  const adminPage = await openDevice();
  await openStaffVerification(adminPage);
  await getButton(
    adminPage.getByRole('group', { name: 'Ada Lin' }),
    t('staff.approve.action'),
  ).click();
  await confirmDialog(adminPage, t('staff.approve.action'));
  await expect(getText(adminPage, t('staff.approve.done', { name: 'Ada Lin' }))).toBeVisible();

  await page.reload();
  await openTab(page, 'Staff');
  await expect(getButton(page, t('staff.shortcuts.Patients'))).toBeVisible();
});

test('a rejected applicant follows the notification to the reason', async ({
  page,
  openDevice,
}) => {
  const account = await createPatientAccount();
  await submitStaffApplication(account, 'Bo Chen');
  const adminPage = await openDevice();
  await openStaffVerification(adminPage);
  await getButton(
    adminPage.getByRole('group', { name: 'Bo Chen' }),
    t('staff.reject.action'),
  ).click();
  await submitReason(adminPage, t('staff.reject.action'), 'Licence not found');

  await signIn(page, account.user.phone);
  await openTab(page, 'Me');
  await openNotifications(page);
  await getRow(page, t('notifications.kinds.staffRejected.title')).click();

  await expect(getText(page, 'Licence not found')).toBeVisible();
});

test('revoked staff without a profile keep their tabs and see why', async ({
  page,
  openDevice,
}) => {
  const account = await createSession(createPhoneNumber());
  await decideStaffApplication(await submitStaffApplication(account, 'Cy Wu'), 'approve');
  const adminPage = await openDevice();
  await openStaffVerification(adminPage);
  await adminPage.getByRole('tab', { name: t('staff.verification.verified') }).click();
  await getButton(
    adminPage.getByRole('group', { name: 'Cy Wu' }),
    t('staff.revoke.action'),
  ).click();
  await submitReason(adminPage, t('staff.revoke.action'), 'Left the clinic');

  await signIn(page, account.user.phone);

  await expect(getText(page, 'Left the clinic')).toBeVisible();
  await expect(page.getByRole('tab', { name: t('common.tabs.Community') })).toBeVisible();
});
