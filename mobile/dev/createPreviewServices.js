import { appState } from '../services/appState';
import { asyncStorage } from './standIns/asyncStorage';
import { camera } from './standIns/camera';
import { dateTimePicker } from './standIns/dateTimePicker';
import { images } from './standIns/images';
import { localNotifications } from './standIns/localNotifications';
import { recordNativeCall } from './standIns/nativeCalls';
import { network } from './standIns/network';
import { secureStorage } from './standIns/secureStorage';

/** Browser stand-ins for everything in services/createNativeServices.js. */
export function createPreviewServices() {
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    appState,
    asyncStorage,
    backgroundSync: { registerTask: async () => {} },
    camera,
    createUuid: () => crypto.randomUUID(),
    dateTimePicker,
    fetch: (url, options) => fetch(url, options),
    haptics: { notifySuccess: () => {} },
    images,
    linking: {
      dialNumber: async (phoneNumber) => recordNativeCall('dialNumber', phoneNumber),
      openAppSettings: async () => recordNativeCall('openAppSettings'),
      shareText: async (message) => recordNativeCall('shareText', message),
    },
    localization: { getLanguageTag: () => navigator.language },
    localNotifications,
    network,
    secureStorage,
  };
}
