import { openSettings } from 'expo-linking';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Geolocation } from '../geolocation';

export const systemGeolocation: Geolocation = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  getCoordinates: () =>
    getCurrentPositionAsync({ accuracy: Accuracy.Low }).then(
      ({ coords }) => coords,
      () => null,
    ),
  openSystemSettings: openSettings,
};
