import type { User } from '../../../database/models/accounts.js';
import type { Device } from '../../../database/models/alerts.js';
import { createAlertIdentity, parseReleaseKey, type Alert } from '../../../lib/alert.js';
import type { CalendarEntry } from '../../catalog/releases/calendar-entries.js';
import { formatReleaseName } from '../../catalog/releases/labels.js';
import { isWithdrawn } from '../../catalog/releases/release.js';
import type { ScheduledItem } from '../../catalog/releases/schedule.js';
import { formatAbsoluteDate } from './catalog-change.js';
import { getAlertTiming } from './rule.js';

/** A release alert that a device will show on `localDate`, unless it syncs before. */
export interface ScheduledRelease {
  user: User;
  itemId: string;
  providerDate: string;
  localDate: string;
}

/** Returns the release alerts of `user` that `device` has scheduled for one of `localDates`. */
export function listScheduledReleases(
  user: User,
  { scheduledAlertKeys, releaseDatesByKey }: Device,
  localDates: string[],
): ScheduledRelease[] {
  return scheduledAlertKeys.flatMap((dedupeKey) => {
    const identity = parseReleaseKey(dedupeKey);
    if (identity?.userId !== user.id) return [];

    const { itemId, providerDate } = identity;
    const localDate = releaseDatesByKey[dedupeKey] ?? providerDate;
    return localDates.includes(localDate) ? { user, itemId, providerDate, localDate } : [];
  });
}

/** Whether none of the item's current `entries` is the one that `release` announces. */
export function hasMoved(release: ScheduledRelease, entries: CalendarEntry[]): boolean {
  return !entries.some(
    ({ date, providerDate }) => date === release.localDate || providerDate === release.providerDate,
  );
}

/** "New date: 19 Mar 2027", "S2 E6: 19 Feb 2027", "Already out" or "Cancelled". */
function describeSchedule(item: ScheduledItem, region: string): string {
  const { category, lifecycle, latestRelease, nextRelease } = item;
  if (isWithdrawn(item)) return lifecycle === 'canceled' ? 'Cancelled' : 'No longer listed';
  if (!nextRelease && latestRelease && category !== 'tv') return 'Already out';
  if (!nextRelease?.date) return 'No new date yet';

  const name = latestRelease || category === 'tv' ? formatReleaseName(nextRelease) : 'New date';
  return `${name}: ${formatAbsoluteDate(nextRelease.date, nextRelease.datePrecision, region)}`;
}

/** Returns the alert that contradicts `release`, due when the device shows that. */
export function createCorrection(
  { user, localDate }: ScheduledRelease,
  item: ScheduledItem,
): Alert {
  const description = describeSchedule(item, user.region);
  return {
    title: item.title,
    body: `Not out today. ${description}`,
    details: { release: { date: localDate, description }, isCorrection: true },
    ...createAlertIdentity(user.id, 'release', item.id, `${localDate}:correction`),
    ...getAlertTiming(user, 'release', localDate),
  };
}
