import { screen } from '@testing-library/react-native';

import { buildProfile, TEST_USER } from '../test/factories';
import { renderApp } from '../test/renderApp';

const TAB_NAMES = ['Home', 'Log', 'Staff', 'Community', 'Learn', 'Me'];

test.each([
  ['patient', 1, ['Home', 'Log', 'Community', 'Learn', 'Me']],
  ['staff', 0, ['Staff', 'Community', 'Learn', 'Me']],
  ['admin', 1, TAB_NAMES],
])('role %s with %d profiles has the tabs %j', async (role, profileCount, expectedNames) => {
  const profiles = Array.from({ length: profileCount }, () => buildProfile());

  await renderApp({ user: { ...TEST_USER, role }, profiles });

  expect(TAB_NAMES.filter((name) => screen.queryByLabelText(name))).toEqual(expectedNames);
});
