import { groupBy } from '../../lib/collections.js';
import { compareText, normalizeText } from '../../lib/text.js';
import { HOUR_MS } from '../../lib/time.js';
import type { Listing } from './schemas.js';

export const UPSELL_NAME_PATTERN =
  /\b(?:premium|vip|packages?|upgrades?|hospitality|parking|suites?|platinum|resale|meet (?:&|and) greet)\b/i;
const RESALE_ID_PREFIX = 'Z7r9';
// An unknown on-sale time is a placeholder in the year 1900.
export const MIN_ON_SALE_INSTANT = Date.parse('2000-01-01');
// Listings of one performance can differ by the time between doors and stage.
const MAX_START_DIFFERENCE_MS = 2 * HOUR_MS;

/** The listings of one performance, the standard listing first. */
export type ConcertListings = [Listing, ...Listing[]];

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
  const onSaleAt = sales?.public?.startDateTime ?? Infinity;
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

function isStandard(listing: Listing): boolean {
  return !isUpsell(listing) && !isResale(listing);
}

/** A listing without a start time fits any performance of its day. */
function isSameStart(left: Listing, right: Listing): boolean {
  const leftStart = left.dates.start.dateTime;
  const rightStart = right.dates.start.dateTime;
  return !leftStart || !rightStart || Math.abs(leftStart - rightStart) <= MAX_START_DIFFERENCE_MS;
}

/** Separates a matinee from the evening. Only a standard listing proves a further performance. */
function splitByPerformance([first, ...otherListings]: ConcertListings): ConcertListings[] {
  const concerts: [ConcertListings, ...ConcertListings[]] = [[first]];
  for (const listing of otherListings) {
    const concert = concerts.find(([standard]) => isSameStart(standard, listing));
    if (!concert && isStandard(listing)) concerts.push([listing]);
    else (concert ?? concerts[0]).push(listing);
  }
  return concerts;
}

/** Groups one performer's listings by date, city and start time. */
export function groupListings(listings: Listing[]): ConcertListings[] {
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

  const realListings = listings.filter((listing) => !listing.test);
  const groups = groupBy(realListings.sort(compareListings), (listing) => {
    const key = getCurrentKey(listing);
    return isStandard(listing) ? key : (currentKeysByInitialKey.get(key) ?? key);
  });
  return [...groups.values()].flatMap(splitByPerformance);
}
