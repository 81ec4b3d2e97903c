import {
  allowRequests,
  getButton,
  getRadio,
  getText,
  getTextbox,
  refuseRequests,
  saveScreenshot,
  signIn,
  stallRequests,
} from '../support/actions';
import { createPatientAccount } from '../support/api';
import { expect, t, test } from '../support/fixtures';
import { BISCUIT_ROWS, chooseLabelPhoto, JUICE_ROWS } from '../support/labelActions';
import { getConfirmButton, openPhotoCarbs } from '../support/photoActions';

const API_PATH = '/nutrition-labels';

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openPhotoCarbs(page);
});

test('label review', async ({ page }) => {
  await chooseLabelPhoto(page, JUICE_ROWS.with(4, ['碳水化合物', '10.6克', '14%']));
  await expect(getText(page, t('label.uncertainty.inconsistent'))).toBeVisible();
  await saveScreenshot(page, 'label-unsure');
  await getButton(page, t('photo.review.retake')).click();

  await chooseLabelPhoto(page, BISCUIT_ROWS);
  await expect(getTextbox(page, t('label.figure.carbs'))).toHaveValue('62.5');
  await saveScreenshot(page, 'label-review');

  await getRadio(page, t('label.amount.units.serving')).click();
  await page.getByRole('switch', { name: t('label.save.title') }).click();
  await getConfirmButton(page, 25).click();
  await getText(page, t('label.referenceOnly')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'label-save-food');
});

test('label states without a reading', async ({ page }) => {
  await stallRequests(page, API_PATH);
  await chooseLabelPhoto(page, BISCUIT_ROWS);
  await expect(getButton(page, t('common.cancel'))).toBeVisible();
  await saveScreenshot(page, 'label-progress');
  await getButton(page, t('common.cancel')).click();

  await refuseRequests(page, API_PATH, { status: 503, code: 'recognition_busy' });
  await chooseLabelPhoto(page, BISCUIT_ROWS.slice(0, 3));
  await expect(getText(page, t('photo.unavailable'))).toBeVisible();
  await saveScreenshot(page, 'label-unavailable');

  await allowRequests(page, API_PATH);
  await getButton(page, t('common.retry')).click();
  await expect(getText(page, t('label.notFound.title'))).toBeVisible();
  await saveScreenshot(page, 'label-not-found');

  await getButton(page, t('label.typeFigure')).click();
  await saveScreenshot(page, 'label-manual-entry');
});
