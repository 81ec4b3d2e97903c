import { screen } from '@testing-library/react-native';

import { buildProfile, TEST_USER } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

const ROW_TITLES = ['Care plan', 'Consultations', 'Devices', 'Export', 'Shop', 'Staff application'];

test.each([
  ['patient', ['owner'], ROW_TITLES],
  ['patient', ['viewer'], ['Care plan', 'Export', 'Shop', 'Staff application']],
  ['staff', [], ['Staff application']],
  ['admin', [], []],
])('role %s with profiles %j has the rows %j', async (role, accessRoles, expectedTitles) => {
  await renderApp({
    user: { ...TEST_USER, role },
    profiles: accessRoles.map((accessRole) => buildProfile({ accessRole })),
    screenName: 'Tabs',
    params: { screen: 'Me' },
  });
  await screen.findByText('Privacy');

  expect(ROW_TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});
