import {
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  openTab,
  pickDateTime,
  requestSignInCode,
  signIn,
  signInWithSmsCode,
} from '../support/actions';
import { createPatientAccount, createPhoneNumber, readSignInCode } from '../support/api';
import { expect, test } from '../support/fixtures';

test('acceptance 1: a fresh install leads to "Add your first reading"', async ({ page }) => {
  await getButton(page, 'I understand and agree').click();
  await signInWithSmsCode(page, createPhoneNumber());

  await getRadio(page, 'Someone I care for').click();
  await getTextbox(page, 'Name').fill('Mia');
  await page.getByRole('button', { name: 'Date of birth' }).click();
  await pickDateTime(page, '2017-04-02');
  await page.getByRole('button', { name: 'Date of diagnosis' }).click();
  await pickDateTime(page, '2025-09-20');
  await getRadio(page, 'Female').click();
  await getButton(page, 'Create profile').click();

  await expect(getText(page, 'Add your first reading')).toBeVisible();
});

test('a wrong code shows a message', async ({ page }) => {
  const phone = createPhoneNumber();
  await getButton(page, 'I understand and agree').click();
  await requestSignInCode(page, phone);
  const wrongCode = (await readSignInCode(phone)) === '000000' ? '111111' : '000000';

  await getTextbox(page, 'Six-digit code').fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
});

test('an unreachable server is named at sign-in', async ({ page }) => {
  await getButton(page, 'I understand and agree').click();
  await page.context().setOffline(true);

  await getTextbox(page, 'Phone number').fill('138 0013 8000');
  await getButton(page, 'Send code').click();

  await expect(page.getByRole('alert')).toContainText('Can’t reach Isletta');
});

test('the session survives a restart', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);

  await page.reload();

  await expect(getText(page, 'Add your first reading')).toBeVisible();
});

test('signing out returns to sign-in', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);

  await openTab(page, 'Me');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');

  await expect(getButton(page, 'Send code')).toBeVisible();
});
