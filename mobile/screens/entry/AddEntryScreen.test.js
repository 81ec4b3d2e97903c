import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildProfile } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

function renderAddEntry(type, profileOverrides) {
  const profile = buildProfile(profileOverrides);
  const params = { profileId: profile.id, type };
  return renderApp({ profiles: [profile], screenName: 'AddEntry', params });
}

async function submitValue(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await userEvent.press(screen.getByRole('button', { name: /^Save/ }));
}

test.each([
  ['glucose', 'Glucose reading', '5,6', { glucoseMmol: 5.6 }],
  ['carbs', 'Carbs eaten', '14,5', { carbsG: 14.5 }],
  ['exercise', 'Exercise time', '30', { exerciseMin: 30 }],
])('saves a %s entry', async (type, label, text, expectedFields) => {
  const { repository } = await renderAddEntry(type);

  await submitValue(label, text);

  expect(await repository.listEntries('2026-01-05', '2026-01-05')).toMatchObject([expectedFields]);
});

test('validates a reading in the unit of the profile', async () => {
  await renderAddEntry('glucose', { unit: 'mgdL' });

  await submitValue('Glucose reading', '5.6');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value between 20 and 600 mg/dL');
});

test('insulin requires its kind', async () => {
  await renderAddEntry('insulin');

  await submitValue('Insulin amount', '2.5');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose one to continue');
});

test('a failed save shows the cause and keeps the input', async () => {
  const { services } = await renderAddEntry('glucose');
  services.asyncStorage.remainingWriteCount = 0;

  await submitValue('Glucose reading', '5.6');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
  expect(screen.getByLabelText('Glucose reading')).toHaveDisplayValue('5.6');
});
