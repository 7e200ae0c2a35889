export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocation {
  /** Shows the system prompt if it can, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Returns null if location services are off or the device has no fix. */
  getCoordinates(): Promise<Coordinates | null>;
  openSystemSettings(): Promise<void>;
}
