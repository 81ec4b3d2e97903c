import { getButton, getRadio, getText, getTextbox, signIn } from '../support/actions';
import { createPatientAccount, uploadEntries } from '../support/api';
import { getSaveButton } from '../support/entryActions';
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

let account;

test.beforeEach(async ({ page }) => {
  account = await createPatientAccount();
  await signIn(page, account.user.phone);
  await selectFakeRecognizer(page, 'fixed');
});

test('acceptance 5: a failing recognizer shows the error and a working Food search link', async ({
  page,
}) => {
  await selectFakeRecognizer(page, 'failing');
  await openPhotoCarbs(page);

  await takePhoto(page);
  await expect(getText(page, 'Recognition unavailable')).toBeVisible();
  await getButton(page, 'Food search').click();
  await page.getByRole('searchbox').fill('rice');

  await expect(getText(page, 'White rice, cooked')).toBeVisible();
});

test('acceptance 12: a denied camera leaves only the library', async ({ page }) => {
  await denyCamera(page);
  await openPhotoCarbs(page);
  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeHidden();

  await chooseLibraryPhoto(page, {
    name: 'meal.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });

  await expect(getText(page, 'Estimated carbs')).toBeVisible();
});

test('a corrected meal reaches the server as a photoAI entry', async ({ page }) => {
  await openPhotoCarbs(page);
  await takePhoto(page);

  await getButton(page, 'Sticky rice, cooked?').click();
  await getText(page, 'Sticky rice, cooked').click();
  await getRadio(page, 'Bowl · about 200 g').click();
  await getButton(page, 'Use this portion').click();
  await getButton(page, 'Remove Broccoli, cooked').click();
  await getButton(page, 'Add a food or drink we missed').click();
  await page.getByRole('searchbox').fill('orange juice');
  await getText(page, 'Orange juice').click();
  await getButton(page, 'Use this portion').click();
  await getTextbox(page, 'Grams of Orange juice').fill('100');
  await getConfirmButton(page, 93).click();
  await getSaveButton(page).click();

  const mealItems = [
    { foodId: 'sticky-rice-cooked', grams: 200, carbsG: 83 },
    { foodId: 'chicken-breast-cooked', grams: 90, carbsG: 0 },
    { foodId: 'orange-juice', grams: 100, carbsG: 10 },
  ];
  await expect
    .poll(async () => (await uploadEntries(account, [])).changes)
    .toMatchObject([{ source: 'photoAI', carbsG: 93, mealItems }]);
});

test('Confirm is enabled once every portion is checked', async ({ page }) => {
  await openPhotoCarbs(page);
  await takePhoto(page);
  await expect(getConfirmButton(page, 47)).toBeDisabled();

  await checkPortions(page);

  await expect(getConfirmButton(page, 47)).toBeEnabled();
});

test('a retry after reconnecting sends the same photo', async ({ page }) => {
  await openPhotoCarbs(page);
  await page.context().setOffline(true);
  await takePhoto(page);
  await expect(getText(page, 'Recognition unavailable')).toBeVisible();

  await page.context().setOffline(false);
  await getButton(page, 'Try again').click();

  await expect(getConfirmButton(page, 47)).toBeVisible();
});

test('a meal confirmed offline reaches Add entry', async ({ page }) => {
  await openPhotoCarbs(page);
  await takePhoto(page);
  await checkPortions(page);

  await page.context().setOffline(true);
  await getConfirmButton(page, 47).click();

  await expect(getTextbox(page, t('entry.valueLabels.carbs'))).toHaveValue('47');
});

test('a similar photo offers the meal as it was corrected', async ({ page }) => {
  await openPhotoCarbs(page);
  await takePhoto(page);
  await getTextbox(page, 'Grams of White rice, cooked').fill('200');
  await checkPortions(page);
  await Promise.all([page.waitForResponse(/confirm$/), getConfirmButton(page, 61).click()]);

  await getButton(page, t('entry.meal.takePhoto')).click();
  await takePhoto(page);
  await getButton(page, 'Use that meal · 61 g carbs').click();

  await expect(getTextbox(page, 'Grams of White rice, cooked')).toHaveValue('200');
});
