import { SWITCHABLE_ALERT_KINDS } from './user-enums.js';

export const ALERT_KINDS = [...SWITCHABLE_ALERT_KINDS, 'family'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export interface AlertTiming {
  sendAt: number;
  expiresAt: number;
  /** With `localHour`, the wall-clock time of `sendAt`. Null for an alert tied to an instant. */
  localDate: string | null;
  localHour: number | null;
}

/** What a kind needs to check its alert again, or to act on an answer. */
export interface AlertDetails {
  release?: { date: string; description: string };
  prompt?: { episodeId: string; providerDate: string; isRepeat: boolean };
  /** The row that records the event behind the alert. */
  eventId?: string | number;
}

export interface Alert extends AlertTiming {
  dedupeKey: string;
  userId: string;
  kind: AlertKind;
  itemId: string | null;
  title: string;
  body: string;
  details: AlertDetails;
}

/** `occurrence` is usually the provider's date. It is never the local day, which travel changes. */
export function createAlertIdentity(
  userId: string,
  kind: AlertKind,
  itemId: string | null,
  occurrence: string,
): Pick<Alert, 'dedupeKey' | 'userId' | 'kind' | 'itemId'> {
  return { dedupeKey: [userId, kind, itemId, occurrence].join(':'), userId, kind, itemId };
}
