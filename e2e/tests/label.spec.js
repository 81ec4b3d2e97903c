import { getButton, getRadio, getTextbox, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { getSaveButton } from '../support/entryActions';
import { expect, t, test } from '../support/fixtures';
import { BISCUIT_ROWS, chooseLabelPhoto, JUICE_ROWS } from '../support/labelActions';
import { getConfirmButton, openPhotoCarbs } from '../support/photoActions';

/** Resolves to the JSON body of the first successful request that contains `text`. */
async function waitForUpload(page, text) {
  const response = await page.waitForResponse(
    (candidate) => candidate.ok() && Boolean(candidate.request().postData()?.includes(text)),
  );
  return response.request().postDataJSON();
}

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openPhotoCarbs(page);
});

test('a label read by the server becomes a carbs entry', async ({ page }) => {
  await chooseLabelPhoto(page, BISCUIT_ROWS);
  await getRadio(page, t('label.amount.units.serving')).click();
  await getConfirmButton(page, 25).click();

  const upload = waitForUpload(page, 'photoAI');
  await getSaveButton(page).click();

  expect((await upload).entries).toMatchObject([
    { carbsG: 25, source: 'photoAI', mealItems: [{ grams: 40, carbsG: 25 }] },
  ]);
});

test('a drink is saved as a custom food with its volume', async ({ page }) => {
  await chooseLabelPhoto(page, JUICE_ROWS);
  await getTextbox(page, t('label.amount.quantity')).fill('250');
  await page.getByRole('switch', { name: t('label.save.title') }).click();
  await getTextbox(page, t('label.save.name')).fill('Orange drink');

  const upload = waitForUpload(page, 'Orange drink (100 ml)');
  await getConfirmButton(page, 26.5).click();

  expect(JSON.stringify(await upload)).toContain('"basis":"perServing","carbsG":10.6');
});

test('offline, the figure can be typed with a decimal comma', async ({ page }) => {
  await page.context().setOffline(true);
  await chooseLabelPhoto(page, BISCUIT_ROWS);

  await getButton(page, t('label.typeFigure')).click();
  await getTextbox(page, t('label.figure.carbs')).fill('62,5');
  await getRadio(page, t('label.bases.per100g')).click();
  await getTextbox(page, t('label.amount.quantity')).fill('80');

  await expect(getConfirmButton(page, 50)).toBeEnabled();
});
