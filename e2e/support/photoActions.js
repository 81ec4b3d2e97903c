import { getButton, getRadio } from './actions';
import { API_URL } from './environment';
import { expect, t } from './fixtures';

/** Sends the page's meal photos to the server's `fixed` or `failing` recognizer. */
export function selectFakeRecognizer(page, recognizerName) {
  return page.route(`${API_URL}/photo-carbs`, (route) =>
    route.continue({ url: `${API_URL}/dev/photo-carbs/${recognizerName}` }),
  );
}

export function denyCamera(page) {
  return page.evaluate(() => (window.isCameraDenied = true));
}

/** Opens Photo carbs through Add entry. */
export async function openPhotoCarbs(page) {
  await getButton(page, t('entry.title')).click();
  await getRadio(page, t('common.entryTypes.carbs')).click();
  await getButton(page, t('entry.meal.takePhoto')).click();
}

export function takePhoto(page) {
  return getButton(page, t('photo.capture.shutter')).click();
}

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseLibraryPhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('photo.capture.library')).click();
  await (await fileChooser).setFiles(file);
}

export async function checkPortions(page) {
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.check();
}

export function getConfirmButton(page, carbsG) {
  return getButton(page, t('photo.review.confirm', { carbsG }));
}
