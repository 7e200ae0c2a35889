import type { Alert } from '@/lib/api/generated';
import { createSerialTask } from '@/lib/offline/serial-task';
import type { AppServices } from '@/services/app-services';
import type { PushAction } from '@/services/push-gateway';

import type { AlertStore } from './alert-store';
import { getNotificationKey, planNotifications } from './notification-plan';

const PROMPT_ACTIONS: PushAction[] = [
  { id: 'yes', label: 'Yes' },
  { id: 'not_yet', label: 'Not Yet' },
];

interface NotificationScheduler {
  getPushToken(): Promise<string>;
  /** Makes the device's notifications match the current alerts. It makes no request. */
  updateNotifications: () => Promise<void>;
}

/** After `signal` aborts, the scheduler sends nothing more, so that sign-out leaves no notification. */
export function createNotificationScheduler(
  { pushGateway, clock, errorReporter }: AppServices,
  store: AlertStore,
  getCurrentAlerts: () => Alert[],
  signal: AbortSignal,
): NotificationScheduler {
  let pushToken: string | undefined;
  // Empty at launch, so everything is sent again: force-stopping an Android app clears its alarms.
  const sentJsonByKey = new Map<string, string>();

  async function getPushToken(): Promise<string> {
    pushToken ??= await pushGateway.register();
    return pushToken;
  }

  /** Returns whether the gateway has the notification. */
  async function sendAlert(alert: Alert, isPending: boolean): Promise<boolean> {
    const json = JSON.stringify(alert);
    if (isPending && sentJsonByKey.get(alert.dedupeKey) === json) return true;
    try {
      const token = await getPushToken();
      if (signal.aborted) return false;
      await pushGateway.send(token, alert, alert.prompt ? PROMPT_ACTIONS : []);
      sentJsonByKey.set(alert.dedupeKey, json);
      return true;
    } catch (error) {
      errorReporter.reportError(error);
      return false;
    }
  }

  const updateNotifications = createSerialTask(async () => {
    const pendingKeys = await pushGateway.listPendingKeys();
    if (signal.aborted) return;

    const { permission, sentAlerts } = store.getState();
    const alerts = permission === 'granted' ? getCurrentAlerts() : [];
    const plan = planNotifications(alerts, sentAlerts, pendingKeys, clock.getNow());
    for (const key of plan.keysToCancel) {
      await pushGateway.cancel(key);
      sentJsonByKey.delete(key);
    }
    const failedKeys: string[] = [];
    for (const alert of plan.alertsToSend) {
      const isSent = await sendAlert(alert, pendingKeys.includes(alert.dedupeKey));
      if (!isSent) failedKeys.push(alert.dedupeKey);
    }
    // Stored last, so that a process that ends during the sends repeats an alert instead of losing it.
    if (signal.aborted) return;
    await store.setState({
      sentAlerts: plan.sentAlerts.filter(
        (alert) => !failedKeys.includes(getNotificationKey(alert)),
      ),
    });
  });

  return { getPushToken, updateNotifications };
}
