import { getButton, getRadio, getTextbox, openTab, signIn } from './actions';
import { t, testLogins } from './fixtures';

export async function openFoodSearch(page, account) {
  await signIn(page, account.user.phone);
  await getButton(page, t('entry.title')).click();
  await getRadio(page, t('common.entryTypes.carbs')).click();
  await getButton(page, t('entry.meal.searchFoods')).click();
}

export async function openFoodEditor(page) {
  await signIn(page, testLogins.admin);
  await openTab(page, 'Staff');
  await page.getByRole('button', { name: t('foods.admin.title') }).click();
}

export function searchFoods(page, query) {
  return page.getByRole('searchbox').fill(query);
}

export async function openFirstResult(page, query) {
  await searchFoods(page, query);
  await page
    .getByRole('button', { name: t('foods.per100g') })
    .first()
    .click();
}

export async function addFirstResult(page, query) {
  await openFirstResult(page, query);
  await getButton(page, t('foods.meal.add')).click();
}

/** Completes a SaveAsForm in the open sheet. */
export async function saveWithName(page, { actionLabel, label, name }) {
  await getButton(page, actionLabel).click();
  await getTextbox(page, label).fill(name);
  await getButton(page, t('common.save')).click();
}
