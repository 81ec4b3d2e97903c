import {
  allowRequests,
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  refuseRequests,
  saveScreenshot,
  stallRequests,
  stubRequests,
} from '../support/actions';
import {
  addPhotos,
  buildPhotoFiles,
  getCard,
  openCommunity,
  openModerationQueue,
  selectPostOption,
  sendComment,
  submitPost,
  writePost,
} from '../support/communityActions';
import { expect, t, test } from '../support/fixtures';

function closeSheet(page) {
  return getButton(page.getByRole('dialog'), t('common.close')).click();
}

test('community feed', async ({ page }) => {
  await openCommunity(page);
  await expect(getCard(page, 'First week back').locator('img')).toBeVisible();
  await saveScreenshot(page, 'community-feed');
  await getButton(page, t('community.filters.role')).click();
  await saveScreenshot(page, 'community-role-filter');
  await getRadio(page, t('community.roles.experienced')).click();
  await expect(getCard(page, 'half marathon').locator('img')).toHaveCount(2);
  await saveScreenshot(page, 'community-filtered');
  await getRadio(page, t('community.topics.food')).click();
  await expect(getText(page, t('community.empty.filtered'))).toBeVisible();
  await saveScreenshot(page, 'community-empty');

  await stallRequests(page, '/posts');
  await getRadio(page, t('community.topics.school')).click();
  await saveScreenshot(page, 'community-loading');
  await allowRequests(page, '/posts');
  await page.context().setOffline(true);
  await getRadio(page, t('community.topics.justDiagnosed')).click();
  await expect(getText(page, t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'community-offline');
});

test('community post', async ({ page }) => {
  await openCommunity(page);
  await page.getByText('Weigh your usual rice bowl').click();
  await expect(getCard(page, 'Grandma')).toBeVisible();
  await saveScreenshot(page, 'community-post');
  await getButton(page, t('community.images.position', { number: 2, total: 3 })).click();
  await getButton(page, t('community.images.next')).click();
  await expect(getButton(page, t('community.images.next'))).toBeDisabled();
  await expect(
    page.getByAltText(t('community.images.position', { number: 3, total: 3 })),
  ).toBeVisible();
  await saveScreenshot(page, 'community-viewer');
  await getButton(page, t('common.close')).click();

  await sendComment(page, '138 0013 8000');
  await expect(getText(page, t('errors.comment_has_phone_number'))).toBeVisible();
  await getCard(page, 'Weigh it cooked').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'community-comment-refused');
  await getTextbox(page, t('community.comments.write')).clear();

  await getButton(page, t('community.post.options')).click();
  await saveScreenshot(page, 'community-post-options');
  await getButton(page, t('community.report.title')).click();
  await page.getByRole('radio').first().click();
  await saveScreenshot(page, 'community-report');
  await closeSheet(page);
  await getButton(page, t('common.back')).click();

  await page.route(/\/posts\/[\w-]+$/, (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/\w{12}$/, '0'.repeat(12)),
    }),
  );
  await page.getByText('First week back').click();
  await expect(getText(page, t('community.post.unavailable.title'))).toBeVisible();
  await saveScreenshot(page, 'community-post-unavailable');
});

test('community composer', async ({ page }) => {
  await openCommunity(page, '');
  await writePost(page, '');
  await submitPost(page);
  await saveScreenshot(page, 'community-composer-empty');
  await getTextbox(page, t('community.composer.text')).fill('More photos at example.com/walk');
  await addPhotos(page, buildPhotoFiles(9));
  await getButton(page, t('community.composer.addPhotos')).click();
  await expect(getText(page, t('errors.too_many_post_images'))).toBeVisible();
  await saveScreenshot(page, 'community-composer-tenth-photo');
  await expect(getText(page, t('errors.too_many_post_images'))).toBeHidden();

  await refuseRequests(page, '/post-images', { status: 503, code: 'server_error' });
  await submitPost(page);
  await getTextbox(page, t('community.identity.name')).fill('Sunny Dad');
  await getRadio(page, t('community.tags.newlyDiagnosed')).click();
  await saveScreenshot(page, 'community-name-prompt');
  await getButton(page, t('community.identity.saveAndPost')).click();
  await expect(getText(page, t('errors.server_error'))).toBeVisible();
  await saveScreenshot(page, 'community-composer-failed');

  let uploadCount = 0;
  await page.route('**/post-images', async (route) => {
    uploadCount += 1;
    if (uploadCount === 4) await saveScreenshot(page, 'community-composer-uploading');
    await route.continue();
  });
  await submitPost(page);
  await expect(getCard(page, t('community.review.label')).locator('img')).toHaveCount(9);
  await saveScreenshot(page, 'community-in-review');
});

test('community profile and blocked members', async ({ page }) => {
  await openCommunity(page);
  await selectPostOption(
    getCard(page, 'First week back'),
    t('community.actions.block.title', { name: 'Demo Parent' }),
  );
  await saveScreenshot(page, 'community-block');
  await confirmDialog(page, t('community.actions.block.confirm'));
  await getButton(page, t('community.profile.title')).click();
  await expect(getText(page, t('community.empty.title'))).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await saveScreenshot(page, 'community-profile');
  await getButton(page, t('community.guidelines.title')).click();
  await saveScreenshot(page, 'community-guidelines');
  await closeSheet(page);
  await getButton(page, t('community.blocked.title')).click();
  await expect(getButton(page, t('community.blocked.unblock'))).toBeVisible();
  await saveScreenshot(page, 'community-blocked');
  await getButton(page, t('community.blocked.unblock')).click();
  await expect(getText(page, t('community.blocked.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'community-blocked-empty');
});

test('community moderation', async ({ page }) => {
  await openModerationQueue(page);
  await expect(getCard(page, 'miracle tea')).toBeVisible();
  await saveScreenshot(page, 'community-moderation');
});

test('community moderation with an empty queue', async ({ page }) => {
  await stubRequests(page, '/moderation/posts', { json: { results: [], nextCursor: null } });
  await openModerationQueue(page);
  await expect(getText(page, t('community.moderation.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'community-moderation-empty');
});
