import { SWITCHABLE_ALERT_KINDS, type AlertMode } from './user-enums.js';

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
  release?: { date: string; description: string; isUnconfirmed?: boolean };
  /** Set if the alert says that `release` is not out on its date. Only an email delivers it. */
  isCorrection?: true;
  /** Set if `release` is a new offer of a service, and the item itself may be years old. */
  isOffer?: true;
  /** The modes in which a show sends the alert. Without it, every mode does. */
  alertModes?: AlertMode[];
  prompt?: { episodeId: string; providerDate: string; isRepeat: boolean };
  /** Every episode of the air day that `prompt` asks about. */
  episodeIds?: string[];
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

/** Reverses `createAlertIdentity` for a dated release. Returns null for any other `dedupeKey`. */
export function parseReleaseKey(
  dedupeKey: string,
): { userId: string; itemId: string; providerDate: string } | null {
  const [userId, kind, itemId, providerDate] = dedupeKey.split(':');
  return userId && kind === 'release' && itemId && providerDate && providerDate !== 'offer'
    ? { userId, itemId, providerDate }
    : null;
}

/** Returns the key that an alert with `dedupeKey` has once its item is merged into `itemId`. */
export function replaceKeyItemId(dedupeKey: string, itemId: string | null): string {
  const [userId, kind, , ...occurrence] = dedupeKey.split(':');
  return [userId, kind, itemId, ...occurrence].join(':');
}
