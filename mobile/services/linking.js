import { Linking, Share } from 'react-native';

export const linking = {
  dialNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[\s()-]/g, '')}`),
  openAppSettings: () => Linking.openSettings(),
  openWebPage: (url) => Linking.openURL(url),
  shareText: (message) => Share.share({ message }),
};
