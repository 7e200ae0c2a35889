import { z } from 'zod';

import { parseSettings, type Environment } from '../../config.js';
import type {
  CatalogProvider,
  ExternalIdResolution,
  ProviderCredit,
  ProviderRequestOptions,
} from '../catalog-provider.js';
import type { ExternalId, ItemReference } from '../entries.js';
import { requireRecord, type ProviderConnection } from '../http/http-client.js';
import {
  createExternalIds,
  createResolution,
  getIds,
  IMDB_TITLE,
  TVDB_SERIES,
} from '../mapping.js';
import { requiredText } from '../response-fields.js';
import { addCreatorSearches } from '../search-wrappers.js';
import { TmdbClient } from './client.js';
import { TmdbCreators } from './creators.js';
import {
  mapMovieDetails,
  mapMovieSummary,
  mapShowExtras,
  TMDB_MOVIE,
  TMDB_SHOW,
} from './mapper.js';
import { mapServiceList } from './services.js';

const settingsSchema = z.object({ TMDB_ACCESS_TOKEN: requiredText });

const CREDITS: ProviderCredit[] = [
  {
    name: 'TMDB',
    url: 'https://www.themoviedb.org',
    notice:
      'This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.',
    logoUrl:
      'https://www.themoviedb.org/assets/v4/logos/v2/blue_square_1-5bdc75aaebeb75dc7ae79426ddd9be3b2be1e342510f8202baf6bffa71d7f5c4.svg',
  },
  {
    name: 'JustWatch',
    url: 'https://www.justwatch.com',
    notice: 'Where to watch is provided by JustWatch.',
  },
];

export function createTmdbProvider(
  connection: ProviderConnection,
  environment: Environment,
): CatalogProvider {
  const settings = parseSettings(settingsSchema, environment);
  const client = new TmdbClient(connection, settings.TMDB_ACCESS_TOKEN);
  const creators = new TmdbCreators(client, connection.clock);

  /** TMDB is not the source of shows, so a show resolves to the ids that other providers know. */
  async function resolveShow(
    show: { id: string | number; name?: string },
    options: ProviderRequestOptions,
  ): Promise<ExternalIdResolution | null> {
    const ids = await client.findShowIds(show.id, options);
    const title = show.name ?? (await client.findShowName(show.id, options));
    const externalIds = [
      ...createExternalIds(IMDB_TITLE, ids?.imdb_id),
      ...createExternalIds(TVDB_SERIES, ids?.tvdb_id),
    ];
    return externalIds.length > 0 || title ? { kind: 'aliases', externalIds, title } : null;
  }

  async function resolveImdbTitle(
    imdbId: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<ExternalIdResolution | null> {
    const result = await client.lookUpExternalId(imdbId, options);
    const [movie] = result.movie_results;
    if (movie) return createResolution(mapMovieSummary(movie, imdbId.id));

    const [show] = [
      ...result.tv_results,
      ...result.tv_episode_results.map((episode) => ({ id: episode.show_id })),
    ];
    return show ? resolveShow(show, options) : null;
  }

  async function findShowId(
    item: ItemReference,
    options: ProviderRequestOptions,
  ): Promise<string | null> {
    const [knownId] = getIds(item, TMDB_SHOW);
    if (knownId) return knownId;

    for (const externalId of item.externalIds) {
      if (![IMDB_TITLE.source, TVDB_SERIES.source].includes(externalId.source)) continue;
      const [show] = (await client.lookUpExternalId(externalId, options)).tv_results;
      if (show) return String(show.id);
    }
    return null;
  }

  return {
    name: connection.name,
    categories: ['movie'],
    refreshPolicy: { kinds: ['movie', 'tv', 'person', 'film_collection'] },
    credits: CREDITS,

    search: addCreatorSearches(
      async (query, options) =>
        (await client.searchMovies(query, options)).map((movie) => mapMovieSummary(movie)),
      [
        (query, options) => creators.searchPeople(query, options),
        (query, options) => creators.searchCollections(query, options),
      ],
    ),

    fetchCreator: (creator, options) => creators.fetchCreator(creator, options),

    async resolveExternalId(externalId, options) {
      switch (`${externalId.source}:${externalId.type}`) {
        case 'tmdb:movie': {
          const movie = await client.findMovie(externalId.id, options);
          return createResolution(movie && mapMovieDetails(movie));
        }
        case 'tmdb:tv':
          return resolveShow({ id: externalId.id }, options);
        case 'imdb:title':
          return resolveImdbTitle(externalId, options);
        default:
          return createResolution(await creators.findCreator(externalId, options));
      }
    },

    async fetchItem(item, options) {
      const [id] = getIds(item, TMDB_MOVIE);
      return id ? mapMovieDetails(requireRecord(await client.findMovie(id, options), id)) : null;
    },

    async fetchItemExtras(item, options) {
      if (item.category !== 'tv') return null;
      const showId = await findShowId(item, options);
      const extras = showId && (await client.findShowExtras(showId, options));
      return extras ? mapShowExtras(showId, extras) : null;
    },

    async describeEpisode(externalId, options) {
      const [episode] = (await client.lookUpExternalId(externalId, options)).tv_episode_results;
      return episode ? { title: episode.name, airDate: episode.air_date } : null;
    },

    async listStreamingServices(region, options) {
      const providerLists = await Promise.all([
        client.listWatchProviders('movie', region, options),
        client.listWatchProviders('tv', region, options),
      ]);
      return mapServiceList(providerLists.flat(), region);
    },

    async listPopularItems(today, options) {
      // A list row has one region's date, so each movie's own record is needed.
      const summaries = await client.listPopularUpcomingMovies(today, options);
      const movies = await Promise.all(summaries.map(({ id }) => client.findMovie(id, options)));
      return movies.filter((movie) => movie !== null).map(mapMovieDetails);
    },
  };
}
