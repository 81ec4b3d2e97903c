import {
  getButton,
  getText,
  getTextbox,
  refuseRequests,
  requestSignInCode,
  saveScreenshot,
  signIn,
} from '../support/actions';
import { createPhoneNumber } from '../support/api';
import { expect, t, test } from '../support/fixtures';

test('sign-in', async ({ page }) => {
  await expect(getButton(page, t('auth.disclaimer.accept'))).toBeVisible();
  await saveScreenshot(page, 'auth-disclaimer');

  await getButton(page, t('auth.disclaimer.accept')).click();
  await saveScreenshot(page, 'auth-sign-in');

  await getTextbox(page, t('auth.signIn.phone')).fill('12345');
  await getButton(page, t('auth.signIn.sendCode')).click();
  await expect(getText(page, t('errors.invalid_phone'))).toBeVisible();
  await saveScreenshot(page, 'auth-sign-in-error');

  await requestSignInCode(page, createPhoneNumber());
  await saveScreenshot(page, 'auth-code');

  await refuseRequests(page, '/auth/sign-in', { status: 401, code: 'wrong_code' });
  await getTextbox(page, t('auth.code.label')).fill('482913');
  await expect(getText(page, t('errors.wrong_code'))).toBeVisible();
  await saveScreenshot(page, 'auth-code-error');
});

test('profile setup', async ({ page }) => {
  await signIn(page, createPhoneNumber());
  await saveScreenshot(page, 'profile-setup');

  await getButton(page, t('profiles.setup.submit')).click();
  await expect(getText(page, t('common.validation.required'))).toBeVisible();
  await saveScreenshot(page, 'profile-setup-errors');
});
