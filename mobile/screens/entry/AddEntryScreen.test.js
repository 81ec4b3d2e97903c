import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/time';
import { navigationRef } from '../../navigation/navigationRef';
import {
  fillField,
  listSavedEntries,
  pressButton,
  pressRadio,
  renderAddEntry,
  submitValue,
} from '../../test/entryActions';
import { buildEntry, buildProfile, TEST_USER } from '../../test/factories';

const MEAL = {
  carbsG: 42,
  mealItems: [{ name: 'Rice', grams: 150, carbsG: 42 }],
  source: 'photoAI',
};

test.each([
  ['glucose', 'Glucose reading', '5,6', { glucoseMmol: 5.6 }],
  ['carbs', 'Carbs eaten', '14,5', { carbsG: 14.5, mealTag: 'beforeMeal' }],
  ['exercise', 'Exercise time', '30', { exerciseMin: 30 }],
  ['ketones', 'Blood ketones', '0', { ketonesMmol: 0 }],
])('saves a %s entry', async (type, label, text, expectedFields) => {
  const { repository } = await renderAddEntry({ params: { type } });

  await submitValue(label, text);

  expect(await listSavedEntries(repository)).toMatchObject([expectedFields]);
});

test('validates a reading in the unit of the profile', async () => {
  await renderAddEntry({ profile: buildProfile({ unit: 'mgdL' }) });

  await submitValue('Glucose reading', '5.6');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value between 20 and 600 mg/dL');
});

test('a unit change that syncs in does not reinterpret typed digits', async () => {
  const { profile, repository, server } = await renderAddEntry();
  fillField('Glucose reading', '25');
  server.profiles = [{ ...profile, name: 'Renamed', unit: 'mgdL' }];
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  await screen.findByText(/For Renamed/);

  await pressButton('Save 25.0 mmol/L');

  expect(await listSavedEntries(repository)).toMatchObject([{ glucoseMmol: 25 }]);
});

test('a number typed as glucose does not become insulin', async () => {
  await renderAddEntry();
  fillField('Glucose reading', '12');

  await pressRadio('Insulin');

  expect(screen.getByLabelText('Insulin amount')).toHaveDisplayValue('');
});

test('a removed section is not saved', async () => {
  const { repository } = await renderAddEntry();
  await pressButton(/Add carbs/);
  fillField('Carbs eaten', '30');
  await pressButton('Remove Carbs');

  await submitValue('Glucose reading', '5.6');

  expect(await listSavedEntries(repository)).toMatchObject([{ type: 'glucose' }]);
});

test('undo removes every entry of the form', async () => {
  const { repository } = await renderAddEntry();
  await pressButton(/Add carbs/);
  fillField('Carbs eaten', '30');
  await submitValue('Glucose reading', '5.6');

  await pressButton('Undo');

  expect(await listSavedEntries(repository)).toEqual([]);
});

test('a time over five minutes ahead is refused', async () => {
  const { services } = await renderAddEntry();
  services.dateTimePicker.openDialog.mockResolvedValue(new Date(2026, 0, 5, 12, 6));
  await pressRadio('Pick…');

  await submitValue('Glucose reading', '5.6');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a time that isn’t in the future');
});

test('an entry starts on the day that was chosen in the log', async () => {
  const { repository } = await renderAddEntry({ params: { day: '2026-01-02' } });

  await submitValue('Glucose reading', '5.6');

  expect(await repository.listEntries('2026-01-02', '2026-01-02')).toHaveLength(1);
});

test('a form opened with a meal saves its foods and source', async () => {
  const { repository } = await renderAddEntry({ params: { meal: MEAL } });

  await pressButton('Save 42 g');

  expect(await listSavedEntries(repository)).toMatchObject([MEAL]);
});

test('a meal that returns to the open form joins its other input', async () => {
  const { profile } = await renderAddEntry();
  fillField('Glucose reading', '5.6');

  const params = { profileId: profile.id, meal: MEAL };
  await act(async () =>
    navigationRef.dispatch(StackActions.popTo('AddEntry', params, { merge: true })),
  );

  expect(screen.getByRole('button', { name: 'Save 5.6 mmol/L + 42 g' })).toBeOnTheScreen();
});

describe('insulin', () => {
  async function submitRapidDose(text) {
    await pressRadio('Rapid');
    await submitValue('Insulin amount', text);
  }
  const params = { type: 'insulin' };

  test('requires its kind', async () => {
    await renderAddEntry({ params });

    await submitValue('Insulin amount', '2.5');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose one to continue');
  });

  test('shows who logged the last dose', async () => {
    const authors = [TEST_USER, { id: 'other-user', displayName: 'Dad' }];
    const dose = buildEntry({
      type: 'insulin',
      insulinUnits: 0.05,
      insulinKind: 'rapid',
      authorId: 'other-user',
    });

    await renderAddEntry({ params, profile: buildProfile({ authors }), entries: [dose] });

    expect(await screen.findByText('Last rapid: 0.05 units')).toBeOnTheScreen();
    expect(screen.getByText('7 h ago · 08:00 · by Dad')).toBeOnTheScreen();
  });

  test('at the threshold is saved without a question', async () => {
    const { repository } = await renderAddEntry({ params });

    await submitRapidDose('15');

    expect(await listSavedEntries(repository)).toMatchObject([{ insulinUnits: 15 }]);
  });

  test('above the threshold is not saved if the question is declined', async () => {
    const { repository } = await renderAddEntry({ params });
    await submitRapidDose('25');

    await pressButton('Change the amount');

    expect(await listSavedEntries(repository)).toEqual([]);
  });

  test('that was confirmed is not questioned again after a failed save', async () => {
    const { repository, services } = await renderAddEntry({ params });
    services.asyncStorage.remainingWriteCount = 0;
    await submitRapidDose('25');
    await pressButton('Yes, log 25 units');
    services.asyncStorage.remainingWriteCount = Infinity;

    await pressButton(/^Save/);

    expect(await listSavedEntries(repository)).toMatchObject([{ insulinUnits: 25 }]);
  });
});

test('a failed save shows the cause and keeps the input', async () => {
  const { services } = await renderAddEntry();
  services.asyncStorage.remainingWriteCount = 0;

  await submitValue('Glucose reading', '5.6');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
  expect(screen.getByLabelText('Glucose reading')).toHaveDisplayValue('5.6');
});

describe('after a save that reached only the queue', () => {
  async function renderInterruptedSave() {
    const { repository, services } = await renderAddEntry();
    services.asyncStorage.remainingWriteCount = 1;
    await submitValue('Glucose reading', '5.6');
    services.asyncStorage.remainingWriteCount = Infinity;
    return repository;
  }

  test('saving again adds no duplicate', async () => {
    const repository = await renderInterruptedSave();

    await pressButton(/^Save/);

    expect(await listSavedEntries(repository)).toHaveLength(1);
  });

  test('a section that is then removed does not appear in the log', async () => {
    const repository = await renderInterruptedSave();
    await pressRadio('Carbs');
    await pressButton('Remove Glucose');

    await submitValue('Carbs eaten', '30');

    expect(await listSavedEntries(repository)).toMatchObject([{ type: 'carbs' }]);
  });
});
