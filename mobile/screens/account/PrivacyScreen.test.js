import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PREFERENCES_KEY } from '../../storage/keys';
import { buildProfile } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

const SHARE_LABEL = 'Share the log with the care team';
const DOCTOR = { id: 'doctor', displayName: 'Dr Kim', staffKind: 'doctor' };

async function renderPrivacy(profile = buildProfile()) {
  const path = `/profiles/${profile.id}`;
  const app = await renderApp({
    profiles: [profile],
    routes: {
      [`GET ${path}/sharing`]: () => ({ caregivers: [], invitations: [], careTeam: [DOCTOR] }),
      [`PATCH ${path}`]: ({ body }) => ({ ...profile, ...body }),
    },
    screenName: 'Privacy',
  });
  await screen.findByText('Dr Kim');
  return { ...app, listUpdates: () => app.server.listRequests(`PATCH ${path}`) };
}

function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

test('sharing the log lists the care team as viewers', async () => {
  await renderPrivacy();

  setSwitch(SHARE_LABEL, true);

  expect(await screen.findByText('Doctor · View only')).toBeVisible();
});

test('a switch returns to the stored value when saving fails', async () => {
  const { server } = await renderPrivacy(buildProfile({ shareLogWithCareTeam: true }));
  server.isReachable = false;

  setSwitch(SHARE_LABEL, false);
  await screen.findByText(/Can’t reach Isletta/);

  expect(screen.getByLabelText(SHARE_LABEL)).toBeChecked();
});

test('meal photos are not deleted before the confirmation', async () => {
  const { listUpdates } = await renderPrivacy();

  setSwitch('Keep meal photos', false);
  await screen.findByText('Delete Mia’s meal photos?');

  expect(listUpdates()).toEqual([]);
});

test('a caregiver cannot share the log', async () => {
  await renderPrivacy(buildProfile({ accessRole: 'editor' }));

  expect(screen.getByLabelText(SHARE_LABEL)).toHaveProp('disabled', true);
});

test('turning location off is stored on the phone', async () => {
  const { dataLayer } = await renderPrivacy();

  setSwitch('Use location', false);

  await waitFor(async () =>
    expect(await dataLayer.storage.readValue(PREFERENCES_KEY)).toMatchObject({
      isLocationEnabled: false,
    }),
  );
});
