import { milliseconds } from 'date-fns/milliseconds';

import type { Alert } from '@/lib/api/generated';

import type { SentAlert } from './alert-store';
import { isDue, isExpired } from './alert-time';

/** iOS keeps 64 pending notifications and drops any others without an error. */
const MAX_PENDING_COUNT = 60;
/** The server can list an expired alert's key again, as "Out yesterday" or after travel. */
const SHOWN_RETENTION_MS = milliseconds({ days: 3 });

interface NotificationPlan {
  alertsToSend: Alert[];
  keysToCancel: string[];
  sentAlerts: SentAlert[];
}

function createSentAlert({
  dedupeKey,
  kind,
  itemId,
  localDate,
  sendAt,
  expiresAt,
}: SentAlert): SentAlert {
  return { dedupeKey, kind, itemId, localDate, sendAt, expiresAt };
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

/**
 * Returns the steps that make the device's future notifications equal to the sorted `alerts`. A
 * notification whose time has passed is neither sent again nor canceled: Android may still deliver
 * it late. The exception is a prompt that no longer holds, whose buttons must go.
 */
export function planNotifications(
  alerts: Alert[],
  previousSentAlerts: SentAlert[],
  pendingKeys: string[],
  now: number,
): NotificationPlan {
  const shownAlerts = previousSentAlerts.filter(
    (alert) => isDue(alert, now) && !isExpired(alert, now - SHOWN_RETENTION_MS),
  );
  const shownKeys = new Set(shownAlerts.map((alert) => alert.dedupeKey));
  const unshownAlerts = removeSameDayPrompts(
    alerts.filter((alert) => !shownKeys.has(alert.dedupeKey) && !isExpired(alert, now)),
    shownAlerts,
  );
  const dueCount = unshownAlerts.filter((alert) => isDue(alert, now)).length;
  const alertsToSend = unshownAlerts.slice(0, dueCount + MAX_PENDING_COUNT);
  const sentAlerts = [...shownAlerts, ...alertsToSend].map(createSentAlert);

  const sentKeys = new Set(sentAlerts.map((alert) => alert.dedupeKey));
  const closedPromptKeys = shownAlerts
    .filter((alert) => isPrompt(alert) && !isExpired(alert, now))
    .map((prompt) => prompt.dedupeKey)
    .filter((key) => !alerts.some((alert) => alert.dedupeKey === key));
  const keysToCancel = [...pendingKeys.filter((key) => !sentKeys.has(key)), ...closedPromptKeys];
  return { alertsToSend, keysToCancel, sentAlerts };
}
