import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildCarePlan, buildPatient } from '../../../test/careFactories';
import { buildEntry, TEST_USER } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const STAFF_USER = { ...TEST_USER, role: 'staff', staffKind: 'doctor', verified: true };
const ENTRY = buildEntry({ glucoseMmol: 7, note: 'Before swimming' });

function renderPatient(patient, screenName = 'Patient') {
  return renderApp({
    user: STAFF_USER,
    profiles: [],
    routes: {
      [`GET /patients/${patient.id}`]: () => patient,
      [`GET /profiles/${patient.id}/entries`]: ({ params: { firstDay, lastDay } }) =>
        firstDay <= '2026-01-05' && lastDay >= '2026-01-05' ? [ENTRY] : [],
    },
    screenName,
    params: { patientId: patient.id },
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openLogView(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
  await screen.findAllByText('126 mg/dL');
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

test('viewing a log and a plan stores nothing about the patient on the phone', async () => {
  const patient = buildPatient();
  const { storage } = (await renderPatient(patient)).dataLayer;

  for (const name of ['Analysis', 'Calendar', 'Day']) await openLogView(name);
  await pressButton(/Care plan/);
  await screen.findByText('Fewer night lows');

  const keys = await storage.listKeys('');
  expect(JSON.stringify([keys, await storage.readValues(keys)])).not.toMatch(
    new RegExp([patient.id, patient.name, patient.carePlan.id, ENTRY.id].join('|')),
  );
});

test('the day log has no control that adds or edits an entry', async () => {
  await renderPatient(buildPatient());

  await openLogView('Day');

  expect(screen.queryAllByRole('button', { name: /^Add|Before swimming/ })).toEqual([]);
});

test('a log that is not shared is explained', async () => {
  await renderPatient(buildPatient({ isLogShared: false }));

  expect(await screen.findByText('This log isn’t shared')).toBeVisible();
});

test('a refresh shows entries that were added since', async () => {
  const patient = buildPatient();
  const { server } = await renderPatient(patient);
  await openLogView('Day');
  server.setRoute(`GET /profiles/${patient.id}/entries`, () => [buildEntry({ note: 'Lunch' })]);

  pullToRefresh();

  expect(await screen.findByText('Lunch')).toBeVisible();
});

test('a refresh removes the log after access has ended', async () => {
  const patient = buildPatient();
  const { server } = await renderPatient(patient);
  await openLogView('Day');
  server.refuseRoute(`GET /patients/${patient.id}`, 404, 'not_found');

  pullToRefresh();

  await screen.findByText('No longer in your care');
  expect(screen.queryByText('Before swimming')).toBeNull();
});

test('a start that failed is repeated with the same id and input', async () => {
  const patient = buildPatient({ carePlan: null });
  const route = `POST /patients/${patient.id}/care-plans`;
  const { server } = await renderPatient(patient, 'CarePlanEditor');
  server.refuseRoute(route, 503, 'server_error');
  fireEvent.changeText(await screen.findByLabelText('Goals and advice'), 'Check at bedtime');
  await pressButton('Start the intensive month');
  await screen.findByRole('alert');

  await pressButton('Start the intensive month');

  const [first, second] = server.listRequests(route);
  expect(second.body).toEqual({ id: first.body.id, intervalMonths: 1, notes: 'Check at bedtime' });
});

test('an overdue plan can be edited without moving its date', async () => {
  const carePlan = buildCarePlan({ nextFollowUp: '2026-01-02' });
  const { server } = await renderPatient(buildPatient({ carePlan }), 'CarePlanEditor');
  await pressButton('Edit plan');
  fireEvent.press(await screen.findByRole('radio', { name: '3 months' }));

  await pressButton('Save');

  await waitFor(() => {
    const [request] = server.listRequests(`PUT /care-plans/${carePlan.id}`);
    expect(request.body).toEqual({ intervalMonths: 3, notes: '' });
  });
});

test('closing typed follow-up notes asks first', async () => {
  await renderPatient(buildPatient(), 'CarePlanEditor');
  await pressButton('Record follow-up');
  const notesField = await screen.findByLabelText('Notes');
  await act(async () => fireEvent.changeText(notesField, 'Reviewed the nights'));

  await pressButton('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
