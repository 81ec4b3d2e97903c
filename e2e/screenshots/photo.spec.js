import {
  getButton,
  getText,
  saveScreenshot,
  signIn,
  stallRequests,
  stubRequests,
} from '../support/actions';
import { createPatientAccount } from '../support/api';
import { expect, t, test } from '../support/fixtures';
import {
  checkPortions,
  chooseLibraryPhoto,
  denyCamera,
  getConfirmButton,
  openPhotoCarbs,
  selectFakeRecognizer,
  takePhoto,
} from '../support/photoActions';

test.beforeEach(async ({ page }) => signIn(page, (await createPatientAccount()).user.phone));

test('photo capture and recognition states', async ({ page }) => {
  await openPhotoCarbs(page);
  await saveScreenshot(page, 'photo-camera');
  await page.getByRole('tab', { name: t('photo.modes.label') }).click();
  await page.getByRole('switch', { name: t('photo.capture.torch') }).click();
  await saveScreenshot(page, 'photo-camera-label');
  await page.getByRole('tab', { name: t('photo.modes.meal') }).click();

  await stallRequests(page, '/photo-carbs');
  await takePhoto(page);
  await expect(getText(page, t('photo.progress.title'))).toBeVisible();
  await saveScreenshot(page, 'photo-progress');
  await getButton(page, t('common.cancel')).click();

  await selectFakeRecognizer(page, 'failing');
  await takePhoto(page);
  await expect(getText(page, t('errors.recognition_failed'))).toBeVisible();
  await saveScreenshot(page, 'photo-unavailable');

  await stubRequests(page, '/photo-carbs', { json: { items: [] } });
  await getButton(page, t('common.retry')).click();
  await expect(getText(page, t('photo.noFood.title'))).toBeVisible();
  await saveScreenshot(page, 'photo-no-food');
});

test('photo with the camera denied', async ({ page }) => {
  await denyCamera(page);
  await openPhotoCarbs(page);
  await saveScreenshot(page, 'photo-camera-denied');

  await chooseLibraryPhoto(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(getText(page, t('errors.invalid_image'))).toBeVisible();
  await saveScreenshot(page, 'photo-invalid-file');
});

test('photo review', async ({ page }) => {
  await selectFakeRecognizer(page, 'fixed');
  await openPhotoCarbs(page);
  await takePhoto(page);
  await expect(getConfirmButton(page, 47)).toBeVisible();
  await saveScreenshot(page, 'photo-review');
  await checkPortions(page);
  await saveScreenshot(page, 'photo-review-checked');

  await getText(page, t('photo.item.carbs', { carbsG: 42 })).click();
  await saveScreenshot(page, 'photo-portion');
  await getButton(page, t('photo.review.usePortion')).click();
  await Promise.all([page.waitForResponse(/confirm$/), getConfirmButton(page, 47).click()]);

  await getButton(page, t('entry.meal.takePhoto')).click();
  await Promise.all([page.waitForResponse(/image$/), takePhoto(page)]);
  await saveScreenshot(page, 'photo-repeat-meal');
  await getButton(page, t('photo.repeat.use', { carbsG: 47 })).click();
  await saveScreenshot(page, 'photo-repeat-meal-used');

  const items = page.getByRole('group');
  await items
    .nth(1)
    .getByLabel(t('photo.item.remove', { name: '' }))
    .click();
  await items.first().getByRole('textbox').fill('9000');
  await saveScreenshot(page, 'photo-invalid-weight');
  await items.first().getByRole('textbox').fill('2000');
  await saveScreenshot(page, 'photo-over-limit');
});
