import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %j is reported as online: %j', (isConnected, expected) => {
  const listener = jest.fn();
  network.addConnectivityListener(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('returning to the foreground reads the connectivity again', () => {
  handleAppStateChange('background');

  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
