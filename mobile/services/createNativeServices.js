import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appState } from './appState';
import { backgroundSync } from './backgroundSync';
import { dateTimePicker } from './dateTimePicker';
import { haptics } from './haptics';
import { linking } from './linking';
import { localization } from './localization';
import { network } from './network';
import { secureStorage } from './secureStorage';

export function createNativeServices() {
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    appState,
    asyncStorage: AsyncStorage,
    backgroundSync,
    createUuid: randomUUID,
    dateTimePicker,
    fetch,
    haptics,
    linking,
    localization,
    network,
    secureStorage,
  };
}
