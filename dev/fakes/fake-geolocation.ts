import { createStore } from 'zustand';

import type { Coordinates, Geolocation } from '@/services/geolocation';

/** Near the sample catalog's venues. */
const MANCHESTER_COORDINATES = { latitude: 53.47941, longitude: -2.24464 };

export class FakeGeolocation implements Geolocation {
  readonly store = createStore(() => ({ isPermissionDenied: false }));
  coordinates: Coordinates | null = MANCHESTER_COORDINATES;

  async requestPermission(): Promise<boolean> {
    return !this.store.getState().isPermissionDenied;
  }

  async getCoordinates(): Promise<Coordinates | null> {
    return this.coordinates;
  }

  async openSystemSettings(): Promise<void> {
    this.setPermissionDenied(false);
  }

  setPermissionDenied(isPermissionDenied: boolean): void {
    this.store.setState({ isPermissionDenied });
  }
}
