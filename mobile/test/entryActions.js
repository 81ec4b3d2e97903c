import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildProfile } from './factories';
import { renderApp } from './renderApp';

/** Opens Add entry for `profile`. The remaining options are those of renderApp. */
export async function renderAddEntry({ profile = buildProfile(), params, ...options } = {}) {
  const app = await renderApp({
    ...options,
    profiles: [profile],
    screenName: 'AddEntry',
    params: { profileId: profile.id, ...params },
  });
  return { ...app, profile };
}

export const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
export const pressRadio = (name) => userEvent.press(screen.getByRole('radio', { name }));
export const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function submitValue(label, text) {
  fillField(label, text);
  await pressButton(/^Save/);
}

/** Lists the entries on the day of TEST_NOW. */
export const listSavedEntries = (repository) => repository.listEntries('2026-01-05', '2026-01-05');
