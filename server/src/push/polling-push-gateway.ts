import type { Alert } from '../lib/alert.js';
import type { PushGateway, PushReceipt, PushTarget } from './push-gateway.js';

/** Contacts no vendor: devices poll for their alerts and schedule them as local notifications. */
export class PollingPushGateway implements PushGateway {
  send(target: PushTarget, alert: Alert): Promise<PushReceipt> {
    return Promise.resolve({ isScheduled: target.scheduledAlertKeys.includes(alert.dedupeKey) });
  }
}
