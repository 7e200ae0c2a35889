import type { Offer } from '../../../database/models/offers.js';
import { DEFAULT_RELEASE_PREFERENCES } from '../../../lib/release-preferences.js';
import { addDays, DAY_MS, getLocalDateTime } from '../../../lib/time.js';
import type { ProviderOffer } from '../../../providers/catalog-provider.js';
import { getRegionalReleases } from '../releases/regional-releases.js';
import type { ItemSnapshot } from './snapshot-queries.js';

/** An offer that returns within this time is not new. */
const MAX_OFFER_GAP_MS = 30 * DAY_MS;
/** An offer is listed up to this many days after the date that announced it, or before it. */
const MAX_LISTING_LAG_DAYS = 30;
const MAX_LISTING_LEAD_DAYS = 2;

export type OfferRow = Omit<Offer, 'id'> & Partial<Pick<Offer, 'id'>>;

interface OfferUpdate {
  changedRows: OfferRow[];
  /** Those of `changedRows` that have newly appeared. */
  newRows: OfferRow[];
}

function isSameOffer(row: OfferRow, offer: ProviderOffer): boolean {
  return row.serviceId === offer.serviceId && row.region === (offer.region ?? null);
}

/** Whether another release has the alert for `offer`: its service's date, or a season's premiere. */
function isOfferAnnounced(
  { item, releases, episodes }: ItemSnapshot,
  offer: ProviderOffer,
  now: number,
): boolean {
  const today = getLocalDateTime(now, 'UTC').date;
  const startDate = addDays(today, -MAX_LISTING_LAG_DAYS);
  const endDate = addDays(today, MAX_LISTING_LEAD_DAYS);
  const isCurrent = (date: string | null): boolean =>
    date !== null && date >= startDate && date <= endDate;

  if (item.category === 'tv') {
    const hasAired = episodes.some(({ airDate }) => airDate !== null && airDate <= today);
    return !hasAired || episodes.some(({ number, airDate }) => number === 1 && isCurrent(airDate));
  }
  const source = { ...item, releases, offers: [] };
  const releasePreferences = {
    ...DEFAULT_RELEASE_PREFERENCES,
    services: [{ id: offer.serviceId, pickedAt: now }],
  };
  const viewer = { region: offer.region ?? '', timeZone: 'UTC', releasePreferences };
  return getRegionalReleases(source, viewer).some(
    ({ availability, date, datePrecision }) =>
      availability === 'subscribed' && datePrecision === 'day' && isCurrent(date),
  );
}

/** Compares the `offers` of an item with its `storedRows`. None is new if `isFirstFetch` is set. */
export function createOfferUpdate(
  snapshot: ItemSnapshot,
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
      itemId: snapshot.item.id,
      region: offer.region ?? null,
      releasedAt: storedRow?.releasedAt ?? null,
      removedAt: null,
    };
    changedRows.push(row);
    const isContinued = storedRow && now - (storedRow.removedAt ?? now) <= MAX_OFFER_GAP_MS;
    if (isFirstFetch || isContinued) continue;

    row.releasedAt = isOfferAnnounced(snapshot, offer, now) ? null : now;
    newRows.push(row);
  }
  return { changedRows, newRows };
}
