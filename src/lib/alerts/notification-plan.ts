import { milliseconds } from 'date-fns/milliseconds';

import type { Alert } from '@/lib/api/generated';

import type { SentAlert } from './alert-store';
import { isDue, isExpired } from './alert-time';
import { isSameReleaseDay } from './release-alert';
import { findReleaseSummary } from './release-summary';

/** iOS keeps 64 pending notifications and drops any others without an error. */
const MAX_PENDING_COUNT = 60;
/** The server can list an expired alert's key again, as "Out yesterday" or after travel. */
const SHOWN_RETENTION_MS = milliseconds({ days: 3 });

interface NotificationPlan {
  alertsToSend: Alert[];
  keysToCancel: string[];
  sentAlerts: SentAlert[];
}

function createSentAlert(alert: Alert, summary: Alert | undefined): SentAlert {
  const { dedupeKey, kind, itemId, localDate, sendAt, expiresAt } = alert;
  return { dedupeKey, kind, itemId, localDate, sendAt, expiresAt, summaryKey: summary?.dedupeKey };
}

export function getNotificationKey({ dedupeKey, summaryKey }: SentAlert): string {
  return summaryKey ?? dedupeKey;
}

function isPrompt({ kind }: SentAlert): boolean {
  return kind === 'did_you_watch';
}

/**
 * A show asks once a day, and a Not Yet repeat precedes the prompt of a newer episode. My Brief
 * still lists a prompt that is removed here.
 */
function removeSameDayPrompts(alerts: Alert[], shownAlerts: SentAlert[]): Alert[] {
  const repeats = alerts.filter((alert) => alert.prompt?.isRepeat);
  const promptsByPriority = [...shownAlerts, ...repeats, ...alerts].filter(isPrompt);
  const findFirstPrompt = ({ itemId, localDate }: Alert): SentAlert | undefined =>
    promptsByPriority.find((other) => other.itemId === itemId && other.localDate === localDate);
  return alerts.filter((alert) => !isPrompt(alert) || findFirstPrompt(alert) === alert);
}

/** Gives a release that was shown under the device's own key the key by which the server lists it. */
function adoptServerKey(shownAlert: SentAlert, alerts: Alert[]): SentAlert {
  const alert = alerts.find((other) => isSameReleaseDay(other, shownAlert));
  return alert ? { ...shownAlert, dedupeKey: alert.dedupeKey } : shownAlert;
}

/**
 * Returns the steps that make the device's future notifications equal to the sorted `alerts`. A
 * notification whose time has passed stays as it is, with two exceptions. One that is still pending
 * is sent now, because Android loses its alarm in a restart. A prompt that no longer holds is
 * canceled, because its buttons must go.
 */
export function planNotifications(
  alerts: Alert[],
  previousSentAlerts: SentAlert[],
  pendingKeys: string[],
  now: number,
): NotificationPlan {
  const currentAlerts = alerts.filter((alert) => !isExpired(alert, now));
  const currentKeys = new Set(currentAlerts.map((alert) => alert.dedupeKey));
  const pastAlerts = previousSentAlerts.filter(
    (alert) => isDue(alert, now) && !isExpired(alert, now - SHOWN_RETENTION_MS),
  );
  const overdueKeys = pastAlerts
    .filter((alert) => currentKeys.has(alert.dedupeKey))
    .map(getNotificationKey)
    .filter((key) => pendingKeys.includes(key));
  const shownAlerts = pastAlerts
    .filter((alert) => !overdueKeys.includes(getNotificationKey(alert)))
    .map((alert) =>
      pendingKeys.includes(getNotificationKey(alert))
        ? alert
        : adoptServerKey(alert, currentAlerts),
    );
  const shownKeys = new Set(shownAlerts.map((alert) => alert.dedupeKey));

  const unshownAlerts = removeSameDayPrompts(
    currentAlerts.filter((alert) => !shownKeys.has(alert.dedupeKey)),
    shownAlerts,
  );
  const dueCount = unshownAlerts.filter((alert) => isDue(alert, now)).length;
  const nextAlerts = unshownAlerts.slice(0, dueCount + MAX_PENDING_COUNT);
  const sentAlerts = [...shownAlerts];
  const notificationsByKey = new Map<string, Alert>();
  for (const alert of nextAlerts) {
    const summary = findReleaseSummary(alert, nextAlerts);
    const notification = summary ?? alert;
    notificationsByKey.set(notification.dedupeKey, notification);
    sentAlerts.push(createSentAlert(alert, summary));
  }

  const sentKeys = new Set(sentAlerts.map(getNotificationKey));
  const closedPromptKeys = shownAlerts
    .filter((alert) => isPrompt(alert) && !isExpired(alert, now))
    .map((prompt) => prompt.dedupeKey)
    .filter((key) => !currentKeys.has(key));
  const keysToCancel = [
    ...pendingKeys.filter((key) => !sentKeys.has(key) || overdueKeys.includes(key)),
    ...closedPromptKeys,
  ];
  return { alertsToSend: [...notificationsByKey.values()], keysToCancel, sentAlerts };
}
