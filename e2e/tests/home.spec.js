import { getText, openTab, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { addEntry } from '../support/entryActions';
import { expect, test } from '../support/fixtures';
import { buildPastEntry, openLogView } from '../support/logActions';

function buildQualifyingDay(daysAgo) {
  return [6, 7, 8].map((glucoseMmol, index) =>
    buildPastEntry({ daysAgo, hour: 8 + 4 * index, glucoseMmol }),
  );
}

test('acceptance 4: the 14th qualifying day turns "Not enough data" into 6.0%', async ({
  page,
}) => {
  const entries = Array.from({ length: 13 }, (_, index) => buildQualifyingDay(index + 1)).flat();
  await signIn(page, (await createPatientAccount({ entries })).user.phone);
  await expect(getText(page, 'Not enough data')).toBeVisible();
  await expect(getText(page, '13 of 14 days')).toBeVisible();

  for (const value of ['6', '7', '8']) await addEntry(page, { value });
  await expect(getText(page, '6.0% estimate')).toBeVisible();

  await openTab(page, 'Log');
  await openLogView(page, 'analysis');
  await expect(getText(page, '6.0% estimate')).toBeVisible();
});
