import { act, screen } from '@testing-library/react-native';

import { listSavedEntries, pressButton, submitValue } from '../../test/entryActions';
import { buildEntry, buildProfile } from '../../test/factories';
import { renderApp, TEST_NOW } from '../../test/renderApp';

function renderEditEntry(entry) {
  const profile = buildProfile();
  const params = { profileId: profile.id, entry };
  return renderApp({ profiles: [profile], entries: [entry], screenName: 'EditEntry', params });
}

test('an edit keeps a change that was made to another field meanwhile', async () => {
  const entry = buildEntry();
  const { repository } = await renderEditEntry(entry);
  await act(() => repository.updateEntry(entry, { note: 'After football' }));

  await submitValue('Glucose reading', '6.5');

  expect(await listSavedEntries(repository)).toMatchObject([
    { glucoseMmol: 6.5, note: 'After football' },
  ]);
});

test('correcting a recent reading to a low opens the alert', async () => {
  await renderEditEntry(buildEntry({ time: TEST_NOW.toISOString() }));

  await submitValue('Glucose reading', '3.6');

  expect(screen.getByText('Mia’s glucose is low')).toBeOnTheScreen();
});

test('a sensor reading offers no other time', async () => {
  await renderEditEntry(buildEntry({ readingKind: 'sensor' }));

  expect(screen.queryByRole('radio', { name: 'Now' })).not.toBeOnTheScreen();
});

test('a sensor reading beyond its limit shows the limit of that sensor', async () => {
  await renderEditEntry(
    buildEntry({ readingKind: 'sensor', glucoseMmol: 2.2222, deviceLimitExceeded: 'low' }),
  );

  expect(screen.getByText(/Counted as 2\.2 mmol\/L/)).toBeOnTheScreen();
});

test('delete removes the entry', async () => {
  const { repository } = await renderEditEntry(buildEntry());

  await pressButton('Delete');

  expect(await listSavedEntries(repository)).toEqual([]);
});

test('undo restores a deleted entry', async () => {
  const entry = buildEntry();
  const { repository } = await renderEditEntry(entry);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await listSavedEntries(repository)).toMatchObject([{ id: entry.id }]);
});
