import { millisecondsInHour } from 'date-fns/constants';

import type { Alert, CurrentUser, ItemSummary, Release } from '@/lib/api/generated';
import { ALERT_CUTOFF_HOUR, RELEASE_TYPE_LABELS } from '@/lib/api/generated/constants.gen';
import { formatReleaseName, formatWithdrawal, getExactDate } from '@/lib/format/releases';
import { getZonedInstant } from '@/lib/time-zone';

type AlertDay = Pick<Alert, 'kind' | 'itemId' | 'localDate'>;

/** Whether both are the one release alert that an item has on a day, whatever their keys. */
export function isSameReleaseDay(left: AlertDay, right: AlertDay): boolean {
  return (
    left.kind === 'release' &&
    right.kind === 'release' &&
    left.itemId === right.itemId &&
    left.localDate === right.localDate
  );
}

/** The server's text, without the time, platforms and country that it can add. */
function formatAlertBody({ category, subtitle }: ItemSummary, release: Release): string {
  const name = formatReleaseName(release, RELEASE_TYPE_LABELS);
  if (category === 'event') return subtitle ? `Today: ${name} · ${subtitle}` : `Today: ${name}`;
  const hasCreator = subtitle && (category === 'book' || category === 'music');
  return hasCreator ? `Out today: ${name} by ${subtitle}` : `Out today: ${name}`;
}

/**
 * Stands in until the next sync brings the server's alert, whose `dedupeKey` holds the provider's
 * date. That can differ from the local day of a timed episode, which therefore gets a distinct key.
 */
export function createReleaseAlert(item: ItemSummary, user: CurrentUser): Alert | null {
  const { nextRelease: release, category } = item;
  const localDate = getExactDate(release);
  const isWithdrawn = category !== 'tv' && formatWithdrawal(item) !== null;
  // A summary's date ignores the user's services and platforms, so only the server can choose one.
  const isRestricted = !item.customItem && user.restrictedCategories.includes(category);
  if (!release || localDate === null || isWithdrawn || isRestricted) return null;

  const { id: userId, timeZone } = user;
  const keySuffix = category === 'tv' && release.startsAt !== null ? ':local' : '';
  const localHour = user.alertHoursByKind.release ?? user.alertHour;
  const sendAt = getZonedInstant(localDate, localHour, timeZone);
  const cutoffAt = getZonedInstant(localDate, ALERT_CUTOFF_HOUR, timeZone);
  return {
    dedupeKey: [userId, 'release', item.id, localDate].join(':') + keySuffix,
    userId,
    kind: 'release',
    itemId: item.id,
    title: item.title,
    body: formatAlertBody(item, release),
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
