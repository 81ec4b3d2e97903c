import { Linking, Share } from 'react-native';

import { linking } from './linking';

test('dials a formatted number as a tel URL', async () => {
  await linking.dialNumber('+1 (202) 555-0199');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550199');
});

test('passes text to the share sheet as its message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await linking.shareText('ABCDE-23456');

  expect(Share.share).toHaveBeenCalledWith({ message: 'ABCDE-23456' });
});

test('opens a web page in the browser', async () => {
  await linking.openWebPage('https://localhost/guide');

  expect(Linking.openURL).toHaveBeenCalledWith('https://localhost/guide');
});
