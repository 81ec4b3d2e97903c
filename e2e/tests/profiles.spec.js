import { convertToMmol, formatGlucose } from '../../mobile/domain/glucose/units';
import {
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  listNativeCalls,
  openTab,
  pickDateTime,
  signIn,
} from '../support/actions';
import {
  buildEntry,
  callApi,
  createPatientAccount,
  createPhoneNumber,
  uploadEntries,
} from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  addCaregiver,
  createCaregiverAccount,
  createInvitationCode,
  getRow,
  openProfile,
} from '../support/profileActions';

async function readStoredText(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

function listProfiles(account) {
  return callApi('GET', '/profiles', { account });
}

test('an invited caregiver has the log until the owner revokes access', async ({
  page,
  openDevice,
}) => {
  const owner = await createPatientAccount({
    entries: [buildEntry({ glucoseMmol: 7.3, note: 'After swimming' })],
  });
  const caregiverPage = await openDevice();

  await test.step('invite', async () => {
    await signIn(page, owner.user.phone);
    await openProfile(page);
    await getButton(page, 'Invite a caregiver').click();
    await getTextbox(page, 'Your display name').fill('Mum');
    await getButton(page, 'Create code').click();
    await getButton(page, 'Share code').click();
  });

  await test.step('join by pasting the shared message', async () => {
    const [message] = await listNativeCalls(page, 'shareText');
    await signIn(caregiverPage, createPhoneNumber());
    await getRow(caregiverPage, 'I have an invitation code').click();
    await getTextbox(caregiverPage, 'Invitation code').fill(message);
    await getTextbox(caregiverPage, 'Your display name').fill('Dad');
    await getButton(caregiverPage, 'Join').click();
    await openTab(caregiverPage, 'Log');
    await expect(caregiverPage.getByRole('button', { name: /7\.3 mmol\/L/ })).toBeVisible();
    expect(await readStoredText(caregiverPage)).toContain('After swimming');
  });

  await test.step('revoke', async () => {
    await caregiverPage.context().setOffline(true);
    await getButton(page, 'Done').click();
    await getRow(page, 'Dad').click();
    await getButton(page, 'Remove access').click();
    await confirmDialog(page, 'Remove access');
    await expect(getRow(page, 'Dad')).toBeHidden();
    await caregiverPage.context().setOffline(false);
  });

  await expect(getText(caregiverPage, 'Nora’s log is no longer shared with you.')).toBeVisible();
  await expect(getButton(caregiverPage, 'Create profile')).toBeVisible();
  expect(await readStoredText(caregiverPage)).not.toMatch(/After swimming|Nora/);
});

test('an owner who joins another profile lands on its Home', async ({ page }) => {
  const owner = await createPatientAccount({
    profile: { name: 'Leo' },
    entries: [buildEntry({ glucoseMmol: 7.3 })],
  });
  await signIn(page, (await createPatientAccount()).user.phone);
  await openTab(page, 'Me');
  await getRow(page, 'All profiles').click();

  await getButton(page, 'I have an invitation code').click();
  await getTextbox(page, 'Invitation code').fill((await createInvitationCode(owner)).toLowerCase());
  await getTextbox(page, 'Your display name').fill('Anna');
  await getButton(page, 'Join').click();

  await expect(getText(page, /^7\.3/).first()).toBeVisible();
});

test('the owner changes a caregiver to view only', async ({ page }) => {
  const owner = await createPatientAccount();
  const caregiver = await createCaregiverAccount(owner);
  await signIn(page, owner.user.phone);
  await openProfile(page);

  await getRow(page, 'Dad').click();
  await page.getByRole('radio', { name: 'View only' }).click();
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Dad')).toContainText('View only');
  expect(await listProfiles(caregiver)).toMatchObject([{ accessRole: 'viewer' }]);
});

test('a withdrawn invitation leaves the list', async ({ page }) => {
  const owner = await createPatientAccount();
  await createInvitationCode(owner);
  await signIn(page, owner.user.phone);
  await openProfile(page);

  await getButton(page, 'Withdraw').click();
  await confirmDialog(page, 'Withdraw');

  await expect(page.getByText('Open invitations')).not.toBeAttached();
});

test('a caregiver leaves a shared profile and keeps their own', async ({ page }) => {
  const account = await createPatientAccount();
  await addCaregiver(await createPatientAccount({ profile: { name: 'Leo' } }), account);
  await signIn(page, account.user.phone);
  await openProfile(page, 'Leo');

  await getButton(page, 'Leave this profile').click();
  await confirmDialog(page, 'Leave this profile');

  await expect(getText(page, 'Leo’s log is no longer shared with you.')).toBeVisible();
  expect(await listProfiles(account)).toMatchObject([{ name: 'Nora' }]);
});

test('deleting the only profile returns to Profile setup', async ({ page }) => {
  const owner = await createPatientAccount({ entries: [buildEntry()] });
  await signIn(page, owner.user.phone);
  await openProfile(page);

  await getButton(page, 'Delete profile').click();
  await confirmDialog(page, 'Delete profile');

  await expect(getButton(page, 'Create profile')).toBeVisible();
  expect(await listProfiles(owner)).toEqual([]);
});

test('a target of 75 mg/dL is unchanged after saving it in both units', async ({ page }) => {
  const owner = await createPatientAccount({ profile: { unit: 'mgdL' } });
  await signIn(page, owner.user.phone);
  await openProfile(page);

  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Target from').fill('75');
  await getRadio(page, 'mmol/L').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, '4.2–10.0')).toBeVisible();
  await getButton(page, 'Edit profile').click();
  await getRadio(page, 'mg/dL').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, '75–180')).toBeVisible();
});

test('picking 1 March in America/Sao_Paulo stays 1 March', async ({ openDevice }) => {
  const owner = await createPatientAccount();
  const page = await openDevice({ timezoneId: 'America/Sao_Paulo' });
  await signIn(page, owner.user.phone);
  await openProfile(page);

  await getButton(page, 'Edit profile').click();
  await page.getByRole('button', { name: 'Date of birth' }).click();
  await pickDateTime(page, '2017-03-01');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit profile')).toBeVisible();
  await expect(getText(page, '1 Mar 2017')).toBeVisible();
  expect(await listProfiles(owner)).toMatchObject([{ birthDate: '2017-03-01' }]);
});

test('every whole value from 20 to 600 mg/dL survives the server and a unit switch', async () => {
  const valuesMgdl = Array.from({ length: 581 }, (_, index) => 20 + index);
  const account = await createPatientAccount({
    profile: { unit: 'mgdL' },
    entries: valuesMgdl.map((value) => buildEntry({ glucoseMmol: convertToMmol(value, 'mgdL') })),
  });

  for (const unit of ['mmolL', 'mgdL']) {
    await callApi('PATCH', `/profiles/${account.profile.id}`, { account, body: { unit } });
  }

  const { changes } = await uploadEntries(account, []);
  const displayedTexts = changes.map((entry) => formatGlucose(entry.glucoseMmol, 'mgdL'));
  expect(displayedTexts).toEqual(valuesMgdl.map(String));
});
