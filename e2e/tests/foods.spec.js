import {
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  openTab,
  signIn,
} from '../support/actions';
import { createPatientAccount } from '../support/api';
import { getSaveButton } from '../support/entryActions';
import { expect, t, test } from '../support/fixtures';
import {
  addFirstResult,
  openFirstResult,
  openFoodEditor,
  openFoodSearch,
  saveWithName,
  searchFoods,
} from '../support/foodActions';

test('offline, a bowl of rice and a second food are logged as one meal', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openTab(page, 'Log');
  await page.context().setOffline(true);
  await getButton(page, t('entry.title')).click();
  await getRadio(page, 'Carbs').click();
  await getButton(page, 'Search foods').click();

  await openFirstResult(page, 'rice');
  await getRadio(page, 'Small bowl · about 150 g').click();
  await getButton(page, 'Add to meal').click();
  await openFirstResult(page, 'banana');
  await getRadio(page, 'Grams').click();
  await getTextbox(page, 'Weight in grams').clear();
  await getTextbox(page, 'Weight in grams').pressSequentially('100');
  await getButton(page, 'Add to meal').click();
  await getButton(page, 'Use 65 g carbs').click();
  await getSaveButton(page).click();

  await expect(page.getByRole('button', { name: 'White rice, cooked + Banana' })).toContainText(
    '65 g',
  );
});

test('an own portion is offered first the next time', async ({ page }) => {
  await openFoodSearch(page, await createPatientAccount());
  await openFirstResult(page, 'rice');
  await getRadio(page, 'Grams').click();
  await getTextbox(page, 'Weight in grams').fill('125');
  await saveWithName(page, {
    actionLabel: 'Save 125 g as my portion',
    label: 'Name for this 125 g portion',
    name: 'Our rice bowl',
  });
  await getButton(page, 'Close').click();

  await openFirstResult(page, 'rice');

  await expect(getRadio(page, 'Our rice bowl · 125 g')).toBeChecked();
});

test('a saved meal is reused', async ({ page }) => {
  await openFoodSearch(page, await createPatientAccount());
  await addFirstResult(page, 'rice');
  await getButton(page, '1 food').click();
  await saveWithName(page, {
    actionLabel: 'Save this meal for next time',
    label: 'Name for this meal',
    name: 'School lunch',
  });
  await getButton(page, 'Remove “White rice, cooked”').click();

  await page.getByRole('button', { name: /^School lunch/ }).click();

  await expect(getButton(page.getByRole('dialog'), 'Use 56 g carbs')).toBeVisible();
});

test('a custom food made offline reaches a second device', async ({ page, openDevice }) => {
  const account = await createPatientAccount();
  await openFoodSearch(page, account);
  await page.context().setOffline(true);
  await getButton(page, 'Add a custom food').click();
  await getTextbox(page, 'Name').fill('Nainai’s parcel');
  await getRadio(page, 'Per serving').click();
  await getTextbox(page, 'Carbs per serving').fill('22,5');
  await getButton(page, 'Save food').click();
  await expect(getText(page, '22.5 g carbs')).toBeVisible();

  await page.context().setOffline(false);
  const secondPage = await openDevice();
  await openFoodSearch(secondPage, account);
  await searchFoods(secondPage, 'nainai');

  await expect(secondPage.getByRole('button', { name: '22.5 g carbs per serving' })).toBeVisible();
});

test('a food that an admin adds and retires comes and goes on a phone', async ({
  page,
  openDevice,
}) => {
  await openFoodEditor(page);
  await getButton(page, 'Add a food').first().click();
  await getTextbox(page, 'English name').fill('Canteen quinoa bake');
  await getTextbox(page, 'Carbs per 100 g').fill('21');
  await getRadio(page, 'Cooked').click();
  await getRadio(page, 'Dishes').click();
  await getButton(page, 'Save food').click();
  await expect(getText(page, 'Canteen quinoa bake')).toBeVisible();
  const patientPage = await openDevice();
  await openFoodSearch(patientPage, await createPatientAccount());
  await searchFoods(patientPage, 'canteen quinoa');
  await expect(getText(patientPage, 'Canteen quinoa bake')).toBeVisible();

  await patientPage.context().setOffline(true);
  await openFirstResult(page, 'canteen quinoa');
  await getButton(page, 'Retire food').click();
  await confirmDialog(page, 'Retire food');
  await expect(page.getByRole('status')).toContainText('Retired');
  await patientPage.context().setOffline(false);

  await expect(getText(patientPage, 'Canteen quinoa bake')).toBeHidden();
});
