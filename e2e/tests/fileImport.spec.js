import { buildClarityCsv } from '../../mobile/test/exportFiles';
import { confirmDialog, getText, signIn } from '../support/actions';
import { buildEntry, createPatientAccount, uploadEntries } from '../support/api';
import {
  chooseFile,
  confirmImport,
  formatClockTime,
  getRemoveButton,
  openFileImport,
} from '../support/fileImportActions';
import { expect, t, test } from '../support/fixtures';

const text = buildClarityCsv([
  { time: formatClockTime(70), glucose: 'Low' },
  { time: formatClockTime(65), glucose: 108 },
  { time: formatClockTime(60), event: 'Insulin', subtype: 'Fast-Acting', insulin: 4 },
]);

async function previewFile(page, entries) {
  const account = await createPatientAccount({ entries });
  await signIn(page, account.user.phone);
  await openFileImport(page);
  await chooseFile(page, { text });
  return account;
}

function expectServerEntryCount(account, expectedCount) {
  const countEntries = async () =>
    (await uploadEntries(account, [])).changes.filter((entry) => !entry.deleted).length;
  return expect.poll(countEntries).toBe(expectedCount);
}

test('an import reaches the server without the dose that was logged by hand', async ({ page }) => {
  const dose = buildEntry({
    minutesAgo: 55,
    type: 'insulin',
    insulinKind: 'rapid',
    insulinUnits: 4,
  });
  const account = await previewFile(page, [dose]);

  await confirmImport(page, 2);

  await expectServerEntryCount(account, 3);
});

test('a file that was imported has nothing new', async ({ page }) => {
  await previewFile(page);
  await confirmImport(page, 3);

  await chooseFile(page, { text });

  await expect(getText(page, t('fileImport.preview.nothingNew'))).toBeVisible();
});

test('a removed import can be restored from its file', async ({ page }) => {
  const account = await previewFile(page);
  await confirmImport(page, 3);
  await getRemoveButton(page).click();
  await confirmDialog(page, t('fileImport.history.confirm'));
  await expectServerEntryCount(account, 0);

  await chooseFile(page, { text });
  await page.getByRole('switch', { name: t('fileImport.restore.title', { count: 3 }) }).click();
  await confirmImport(page, 3);

  await expectServerEntryCount(account, 3);
});
