import type { Alert } from '../lib/alert.js';
import { DAY_MS } from '../lib/time.js';

const MAX_INACTIVITY_MS = 7 * DAY_MS;

export interface PushTarget {
  pushToken: string;
  /** The `dedupeKey`s that the device last reported as scheduled or shown. */
  scheduledAlertKeys: string[];
  /** The time of that report. */
  syncedAt: number;
}

export interface PushReceipt {
  /** False when the device learns of the alert only at its next sync. */
  isScheduled: boolean;
}

export interface PushGateway {
  /** Rejects when the send fails. */
  send(target: PushTarget, alert: Alert): Promise<PushReceipt>;
}

/** Whether `target` can be relied on to show `dedupeKey` at `instant`. An inactive device may be lost. */
export function isScheduledOn(target: PushTarget, dedupeKey: string, instant: number): boolean {
  return (
    instant - target.syncedAt < MAX_INACTIVITY_MS && target.scheduledAlertKeys.includes(dedupeKey)
  );
}

/** Contacts no vendor: devices poll for their alerts and schedule them as local notifications. */
export class PollingPushGateway implements PushGateway {
  send(target: PushTarget, alert: Alert): Promise<PushReceipt> {
    return Promise.resolve({ isScheduled: isScheduledOn(target, alert.dedupeKey, alert.sendAt) });
  }
}
