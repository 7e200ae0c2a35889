import { addDays } from '../../lib/time.js';
import type { ProviderRequestOptions } from '../catalog-provider.js';
import type { ExternalId } from '../entries.js';
import { createHttpClient, type HttpClient, type ProviderConnection } from '../http/http-client.js';
import { optionalNamedObject } from '../response-fields.js';
import {
  collectionDetailsSchema,
  collectionPageSchema,
  personDetailsSchema,
  personPageSchema,
  type CollectionDetails,
  type PersonDetails,
  type PersonResult,
} from './creator-schemas.js';
import {
  findResultSchema,
  moviePageSchema,
  movieSchema,
  showExtrasSchema,
  showIdsSchema,
  watchProviderListSchema,
  type Collection,
  type FindResult,
  type Movie,
  type MovieSummary,
  type ShowExtras,
  type ShowIds,
  type WatchProvider,
} from './schemas.js';

const UPCOMING_WINDOW_DAYS = 180;

export class TmdbClient {
  private readonly http: HttpClient;

  constructor(connection: ProviderConnection, accessToken: string) {
    this.http = createHttpClient(connection, {
      limits: { requestsPerInterval: 30, intervalMs: 1000 },
      headers: { authorization: `Bearer ${accessToken}` },
      // All users share one stored title, so it must not depend on who searched first.
      query: { language: 'en-US' },
    });
  }

  async searchMovies(text: string, options: ProviderRequestOptions): Promise<MovieSummary[]> {
    const query = { query: text, include_adult: 'false' };
    const page = await this.http.fetchJson('search/movie', moviePageSchema, options, { query });
    return page.results;
  }

  async searchPeople(text: string, options: ProviderRequestOptions): Promise<PersonResult[]> {
    const query = { query: text, include_adult: 'false' };
    const page = await this.http.fetchJson('search/person', personPageSchema, options, { query });
    return page.results;
  }

  async searchCollections(text: string, options: ProviderRequestOptions): Promise<Collection[]> {
    const query = { query: text, include_adult: 'false' };
    const page = await this.http.fetchJson('search/collection', collectionPageSchema, options, {
      query,
    });
    return page.results;
  }

  findPerson(id: string | number, options: ProviderRequestOptions): Promise<PersonDetails | null> {
    const query = { append_to_response: 'movie_credits' };
    return this.http.findJson(`person/${id}`, personDetailsSchema, options, { query });
  }

  findCollection(id: string, options: ProviderRequestOptions): Promise<CollectionDetails | null> {
    return this.http.findJson(`collection/${id}`, collectionDetailsSchema, options);
  }

  async listPopularUpcomingMovies(
    today: string,
    options: ProviderRequestOptions,
  ): Promise<MovieSummary[]> {
    const query = {
      region: 'US',
      with_release_type: '2|3',
      'release_date.gte': today,
      'release_date.lte': addDays(today, UPCOMING_WINDOW_DAYS),
      // Excludes re-releases of old movies.
      'primary_release_date.gte': addDays(today, -UPCOMING_WINDOW_DAYS),
      sort_by: 'popularity.desc',
    };
    const page = await this.http.fetchJson('discover/movie', moviePageSchema, options, { query });
    return page.results;
  }

  async listWatchProviders(
    mediaType: 'movie' | 'tv',
    region: string,
    options: ProviderRequestOptions,
  ): Promise<WatchProvider[]> {
    const path = `watch/providers/${mediaType}`;
    const query = { watch_region: region };
    return (await this.http.fetchJson(path, watchProviderListSchema, options, { query })).results;
  }

  findMovie(id: string | number, options: ProviderRequestOptions): Promise<Movie | null> {
    const query = { append_to_response: 'release_dates,watch/providers,videos,credits' };
    return this.http.findJson(`movie/${id}`, movieSchema, options, { query });
  }

  /** `source` is `imdb` or `tvdb`. */
  lookUpExternalId(
    { source, id }: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<FindResult> {
    const query = { external_source: `${source}_id` };
    return this.http.fetchJson(`find/${id}`, findResultSchema, options, { query });
  }

  findShowIds(id: string | number, options: ProviderRequestOptions): Promise<ShowIds | null> {
    return this.http.findJson(`tv/${id}/external_ids`, showIdsSchema, options);
  }

  async findShowName(
    id: string | number,
    options: ProviderRequestOptions,
  ): Promise<string | undefined> {
    const show = await this.http.findJson(`tv/${id}`, optionalNamedObject, options);
    return show?.name;
  }

  findShowExtras(id: string | number, options: ProviderRequestOptions): Promise<ShowExtras | null> {
    const query = {
      append_to_response: 'watch/providers,videos,aggregate_credits,content_ratings',
    };
    return this.http.findJson(`tv/${id}`, showExtrasSchema, options, { query });
  }
}
