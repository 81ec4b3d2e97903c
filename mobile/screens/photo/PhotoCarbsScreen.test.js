import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { buildProfile } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

const PROFILES = [buildProfile(), buildProfile({ name: 'Leo' })];
const RECOGNITION_ROUTE = 'POST /photo-carbs';
const CONFIRMATION_ROUTE = 'POST /photo-carbs/estimate/confirm';
const MEAL_ITEM = {
  foodId: 'white-rice-cooked',
  name: 'White rice, cooked',
  grams: 150,
  carbsG: 42,
};
const ESTIMATE = {
  id: 'estimate',
  items: [{ ...MEAL_ITEM, carbsPer100g: 28, alternatives: [] }],
  carbsRange: { lowG: 20, highG: 85 },
  repeatMeal: null,
};

function waitForAbort({ signal }) {
  return new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

function FailingViewfinder({ onError }) {
  useEffect(() => onError(), [onError]);
  return null;
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

const network = { addConnectivityListener: jest.fn(() => () => {}) };

async function reconnectNetwork() {
  const listeners = network.addConnectivityListener.mock.calls.flat();
  await act(async () => listeners.forEach((listener) => listener(false)));
  await act(async () => listeners.forEach((listener) => listener(true)));
}

function openPhotoCarbs() {
  return act(async () => navigationRef.navigate('PhotoCarbs', { profileId: PROFILES[1].id }));
}

async function renderPhotoCarbs({ recognizeMeal = () => ESTIMATE, camera, ...services } = {}) {
  const app = await renderApp({
    profiles: PROFILES,
    routes: { [RECOGNITION_ROUTE]: recognizeMeal, [CONFIRMATION_ROUTE]: () => ({}) },
    services: {
      camera: { Viewfinder: () => null, requestPermission: async () => true, ...camera },
      images: {
        pickImages: async () => [{ uri: 'file:///original.heic' }],
        resizeToJpeg: async (image, width) => ({ uri: 'file:///resized.jpg', width }),
        createFormPart: ({ uri }) => uri,
      },
      network,
      ...services,
    },
  });
  await openPhotoCarbs();
  return app;
}

async function confirmMeal() {
  await pressControl('Portion looks right: White rice, cooked', 'checkbox');
  await pressControl('Confirm 42 g');
}

test('a confirmed meal opens Add entry for the photographed profile, in place of the camera', async () => {
  await renderPhotoCarbs();
  await pressControl('Choose from library');

  await confirmMeal();

  const meal = { carbsG: 42, mealItems: [MEAL_ITEM], source: 'photoAI' };
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'AddEntry', params: { profileId: PROFILES[1].id, meal } },
  ]);
});

test('a confirmation made offline is uploaded later', async () => {
  const { server } = await renderPhotoCarbs();
  await pressControl('Choose from library');
  await screen.findByText('Estimated carbs');
  server.isReachable = false;
  await confirmMeal();

  server.isReachable = true;
  await reconnectNetwork();

  await waitFor(() =>
    expect(server.listRequests(CONFIRMATION_ROUTE)).toMatchObject([
      { body: { items: [MEAL_ITEM] } },
    ]),
  );
});

test('a refused confirmation is not repeated', async () => {
  const { server } = await renderPhotoCarbs();
  server.refuseRoute(CONFIRMATION_ROUTE, 404, 'not_found');
  await pressControl('Choose from library');
  await confirmMeal();

  await reconnectNetwork();

  expect(server.listRequests(CONFIRMATION_ROUTE)).toHaveLength(1);
});

test('recognition is unavailable after 15 seconds without an answer', async () => {
  await renderPhotoCarbs({ recognizeMeal: waitForAbort });
  await pressControl('Choose from library');

  await act(() => jest.advanceTimersByTimeAsync(15_100));

  expect(screen.getByRole('heading', { name: 'Recognition unavailable' })).toBeOnTheScreen();
});

test('Cancel aborts the upload', async () => {
  const { server } = await renderPhotoCarbs({ recognizeMeal: waitForAbort });
  await pressControl('Choose from library');

  await pressControl('Cancel');

  expect(server.listRequests(RECOGNITION_ROUTE)[0].signal.aborted).toBe(true);
});

test('Label mode opens the label review with a 1600 pixel photo', async () => {
  await renderPhotoCarbs();
  await pressControl('Label', 'tab');

  await pressControl('Choose from library');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'LabelReview',
    params: { profileId: PROFILES[1].id, photo: { width: 1600 } },
  });
});

test('the camera opens on return from the settings with its permission', async () => {
  const addForegroundListener = jest.fn(() => () => {});
  const camera = { requestPermission: async () => false, hasPermission: async () => true };
  await renderPhotoCarbs({ camera, appState: { addForegroundListener } });

  await act(async () => addForegroundListener.mock.calls.forEach(([listener]) => listener(true)));

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a camera that cannot start points to the library', async () => {
  await renderPhotoCarbs({ camera: { Viewfinder: FailingViewfinder } });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Choose a photo from your library/);
});
