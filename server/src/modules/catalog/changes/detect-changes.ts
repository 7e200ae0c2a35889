import type { Offer } from '../../../database/models/offers.js';
import { groupBy } from '../../../lib/collections.js';
import { compareByDate, getRecentStartDate, isUpcoming, isWithdrawn } from '../releases/release.js';
import type { ItemSnapshot } from '../storage/snapshot-queries.js';
import { createTimeChange, NO_DATE, type DetectedChange } from './date-change.js';
import { detectReleaseChanges } from './release-changes.js';
import { detectShowChanges } from './show-changes.js';

/** Reports an upcoming event that starts at another time on the same day. */
function detectStartTimeChange(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  const { localTime } = after.item;
  const previousLocalTime = before.item.localTime;
  if (!localTime || !previousLocalTime || localTime === previousLocalTime) return [];

  const { date, datePrecision } = after.releases[0] ?? NO_DATE;
  if (!isUpcoming({ date }, today)) return [];
  return [
    {
      ...createTimeChange({ date, datePrecision }),
      releaseType: 'event',
      localTime,
      previousLocalTime,
    },
  ];
}

function detectScheduleChanges(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  if (after.item.category === 'tv') return detectShowChanges(before, after, today);
  if (before.releases === after.releases) return detectStartTimeChange(before, after, today);
  return detectReleaseChanges(before.releases, after.releases, today);
}

export function detectItemChanges(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  const { lifecycle } = after.item;
  const previousLifecycle = before.item.lifecycle;
  if (lifecycle === 'canceled' && previousLifecycle !== 'canceled') return [{ kind: 'canceled' }];
  if (isWithdrawn(after.item)) return [];

  const changes = detectScheduleChanges(before, after, today);
  const isReinstated =
    lifecycle === 'active' && ['canceled', 'unlisted'].includes(previousLifecycle);
  return isReinstated ? [{ kind: 'reinstated' }, ...changes] : changes;
}

/** Announces a work that is new in a creator's listing, unless it belongs to the back catalog. */
export function detectAnnouncement(
  { item, releases, episodes }: ItemSnapshot,
  creatorId: string,
  today: string,
): DetectedChange[] {
  if (isWithdrawn(item)) return [];
  const airDates = episodes
    .filter(({ number, deletedAt }) => number !== null && deletedAt === null)
    .map(({ airDate }) => ({ date: airDate, datePrecision: 'day' }));
  const firstRelease = [...releases, ...airDates].sort(compareByDate)[0] ?? NO_DATE;
  if (item.category === 'event') {
    return firstRelease.date === null || isUpcoming(firstRelease, today)
      ? [{ kind: 'new_event' }]
      : [];
  }
  const startDate = firstRelease.datePrecision === 'day' ? getRecentStartDate(today) : today;
  const isNew = isUpcoming(firstRelease, startDate) || item.datePendingSince !== null;
  return isNew ? [{ kind: 'new_work', creatorId }] : [];
}

/** Describes the `newOffers` of one item. The regions of one service share a change. */
export function createOfferChanges(
  newOffers: Pick<Offer, 'region' | 'serviceId' | 'serviceName'>[],
): DetectedChange[] {
  return [...groupBy(newOffers, ({ serviceId }) => serviceId)].map(([serviceId, offers]) => {
    const isWorldwide = offers.some(({ region }) => region === null);
    return {
      kind: 'new_offer',
      releaseType: 'streaming',
      platforms: [offers[0].serviceName],
      platformIds: [serviceId],
      regions: isWorldwide ? null : offers.flatMap(({ region }) => region ?? []),
    };
  });
}
