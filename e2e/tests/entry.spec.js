import { getButton, getText, openTab, signIn } from '../support/actions';
import { createPatientAccount, uploadEntries } from '../support/api';
import { addEntry, addSection, fillEntry, getSaveButton } from '../support/entryActions';
import { expect, test } from '../support/fixtures';

async function listServerEntries(account) {
  return (await uploadEntries(account, [])).changes;
}

/** Reconnecting starts a sync, which otherwise runs once a minute. */
async function reconnectDevice(page) {
  await page.context().setOffline(true);
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await page.context().setOffline(false);
}

test('glucose, carbs and insulin from one form reach the server unchanged', async ({ page }) => {
  const account = await createPatientAccount();
  await signIn(page, account.user.phone);

  await fillEntry(page, { value: '５．６' });
  await addSection(page, { type: 'carbs', value: '14,5' });
  await addSection(page, { type: 'insulin', value: '0.05', insulinKind: 'rapid' });
  await getSaveButton(page).click();

  await expect
    .poll(() => listServerEntries(account))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ glucoseMmol: 5.6 }),
        expect.objectContaining({ carbsG: 14.5 }),
        expect.objectContaining({ insulinUnits: 0.05 }),
      ]),
    );
});

test('15 g and 20 g logged on two phones at the same instant are both kept', async ({
  page,
  openDevice,
}) => {
  const account = await createPatientAccount();
  const secondPage = await openDevice();
  const now = new Date();
  for (const device of [page, secondPage]) {
    await signIn(device, account.user.phone);
    await device.clock.setFixedTime(now);
  }

  await Promise.all([
    addEntry(page, { type: 'carbs', value: '15' }),
    addEntry(secondPage, { type: 'carbs', value: '20' }),
  ]);

  await expect
    .poll(async () =>
      (await listServerEntries(account)).map(({ carbsG, time }) => [carbsG, time]).sort(),
    )
    .toEqual([
      [15, now.toISOString()],
      [20, now.toISOString()],
    ]);
});

test('insulin that is undone on one phone disappears from the other', async ({
  page,
  openDevice,
}) => {
  const { user } = await createPatientAccount();
  const secondPage = await openDevice();
  await signIn(page, user.phone);
  await signIn(secondPage, user.phone);
  await openTab(secondPage, 'Log');
  const waitForDoseCount = (expectedCount) =>
    expect(async () => {
      await reconnectDevice(secondPage);
      const doseRow = secondPage.getByRole('button', { name: /Rapid insulin/ });
      await expect(doseRow).toHaveCount(expectedCount, { timeout: 2000 });
    }).toPass();
  await page.clock.install();
  await addEntry(page, { type: 'insulin', value: '2.5', insulinKind: 'rapid' });
  // Pausing the clock keeps the toast open while the other phone syncs.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  await waitForDoseCount(1);

  await page.clock.resume();
  await getButton(page, 'Undo').click();

  await waitForDoseCount(0);
});
