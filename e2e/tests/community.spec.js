import {
  allowRequests,
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  openTab,
  refuseRequests,
} from '../support/actions';
import { callApi } from '../support/api';
import {
  addPhotos,
  buildPhotoFiles,
  createMember,
  createPost,
  createUniqueText,
  getCard,
  openCommunity,
  openModerationQueue,
  selectPostOption,
  sendComment,
  submitPost,
  writePost,
} from '../support/communityActions';
import { expect, t, test } from '../support/fixtures';

test('acceptance 10: three reports hide a post, which sits in the admin queue', async ({
  page,
  openDevice,
}) => {
  const text = createUniqueText('Buy my tea');
  const post = await createPost(await createMember(), text);
  for (const account of [await createMember(), await createMember()]) {
    await callApi('POST', `/posts/${post.id}/reports`, { account, body: { reason: 'spam' } });
  }
  await openCommunity(page);

  await selectPostOption(getCard(page, text), t('community.report.title'));
  await page.getByRole('radio', { name: 'Unsafe medical advice' }).click();
  await getButton(page, t('community.report.send')).click();

  await expect(getText(page, t('community.report.sent'))).toBeVisible();
  await expect(page.getByText(text)).toHaveCount(0);
  const adminPage = await openDevice();
  await openModerationQueue(adminPage);
  await expect(getCard(adminPage, text)).toContainText('Spam or selling × 2');
  await expect(getCard(adminPage, text)).toContainText('Unsafe medical advice × 1');
});

test('an admin restores a post from the queue to the feed', async ({ page }) => {
  const text = createUniqueText('Picnic details at example.com');
  const post = await createPost(await createMember(), text);
  await openModerationQueue(page);

  await getButton(getCard(page, text), t('community.moderation.restore')).click();

  await expect(getCard(page, text)).toHaveCount(0);
  const { status } = await callApi('GET', `/posts/${post.id}`, { account: await createMember() });
  expect(status).toBe('visible');
});

test('a post with images has thumbnails in the feed and full images in the viewer', async ({
  page,
}) => {
  const text = createUniqueText('Our weekend');
  await openCommunity(page);
  await writePost(page, text);
  await addPhotos(page, buildPhotoFiles(3));

  await submitPost(page);

  const tile = getButton(getCard(page, text), 'Photo 2 of 3');
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await tile.click();
  await expect(page.getByAltText('Photo 2 of 3')).toHaveJSProperty('naturalWidth', 1600);
  await expect(page.getByAltText('Photo 2 of 3')).toBeInViewport({ ratio: 0.9 });
});

test('a draft survives a failed post and a restart', async ({ page }) => {
  const text = createUniqueText('Does anyone swim with a pump?');
  await openCommunity(page);
  await writePost(page, text);
  await refuseRequests(page, '/posts', { status: 503, code: 'server_error' });
  await submitPost(page);
  await expect(getText(page, t('errors.server_error'))).toBeVisible();
  await allowRequests(page, '/posts');

  await page.reload();
  await openTab(page, 'Community');
  await getButton(page, t('community.writePost')).click();
  await submitPost(page);

  await expect(getCard(page, text)).toBeVisible();
});

test('the first post asks for a display name and a tag', async ({ page }) => {
  const text = createUniqueText('Hello everyone');
  await openCommunity(page, '');
  await writePost(page, text);
  await submitPost(page);

  await getTextbox(page, t('community.identity.name')).fill('Night Owl');
  await getRadio(page, 'Newly diagnosed').click();
  await getButton(page, t('community.identity.saveAndPost')).click();

  await expect(getCard(page, text)).toContainText(/Night Owl.*Newly diagnosed/);
});

test('the feed counts a comment written on the post’s screen', async ({ page }) => {
  const text = createUniqueText('First day with a sensor');
  await createPost(await createMember(), text);
  await openCommunity(page);
  await getText(page, text).click();

  await sendComment(page, 'Good luck!');
  await expect(getCard(page, 'Good luck!')).toBeVisible();
  await getButton(page, t('common.back')).click();

  await expect(getButton(getCard(page, text), '1 comment')).toBeVisible();
});

test('a blocked member’s post is hidden until they are unblocked', async ({ page }) => {
  const text = createUniqueText('You are all doing it wrong');
  await createPost(await createMember('Robin'), text);
  await openCommunity(page);
  await selectPostOption(getCard(page, text), 'Block Robin');
  await confirmDialog(page, 'Block');
  await expect(page.getByText(text)).toHaveCount(0);

  await getButton(page, t('community.profile.title')).click();
  await getButton(page, t('community.blocked.title')).click();
  await getButton(page, t('community.blocked.unblock')).click();

  await expect(page.getByText(text)).toHaveCount(1);
});
