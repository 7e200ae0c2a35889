import type { Alert } from '../lib/alert.js';

export interface PushTarget {
  pushToken: string;
  /** The `dedupeKey`s that the device last reported as scheduled or shown. */
  scheduledAlertKeys: string[];
}

export interface PushReceipt {
  /** False when the device learns of the alert only at its next sync. */
  isScheduled: boolean;
}

export interface PushGateway {
  /** Rejects when the send fails. */
  send(target: PushTarget, alert: Alert): Promise<PushReceipt>;
}

/** Contacts no vendor: devices poll for their alerts and schedule them as local notifications. */
export class PollingPushGateway implements PushGateway {
  send(target: PushTarget, alert: Alert): Promise<PushReceipt> {
    return Promise.resolve({ isScheduled: target.scheduledAlertKeys.includes(alert.dedupeKey) });
  }
}
