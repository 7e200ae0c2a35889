import type { Alert, RegisterDeviceData } from '@/lib/api/generated';
import { MAX_SCHEDULED_KEY_COUNT } from '@/lib/api/generated/constants.gen';

import type { AlertStore } from './alert-store';

export type DeviceRegistration = Required<RegisterDeviceData['body']>;

export function createRegistration(store: AlertStore): DeviceRegistration {
  const { permission, sentAlerts } = store.getState();
  return {
    hasNotificationPermission: permission === 'granted',
    scheduledAlertKeys: sentAlerts.slice(-MAX_SCHEDULED_KEY_COUNT).map((alert) => alert.dedupeKey),
  };
}

/** Returns whether the server would deliver each of `alerts` in the same way under both registrations. */
export function isEquivalentRegistration(
  left: DeviceRegistration,
  right: DeviceRegistration,
  alerts: Alert[],
): boolean {
  return (
    left.hasNotificationPermission === right.hasNotificationPermission &&
    alerts.every(
      ({ dedupeKey }) =>
        left.scheduledAlertKeys.includes(dedupeKey) ===
        right.scheduledAlertKeys.includes(dedupeKey),
    )
  );
}
