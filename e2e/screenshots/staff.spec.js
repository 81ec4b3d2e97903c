import { getButton, getText, saveScreenshot, signIn, stubRequests } from '../support/actions';
import { callApi, createPatientAccount, createPhoneNumber, createSession } from '../support/api';
import { expect, t, test, testLogins } from '../support/fixtures';
import { getRow } from '../support/profileActions';
import {
  createAdminAccount,
  decideStaffApplication,
  openMeRow,
  submitStaffApplication,
} from '../support/staffActions';

async function saveLoadedScreenshot(page, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await saveScreenshot(page, name);
}

async function saveStatusScreenshot(page, status) {
  await getText(page, t(`staff.application.statuses.${status}.title`)).waitFor();
  await saveScreenshot(page, `staff-application-${status}`);
}

test('application form', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openMeRow(page, 'staffApplication');
  await saveStatusScreenshot(page, 'none');
  await getButton(page, t('staff.application.statuses.none.action')).click();
  await saveScreenshot(page, 'staff-form');
  await getButton(page, t('staff.form.submit')).click();
  await saveScreenshot(page, 'staff-form-errors');
});

test('pending and rejected application', async ({ page }) => {
  const account = await createPatientAccount();
  const application = await submitStaffApplication(account);
  await signIn(page, account.user.phone);
  await openMeRow(page, 'staffApplication');
  await saveStatusScreenshot(page, 'pending');
  await getButton(page, t('common.back')).click();
  await decideStaffApplication(application, 'reject', 'This licence is not in the register.');
  await openMeRow(page, 'staffApplication');
  await saveStatusScreenshot(page, 'rejected');
});

test('verified and revoked staff', async ({ page }) => {
  const account = await createSession(createPhoneNumber());
  await decideStaffApplication(await submitStaffApplication(account), 'approve');
  await signIn(page, account.user.phone);
  await saveLoadedScreenshot(page, 'staff-home');
  await callApi('POST', `/admin/staff/${account.user.id}/revoke`, {
    account: await createAdminAccount(),
    body: { reason: 'The licence expired in December.' },
  });
  await page.reload();
  await saveStatusScreenshot(page, 'revoked');
});

test('admin', async ({ page }) => {
  await signIn(page, testLogins.admin);
  await saveLoadedScreenshot(page, 'staff-admin-home');
  await getRow(page, t('staff.admin.queues.AdminStaff')).click();
  await saveLoadedScreenshot(page, 'staff-admin-applications');
  await page.getByRole('tab', { name: t('staff.verification.verified') }).click();
  await saveLoadedScreenshot(page, 'staff-admin-verified');
  await getButton(page, t('staff.revoke.action')).first().click();
  await saveScreenshot(page, 'staff-admin-revoke');
});

test('admin with nothing waiting', async ({ page }) => {
  await stubRequests(page, '/admin/summary', {
    json: { staffApplicationCount: 0, postCount: 0, orderCount: 0, membershipRequestCount: 0 },
  });
  await stubRequests(page, '/admin/staff-applications', {
    json: { results: [], nextCursor: null },
  });
  await signIn(page, testLogins.admin);
  await saveLoadedScreenshot(page, 'staff-admin-home-empty');
  await getRow(page, t('staff.admin.queues.AdminStaff')).click();
  await saveLoadedScreenshot(page, 'staff-admin-applications-empty');
});
