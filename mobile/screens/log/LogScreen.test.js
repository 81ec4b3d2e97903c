import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildEntry, buildProfile, TEST_USER } from '../../test/factories';
import { buildDailyReadings, buildEntryAt } from '../../test/readings';
import { renderApp } from '../../test/renderApp';

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function renderLog(viewName, options) {
  const app = await renderApp({ screenName: 'Log', ...options });
  await pressControl('tab', viewName);
  return app;
}

const buildDose = (insulinUnits) =>
  buildEntry({ type: 'insulin', insulinKind: 'rapid', insulinUnits });

test('doses of 0.05, 0.5 and 2.5 units show unchanged and total 3.05', async () => {
  await renderLog('Day', { entries: [0.05, 0.5, 2.5].map(buildDose) });

  for (const text of ['0.05 units', '0.5 units', '2.5 units', '3.05 units']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test('sensor readings are folded into one row', async () => {
  const entries = [1, 2, 3].map((hour) =>
    buildEntryAt('2026-01-05', hour, { readingKind: 'sensor' }),
  );
  await renderLog('Day', { entries });

  expect(await screen.findByRole('button', { name: /5\.6 mmol\/L/ })).toHaveTextContent(
    /3 sensor readings/,
  );
});

test('a filter hides the other types of entry', async () => {
  await renderLog('Day', { entries: [buildEntry(), buildDose(2)] });

  await pressControl('radio', 'Insulin');

  expect(screen.getByRole('button', { name: /08:00/ })).toHaveTextContent(/Rapid insulin/);
});

test('an entry added while an earlier day is shown is for that day', async () => {
  await renderLog('Day');
  await pressControl('button', 'Previous day');

  await pressControl('button', 'Add to this day');

  expect(navigationRef.getCurrentRoute().params.day).toBe('2026-01-04');
});

test("the log opens on the patient's day when that is ahead of the viewer's", async () => {
  const entries = [buildEntry({ time: '2026-01-05T14:00:00.000Z', utcOffsetMinutes: 780 })];

  await renderLog('Day', { entries });

  expect(await screen.findByText('Tue 6 Jan')).toBeVisible();
  expect(await screen.findByRole('button', { name: /03:00/ })).toBeVisible();
});

test('a viewer can neither add nor edit', async () => {
  await renderLog('Day', {
    profiles: [buildProfile({ accessRole: 'viewer' })],
    entries: [buildDose(2)],
  });

  await screen.findByText('Rapid insulin');

  expect(screen.queryAllByRole('button', { name: /Add|Rapid insulin/ })).toEqual([]);
});

test('a calendar cell announces its date, time in range and lows', async () => {
  const valuesMmol = [3.5, 12, 12, ...Array(8).fill(6)];
  const entries = valuesMmol.map((glucoseMmol, hour) =>
    buildEntryAt('2026-01-05', hour, { glucoseMmol }),
  );

  await renderLog('Calendar', { entries });

  expect(
    await screen.findByRole('button', { name: '5 January, 72% in range, 1 low' }),
  ).toBeVisible();
});

test('picking the first of a month west of UTC opens that day', async () => {
  await renderLog('Calendar');
  await pressControl('button', 'Previous month');

  await pressControl('button', '1 December, no readings');

  expect(screen.getByRole('heading', { name: 'Mon 1 Dec' })).toBeVisible();
});

test('Analysis states a pattern with its counts', async () => {
  const entries = [
    ...buildDailyReadings('2025-12-23', 4, { 3: 3.4 }),
    ...buildDailyReadings('2025-12-27', 10, { 3: 6 }),
  ];

  await renderLog('Analysis', { entries });

  expect(await screen.findByText('Low between 02:00 and 04:00 on 4 of 14 nights')).toBeVisible();
});

test('Analysis shows the change from the previous period', async () => {
  const entries = [...buildDailyReadings('2025-12-20', 1, { 8: 6, 12: 12 }), buildEntry()];

  await renderLog('Analysis', { entries });

  expect(await screen.findByText('Up from 50%')).toBeVisible();
});

test("touching the overlay shows that hour's median", async () => {
  const entries = buildDailyReadings('2025-12-30', 5, { ...Array(24).fill(6), 12: 9 });
  await renderLog('Analysis', { entries });
  const chart = await screen.findByRole('img', { name: /^Chart of a typical day/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
  const [touchArea] = chart.findAll(
    (node) => node.props.onResponderTerminate && !node.props.children,
  );

  act(() => touchArea.props.onResponderGrant({ nativeEvent: { locationX: 129, locationY: 50 } }));

  expect(screen.getByText('9.0 mmol/L')).toBeVisible();
});

test('a hidden Analysis does not reread the log after a change', async () => {
  const { repository } = await renderLog('Analysis', { entries: [buildEntry()] });
  await act(async () => navigationRef.navigate('Learn'));
  const listEntries = jest.spyOn(repository, 'listEntries');

  await act(() => repository.addEntries([buildDose(2)]));

  expect(listEntries).not.toHaveBeenCalledWith('2025-12-23', '2026-01-05');
});

test("Home and Log close when a staff member's only profile is removed", async () => {
  const { server } = await renderLog('Day', {
    user: { ...TEST_USER, role: 'staff', staffKind: 'nurse' },
  });
  server.profiles = [];

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(navigationRef.getCurrentRoute().name).toBe('Staff');
});
