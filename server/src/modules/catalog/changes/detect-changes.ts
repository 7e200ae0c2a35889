import { compareByDate, getRecentStartDate, isWithdrawn } from '../releases/release.js';
import type { ItemSnapshot } from '../storage/snapshot-queries.js';
import { isAhead, NO_DATE, type DetectedChange } from './date-change.js';
import { detectReleaseChanges } from './release-changes.js';
import { detectShowChanges } from './show-changes.js';

export function detectItemChanges(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  const { category, lifecycle } = after.item;
  if (lifecycle === 'canceled' && before.item.lifecycle !== 'canceled') {
    return [{ kind: 'canceled' }];
  }
  if (isWithdrawn(after.item)) return [];
  if (category === 'tv') return detectShowChanges(before, after, today);
  if (before.releases === after.releases) return [];
  return detectReleaseChanges(before.releases, after.releases, today);
}

/** Announces a work that is new in a creator's listing, unless it belongs to the back catalog. */
export function detectAnnouncement(
  { item, releases }: ItemSnapshot,
  today: string,
): DetectedChange[] {
  if (isWithdrawn(item)) return [];
  const firstRelease = releases.toSorted(compareByDate)[0] ?? NO_DATE;
  if (item.category === 'event') {
    return firstRelease.date === null || isAhead(firstRelease, today)
      ? [{ kind: 'new_event' }]
      : [];
  }
  const startDate = firstRelease.datePrecision === 'day' ? getRecentStartDate(today) : today;
  return isAhead(firstRelease, startDate) ? [{ kind: 'new_work' }] : [];
}
