import { getButton, getRadio, getText, getTextbox } from './actions';
import { expect, t } from './fixtures';

export function getSaveButton(page) {
  return page.getByRole('button', { name: new RegExp(`^${t('common.save')}`) });
}

async function fillSection(page, { type, value, insulinKind }) {
  await getTextbox(page, t(`entry.valueLabels.${type}`)).fill(value);
  if (insulinKind) await getRadio(page, t(`common.insulinKinds.${insulinKind}`)).click();
}

/** Opens Add entry from Home or Log, and types `value`. */
export async function fillEntry(page, { type = 'glucose', value, insulinKind }) {
  await getButton(page, t('entry.title')).click();
  const typeGroup = page.getByRole('radiogroup', { name: t('entry.type'), exact: true });
  await getRadio(typeGroup, t(`common.entryTypes.${type}`)).click();
  await fillSection(page, { type, value, insulinKind });
}

/** Adds another type's value to the open form. */
export async function addSection(page, section) {
  await getText(page, t(`entry.addSection.${section.type}`)).click();
  await fillSection(page, section);
}

/** A value that calls for an alert leaves the alert open. */
export async function addEntry(page, entry) {
  await fillEntry(page, entry);
  await getSaveButton(page).click();
  await expect(getSaveButton(page)).toBeHidden();
}
