import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildEntry, buildProfile } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

const PROFILE = buildProfile();
const PROFILE_PATH = `/profiles/${PROFILE.id}`;
const CAREGIVERS = [
  { userId: 'first', displayName: 'Dad', phone: '+12025550102', role: 'editor' },
  { userId: 'second', displayName: '', phone: '+12025550103', role: 'viewer' },
];

function renderProfileScreen(screenName, profileOverrides) {
  return renderApp({
    profiles: [{ ...PROFILE, ...profileOverrides }],
    screenName,
    params: { profileId: PROFILE.id },
    routes: {
      [`GET ${PROFILE_PATH}/sharing`]: () => ({ caregivers: CAREGIVERS, invitations: [] }),
      [`PATCH ${PROFILE_PATH}`]: ({ body }) => ({ ...PROFILE, ...body }),
    },
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('saves an insulin confirmation threshold typed with a comma', async () => {
  const { server } = await renderProfileScreen('EditProfile');

  fireEvent.changeText(screen.getByLabelText('Ask before saving more than'), '7,5');
  await pressButton('Save');

  const [request] = server.listRequests(`PATCH ${PROFILE_PATH}`);
  expect(request.body).toEqual({ insulinConfirmationUnits: 7.5 });
});

test('keeps an edit when the server is unreachable', async () => {
  const { server } = await renderProfileScreen('EditProfile');
  server.isReachable = false;

  fireEvent.changeText(screen.getByLabelText('Name'), 'Amelia');
  await pressButton('Save');

  await screen.findByText(/Can’t reach Isletta/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amelia');
});

test('names the caregivers who lose the log before deleting', async () => {
  await renderProfileScreen('ProfileDetail');

  await pressButton('Delete profile');

  expect(await screen.findByText(/lose the log too: Dad, \+12025550103/)).toBeOnTheScreen();
});

test('warns about unsynced entries before leaving', async () => {
  const { repository, server } = await renderProfileScreen('ProfileDetail', {
    accessRole: 'editor',
  });
  server.isReachable = false;
  await act(() => repository.addEntries([buildEntry(), buildEntry()]));

  await pressButton('Leave this profile');

  expect(await screen.findByText(/2 entries haven’t synced yet/)).toBeOnTheScreen();
});

test('does not ask an owner who has a display name for one', async () => {
  await renderProfileScreen('InviteCaregiver');

  await screen.findByRole('button', { name: 'Create code' });
  expect(screen.queryByLabelText('Your display name')).toBeNull();
});
