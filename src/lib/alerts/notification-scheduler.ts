import type { Alert } from '@/lib/api/generated';
import { createSerialTask } from '@/lib/offline/serial-task';
import type { AppServices } from '@/services/app-services';
import type { PushAction } from '@/services/push-gateway';

import type { AlertStore } from './alert-store';
import { planNotifications } from './notification-plan';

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

  async function sendAlert(alert: Alert, isPending: boolean): Promise<void> {
    const json = JSON.stringify(alert);
    if (isPending && sentJsonByKey.get(alert.dedupeKey) === json) return;
    try {
      const token = await getPushToken();
      if (!signal.aborted) await pushGateway.send(token, alert, alert.prompt ? PROMPT_ACTIONS : []);
      sentJsonByKey.set(alert.dedupeKey, json);
    } catch (error) {
      errorReporter.reportError(error);
      await store.setState(({ sentAlerts }) => ({
        sentAlerts: sentAlerts.filter(({ dedupeKey }) => dedupeKey !== alert.dedupeKey),
      }));
    }
  }

  const updateNotifications = createSerialTask(async () => {
    const pendingKeys = await pushGateway.listPendingKeys();
    if (signal.aborted) return;

    const { permission, sentAlerts } = store.getState();
    const alerts = permission === 'granted' ? getCurrentAlerts() : [];
    const plan = planNotifications(alerts, sentAlerts, pendingKeys, clock.getNow());
    // Stored first, so that an alert is not shown twice if the process ends during the sends.
    await store.setState({ sentAlerts: plan.sentAlerts });
    for (const key of plan.keysToCancel) await pushGateway.cancel(key);
    for (const alert of plan.alertsToSend) {
      await sendAlert(alert, pendingKeys.includes(alert.dedupeKey));
    }
  });

  return { getPushToken, updateNotifications };
}
