import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '../../domain/errors';
import { buildEntry, buildProfile } from '../../test/factories';
import { buildEntryAt } from '../../test/readings';
import { renderApp } from '../../test/renderApp';

function renderExport(entries, fileSharing) {
  const profile = buildProfile();
  return renderApp({
    profiles: [profile],
    entries,
    routes: { [`GET /profiles/${profile.id}/care-plans`]: () => [] },
    services: { fileSharing },
    screenName: 'Export',
    params: { profileId: profile.id },
  });
}

async function pressWhenEnabled(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

test('an empty period says so and cannot be shared', async () => {
  await renderExport([buildEntryAt('2025-03-01', 8)]);

  expect(await screen.findByText(/^No glucose readings in these dates/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('a spreadsheet covers all data by default', async () => {
  const shareCsv = jest.fn();
  await renderExport([buildEntryAt('2025-03-01', 8), buildEntry()], { shareCsv });

  await pressWhenEnabled('radio', /Spreadsheet/);
  await pressWhenEnabled('button', 'Share CSV');

  expect(shareCsv).toHaveBeenCalledWith(
    'Isletta-Spreadsheet-Mia_2025-03-01_2026-01-05.csv',
    expect.arrayContaining([expect.stringContaining('2025-03-01 08:00:00')]),
  );
});

test('a failure to make the file is shown', async () => {
  const sharePdf = jest.fn().mockRejectedValue(new AppError('export_failed', 'Disk full'));
  await renderExport([buildEntry()], { sharePdf });

  await pressWhenEnabled('button', 'Share PDF');

  expect(await screen.findByText(/^Couldn’t make the file/)).toBeVisible();
});
