import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createDataLayer } from '../../sync/dataLayer';
import { buildCarePlan } from '../../test/careFactories';
import { buildProfile } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

function renderWithPlan({ plan = buildCarePlan(), profile = buildProfile(), screenName } = {}) {
  return renderApp({
    profiles: [profile],
    routes: { [`GET /profiles/${profile.id}/care-plans`]: () => [plan] },
    screenName,
    params: { profileId: profile.id },
  });
}

async function listPlanKeys({ storage }) {
  return (await storage.listKeys('')).filter((key) => key.includes('carePlans:'));
}

async function storePlanAndQuit() {
  const app = await renderWithPlan();
  await waitFor(async () => expect(await listPlanKeys(app.dataLayer)).toHaveLength(1));
  screen.unmount();
  return app;
}

function restartApp(services) {
  render(<App services={services} dataLayer={createDataLayer(services)} />);
}

test.each([
  ['Fri 23 Jan · in 18 days', {}],
  ['Mon 5 Jan · today', { nextFollowUp: '2026-01-05' }],
  ['Fri 2 Jan · was due 3 days ago', { nextFollowUp: '2026-01-02' }],
  ['Around 23 Jan · intensive day 5/30', { phase: 'intensive', intensiveStart: '2026-01-01' }],
  ['No active care plan', { phase: 'ended', nextFollowUp: null }],
])('Home describes the next follow-up as "%s"', async (expectedText, planFields) => {
  await renderWithPlan({ plan: buildCarePlan(planFields) });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('follow-up notes are readable after an offline restart', async () => {
  const { server, services } = await storePlanAndQuit();
  server.isReachable = false;

  restartApp(services);
  fireEvent.press(await screen.findByRole('button', { name: /Next follow-up/ }));

  expect(await screen.findByText('Fewer night lows')).toBeVisible();
});

test('the stored plans are removed when the account loses the profile', async () => {
  const { server, services, dataLayer } = await storePlanAndQuit();
  server.profiles = [];

  restartApp(services);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await waitFor(async () => expect(await listPlanKeys(dataLayer)).toEqual([]));
});

test('a caregiver is not offered to end the plan', async () => {
  await renderWithPlan({ profile: buildProfile({ accessRole: 'editor' }), screenName: 'CarePlan' });

  await screen.findByText('Fewer night lows');

  expect(screen.queryByRole('button', { name: 'End care plan' })).toBeNull();
});

test('the clinic button dials the configured number', async () => {
  const { services } = await renderWithPlan({ screenName: 'CarePlan' });

  fireEvent.press(await screen.findByRole('button', { name: 'Call +1 202 555 0198' }));

  expect(services.linking.dialNumber).toHaveBeenCalledWith('+1 202 555 0198');
});
