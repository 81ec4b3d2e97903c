import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const UNAVAILABLE_ERROR = { code: 'location_unavailable' };

beforeEach(() => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 30, longitude: 120, speed: 0 } });
});

test.each([true, false])('reports a permission with granted %j', async (granted) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await location.requestPermission()).toBe(granted);
});

test('returns the first address of the current position', async () => {
  reverseGeocodeAsync.mockResolvedValue([{ city: 'Hangzhou' }, { city: 'Shaoxing' }]);

  expect(await location.findCurrentAddress()).toEqual({ city: 'Hangzhou' });
  expect(reverseGeocodeAsync).toHaveBeenCalledWith({ latitude: 30, longitude: 120 });
});

test('a position without an address is unavailable', async () => {
  reverseGeocodeAsync.mockResolvedValue([]);

  await expect(location.findCurrentAddress()).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('a phone without a geocoder is unavailable', async () => {
  reverseGeocodeAsync.mockRejectedValue(new Error('Could not find the Geocoder'));

  await expect(location.findCurrentAddress()).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('a lookup times out after 15 seconds', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const lookup = location.findCurrentAddress();
  jest.advanceTimersByTime(15_000);

  await expect(lookup).rejects.toMatchObject(UNAVAILABLE_ERROR);
});
