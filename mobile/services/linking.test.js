import { Linking } from 'react-native';

import { linking } from './linking';

test('dials a formatted number as a tel URL', async () => {
  await linking.dialNumber('+1 (202) 555-0199');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550199');
});
