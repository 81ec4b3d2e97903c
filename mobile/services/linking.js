import { Linking } from 'react-native';

export const linking = {
  dialNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[\s()-]/g, '')}`),
  openAppSettings: () => Linking.openSettings(),
};
