import { getButton, getText, getTextbox, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { addEntry, getSaveButton } from '../support/entryActions';
import { expect, test } from '../support/fixtures';
import { listScheduledNotifications, tapNotification } from '../support/notificationActions';

test('the recheck logged from a reminder closes the low alert', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await addEntry(page, { value: '3.6' });
  await getButton(page, 'Remind me in 15 minutes').click();
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);

  await tapNotification(page, (await listScheduledNotifications(page))[0]);
  await getTextbox(page, 'Glucose reading').fill('5.1');
  await getSaveButton(page).click();

  await expect(getText(page, '5.1 mmol/L')).toBeVisible();
  await expect(getText(page, 'Nora’s glucose is low')).toBeHidden();
});
