import { addDays, DAY_MS, HOUR_MS } from '../../lib/time.js';
import type { CatalogProvider, ProviderRequestOptions } from '../catalog-provider.js';
import type { ExternalId } from '../entries.js';
import { requireRecord, type ProviderConnection } from '../http/http-client.js';
import { createResolution, getIds } from '../mapping.js';
import { TvmazeClient } from './client.js';
import {
  mapEpisode,
  mapPopularShows,
  mapShowDetails,
  mapShowSummary,
  TVMAZE_PERSON,
  TVMAZE_SHOW,
} from './mapper.js';
import { mapPerson, TvmazePeople } from './people.js';
import type { Show } from './schemas.js';

// The popular list lasts a day, and its episodes must stay ahead in every time zone.
const POPULAR_SCHEDULE_OFFSET_DAYS = 3;
const POPULAR_SHOW_COUNT = 10;
const RESPONSE_CACHE_MS = HOUR_MS;

export function createTvmazeProvider(connection: ProviderConnection): CatalogProvider {
  const client = new TvmazeClient(connection);
  const people = new TvmazePeople(client, connection.clock);

  async function findShow(
    { source, type, id }: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<Show | null> {
    switch (`${source}:${type}`) {
      case 'tvmaze:show':
        return client.findShow(id, options);
      case 'tvmaze:episode':
        return client.findShowOfEpisode(id, options);
      case 'imdb:title':
        return client.lookUpShow('imdb', id, options);
      case 'tvdb:series':
        return client.lookUpShow('thetvdb', id, options);
      default:
        return null;
    }
  }

  return {
    name: connection.name,
    categories: ['tv'],
    // The change feed makes a show due sooner.
    refreshPolicy: { kinds: ['tv', 'person'], minIntervalMs: 7 * DAY_MS },
    credits: [
      {
        name: 'TVmaze',
        url: 'https://www.tvmaze.com',
        notice: 'Show and episode data from TVmaze, licensed under CC BY-SA.',
      },
    ],

    async search(query, options) {
      return (await client.searchShows(query, options)).map(mapShowSummary);
    },

    async resolveExternalId(externalId, options) {
      const [personId] = getIds({ externalIds: [externalId] }, TVMAZE_PERSON);
      if (personId) {
        const person = await client.findPerson(personId, options);
        return createResolution(person && mapPerson(person));
      }
      const show = await findShow(externalId, options);
      return createResolution(show && mapShowSummary(show));
    },

    fetchCreator: (creator, options) => people.fetchCreator(creator, options),

    async fetchItem(item, options) {
      const [id] = getIds(item, TVMAZE_SHOW);
      if (!id) return null;
      const show = requireRecord(await client.findShow(id, options), id);
      return mapShowDetails(show, await client.listEpisodes(id, options));
    },

    async fetchEpisodes(item, options) {
      const [id] = getIds(item, TVMAZE_SHOW);
      if (!id) return null;
      return (await client.listEpisodes(id, options)).map((episode) => mapEpisode(episode, []));
    },

    async listChanges(options) {
      return Object.entries(await client.fetchShowUpdates(options)).map(([id, seconds]) => ({
        externalId: { ...TVMAZE_SHOW, id },
        changedAt: seconds * 1000 + RESPONSE_CACHE_MS,
      }));
    },

    async listPopularItems(today, options) {
      const date = addDays(today, POPULAR_SCHEDULE_OFFSET_DAYS);
      const shows = await client.listScheduledShows(date, options);
      return mapPopularShows(shows).slice(0, POPULAR_SHOW_COUNT);
    },
  };
}
