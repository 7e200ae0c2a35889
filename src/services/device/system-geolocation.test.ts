import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { systemGeolocation } from './system-geolocation';

jest.mock('expo-location');

it.each([true, false])('reports a permission response with granted %s', async (granted) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await systemGeolocation.requestPermission()).toBe(granted);
});

it('returns the coordinates of the current position', async () => {
  const coords = { latitude: 53.48, longitude: -2.24 };
  getCurrentPositionAsync.mockResolvedValue({ coords });

  expect(await systemGeolocation.getCoordinates()).toEqual(coords);
});

it('returns null when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await systemGeolocation.getCoordinates()).toBeNull();
});
