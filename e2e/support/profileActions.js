import { openTab } from './actions';
import { callApi, createPhoneNumber, createSession } from './api';

export async function createInvitationCode(ownerAccount, role = 'editor') {
  const path = `/profiles/${ownerAccount.profile.id}/invitations`;
  const { code } = await callApi('POST', path, { account: ownerAccount, body: { role } });
  return code;
}

export async function addCaregiver(ownerAccount, account, role) {
  const code = await createInvitationCode(ownerAccount, role);
  await callApi('POST', '/invitations/redeem', { account, body: { code } });
}

/** Creates a new user with access to `ownerAccount`'s profile, and returns `{ tokens, user }`. */
export async function createCaregiverAccount(ownerAccount, { displayName = 'Dad', role } = {}) {
  const account = await createSession(createPhoneNumber(), { displayName });
  await addCaregiver(ownerAccount, account, role);
  return account;
}

export function getRow(page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function openProfile(page, name = 'Nora') {
  await openTab(page, 'Me');
  await getRow(page, name).click();
}
