import { groupBy } from '../../lib/collections.js';
import { compareText, normalizeText } from '../../lib/text.js';
import type { Listing } from './schemas.js';

const UPSELL_NAME_PATTERN =
  /\b(?:premium|vip|packages?|upgrades?|hospitality|parking|suites?|platinum|resale|meet (?:&|and) greet)\b/i;
const RESALE_ID_PREFIX = 'Z7r9';
// An unknown on-sale time is a placeholder in the year 1900.
const MIN_ON_SALE_INSTANT = Date.parse('2000-01-01');

export function getOnSaleInstant({ sales }: Listing): number | null {
  if (!sales) return null;
  const { startDateTime = 0, startTBA, startTBD } = sales.public;
  return startTBA || startTBD || startDateTime < MIN_ON_SALE_INSTANT ? null : startDateTime;
}

export function isCanceled({ dates }: Listing): boolean {
  return dates.status?.code === 'canceled' || dates.status?.code === 'cancelled';
}

function isUpsell({ name, classifications }: Listing): boolean {
  return (
    UPSELL_NAME_PATTERN.test(name) || classifications.some(({ type }) => type?.name === 'Upsell')
  );
}

/** No field marks a resale listing. It has its own id prefix and often a placeholder on-sale time. */
function isResale({ id, sales }: Listing): boolean {
  const onSaleAt = sales?.public.startDateTime ?? Infinity;
  return id.startsWith(RESALE_ID_PREFIX) || onSaleAt < MIN_ON_SALE_INSTANT;
}

/** Puts a concert's standard listing first. */
export function compareListings(left: Listing, right: Listing): number {
  return (
    Number(isUpsell(left)) - Number(isUpsell(right)) ||
    Number(isResale(left)) - Number(isResale(right)) ||
    Number(isCanceled(left)) - Number(isCanceled(right)) ||
    left.name.length - right.name.length ||
    compareText(left.id, right.id)
  );
}

function getConcertKey(listing: Listing, date: string | null | undefined): string {
  const [venue] = listing._embedded.venues;
  return date ? `${date}|${normalizeText(venue?.city?.name ?? venue?.name ?? '')}` : listing.id;
}

/** Groups one performer's listings by date and city, each group with its standard listing first. */
export function groupListings(listings: Listing[]): [Listing, ...Listing[]][] {
  const getCurrentKey = (listing: Listing): string =>
    getConcertKey(
      listing,
      listing.dates.start.localDate ?? listing.dates.initialStartDate?.localDate,
    );
  // An upsell or resale listing can keep the original date of a concert that has moved.
  const currentKeysByInitialKey = new Map(
    listings.map((listing) => [
      getConcertKey(listing, listing.dates.initialStartDate?.localDate),
      getCurrentKey(listing),
    ]),
  );

  const groups = groupBy(listings.toSorted(compareListings), (listing) => {
    const key = getCurrentKey(listing);
    return isUpsell(listing) || isResale(listing) ? (currentKeysByInitialKey.get(key) ?? key) : key;
  });
  return [...groups.values()];
}
