import { randomUUID } from 'node:crypto';

import { getButton, getTextbox, openTab, signIn } from './actions';
import { callApi, createPatientAccount, createPhoneNumber, createSession } from './api';
import { expect, t, testLogins } from './fixtures';

/** Returns text that identifies one test's post in the shared feed. It has no digits. */
export function createUniqueText(text) {
  const suffix = randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghijklmnop'[digit]);
  return `${text} (${suffix})`;
}

/** Signs a new member in, opens Community, and returns the account. */
export async function openCommunity(page, displayName = 'Sunny Dad') {
  const account = await createPatientAccount();
  await callApi('PATCH', '/me', { account, body: { displayName } });
  await signIn(page, account.user.phone);
  await openTab(page, 'Community');
  return account;
}

export async function openModerationQueue(page) {
  await signIn(page, testLogins.admin);
  await openTab(page, 'Staff');
  await page.getByRole('button', { name: t('staff.admin.queues.AdminModeration') }).click();
}

export function createMember(displayName = 'Robin') {
  return createSession(createPhoneNumber(), { displayName });
}

export function createPost(account, text) {
  return callApi('POST', '/posts', {
    account,
    body: { id: randomUUID(), text, topic: 'everyday' },
  });
}

export function getCard(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

export async function selectPostOption(card, optionTitle) {
  await getButton(card, t('community.post.options')).click();
  await getButton(card.page(), optionTitle).click();
}

export async function writePost(page, text) {
  await getButton(page, t('community.writePost')).click();
  await getTextbox(page, t('community.composer.text')).fill(text);
}

export function submitPost(page) {
  return getButton(page, t('community.composer.submit')).click();
}

export async function sendComment(page, text) {
  await getTextbox(page, t('community.comments.write')).fill(text);
  await getButton(page, t('community.comments.send')).click();
}

/** Builds `count` landscapes of 2400 by 1800 pixels for the file chooser. */
export function buildPhotoFiles(count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `photo-${index}.svg`,
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 40 30">
        <rect width="40" height="30" fill="hsl(${index * 40} 70% 85%)"/>
        <circle cx="26" cy="10" r="4" fill="#FFFDF7"/>
        <path d="M0 24l12-13 10 10 6-5 12 9v5H0z" fill="hsl(${index * 40} 35% 50%)"/>
      </svg>`),
  }));
}

export async function addPhotos(page, files) {
  const addButton = getButton(page, t('community.composer.addPhotos'));
  const fileChooser = page.waitForEvent('filechooser');
  await addButton.click();
  await (await fileChooser).setFiles(files);
  await expect(addButton).toBeEnabled();
}
