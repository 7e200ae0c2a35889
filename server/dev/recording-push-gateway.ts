import type { Alert } from '../src/lib/alert.js';
import { PollingPushGateway, type PushReceipt, type PushTarget } from '../src/push/push-gateway.js';

type RecordedPush = Pick<PushTarget, 'pushToken'> &
  Pick<Alert, 'dedupeKey' | 'kind' | 'title' | 'body'>;

export class RecordingPushGateway extends PollingPushGateway {
  /** Oldest first. A failed send is not recorded. */
  readonly pushes: RecordedPush[] = [];
  isFailing = false;

  override send(target: PushTarget, alert: Alert): Promise<PushReceipt> {
    if (this.isFailing) return Promise.reject(new Error('Push failed because isFailing is true'));

    const { dedupeKey, kind, title, body } = alert;
    this.pushes.push({ pushToken: target.pushToken, dedupeKey, kind, title, body });
    return super.send(target, alert);
  }
}
