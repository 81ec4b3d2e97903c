import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

test('a value stays readable for the background task on a locked phone', async () => {
  await secureStorage.setItem('tokens', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
