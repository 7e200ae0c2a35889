import type { RegisterDeviceData } from '@/lib/api/generated';
import { MAX_SCHEDULED_KEY_COUNT } from '@/lib/api/generated/constants.gen';

import type { SentAlert } from './alert-store';

export function createRegistration(
  hasNotificationPermission: boolean,
  sentAlerts: SentAlert[],
): Required<RegisterDeviceData['body']> {
  const alerts = sentAlerts.slice(-MAX_SCHEDULED_KEY_COUNT);
  return {
    hasNotificationPermission,
    scheduledAlertKeys: alerts.map((alert) => alert.dedupeKey),
    releaseDatesByKey: Object.fromEntries(
      alerts.flatMap(({ dedupeKey, kind, localDate }) =>
        kind === 'release' && localDate ? [[dedupeKey, localDate]] : [],
      ),
    ),
  };
}

/** Returns a value that changes whenever the server would email differently. It emails no prompt. */
export function getRegistrationSignature(
  hasNotificationPermission: boolean,
  sentAlerts: SentAlert[],
): string {
  const entries = sentAlerts
    .filter(({ kind }) => kind !== 'did_you_watch')
    .map(({ dedupeKey, localDate }) => `${dedupeKey} ${localDate}`);
  return [hasNotificationPermission, ...entries.sort()].join();
}
