import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { formatExpiredBody } from '@/lib/alerts/expired-body';
import type { Alert, AlertKind } from '@/lib/api/generated';

import type { ErrorReporter } from '../error-reporter';
import { getInstallationToken } from '../installation-token';
import type { KeyValueStorage } from '../key-value-storage';
import type { PushAction, PushActionListener, PushGateway } from '../push-gateway';
import { subscribeToResponses } from './notification-responses';

/** The system discards a date trigger that has passed by the time it is processed. */
const MIN_SCHEDULE_DELAY_MS = 2000;

const CHANNEL_NAMES: Record<AlertKind, string> = {
  release: 'Release day',
  did_you_watch: 'Did You Watch?',
  delay: 'Delays',
  tickets: 'Tickets on sale',
  trailer: 'Trailers',
  family: 'Family alerts',
  weekly_brief: 'Weekly Brief',
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  for (const [kind, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(kind, { name, importance });
  }
}

/** Returns the identifier of a notification category that has `actions` as its buttons. */
async function registerCategory(actions: PushAction[]): Promise<string> {
  const identifier = actions.map((action) => action.id).join('_');
  await Notifications.setNotificationCategoryAsync(
    identifier,
    actions.map(({ id, label }) => ({
      identifier: id,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  );
  return identifier;
}

function createTrigger({ kind, sendAt }: Alert): Notifications.NotificationTriggerInput {
  const date = Date.parse(sendAt);
  if (date - Date.now() < MIN_SCHEDULE_DELAY_MS) return { channelId: kind };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: kind };
}

/** Android's `AlertReceiver` shows `expiredBody` if the phone was off until `expiresAt`. */
function createNotificationData(alert: Alert): Record<string, string | number> {
  return {
    // iOS stores the data as a property list, which cannot hold the alert's nulls.
    payload: JSON.stringify(alert),
    expiresAt: Date.parse(alert.expiresAt),
    expiredBody: formatExpiredBody(alert),
  };
}

/** Delivers alerts as local notifications, which need no push vendor and no connection. */
export class LocalPushGateway implements PushGateway {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly errorReporter: ErrorReporter,
  ) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
  }

  async register(): Promise<string> {
    await createAndroidChannels();
    return getInstallationToken(this.storage);
  }

  async send(_token: string, payload: Alert, actions: PushAction[]): Promise<void> {
    const { dedupeKey, title, body } = payload;
    const category = actions.length > 0 && { categoryIdentifier: await registerCategory(actions) };
    // On Android an immediate notification does not replace a scheduled one with its identifier.
    await Notifications.cancelScheduledNotificationAsync(dedupeKey);
    await Notifications.scheduleNotificationAsync({
      identifier: dedupeKey,
      content: {
        title,
        body,
        sound: true,
        data: createNotificationData(payload),
        ...category,
      },
      trigger: createTrigger(payload),
    });
  }

  onAction(listener: PushActionListener): () => void {
    return subscribeToResponses(listener, this.errorReporter);
  }

  async listPendingKeys(): Promise<string[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  }

  async cancel(dedupeKey: string): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(dedupeKey);
    await Notifications.dismissNotificationAsync(dedupeKey);
  }

  async cancelAll(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  }

  async hasPermission(): Promise<boolean> {
    return (await Notifications.getPermissionsAsync()).granted;
  }

  async requestPermission(): Promise<void> {
    // Android shows its prompt only once the app has a channel.
    await createAndroidChannels();
    await Notifications.requestPermissionsAsync();
  }

  openSystemSettings(): Promise<void> {
    return openSettings();
  }
}
