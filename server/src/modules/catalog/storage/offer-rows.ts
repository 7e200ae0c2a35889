import type { Offer } from '../../../database/models/offers.js';
import { DEFAULT_RELEASE_PREFERENCES } from '../../../lib/release-preferences.js';
import { addDays, DAY_MS, getUtcDate } from '../../../lib/time.js';
import type { ProviderOffer } from '../../../providers/entries.js';
import { getRegionalReleases } from '../releases/regional-releases.js';
import type { ItemUpdate } from './item-update.js';
import type { ItemSnapshot } from './snapshot-queries.js';

/** An offer that returns within this time is not new. */
const MAX_OFFER_GAP_MS = 30 * DAY_MS;
/**
 * An offer within this many days of an announced date is that release: the provider's list and the
 * refresh are both daily. A later one is a release of its own, as when a show reaches a second service.
 */
const MAX_LISTING_OFFSET_DAYS = 2;

type Snapshots = Pick<ItemUpdate, 'before' | 'after'>;

export type OfferRow = Omit<Offer, 'id'> & Partial<Pick<Offer, 'id'>>;

interface OfferUpdate {
  changedRows: OfferRow[];
  /** Those of `changedRows` that have newly appeared. */
  newRows: OfferRow[];
}

function isSameOffer(row: OfferRow, offer: ProviderOffer): boolean {
  return row.serviceId === offer.serviceId && row.region === (offer.region ?? null);
}

/** Returns the exact days that announce `offer`: a show's premieres, or a movie's date on the service. */
function listAnnouncedDates(
  { item, releases, episodes }: ItemSnapshot,
  offer: ProviderOffer,
): string[] {
  const releasePreferences = {
    ...DEFAULT_RELEASE_PREFERENCES,
    services: [{ id: offer.serviceId, pickedAt: 0 }],
  };
  const viewer = { region: offer.region ?? '', timeZone: 'UTC', releasePreferences };
  const releaseDates = getRegionalReleases({ ...item, releases, offers: [] }, viewer)
    .filter(({ type, availability }) => type === 'season' || availability === 'subscribed')
    .map(({ date, datePrecision }) => (datePrecision === 'day' ? date : null));
  const premiereDates = episodes
    .filter(({ number, deletedAt }) => number === 1 && deletedAt === null)
    .map(({ airDate }) => airDate);
  return [...releaseDates, ...premiereDates].filter((date) => date !== null);
}

function isUnairedShow({ item, releases, episodes }: ItemSnapshot, today: string): boolean {
  if (item.category !== 'tv' || item.lifecycle !== 'active') return false;
  const dates = [...releases.map(({ date }) => date), ...episodes.map(({ airDate }) => airDate)];
  return dates.every((date) => date === null || date > today);
}

/**
 * Whether another release has the alert for `offer`. A date that arrives together with the offer
 * does not, because its day may be over.
 */
function isOfferAnnounced(
  { before, after }: Snapshots,
  offer: ProviderOffer,
  now: number,
): boolean {
  const today = getUtcDate(now);
  const startDate = addDays(today, -MAX_LISTING_OFFSET_DAYS);
  const endDate = addDays(today, MAX_LISTING_OFFSET_DAYS);
  const hasCurrentDate = (snapshot: ItemSnapshot | undefined): boolean =>
    snapshot !== undefined &&
    listAnnouncedDates(snapshot, offer).some((date) => date >= startDate && date <= endDate);
  return isUnairedShow(after, today) || (hasCurrentDate(before) && hasCurrentDate(after));
}

/** Compares the `offers` of an item with its `storedRows`. None is new if `isFirstFetch` is set. */
export function createOfferUpdate(
  snapshots: Snapshots,
  storedRows: Offer[],
  offers: ProviderOffer[],
  { isFirstFetch, now }: { isFirstFetch: boolean; now: number },
): OfferUpdate {
  const changedRows: OfferRow[] = storedRows
    .filter((row) => row.removedAt === null && !offers.some((offer) => isSameOffer(row, offer)))
    .map((row) => ({ ...row, removedAt: now }));
  const newRows: OfferRow[] = [];

  for (const offer of offers) {
    const storedRow = storedRows.find((row) => isSameOffer(row, offer));
    if (storedRow?.removedAt === null && storedRow.serviceName === offer.serviceName) continue;

    const row: OfferRow = {
      ...offer,
      id: storedRow?.id,
      itemId: snapshots.after.item.id,
      region: offer.region ?? null,
      releasedAt: storedRow?.releasedAt ?? null,
      removedAt: null,
    };
    changedRows.push(row);
    const isContinued = storedRow && now - (storedRow.removedAt ?? now) <= MAX_OFFER_GAP_MS;
    if (isFirstFetch || isContinued) continue;

    row.releasedAt = isOfferAnnounced(snapshots, offer, now) ? null : now;
    newRows.push(row);
  }
  return { changedRows, newRows };
}
