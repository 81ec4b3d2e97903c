import {
  allowRequests,
  getButton,
  getText,
  openTab,
  refuseRequests,
  saveScreenshot,
  signIn,
} from '../support/actions';
import { buildEntry, createPatientAccount } from '../support/api';
import { addEntry } from '../support/entryActions';
import { expect, t, test } from '../support/fixtures';

test('sync states', async ({ page }) => {
  const entries = [buildEntry({ minutesAgo: 200, glucoseMmol: 3.6, mealTag: 'beforeMeal' })];
  await signIn(page, (await createPatientAccount({ entries })).user.phone);
  await openTab(page, 'Log');
  await expect(getText(page, t('sync.states.synced'))).toBeVisible();
  await refuseRequests(page, '/sync', { status: 400, code: 'future_time' });
  await addEntry(page, { type: 'carbs', value: '45' });
  await expect(getText(page, t('sync.states.failed'))).toBeVisible();
  await allowRequests(page, '/sync');
  await page.context().setOffline(true);
  await addEntry(page, { type: 'insulin', value: '3.5', insulinKind: 'rapid' });
  await saveScreenshot(page, 'sync-offline');

  await getText(page, t('sync.failed.review')).click();
  await saveScreenshot(page, 'sync-failed-entries');

  await getButton(page, t('sync.failed.discard')).click();
  await saveScreenshot(page, 'sync-discard');
});
