import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { notificationResponseStore } from '../../../modules/notification-responses';
import type { ErrorReporter } from '../error-reporter';
import type { PushActionId, PushActionListener } from '../push-gateway';

const ANDROID_TASK_NAME = 'notification-response';

const ACTION_IDS: Partial<Record<string, PushActionId>> = {
  [Notifications.DEFAULT_ACTION_IDENTIFIER]: 'open',
  yes: 'yes',
  not_yet: 'not_yet',
};

/** Android's background task gets the native form of the content, whose data is unparsed. */
function readPayloadJson(content: Notifications.NotificationContent): unknown {
  if (content.data) return content.data.payload;
  return 'dataString' in content ? JSON.parse(String(content.dataString)).payload : undefined;
}

/** Joins the four ways in which a response arrives, depending on the platform and the app's state. */
export function subscribeToResponses(
  listener: PushActionListener,
  { reportError }: ErrorReporter,
): () => void {
  async function deliverAction(identifier: string, json: unknown, actedAt: number): Promise<void> {
    const actionId = ACTION_IDS[identifier];
    if (actionId && typeof json === 'string') await listener(actionId, JSON.parse(json), actedAt);
  }

  async function deliverStoredResponses(): Promise<void> {
    const responses = notificationResponseStore?.listResponses() ?? [];
    await Promise.all(
      responses.map(async ({ id, actionIdentifier, payload, actedAt }) => {
        await deliverAction(actionIdentifier, payload, actedAt);
        notificationResponseStore?.removeResponse(id);
      }),
    );
  }

  async function deliverResponse(response: Notifications.NotificationResponse): Promise<void> {
    const json = readPayloadJson(response.notification.request.content);
    await Promise.all([
      deliverStoredResponses(),
      deliverAction(response.actionIdentifier, json, Date.now()),
    ]);
    Notifications.clearLastNotificationResponse();
  }

  if (Platform.OS === 'android') {
    defineTask<Notifications.NotificationTaskPayload>(ANDROID_TASK_NAME, async ({ data }) => {
      if ('actionIdentifier' in data) await deliverResponse(data).catch(reportError);
    });
    Notifications.registerTaskAsync(ANDROID_TASK_NAME).catch(reportError);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  (launchResponse ? deliverResponse(launchResponse) : deliverStoredResponses()).catch(reportError);

  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    deliverResponse(response).catch(reportError);
  });
  return () => subscription.remove();
}
