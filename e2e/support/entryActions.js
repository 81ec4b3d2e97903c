import { getButton, getRadio, getTextbox } from './actions';
import { expect, t } from './fixtures';

export function getSaveButton(page) {
  return page.getByRole('button', { name: new RegExp(`^${t('common.save')}`) });
}

/** Opens Add entry from Home or Log, and types `value`. */
export async function fillEntry(page, { type = 'glucose', value, insulinKind }) {
  await getButton(page, t('entry.title')).click();
  await getRadio(page, t(`common.entryTypes.${type}`)).click();
  await getTextbox(page, t(`entry.valueLabels.${type}`)).fill(value);
  if (insulinKind) await getRadio(page, t(`common.insulinKinds.${insulinKind}`)).click();
}

export async function addEntry(page, entry) {
  await fillEntry(page, entry);
  await getSaveButton(page).click();
  await expect(getSaveButton(page)).toBeHidden();
}
