import { AppState } from 'react-native';

import { appState } from './appState';

test.each([
  [['inactive', 'active'], []],
  [['inactive', 'background'], [false]],
  [
    ['background', 'active'],
    [false, true],
  ],
  [
    ['background', 'inactive', 'active'],
    [false, true],
  ],
])('states %j are reported as foreground changes %j', (states, expected) => {
  const listener = jest.fn();
  appState.addForegroundListener(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  for (const state of states) handleChange(state);

  expect(listener.mock.calls.flat()).toEqual(expected);
});
