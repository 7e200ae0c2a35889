import { millisecondsInHour } from 'date-fns/constants';

import type { Alert, CurrentUser, ItemSummary } from '@/lib/api/generated';
import { ALERT_CUTOFF_HOUR } from '@/lib/api/generated/constants.gen';
import { getExactDate } from '@/lib/format/releases';
import { joinDetails } from '@/lib/format/text';
import { isItem } from '@/lib/offline/follow-target';
import type { Mutation } from '@/lib/offline/mutations';
import { getZonedInstant } from '@/lib/time-zone';

import { isDue } from './alert-time';

/** Stands in until the next sync brings the server's alert, which has the same `dedupeKey`. */
export function createReleaseAlert(item: ItemSummary, user: CurrentUser): Alert | null {
  const localDate = getExactDate(item.nextRelease);
  if (localDate === null || !item.isFollowed) return null;

  const { id: userId, timeZone } = user;
  const localHour = user.alertHoursByKind.release ?? user.alertHour;
  const sendAt = getZonedInstant(localDate, localHour, timeZone);
  const cutoffAt = getZonedInstant(localDate, ALERT_CUTOFF_HOUR, timeZone);
  return {
    dedupeKey: [userId, 'release', item.id, localDate].join(':'),
    userId,
    kind: 'release',
    itemId: item.id,
    title: item.title,
    body: joinDetails(item.category === 'event' ? 'Today' : 'Out today', item.subtitle),
    sendAt: new Date(sendAt).toISOString(),
    expiresAt: new Date(Math.max(cutoffAt, sendAt + millisecondsInHour)).toISOString(),
    localDate,
    localHour,
    timeZone,
    followedTargetIds: [item.id],
    prompt: null,
    repeatKey: null,
  };
}

/**
 * Adds the next alert of each item that `mutations` follow. A show gets none, because its key holds
 * the provider's air date, which a summary lacks. A custom item's own mutation holds its alert.
 */
export function addQueuedFollowAlerts(
  alerts: Alert[],
  mutations: Mutation[],
  user: CurrentUser,
  now: number,
): Alert[] {
  const followAlerts = mutations
    .flatMap((mutation) => (mutation.kind === 'follow' ? mutation.summary : []))
    .filter(isItem)
    .filter(({ category, customItem }) => category !== 'tv' && !customItem)
    .flatMap((item) => createReleaseAlert(item, user) ?? [])
    .filter((alert) => !isDue(alert, now));
  const alertsByKey = new Map(
    [...followAlerts, ...alerts].map((alert) => [alert.dedupeKey, alert]),
  );
  return [...alertsByKey.values()];
}
