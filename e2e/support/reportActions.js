import { getButton, openTab, signIn } from './actions';
import { uploadEntries } from './api';
import { t } from './fixtures';
import { buildPastEntry } from './logActions';
import { splitIntoBatches } from '../../mobile/domain/batches';

const READINGS_PER_HOUR = 12;
const MAX_UPLOAD_SIZE = 1000;

export const getShareSheet = (page) => page.getByRole('dialog', { name: 'Share sheet' });
export const getShareButton = (page, kind) => getButton(page, t(`reports.kinds.${kind}.action`));

/** Builds a day of five-minute readings, whose values are `getGlucoseMmol(hour)`. */
export function buildSensorDay(daysAgo, getGlucoseMmol) {
  return Array.from({ length: 24 * READINGS_PER_HOUR }, (_, index) => {
    const hour = index / READINGS_PER_HOUR;
    return buildPastEntry({
      daysAgo,
      hour,
      readingKind: 'sensor',
      source: 'device',
      glucoseMmol: getGlucoseMmol(hour),
    });
  });
}

/** Uploads `buildDayEntries(daysAgo)` for the last `dayCount` days. Today ends at noon. */
export async function uploadDays(account, dayCount, buildDayEntries) {
  const noon = buildPastEntry({ daysAgo: 0, hour: 12 }).time;
  const entries = Array.from({ length: dayCount }, (_, daysAgo) => buildDayEntries(daysAgo))
    .flat()
    .filter(({ time }) => time < noon);
  for (const batch of splitIntoBatches(entries, MAX_UPLOAD_SIZE))
    await uploadEntries(account, batch);
}

export async function openExport(page, account) {
  await signIn(page, account.user.phone);
  await openTab(page, 'Log');
  await getButton(page, t('reports.title')).click();
}

export function selectKind(page, kind) {
  return page.getByRole('radio', { name: t(`reports.kinds.${kind}.title`) }).click();
}

/** Shares the PDF of `kind`, and returns a new page with the HTML that the app gave to the printer. */
export async function openSharedDocument(page, kind) {
  await selectKind(page, kind);
  await getShareButton(page, kind).click({ timeout: 90_000 });
  const html = await getShareSheet(page).locator('iframe').getAttribute('srcdoc');
  await getButton(getShareSheet(page), 'Close').click();
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}

export function printToPdf(documentPage, path) {
  return documentPage.pdf({ preferCSSPageSize: true, path });
}
