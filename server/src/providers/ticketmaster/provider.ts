import { z } from 'zod';

import { parseSettings, type Environment } from '../../config.js';
import { normalizeText } from '../../lib/text.js';
import type {
  CatalogProvider,
  CreatorReference,
  ProviderItem,
  ProviderRequestOptions,
} from '../catalog-provider.js';
import { requireRecord, type ProviderConnection } from '../http/http-client.js';
import { createResolution, getIds, MUSICBRAINZ_ARTIST } from '../mapping.js';
import { requiredText } from '../response-fields.js';
import { TicketmasterClient } from './client.js';
import { compareListings, groupListings } from './listings.js';
import {
  isTributeAct,
  mapAttraction,
  mapConcert,
  TICKETMASTER_ATTRACTION,
  TICKETMASTER_EVENT,
} from './mapper.js';
import type { Attraction } from './schemas.js';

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
    const [id] = getIds(creator, TICKETMASTER_ATTRACTION);
    if (id) return requireRecord(await client.findAttraction(id, options), id);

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
  ): Promise<ProviderItem | undefined> {
    const listings = await Promise.all(ids.map((id) => client.findListing(id, options)));
    const [first, ...others] = listings.filter((listing) => listing !== null).sort(compareListings);
    return first && mapConcert([first, ...others]);
  }

  return {
    name: connection.name,
    categories: ['event'],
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

    async fetchCreator(creator, options) {
      const attraction = await findAttraction(creator, options);
      if (!attraction) return null;

      // Several attractions can link to one MusicBrainz artist and so be one creator.
      const ids = new Set([attraction.id, ...getIds(creator, TICKETMASTER_ATTRACTION)]);
      const listings = await Promise.all([...ids].map((id) => client.fetchListings(id, options)));
      return {
        creator: mapAttraction(attraction),
        items: groupListings(listings.flat()).map(mapConcert),
      };
    },
  };
}
