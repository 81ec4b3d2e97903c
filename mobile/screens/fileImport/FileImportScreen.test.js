import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLibreViewCsv } from '../../test/exportFiles';
import { buildProfile } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

async function renderFileImport({ text = '', sizeBytes = text.length, profile = buildProfile() }) {
  const documentPicker = {
    pickDocument: async () => ({ uri: 'file:///libre.csv', name: 'libre.csv', sizeBytes }),
    readText: jest.fn().mockResolvedValue(text),
  };
  return renderApp({
    profiles: [profile],
    services: { documentPicker },
    screenName: 'FileImport',
    params: { profileId: profile.id },
  });
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('an ambiguous file is saved on the date that the user picks', async () => {
  const text = buildLibreViewCsv([{ time: '01-02-2025 08:00', history: 5 }]);
  const { repository } = await renderFileImport({ text });

  await pressControl('button', 'Choose a CSV file');
  await pressControl('radio', '2 Jan 2025');
  await pressControl('button', 'Import 1 entry');

  await screen.findByRole('button', { name: 'Remove libre.csv' });
  expect(await repository.listEntries('2025-01-02', '2025-01-02')).toHaveLength(1);
});

test('a file over 50 MB is refused without being read', async () => {
  const { services } = await renderFileImport({ sizeBytes: 50_000_001 });

  await pressControl('button', 'Choose a CSV file');

  expect(await screen.findByText(/over 50 MB/)).toBeOnTheScreen();
  expect(services.documentPicker.readText).not.toHaveBeenCalled();
});

test('a viewer cannot choose a file', async () => {
  await renderFileImport({ profile: buildProfile({ accessRole: 'viewer' }) });

  expect(await screen.findByText(/not add to it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a CSV file' })).toBeNull();
});
