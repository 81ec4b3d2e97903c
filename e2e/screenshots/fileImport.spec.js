import { buildClarityCsv, buildLibreViewCsv } from '../../mobile/test/exportFiles';
import { confirmDialog, getButton, getText, saveScreenshot, signIn } from '../support/actions';
import { buildEntry, createPatientAccount } from '../support/api';
import {
  chooseFile,
  confirmImport,
  formatClockTime,
  getRemoveButton,
  openFileImport,
} from '../support/fileImportActions';
import { t, test } from '../support/fixtures';

function buildReadings(count) {
  return Array.from({ length: count }, (_, index) => ({
    time: formatClockTime((count - index) * 5),
    glucose: index === 100 ? 'Low' : 100 + (index % 80),
  }));
}

async function saveSheetScreenshot(page, rowTitle, name) {
  await page.getByRole('button', { name: rowTitle }).click();
  await saveScreenshot(page, name);
  await getButton(page, t('common.close')).click();
}

test.beforeEach(async ({ page }) => {
  const dose = buildEntry({
    minutesAgo: 55,
    type: 'insulin',
    insulinKind: 'rapid',
    insulinUnits: 4,
  });
  await signIn(page, (await createPatientAccount({ entries: [dose] })).user.phone);
  await openFileImport(page);
});

test('importing, removing and restoring a file', async ({ page }) => {
  const text = buildClarityCsv([
    ...buildReadings(1200),
    { time: formatClockTime(60), event: 'Insulin', subtype: 'Fast-Acting', insulin: 4 },
    { time: formatClockTime(400), event: 'Insulin', subtype: 'Long-Acting', insulin: 11 },
    { time: formatClockTime(60), event: 'Carbs', carbs: 45 },
    { time: formatClockTime(300), event: 'Carbs', carbs: 4500 },
    { time: formatClockTime(200), event: 'Exercise' },
  ]);
  await saveScreenshot(page, 'import-empty');
  await chooseFile(page, { text });
  await getText(page, t('fileImport.preview.toImport')).waitFor();
  await saveScreenshot(page, 'import-preview');
  await saveSheetScreenshot(page, t('fileImport.timeZone.title'), 'import-time-zone');
  await saveSheetScreenshot(page, t('fileImport.duplicates.review'), 'import-duplicates');
  await saveSheetScreenshot(
    page,
    t('fileImport.skipped.reasons.outOfRange'),
    'import-skipped-rows',
  );
  await saveScreenshot(page, 'import-preview-end');
  await confirmImport(page, 1202);
  await getRemoveButton(page).waitFor();
  await saveScreenshot(page, 'import-list');
  await getRemoveButton(page).click();
  await saveScreenshot(page, 'import-remove');
  await confirmDialog(page, t('fileImport.history.confirm'));
  await getText(page, t('fileImport.history.emptyTitle')).waitFor();
  await chooseFile(page, { text });
  await getText(page, t('fileImport.restore.hint')).waitFor();
  await saveScreenshot(page, 'import-restore');
});

test('a question, progress and a refusal', async ({ page }) => {
  await chooseFile(page, {
    name: 'nora-glucose.csv',
    text: buildLibreViewCsv([{ time: '01-09-2025 08:00', history: 5.6 }]),
  });
  await page.getByRole('radiogroup').waitFor();
  await saveScreenshot(page, 'import-question');
  await getButton(page, t('common.back')).click();
  await chooseFile(page, { text: buildClarityCsv(buildReadings(100_000)) });
  await getText(page, t('fileImport.progress.comparing')).waitFor();
  await saveScreenshot(page, 'import-progress');
  await getButton(page, t('common.back')).click();
  await chooseFile(page, { text: 'time,glucose' });
  await saveScreenshot(page, 'import-refused');
});
