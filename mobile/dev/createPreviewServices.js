import { appState } from '../services/appState';
import { asyncStorage } from './standIns/asyncStorage';
import { bluetooth } from './standIns/bluetooth';
import { camera } from './standIns/camera';
import { dateTimePicker } from './standIns/dateTimePicker';
import { documentPicker } from './standIns/documentPicker';
import { fileSharing } from './standIns/fileSharing';
import { images } from './standIns/images';
import { localNotifications } from './standIns/localNotifications';
import { location } from './standIns/location';
import { recordNativeCall } from './standIns/nativeCalls';
import { network } from './standIns/network';
import { secureStorage } from './standIns/secureStorage';
import { video } from './standIns/video';
import { webSocket } from './standIns/webSocket';

/** Browser stand-ins for everything in services/createNativeServices.js. */
export function createPreviewServices() {
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    appState,
    asyncStorage,
    backgroundSync: { registerTask: async () => {} },
    bluetooth,
    camera,
    createUuid: () => crypto.randomUUID(),
    dateTimePicker,
    documentPicker,
    fetch: (url, options) => fetch(url, options),
    fileSharing,
    haptics: { notifySuccess: () => {} },
    images,
    linking: {
      dialNumber: async (phoneNumber) => recordNativeCall('dialNumber', phoneNumber),
      openAppSettings: async () => recordNativeCall('openAppSettings'),
      openWebPage: async (url) => recordNativeCall('openWebPage', url),
      shareText: async (message) => recordNativeCall('shareText', message),
    },
    localization: { getLanguageTag: () => navigator.language },
    localNotifications,
    location,
    network,
    secureStorage,
    video,
    webSocket,
  };
}
