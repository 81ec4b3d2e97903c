import {
  getButton,
  getText,
  getTextbox,
  openTab,
  saveScreenshot,
  signIn,
  stallRequests,
} from '../support/actions';
import { createPatientAccount, createPhoneNumber, createSession } from '../support/api';
import { expect, t, test } from '../support/fixtures';
import {
  addCaregiver,
  createCaregiverAccount,
  getRow,
  openProfile,
} from '../support/profileActions';

test('Me and a shared profile', async ({ page }) => {
  const account = await createPatientAccount();
  const profile = { name: 'Leo', birthDate: '2012-06-11', unit: 'mgdL' };
  await addCaregiver(await createPatientAccount({ profile }), account, 'viewer');
  await signIn(page, account.user.phone);
  await openTab(page, 'Me');
  await getRow(page, t('me.account.addName')).click();
  await saveScreenshot(page, 'me-display-name');

  await getTextbox(page, t('me.displayName.label')).fill('Anna');
  await getButton(page, t('common.save')).click();
  await expect(getRow(page, 'Anna')).toBeVisible();
  await expect(getText(page, t('common.saved'))).toBeHidden();
  await saveScreenshot(page, 'me');

  await getRow(page, t('me.allProfiles')).click();
  await saveScreenshot(page, 'profiles-list');

  await getRow(page, 'Leo').click();
  await expect(getText(page, t('profiles.roles.owner'))).toBeVisible();
  await saveScreenshot(page, 'profiles-detail-shared');

  await getButton(page, t('profiles.leave.action')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot(page, 'profiles-leave');
});

test('an owner’s profile', async ({ page }) => {
  const owner = await createPatientAccount();
  await createCaregiverAccount(owner);
  await createCaregiverAccount(owner, { displayName: 'Nurse Kim', role: 'viewer' });
  await signIn(page, owner.user.phone);
  await openProfile(page);
  await expect(getRow(page, 'Dad')).toBeVisible();
  await saveScreenshot(page, 'profiles-detail');

  await getButton(page, t('profiles.edit.title')).click();
  await saveScreenshot(page, 'profiles-edit');
  await getButton(page, t('common.back')).click();

  await getRow(page, 'Dad').click();
  await saveScreenshot(page, 'profiles-caregiver');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('profiles.invite.title')).click();
  await saveScreenshot(page, 'profiles-invite');

  await getTextbox(page, t('me.displayName.label')).fill('Mum');
  await getButton(page, t('profiles.invite.submit')).click();
  await expect(getButton(page, t('profiles.invite.share'))).toBeVisible();
  await saveScreenshot(page, 'profiles-invite-code');

  await getButton(page, t('common.done')).click();
  await expect(getButton(page, t('profiles.withdraw.action'))).toBeVisible();
  await getButton(page, t('profiles.delete.action')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profiles-invitations');

  await getButton(page, t('profiles.delete.action')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot(page, 'profiles-delete');
});

test('a profile while loading and offline', async ({ page }) => {
  const { user, profile } = await createPatientAccount();
  const sharingPath = `/profiles/${profile.id}/sharing`;
  await signIn(page, user.phone);
  await page.context().setOffline(true);
  await openProfile(page);
  await getButton(page, t('common.retry')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profiles-detail-offline');

  await stallRequests(page, sharingPath);
  await page.context().setOffline(false);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'profiles-detail-loading');
});

test('joining', async ({ page }) => {
  await signIn(page, createPhoneNumber());
  await getRow(page, t('profiles.join.action')).click();
  await saveScreenshot(page, 'profiles-join');

  await getTextbox(page, t('profiles.join.code')).fill('ABCDE-23456');
  await getTextbox(page, t('me.displayName.label')).fill('Dad');
  await getButton(page, t('profiles.join.submit')).click();
  await expect(getText(page, t('errors.invitation_not_found'))).toBeVisible();
  await saveScreenshot(page, 'profiles-join-error');
});

test('no profiles', async ({ page }) => {
  const { user } = await createSession(createPhoneNumber(), { role: 'staff', staffKind: 'nurse' });
  await signIn(page, user.phone);
  await openTab(page, 'Me');
  await getRow(page, t('me.allProfiles')).click();
  await saveScreenshot(page, 'profiles-list-empty');
});
