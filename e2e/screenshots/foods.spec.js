import {
  allowRequests,
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  refuseRequests,
  saveScreenshot,
} from '../support/actions';
import { buildEntry, createPatientAccount } from '../support/api';
import { expect, t, test } from '../support/fixtures';
import {
  addFirstResult,
  openFirstResult,
  openFoodEditor,
  openFoodSearch,
  saveWithName,
  searchFoods,
} from '../support/foodActions';

const MEAL_ITEMS = [
  { foodId: 'white-rice-cooked', name: 'White rice, cooked', grams: 150, carbsG: 42 },
  { foodId: 'broccoli-cooked', name: 'Broccoli, cooked', grams: 80, carbsG: 5 },
];

function buildPastMeals() {
  return [8.4, 9.6, 3.7, 8.9].flatMap((glucoseMmol, index) => {
    const minutesAgo = (index + 1) * 1440;
    return [
      buildEntry({ minutesAgo: minutesAgo + 15, glucoseMmol: 5.8 }),
      buildEntry({
        minutesAgo: minutesAgo + 10,
        type: 'insulin',
        insulinKind: 'rapid',
        insulinUnits: 3.5,
      }),
      buildEntry({ minutesAgo, type: 'carbs', carbsG: 47, mealItems: MEAL_ITEMS }),
      buildEntry({ minutesAgo: minutesAgo - 120, glucoseMmol }),
    ];
  });
}

test('food search and a meal', async ({ page }) => {
  await openFoodSearch(page, await createPatientAccount({ entries: buildPastMeals() }));
  await expect(getText(page, t('foods.collections.recent'))).toBeVisible();
  await searchFoods(page, 'rice');
  await saveScreenshot(page, 'foods-results');

  await openFirstResult(page, 'rice');
  await getButton(page, t('foods.favourite.add')).click();
  await saveScreenshot(page, 'foods-portion');
  await getTextbox(page, t('foods.portion.count')).fill('1.2.3');
  await saveScreenshot(page, 'foods-portion-error');
  await getTextbox(page, t('foods.portion.count')).fill('1');
  await getButton(page, t('foods.reverse.use')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'foods-portion-details');
  await getButton(page, t('foods.meal.add')).click();

  await addFirstResult(page, 'apple');
  await getButton(page, t('foods.meal.foodCount', { count: 2 })).click();
  await saveScreenshot(page, 'foods-meal');
  await saveWithName(page, {
    actionLabel: t('foods.savedMeals.save'),
    label: t('foods.savedMeals.name'),
    name: t('foods.savedMeals.placeholder'),
  });
  await getButton(page, t('common.close')).click();
  await expect(page.getByRole('status')).toBeHidden();
  await saveScreenshot(page, 'foods-browse');
});

test('categories, labelled foods and sources', async ({ page }) => {
  await openFoodSearch(page, await createPatientAccount());
  await page.context().setOffline(true);
  await saveScreenshot(page, 'foods-first-use-offline');
  await getButton(page, t('foods.sources.title')).click();
  await saveScreenshot(page, 'foods-sources');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('foods.collections.lowTreatments')).click();
  await saveScreenshot(page, 'foods-category');

  await openFirstResult(page, 'dry noodles');
  await saveScreenshot(page, 'foods-dry');
  await getButton(page, t('common.close')).click();
  await saveScreenshot(page, 'foods-dry-results');
  await openFirstResult(page, 'glucose tablets');
  await getButton(page, t('foods.reverse.use')).click();
  await saveScreenshot(page, 'foods-recipe');
});

test('custom food', async ({ page }) => {
  await openFoodSearch(page, await createPatientAccount());
  await searchFoods(page, 'Zwetschgenknödel');
  await saveScreenshot(page, 'foods-no-result');
  await getButton(page, t('foods.custom.add')).last().click();
  await getTextbox(page, t('foods.form.carbs.per100g')).fill('120');
  await getButton(page, t('foods.form.save')).click();
  await saveScreenshot(page, 'foods-custom-error');

  await getRadio(page, t('foods.custom.bases.perServing')).click();
  await getTextbox(page, t('foods.form.carbs.perServing')).fill('22.5');
  await getButton(page, t('foods.form.save')).click();
  await expect(getButton(page, t('foods.meal.add'))).toBeVisible();
  await saveScreenshot(page, 'foods-custom-portion');

  await getButton(page, t('foods.custom.edit')).click();
  await expect(getTextbox(page, t('foods.form.carbs.perServing'))).toHaveValue('22.5');
  await getButton(page, t('common.delete')).click();
  await saveScreenshot(page, 'foods-custom-delete');
  await confirmDialog(page, t('common.delete'));
  await expect(getText(page, t('foods.noResult.message'))).toBeVisible();
});

test('food editor', async ({ page }) => {
  await openFoodEditor(page);
  await saveScreenshot(page, 'foods-admin');
  await refuseRequests(page, '/foods/quail-egg', { status: 503, code: 'server_error' });
  await openFirstResult(page, 'quail egg');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await saveScreenshot(page, 'foods-admin-error');

  await allowRequests(page, '/foods/quail-egg');
  await getButton(page, t('common.retry')).click();
  await expect(getButton(page, t('foods.form.save'))).toBeVisible();
  await saveScreenshot(page, 'foods-admin-editor');
  await getButton(page, t('foods.admin.addPortion')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'foods-admin-portions');

  await getButton(page, t('foods.admin.retire')).click();
  await confirmDialog(page, t('foods.admin.retire'));
  await searchFoods(page, '');
  await saveScreenshot(page, 'foods-admin-changes');
  await page.getByRole('button', { name: /^(Quail egg|鹌鹑蛋)/ }).click();
  await getButton(page, t('foods.admin.restore')).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await getButton(page, t('common.back')).click();
  await saveScreenshot(page, 'foods-staff-tab');
});
