import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appState } from './appState';
import { backgroundSync } from './backgroundSync';
import { camera } from './camera';
import { dateTimePicker } from './dateTimePicker';
import { haptics } from './haptics';
import { images } from './images';
import { linking } from './linking';
import { localization } from './localization';
import { localNotifications } from './localNotifications';
import { network } from './network';
import { secureStorage } from './secureStorage';

export function createNativeServices() {
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    appState,
    asyncStorage: AsyncStorage,
    backgroundSync,
    camera,
    createUuid: randomUUID,
    dateTimePicker,
    fetch,
    haptics,
    images,
    linking,
    localization,
    localNotifications,
    network,
    secureStorage,
  };
}
