import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildEntry, buildProfile } from '../../test/factories';
import { buildFood } from '../../test/foodFactories';
import { renderApp } from '../../test/renderApp';

// An admin's addition, so that the expected figures do not depend on the bundled catalog.
const PILAF = buildFood({ id: 'admin-pilaf', name: 'Clinic pilaf', source: 'admin' });
const PILAF_ITEM = { foodId: PILAF.id, name: PILAF.name, grams: 150, carbsG: 42 };

function renderFoodSearch({ food = PILAF, profile = buildProfile(), entries, mealItems } = {}) {
  return renderApp({
    profiles: [profile],
    entries,
    routes: { 'GET /food-changes': () => ({ changes: [food], cursor: 1, hasMore: false }) },
    screenName: 'FoodSearch',
    params: { profileId: profile.id, mealItems },
  });
}

async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function openPilaf() {
  await typeText('Food or drink', 'clinic pilaf');
  await pressButton(/^Clinic pilaf/);
}

test('returns the chosen portions to Add entry', async () => {
  await renderFoodSearch();
  await openPilaf();

  await pressButton('More: Number of portions');
  await pressButton('Add to meal');
  await pressButton('Use 63 g carbs');

  expect(navigationRef.getCurrentRoute().params.meal).toEqual({
    carbsG: 63,
    mealItems: [{ ...PILAF_ITEM, grams: 225, carbsG: 63 }],
    source: 'manual',
  });
});

test.each([
  ['1.2.3', 'Use digits and one decimal point only'],
  ['20', 'A meal can have up to 500 g of carbs. Check the amounts.'],
])('%s portions cannot be added', async (text, expectedMessage) => {
  await renderFoodSearch();
  await openPilaf();

  await typeText('Number of portions', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to meal' })).toBeDisabled();
});

test('changing a prefilled item replaces it', async () => {
  await renderFoodSearch({ mealItems: [PILAF_ITEM] });
  await pressButton('1 food');
  await pressButton(/^Clinic pilaf/);

  await typeText('Number of portions', '0,5');
  await pressButton('Update meal');

  expect(screen.getByText('75 g portion')).toBeOnTheScreen();
  expect(screen.queryByText('150 g portion')).not.toBeOnTheScreen();
});

test('a viewer sees the carbs but cannot add the food', async () => {
  await renderFoodSearch({ profile: buildProfile({ accessRole: 'viewer' }) });

  await openPilaf();

  expect(screen.getByText('42 g carbs')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to meal' })).not.toBeOnTheScreen();
});

test('a dry food carries a warning', async () => {
  await renderFoodSearch({ food: { ...PILAF, state: 'dry' } });

  await openPilaf();

  expect(screen.getByText(/for the dry weight/)).toBeOnTheScreen();
});

test('a retired food is not found', async () => {
  const food = buildFood({ id: 'white-rice-cooked', retired: true });
  await renderFoodSearch({ food });

  await typeText('Food or drink', 'rice');

  expect(screen.getAllByRole('button', { name: /rice/i })).not.toHaveLength(0);
  expect(screen.queryByText('White rice, cooked')).not.toBeOnTheScreen();
});

test('shows the glucose change after past meals in the unit of the profile', async () => {
  const entries = [
    buildEntry({ time: '2026-01-05T07:55:00.000Z', glucoseMmol: 6 }),
    buildEntry({ type: 'carbs', carbsG: 42, mealItems: [PILAF_ITEM] }),
    buildEntry({ time: '2026-01-05T10:00:00.000Z', glucoseMmol: 9 }),
  ];
  await renderFoodSearch({ profile: buildProfile({ unit: 'mgdL' }), entries });

  await openPilaf();

  expect(screen.getByText('Up 54 mg/dL at 2 hours, after 1 meal')).toBeOnTheScreen();
});

test.each(['101', '-1', ''])('a custom food with "%s" g per 100 g is refused', async (text) => {
  await renderFoodSearch();
  await pressButton('Add a custom food');

  await typeText('Carbs per 100 g', text);
  await pressButton('Save food');

  expect(screen.getByText('Enter a value between 0 and 100 g')).toBeOnTheScreen();
});
