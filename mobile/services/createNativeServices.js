import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { parseApiBaseUrl } from './apiBaseUrl';
import { appState } from './appState';
import { backgroundSync } from './backgroundSync';
import { bluetooth } from './bluetooth';
import { camera } from './camera';
import { dateTimePicker } from './dateTimePicker';
import { documentPicker } from './documentPicker';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { images } from './images';
import { linking } from './linking';
import { localization } from './localization';
import { localNotifications } from './localNotifications';
import { location } from './location';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { video } from './video';
import { webSocket } from './webSocket';

export function createNativeServices() {
  return {
    apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL),
    appState,
    asyncStorage: AsyncStorage,
    backgroundSync,
    bluetooth,
    camera,
    createUuid: randomUUID,
    dateTimePicker,
    documentPicker,
    fetch,
    fileSharing,
    haptics,
    images,
    linking,
    localization,
    localNotifications,
    location,
    network,
    secureStorage,
    video,
    webSocket,
  };
}
