import { getButton, openTab } from './actions';
import { UTC_OFFSET_MINUTES } from './environment';
import { t } from './fixtures';

/** Formats a past instant on the tests' clock, as a device would write it. */
export function formatClockTime(minutesAgo) {
  return new Date(Date.now() + (UTC_OFFSET_MINUTES - minutesAgo) * 60_000)
    .toISOString()
    .slice(0, 19);
}

export async function openFileImport(page) {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: t('me.fileImport') }).click();
}

export async function chooseFile(page, { name = 'clarity-export.csv', text }) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('fileImport.chooseFile')).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

export function confirmImport(page, count) {
  return getButton(page, t('fileImport.preview.submit', { count })).click();
}

export function getRemoveButton(page) {
  return getButton(page, t('fileImport.history.remove', { fileName: 'clarity-export.csv' }));
}
