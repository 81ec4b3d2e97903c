import {
  getButton,
  getRadio,
  getText,
  getTextbox,
  openTab,
  saveScreenshot,
  signIn,
} from '../support/actions';
import { buildEntry, createPatientAccount } from '../support/api';
import { addSection, fillEntry, getSaveButton } from '../support/entryActions';
import { expect, t, test } from '../support/fixtures';

test('add entry with several values', async ({ page }) => {
  const entries = [
    buildEntry({ minutesAgo: 127, type: 'insulin', insulinUnits: 3.5, insulinKind: 'rapid' }),
    buildEntry({ minutesAgo: 700, type: 'insulin', insulinUnits: 9, insulinKind: 'basal' }),
  ];
  await signIn(page, (await createPatientAccount({ entries })).user.phone);
  await fillEntry(page, { value: '40' });
  await getSaveButton(page).click();
  await saveScreenshot(page, 'entry-invalid');

  await getTextbox(page, t('entry.valueLabels.glucose')).fill('5.6');
  await saveScreenshot(page, 'entry-reading');

  await getTextbox(page, t('entry.optionalNote')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'entry-more-sections');

  await addSection(page, { type: 'carbs', value: '45' });
  await addSection(page, { type: 'insulin', value: '0.05', insulinKind: 'rapid' });
  await saveScreenshot(page, 'entry-combined');

  await getTextbox(page, t('entry.valueLabels.insulin')).fill('25');
  await getSaveButton(page).click();
  await saveScreenshot(page, 'entry-large-dose');

  await getButton(page, t('entry.largeDose.cancel')).click();
  await getTextbox(page, t('entry.valueLabels.insulin')).fill('2.5');
  await getSaveButton(page).click();
  await expect(getButton(page, t('common.undo'))).toBeVisible();
  await saveScreenshot(page, 'entry-saved');
});

test('add entry of each type', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await getButton(page, t('entry.title')).click();
  for (const type of ['insulin', 'carbs', 'exercise', 'note']) {
    await getRadio(page, t(`common.entryTypes.${type}`)).click();
    await saveScreenshot(page, `entry-${type}`);
  }

  await getRadio(page, t('common.entryTypes.glucose')).click();
  await getButton(page, t('entry.deviceLimit.question')).click();
  await getRadio(page, t('entry.deviceLimit.options.high')).click();
  await addSection(page, { type: 'ketones', value: '0.8' });
  await getRadio(page, t('common.entryTypes.glucose')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'entry-hi-and-ketones');
});

test('edit a meal', async ({ page }) => {
  const mealItems = [
    { name: 'White rice, cooked', grams: 150, carbsG: 42 },
    { name: 'Broccoli, steamed', grams: 80, carbsG: 6 },
  ];
  const entries = [buildEntry({ type: 'carbs', carbsG: 48, mealItems, source: 'photoAI' })];
  await signIn(page, (await createPatientAccount({ entries })).user.phone);
  await openTab(page, 'Log');
  await page.getByRole('button', { name: /White rice/ }).click();
  await getTextbox(page, t('entry.valueLabels.carbs')).fill('40');
  await saveScreenshot(page, 'entry-edit-meal');

  await getButton(page, t('common.delete')).click();
  await expect(getText(page, t('entry.deleted'))).toBeVisible();
  await saveScreenshot(page, 'entry-deleted');
});
