import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildProfile } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

const PROFILES = [buildProfile(), buildProfile({ name: 'Leo' })];
const READING = {
  carbsG: 62.5,
  basis: 'per100g',
  serving: { size: 40, sizeUnit: 'g' },
  uncertainty: null,
};

function renderLabelReview(readLabel = () => ({ reading: READING, cropUri: 'data:,' })) {
  return renderApp({
    profiles: PROFILES,
    routes: { 'POST /nutrition-labels': readLabel },
    services: { images: { createFormPart: ({ uri }) => uri } },
    screenName: 'LabelReview',
    params: { profileId: PROFILES[1].id, photo: { uri: 'file:///label.jpg' } },
  });
}

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('confirming opens Add entry with the meal, for the photographed profile', async () => {
  await renderLabelReview();
  await pressByRole('radio', 'Servings');

  await pressByRole('button', 'Confirm 25 g');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('AddEntry'));
  expect(navigationRef.getCurrentRoute().params).toEqual({
    profileId: PROFILES[1].id,
    meal: {
      carbsG: 25,
      mealItems: [{ name: 'Packaged food', grams: 40, carbsG: 25 }],
      source: 'photoAI',
    },
  });
});

test('Confirm is disabled until an amount is chosen', async () => {
  await renderLabelReview();

  expect(await screen.findByRole('button', { name: /^Confirm/ })).toBeDisabled();
});

test('changing the basis refuses a figure above the weight of the serving', async () => {
  await renderLabelReview();

  await pressByRole('radio', '1 serving');

  expect(await screen.findByText('Enter a value between 0 and 40 g')).toBeOnTheScreen();
});

test('shows Recognition unavailable after 15 s without a response', async () => {
  await renderLabelReview(
    ({ signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText('Recognition unavailable')).toBeOnTheScreen();
});
