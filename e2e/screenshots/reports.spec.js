import { randomUUID } from 'node:crypto';
import path from 'node:path';

import {
  getRadio,
  getText,
  pickDateTime,
  refuseRequests,
  saveScreenshot,
  stallRequests,
} from '../support/actions';
import { callApi, createPatientAccount, uploadEntries } from '../support/api';
import {
  createConsultingFamily,
  createDoctor,
  runCareJobs,
  startCarePlan,
} from '../support/careActions';
import { SCREENSHOT_OPTIONS } from '../support/environment';
import { expect, t, test } from '../support/fixtures';
import { buildPastEntry } from '../support/logActions';
import {
  buildSensorDay,
  getShareButton,
  openExport,
  openSharedDocument,
  printToPdf,
  selectKind,
  uploadDays,
} from '../support/reportActions';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots', SCREENSHOT_OPTIONS || 'light');
const MEAL_HOURS = [7.5, 12, 18.5];
const LONG_NOTE = '<b>&😀 '.padEnd(2000, 'Fever since the morning. 早上开始发烧，多喝水。');

function simulateGlucoseMmol(daysAgo, hour) {
  const mealRises = MEAL_HOURS.map(
    (mealHour) =>
      (5 + 4 * Math.sin(daysAgo * mealHour * 1.7)) *
      Math.exp(-((hour - mealHour - 1.5) ** 2) / 1.6),
  );
  const baselineMmol =
    6 + 2.4 * Math.sin((hour - daysAgo * 24) / 5.3) + 0.8 * Math.sin(hour * 1.3 + daysAgo);
  return Number((baselineMmol + Math.max(...mealRises)).toFixed(1));
}

function buildManualDay(daysAgo) {
  const buildReading = (hour, mealTag) => ({
    hour,
    mealTag,
    glucoseMmol: simulateGlucoseMmol(daysAgo, hour),
  });
  return [
    buildReading(7.5, 'fasting'),
    buildReading(13 + (daysAgo % 5) / 4, 'afterMeal'),
    buildReading(21.5, 'bedtime'),
    { hour: 21.5, type: 'insulin', insulinKind: 'basal', insulinUnits: 9 },
    ...MEAL_HOURS.flatMap((hour) => [
      { hour, type: 'carbs', carbsG: 40 + (daysAgo % 4) * 5 },
      { hour, type: 'insulin', insulinKind: 'rapid', insulinUnits: 3 + (daysAgo % 4) / 2 },
    ]),
  ].map((fields) => buildPastEntry({ daysAgo, ...fields }));
}

async function savePdfs(page, name) {
  for (const kind of ['glucoseReport', 'medicalRecord']) {
    const documentPage = await openSharedDocument(page, kind);
    await printToPdf(documentPage, path.join(OUTPUT_DIRECTORY, `export-${name}-${kind}.pdf`));
    await documentPage.close();
  }
}

test('export with sensor data and a care plan', async ({ page }) => {
  test.slow();
  const doctor = await createDoctor();
  const family = await createConsultingFamily(doctor, { profile: { name: '王小明' } });
  const plan = await startCarePlan(doctor, family, 'Fewer night lows.\n每周两次在 03:00 测血糖。');
  const body = { id: randomUUID(), notes: 'Reviewed injection sites and the sick-day plan.' };
  await callApi('POST', `/care-plans/${plan.id}/check-ins`, { account: doctor, body });
  await runCareJobs(plan, 31);
  await uploadDays(family, 30, (daysAgo) => [
    ...buildSensorDay(daysAgo, (hour) => simulateGlucoseMmol(daysAgo, hour)).slice(
      daysAgo === 10 ? 90 : 0,
    ),
    ...buildManualDay(daysAgo),
  ]);
  await uploadEntries(family, [
    buildPastEntry({ daysAgo: 3, hour: 10, type: 'note', note: LONG_NOTE }),
    buildPastEntry({ daysAgo: 3, hour: 10, type: 'ketones', ketonesMmol: 1.7 }),
    buildPastEntry({ daysAgo: 2, hour: 3, type: 'ketones', ketonesMmol: 0.3 }),
    buildPastEntry({ daysAgo: 6, hour: 16, type: 'exercise', exerciseMin: 45, note: 'Swimming' }),
  ]);
  await openExport(page, family);
  await expect(getShareButton(page, 'glucoseReport')).toBeEnabled({ timeout: 90_000 });
  await saveScreenshot(page, 'export');
  await savePdfs(page, 'sensor');
});

test('export with sparse meter data and care plans that cannot be loaded', async ({ page }) => {
  const account = await createPatientAccount({ profile: { unit: 'mgdL' } });
  await uploadDays(account, 18, (daysAgo) => (daysAgo % 3 === 1 ? [] : buildManualDay(daysAgo)));
  await refuseRequests(page, `/profiles/${account.profile.id}/care-plans`, {
    status: 500,
    code: 'server_error',
  });
  await openExport(page, account);
  await savePdfs(page, 'meter');
  await saveScreenshot(page, 'export-plans-unavailable');

  await selectKind(page, 'entriesCsv');
  await getRadio(page, t('reports.periods.custom')).click();
  await saveScreenshot(page, 'export-custom');

  await page.getByRole('button', { name: `${t('reports.periods.lastDay')}, ` }).click();
  await pickDateTime(page, '2025-01-01');
  await saveScreenshot(page, 'export-reversed');

  await selectKind(page, 'glucoseReport');
  await getRadio(page, t('reports.periods.all')).click();
  await getShareButton(page, 'glucoseReport').click();
  await saveScreenshot(page, 'export-share-sheet');
});

test('export of an empty log', async ({ page }) => {
  await openExport(page, await createPatientAccount());
  await expect(getText(page, t('reports.kinds.glucoseReport.empty'))).toBeVisible();
  await saveScreenshot(page, 'export-empty');
});

test('export during the first download', async ({ page }) => {
  await stallRequests(page, '/sync');
  await openExport(page, await createPatientAccount());
  await saveScreenshot(page, 'export-downloading');
});
