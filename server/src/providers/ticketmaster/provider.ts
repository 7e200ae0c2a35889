import { z } from 'zod';

import { parseSettings, type Environment } from '../../config.js';
import { normalizeText } from '../../lib/text.js';
import { DAY_MS } from '../../lib/time.js';
import { createRevision, runBatchQuery } from '../batch-query.js';
import type { CatalogProvider, ProviderRequestOptions } from '../catalog-provider.js';
import type { CreatorReference, ProviderCreatorDetails, ProviderItem } from '../entries.js';
import { requireRecord, type ProviderConnection } from '../http/http-client.js';
import { createResolution, getIds, MUSICBRAINZ_ARTIST } from '../mapping.js';
import { requiredText } from '../response-fields.js';
import { REQUESTS_PER_DAY, TicketmasterClient } from './client.js';
import { compareListings, groupListings } from './listings.js';
import {
  isTributeAct,
  mapAttraction,
  mapConcert,
  TICKETMASTER_ATTRACTION,
  TICKETMASTER_EVENT,
} from './mapper.js';
import type { Attraction, Listing } from './schemas.js';

const MAX_SEARCH_RESULTS = 8;
const MAX_SLUG_WORDS = 8;

const settingsSchema = z.object({ TICKETMASTER_API_KEY: requiredText });

/** Puts the exact name first and tribute acts, which Ticketmaster can rank higher, last. */
function rankAttractions(attractions: Attraction[], query: string): Attraction[] {
  const getRank = (attraction: Attraction): number => {
    if (isTributeAct(attraction)) return 2;
    return normalizeText(attraction.name) === normalizeText(query) ? 0 : 1;
  };
  return attractions.toSorted((left, right) => getRank(left) - getRank(right));
}

function mapListingsOfConcert(listings: Listing[]): ProviderItem | null {
  const [first, ...others] = listings.toSorted(compareListings);
  return first ? mapConcert([first, ...others]) : null;
}

/** Listings embed their attractions, which saves a request for the performer's own record. */
function mapPerformer(reference: CreatorReference, listings: Listing[]): ProviderCreatorDetails {
  const [id] = getIds(reference, TICKETMASTER_ATTRACTION);
  const attraction = listings
    .flatMap((listing) => listing._embedded.attractions)
    .find((candidate) => candidate.id === id);
  return {
    creator: attraction ? mapAttraction(attraction) : { ...reference, targetType: 'creator' },
    items: groupListings(listings).map(mapConcert),
  };
}

export function createTicketmasterProvider(
  connection: ProviderConnection,
  environment: Environment,
): CatalogProvider {
  const settings = parseSettings(settingsSchema, environment);
  const client = new TicketmasterClient(connection, settings.TICKETMASTER_API_KEY);

  /** An event's slug ends in its city, so trailing words are dropped until a performer matches. */
  async function searchBySlug(
    slugText: string,
    options: ProviderRequestOptions,
  ): Promise<Attraction[]> {
    const words = slugText.split(' ').slice(0, MAX_SLUG_WORDS);
    for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
      const attractions = await client.searchAttractions(
        words.slice(0, wordCount).join(' '),
        options,
      );
      if (attractions.length > 0) return attractions;
    }
    return [];
  }

  /** A MusicBrainz artist matches by id only, because a name can belong to several acts. */
  async function findAttraction(
    creator: CreatorReference,
    options: ProviderRequestOptions,
  ): Promise<Attraction | undefined> {
    const artistIds = getIds(creator, MUSICBRAINZ_ARTIST);
    if (artistIds.length === 0) return undefined;
    const candidates = await client.searchAttractions(creator.name, options);
    return rankAttractions(candidates, creator.name).find((candidate) =>
      getIds(mapAttraction(candidate), MUSICBRAINZ_ARTIST).some((artistId) =>
        artistIds.includes(artistId),
      ),
    );
  }

  async function findConcert(
    ids: string[],
    options: ProviderRequestOptions,
  ): Promise<ProviderItem | null> {
    const listings = await Promise.all(ids.map((id) => client.findListing(id, options)));
    return mapListingsOfConcert(listings.filter((listing) => listing !== null));
  }

  return {
    name: connection.name,
    categories: ['event'],
    refreshPolicy: {
      kinds: ['event', 'performer', 'artist'],
      batchSize: 50,
      missIntervalMs: 30 * DAY_MS,
    },
    requestsPerDay: REQUESTS_PER_DAY,
    credits: [
      {
        name: 'Ticketmaster',
        url: 'https://www.ticketmaster.com',
        notice: 'Event data from Ticketmaster.',
      },
    ],

    async search(query, options) {
      const attractions = options.isEventSlug
        ? await searchBySlug(query, options)
        : await client.searchAttractions(query, options);
      return rankAttractions(attractions, query).slice(0, MAX_SEARCH_RESULTS).map(mapAttraction);
    },

    async resolveExternalId(externalId, options) {
      const concert = await findConcert(
        getIds({ externalIds: [externalId] }, TICKETMASTER_EVENT),
        options,
      );
      return createResolution(concert?.creators?.[0] ?? concert);
    },

    async fetchItem(item, options) {
      const ids = getIds(item, TICKETMASTER_EVENT);
      return ids.length > 0 ? requireRecord(await findConcert(ids, options), ids.join(', ')) : null;
    },

    fetchItems: (items, options) =>
      runBatchQuery(items, {
        namespace: TICKETMASTER_EVENT,
        fetchRows: (ids) => client.fetchAllListings({ id: ids.join(',') }, options),
        getRowIds: ({ id }) => [id],
        createAnswer: mapListingsOfConcert,
      }),

    async fetchCreator(reference, options) {
      let creator = reference;
      if (getIds(reference, TICKETMASTER_ATTRACTION).length === 0) {
        const attraction = await findAttraction(reference, options);
        if (!attraction) return null;
        creator = mapAttraction(attraction);
      }
      // Several attractions can link to one MusicBrainz artist and so be one creator.
      const attractionId = getIds(creator, TICKETMASTER_ATTRACTION).join(',');
      return mapPerformer(creator, await client.fetchListings({ attractionId }, options));
    },

    checkCreators: (creators, options) =>
      runBatchQuery(creators, {
        namespace: TICKETMASTER_ATTRACTION,
        fetchRows: (ids) => client.fetchAllListings({ attractionId: ids.join(',') }, options),
        getRowIds: (listing) => listing._embedded.attractions.map(({ id }) => id),
        createAnswer: (listings, creator) => {
          const details = mapPerformer(creator, listings);
          return { revision: createRevision(details.items), details };
        },
      }),
  };
}
