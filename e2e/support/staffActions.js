import { openTab, signIn } from './actions';
import { callApi, createPhoneNumber, createSession } from './api';
import { t } from './fixtures';
import { getRow } from './profileActions';

export function createAdminAccount() {
  return createSession(createPhoneNumber(), { role: 'admin', displayName: 'Alex' });
}

export function submitStaffApplication(account, fullName = 'Kim Zhao') {
  const body = {
    staffKind: 'nurse',
    fullName,
    workplace: 'Sample Children’s Hospital',
    licenceNumber: 'N-2019-04417',
  };
  return callApi('POST', '/me/staff-application', { account, body });
}

/** `decision` is approve or reject. */
export async function decideStaffApplication({ id }, decision, reason) {
  const account = await createAdminAccount();
  await callApi('POST', `/admin/staff-applications/${id}/${decision}`, {
    account,
    body: { reason },
  });
}

export async function openMeRow(page, textKey) {
  await openTab(page, 'Me');
  await getRow(page, t(`me.${textKey}`)).click();
}

export function openNotifications(page) {
  return page.getByRole('button', { name: t('notifications.title') }).click();
}

export async function openStaffVerification(page) {
  await signIn(page, (await createAdminAccount()).user.phone);
  await getRow(page, t('staff.admin.queues.AdminStaff')).click();
}
