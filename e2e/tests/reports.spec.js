import { readFile } from 'node:fs/promises';

import { listNativeCalls } from '../support/actions';
import { buildEntry, createPatientAccount } from '../support/api';
import { createConsultingFamily, createDoctor, startCarePlan } from '../support/careActions';
import { expect, test } from '../support/fixtures';
import {
  buildSensorDay,
  getShareButton,
  getShareSheet,
  openExport,
  openSharedDocument,
  printToPdf,
  selectKind,
  uploadDays,
} from '../support/reportActions';

const countPages = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

test('acceptance 7: 30 days of data export as a PDF with the chart and statistics', async ({
  page,
}) => {
  test.slow();
  const account = await createPatientAccount();
  // One hour in four is at 12 mmol/L and the rest at 6: mean 7.5, SD 2.6, (135 + 46.7) / 28.7 = 6.3.
  await uploadDays(account, 30, (daysAgo) =>
    buildSensorDay(daysAgo, (hour) => (hour % 4 < 1 ? 12 : 6)),
  );
  await openExport(page, account);

  const report = await openSharedDocument(page, 'glucoseReport');

  expect(await listNativeCalls(page, 'shareFile')).toEqual([
    expect.stringMatching(/^Isletta-Glucose-report-Nora_.+\.pdf$/),
  ]);
  await expect(
    report.getByRole('region', { name: 'Glucose statistics' }).locator('.value'),
  ).toHaveText(['8,496', '30 / 30', '75%', '7.5 mmol/L', '2.6 mmol/L', '34.6%', '6.3%']);
  await expect(
    report.getByRole('img', { name: '24-hour glucose profile' }).locator('#median'),
  ).toBeVisible();
  expect(countPages(await printToPdf(report))).toBe(2);
});

test('a Chinese name and a 2,000-character note print whole and as text', async ({ page }) => {
  const note = '<b>&😀'.padEnd(2000, 'x');
  const entries = [buildEntry({ note })];
  await openExport(page, await createPatientAccount({ profile: { name: '王小明' }, entries }));

  const report = await openSharedDocument(page, 'glucoseReport');

  await expect(report.getByText('王小明')).toBeVisible();
  await expect(report.getByText(note)).toBeVisible();
  expect(await report.locator('body').evaluate((body) => body.scrollWidth - body.clientWidth)).toBe(
    0,
  );
});

test('a medical record made offline has the care plan', async ({ page }) => {
  const doctor = await createDoctor();
  const family = await createConsultingFamily(doctor, { entries: [buildEntry()] });
  await startCarePlan(doctor, family, 'Test at 03:00 twice a week');
  await openExport(page, family);
  await selectKind(page, 'medicalRecord');
  await expect(getShareButton(page, 'medicalRecord')).toBeEnabled();
  await page.context().setOffline(true);

  const record = await openSharedDocument(page, 'medicalRecord');

  await expect(record.getByText('Test at 03:00 twice a week')).toBeVisible();
});

test('the downloaded CSV has a formula as text', async ({ page }) => {
  await openExport(page, await createPatientAccount({ entries: [buildEntry({ note: '=1+1' })] }));
  await selectKind(page, 'entriesCsv');
  await getShareButton(page, 'entriesCsv').click();
  const downloadPromise = page.waitForEvent('download');

  await getShareSheet(page).getByRole('link', { name: 'Download' }).click();

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toContain(`,"'=1+1",`);
});
