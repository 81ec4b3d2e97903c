import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';

import { AppError } from '../domain/errors';

// Indoors a position can take minutes, and expo-location has no timeout.
const LOOKUP_TIMEOUT_MS = 15_000;

async function geocodeCurrentPosition() {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  const { latitude, longitude } = coords;
  const [address] = await reverseGeocodeAsync({ latitude, longitude });
  if (!address) throw new Error('The geocoder returned no address');
  return address;
}

export const location = {
  /** Asks for foreground access, and resolves to whether it is granted. */
  async requestPermission() {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted;
  },

  /** Resolves to the system geocoder's address here. The coordinates never leave this module. */
  findCurrentAddress() {
    return new Promise((resolve, reject) => {
      const rejectLookup = (cause) =>
        reject(new AppError('location_unavailable', 'Cannot find the current address', { cause }));
      const timeoutId = setTimeout(rejectLookup, LOOKUP_TIMEOUT_MS);
      geocodeCurrentPosition()
        .then(resolve, rejectLookup)
        .finally(() => clearTimeout(timeoutId));
    });
  },
};
