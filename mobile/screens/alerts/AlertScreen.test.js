import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressRadio,
  renderAddEntry,
  submitValue,
} from '../../test/entryActions';
import { buildProfile, TEST_APP_CONFIG } from '../../test/factories';
import { MemoryNotifications } from '../../test/memoryNotifications';

test('69 mg/dL shows the treatment steps in the unit of the profile', async () => {
  await renderAddEntry({ profile: buildProfile({ unit: 'mgdL' }) });

  await submitValue('Glucose reading', '69');

  expect(screen.getByText('Repeat if still below 70 mg/dL.')).toBeOnTheScreen();
});

test('LO on the meter offers the helpline', async () => {
  const { services } = await renderAddEntry();
  await pressButton('Meter shows HI or LO?');
  await pressRadio(/^LO/);
  await pressButton('Save LO');

  await pressButton('Helpline');

  expect(services.linking.dialNumber).toHaveBeenCalledWith(TEST_APP_CONFIG.helplinePhone);
});

test('the alert addresses someone who logs for themselves', async () => {
  await renderAddEntry({ profile: buildProfile({ isGuardian: false }) });

  await submitValue('Glucose reading', '3.6');

  expect(screen.getByText('Your glucose is low')).toBeOnTheScreen();
});

test('a low that cannot be saved still shows the treatment steps', async () => {
  const { services } = await renderAddEntry();
  services.asyncStorage.remainingWriteCount = 0;

  await submitValue('Glucose reading', '2.8');

  expect(screen.getByText(/^If awake and able to swallow/)).toBeOnTheScreen();
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
});

test('an alert confirms the other values that were saved with it', async () => {
  await renderAddEntry();
  await pressButton(/Add carbs/);
  fillField('Carbs eaten', '15');

  await submitValue('Glucose reading', '3.6');

  expect(screen.getByText(/^Saved with 15 g/)).toBeOnTheScreen();
});

test('closing a low reveals the alert for ketones that were saved with it', async () => {
  await renderAddEntry();
  await pressButton(/Add ketones/);
  fillField('Blood ketones', '1.8');
  await submitValue('Glucose reading', '3.6');

  await pressButton('Close');

  expect(screen.getByText('Contact the care team now')).toBeOnTheScreen();
});

test('a low says that there is no reminder if notifications are denied', async () => {
  const localNotifications = new MemoryNotifications({ permissionStatus: 'denied' });
  await renderAddEntry({ services: { localNotifications } });

  await submitValue('Glucose reading', '3.6');

  expect(screen.getByRole('button', { name: /^No reminder/ })).toBeOnTheScreen();
});
