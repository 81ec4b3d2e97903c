import { getButton, listNativeCalls, openTab, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { addEntry } from '../support/entryActions';
import { expect, test } from '../support/fixtures';

test('a very low reading offers the emergency call offline', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openTab(page, 'Log');
  await page.context().setOffline(true);

  await addEntry(page, { value: '2.8' });
  await getButton(page, 'Emergency 120').click();

  expect(await listNativeCalls(page, 'dialNumber')).toEqual(['120']);
});
