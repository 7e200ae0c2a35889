import { parsePartialDate, type PartialDate } from '../../lib/partial-date.js';
import type { EventDetails, ProviderCreator, ProviderItem } from '../entries.js';
import {
  createExternalIds,
  getYear,
  joinLabels,
  MUSICBRAINZ_ARTIST,
  type IdNamespace,
} from '../mapping.js';
import { isCanceled, type ConcertListings } from './listings.js';
import { getOnSaleInstant, mapPresales, MIN_PLACEHOLDER_DATE } from './sales.js';
import type { Attraction, Listing } from './schemas.js';

export const TICKETMASTER_ATTRACTION: IdNamespace = { source: 'ticketmaster', type: 'attraction' };
export const TICKETMASTER_EVENT: IdNamespace = { source: 'ticketmaster', type: 'event' };

const MIN_COVER_WIDTH = 600;
const MIN_BACKDROP_WIDTH = 1000;

/** Selects the smallest sufficient image. A `fallback` image is a stock picture of the genre. */
function pickImageUrl(
  images: Attraction['images'],
  minWidth = MIN_COVER_WIDTH,
): string | undefined {
  const candidates = images
    .filter((image) => !image.fallback)
    .sort((left, right) => left.width - right.width);
  return (candidates.find((image) => image.width >= minWidth) ?? candidates.at(-1))?.url;
}

function getGenre([classification]: Attraction['classifications']): string | undefined {
  return [classification?.genre?.name, classification?.segment?.name].find(
    (name) => name && name !== 'Undefined' && name !== 'Other',
  );
}

export function isTributeAct({ name, classifications }: Attraction): boolean {
  const labels = [name, ...classifications.map(({ subType }) => subType?.name ?? '')];
  return labels.some((label) => /\btribute\b/i.test(label));
}

export function mapAttraction(attraction: Attraction): ProviderCreator {
  const isTribute = isTributeAct(attraction);
  // A tribute act that links to the original artist must not become that artist.
  const artistId = isTribute ? undefined : attraction.externalLinks?.musicbrainz[0]?.id;
  return {
    targetType: 'creator',
    kind: 'performer',
    externalIds: [
      ...createExternalIds(TICKETMASTER_ATTRACTION, attraction.id),
      ...createExternalIds(MUSICBRAINZ_ARTIST, artistId),
    ],
    name: attraction.name,
    subtitle: joinLabels([
      isTribute ? 'Tribute act' : undefined,
      getGenre(attraction.classifications),
    ]),
    imageUrl: pickImageUrl(attraction.images),
    sourceUrl: attraction.url,
    links: attraction.url ? [{ kind: 'tickets', name: 'Ticketmaster', url: attraction.url }] : [],
  };
}

/** A postponed listing can still carry its former date. */
function getConfirmedDate({ dates: { start, status } }: Listing): PartialDate | null {
  const isUnconfirmed = status?.code === 'postponed' || start.dateTBA || start.dateTBD;
  const isPlaceholder = start.localDate !== null && start.localDate >= MIN_PLACEHOLDER_DATE;
  return isUnconfirmed || isPlaceholder ? null : parsePartialDate(start.localDate);
}

function mapEventDetails(listing: Listing): EventDetails {
  const { start } = listing.dates;
  const [venue] = listing._embedded.venues;
  const hasTime = getConfirmedDate(listing) !== null && !start.timeTBA && !start.noSpecificTime;
  return {
    venueName: venue?.name ?? null,
    city: venue?.city?.name ?? null,
    latitude: venue?.location?.latitude ?? null,
    longitude: venue?.location?.longitude ?? null,
    localTime: hasTime ? (start.localTime?.slice(0, 5) ?? null) : null,
    startsAt: hasTime ? (start.dateTime ?? null) : null,
    onSaleAt: getOnSaleInstant(listing),
  };
}

function getSellerName(url: string): string {
  const domain = new URL(url).hostname.replace(/^www\./, '');
  return domain.startsWith('ticketmaster.') ? 'Ticketmaster' : domain;
}

/** Maps the listings of one concert to one item that has all their ids. */
export function mapConcert([listing, ...otherListings]: ConcertListings): ProviderItem {
  const date = getConfirmedDate(listing);
  const [venue] = listing._embedded.venues;
  return {
    targetType: 'item',
    category: 'event',
    externalIds: createExternalIds(
      TICKETMASTER_EVENT,
      listing.id,
      ...otherListings.map(({ id }) => id),
    ),
    title: listing.name,
    subtitle: joinLabels([venue?.name, venue?.city?.name]),
    coverUrl: pickImageUrl(listing.images),
    backdropUrl: pickImageUrl(
      listing.images.filter(({ ratio }) => ratio === '16_9'),
      MIN_BACKDROP_WIDTH,
    ),
    sourceUrl: listing.url,
    year: getYear(date),
    genres: [getGenre(listing.classifications) ?? []].flat(),
    synopsis:
      [...new Set([listing.info, listing.pleaseNote])].filter(Boolean).join('\n\n') || undefined,
    lifecycle: isCanceled(listing) ? 'canceled' : 'active',
    event: mapEventDetails(listing),
    venueArea: { ...venue?.state, ...venue?.country },
    presales: mapPresales(listing),
    creators: listing._embedded.attractions.map(mapAttraction),
    releases: [{ type: 'event', date }],
    links: listing.url
      ? [{ kind: 'tickets', name: getSellerName(listing.url), url: listing.url }]
      : [],
  };
}
