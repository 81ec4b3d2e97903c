import { getButton, getText, getTextbox, openTab, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { fillEntry, getSaveButton } from '../support/entryActions';
import { expect, test } from '../support/fixtures';
import { buildPastEntry, getCalendarCell, openLogView } from '../support/logActions';

const CELL_COLORS = {
  green: 'rgb(227, 244, 232)',
  amber: 'rgb(253, 241, 211)',
  red: 'rgb(252, 232, 231)',
};

async function openLogWithReadings(page, valuesMmol) {
  const entries = valuesMmol.map((glucoseMmol, index) =>
    buildPastEntry({ daysAgo: 0, hour: 6 + 3 * index, glucoseMmol }),
  );
  await signIn(page, (await createPatientAccount({ entries })).user.phone);
  await openTab(page, 'Log');
}

async function expectTimeInRange(page, { color, percent }) {
  await expect(getCalendarCell(page, 0)).toHaveCSS('background-color', CELL_COLORS[color]);
  await openLogView(page, 'analysis');
  await expect(getText(page, 'A typical day')).toBeVisible();
  await expect(getText(page, `${percent}% in range`)).toBeVisible();
  await openLogView(page, 'calendar');
}

test('acceptance 2: 40 mmol/L is blocked, and 5.6 appears on Home and in Calendar', async ({
  page,
}) => {
  await signIn(page, (await createPatientAccount()).user.phone);

  await fillEntry(page, { value: '40' });
  await getSaveButton(page).click();
  await expect(page.getByRole('alert')).toContainText('between 1.1 and 33.3 mmol/L');

  await getTextbox(page, 'Glucose reading').fill('5.6');
  await getSaveButton(page).click();
  await expect(getText(page, '5.6 mmol/L')).toBeVisible();

  await openTab(page, 'Log');
  await openLogView(page, 'calendar');
  await expect(getCalendarCell(page, 0)).toHaveAccessibleName(/100% in range$/);
  await expect(page.getByRole('button', { name: /5\.6 mmol\/L/ })).toBeVisible();
});

test('acceptance 6: editing and deleting a reading update the day colour and Analysis', async ({
  page,
}) => {
  await openLogWithReadings(page, [6, 12, 13]);
  await openLogView(page, 'calendar');
  await expectTimeInRange(page, { color: 'red', percent: 33 });

  await getCalendarCell(page, 0).click();
  await page.getByRole('button', { name: /12\.0 mmol\/L/ }).click();
  await getTextbox(page, 'Glucose reading').fill('7');
  await getSaveButton(page).click();
  await expectTimeInRange(page, { color: 'amber', percent: 66 });

  await page.getByRole('button', { name: /13\.0 mmol\/L/ }).click();
  await getButton(page, 'Delete').click();
  await expectTimeInRange(page, { color: 'green', percent: 100 });
});

test('touching the day chart shows the nearest reading', async ({ page }) => {
  await openLogWithReadings(page, [6, 12, 13]);
  const chart = page.getByRole('img', { name: 'Glucose chart: 3 readings' });

  await chart.click({ position: { x: 112, y: 40 } });

  await expect(chart).toContainText(/12\.0 mmol\/L.*09:00\sHigh/);
});

test('a false sensor reading can be deleted', async ({ page }) => {
  const entries = [6.1, 2.2, 6.3].map((glucoseMmol, index) =>
    buildPastEntry({ daysAgo: 0, hour: 3 + index / 4, glucoseMmol, readingKind: 'sensor' }),
  );
  await signIn(page, (await createPatientAccount({ entries })).user.phone);
  await openTab(page, 'Log');

  await page.getByRole('button', { name: '3 sensor readings' }).click();
  await page.getByRole('button', { name: /2\.2 mmol\/L/ }).click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, '100% in range')).toBeVisible();
});
