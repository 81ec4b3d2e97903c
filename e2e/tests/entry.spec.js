import { getText, getTextbox, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { fillEntry, getSaveButton } from '../support/entryActions';
import { expect, test } from '../support/fixtures';

test('acceptance 2: 40 mmol/L is blocked, and 5.6 appears on Home', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);

  await fillEntry(page, { value: '40' });
  await getSaveButton(page).click();
  await expect(page.getByRole('alert')).toContainText('between 1.1 and 33.3 mmol/L');

  await getTextbox(page, 'Glucose reading').fill('5.6');
  await getSaveButton(page).click();
  await expect(getText(page, '5.6 mmol/L')).toBeVisible();
});
