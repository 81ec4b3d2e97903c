import {
  getButton,
  getText,
  openTab,
  refuseRequests,
  saveScreenshot,
  signIn,
  stubRequests,
} from '../support/actions';
import { callApi, createPatientAccount } from '../support/api';
import { t, test } from '../support/fixtures';
import { createCaregiverAccount, getRow } from '../support/profileActions';
import { openMeRow, openNotifications } from '../support/staffActions';

const NOTIFICATIONS = [
  'consultationMessage',
  'orderConfirmed',
  'postCommented',
  'followUpScheduled',
  'membershipActivated',
  'carePlanStarted',
].map((kind, index) => ({
  id: kind,
  kind,
  routeName: 'Consultations',
  routeParams: {},
  eventCount: 3,
  isRead: index > 1,
  occurredAt: new Date(Date.now() - 5 ** (index + 1) * 60_000).toISOString(),
}));

async function signInGuardian(page) {
  const account = await createPatientAccount();
  await callApi('PATCH', '/me', { account, body: { displayName: 'Anna' } });
  await createCaregiverAccount(account);
  await signIn(page, account.user.phone);
  return account;
}

async function saveScreenshotAt(page, text, name) {
  await getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshot(page, name);
}

test('me and notifications', async ({ page }) => {
  await stubRequests(page, '/notifications', {
    json: { results: NOTIFICATIONS, nextCursor: null },
  });
  await stubRequests(page, '/notifications/unread', { json: { unreadCount: 2, latest: [] } });
  await signInGuardian(page);
  await openTab(page, 'Me');
  await saveScreenshot(page, 'account-me');
  await saveScreenshotAt(page, t('me.orders'), 'account-me-middle');
  await saveScreenshotAt(page, t('me.signOut.action'), 'account-me-end');
  await openNotifications(page);
  await saveScreenshotAt(
    page,
    t('notifications.kinds.orderConfirmed.title'),
    'account-notifications',
  );
});

test('no notifications, and about', async ({ page }) => {
  await signInGuardian(page);
  await openTab(page, 'Me');
  await openNotifications(page);
  await saveScreenshotAt(page, t('notifications.empty.title'), 'account-notifications-empty');
  await getButton(page, t('common.back')).click();
  await openMeRow(page, 'about');
  await saveScreenshot(page, 'account-about');
  await getRow(page, t('me.modelCredits')).click();
  await saveScreenshot(page, 'account-model-credits');
});

test('privacy', async ({ page }) => {
  const account = await signInGuardian(page);
  const path = `/profiles/${account.profile.id}/sharing`;
  const sharing = await callApi('GET', path, { account });
  const careTeam = [{ id: 'doctor', displayName: 'Dr Lin', staffKind: 'doctor' }];
  await stubRequests(page, path, { json: { ...sharing, careTeam } });
  await openMeRow(page, 'privacy');
  await saveScreenshotAt(page, 'Dr Lin', 'account-privacy');
  await saveScreenshotAt(page, t('account.statements.location.message'), 'account-privacy-end');
  await page.getByRole('switch', { name: t('account.privacy.keepPhotos') }).click();
  await saveScreenshot(page, 'account-privacy-photos');
});

test('an adult with their own profile', async ({ page }) => {
  const profile = { name: 'Alex', birthDate: '1994-06-12', isGuardian: false };
  await signIn(page, (await createPatientAccount({ profile })).user.phone);
  await openTab(page, 'Me');
  await saveScreenshotAt(page, t('me.sections.care_self'), 'account-me-adult');
  await openMeRow(page, 'privacy');
  await saveScreenshotAt(page, t('account.privacy.nobodyElse'), 'account-privacy-adult');
});

test('delete account', async ({ page }) => {
  await signInGuardian(page);
  await openMeRow(page, 'deleteAccount');
  await saveScreenshotAt(page, t('account.deletion.warning'), 'account-delete');
  await getButton(page, t('account.deletion.action')).click();
  await saveScreenshot(page, 'account-delete-confirm');
});

test('delete account without its caregivers', async ({ page }) => {
  await signInGuardian(page);
  await refuseRequests(page, '/me/caregivers', { status: 503, code: 'server_error' });
  await openMeRow(page, 'deleteAccount');
  await saveScreenshotAt(page, t('common.loadFailed'), 'account-delete-error');
});
