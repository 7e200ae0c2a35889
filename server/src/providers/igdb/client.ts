import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { ProviderRequestOptions } from '../catalog-provider.js';
import {
  createHttpClient,
  ProviderRequestError,
  type HttpClient,
  type ProviderConnection,
} from '../http/http-client.js';
import { httpUrl, requiredText } from '../response-fields.js';
import {
  creatorRecordsSchema,
  gamesSchema,
  tokenSchema,
  type CreatorRecord,
  type Game,
} from './schemas.js';

export type CreatorEndpoint = 'companies' | 'collections';

const GAME_FIELDS = [
  'name',
  'url',
  'summary',
  'game_status',
  'first_release_date',
  'cover.image_id',
  'artworks.image_id',
  'artworks.width',
  'artworks.height',
  'screenshots.image_id',
  'total_rating',
  'collections.name',
  'involved_companies.developer',
  'involved_companies.publisher',
  'involved_companies.company.name',
  'genres.name',
  'platforms.name',
  'release_dates.date',
  'release_dates.date_format',
  'release_dates.release_region',
  'release_dates.status',
  'release_dates.platform.name',
  'external_games.uid',
  'external_games.url',
  'external_games.external_game_source',
  'websites.url',
  'websites.type',
  'videos.name',
  'videos.video_id',
].join(',');

// Main games, expansions, remakes, remasters, expanded games and ports, without their editions.
export const GAME_FILTER = 'game_type = (0,2,4,8,9,10,11) & version_parent = null';

const LIMITS = { requestsPerInterval: 4, intervalMs: 1100 };

export const settingsSchema = z.object({
  IGDB_CLIENT_ID: requiredText,
  IGDB_CLIENT_SECRET: requiredText,
  IGDB_TOKEN_URL: httpUrl.default('https://id.twitch.tv/oauth2/token'),
});

export class IgdbClient {
  private readonly http: HttpClient;
  private readonly tokenHttp: HttpClient;
  private readonly tokenMutex = new Mutex();
  private accessToken?: string;

  constructor(
    connection: ProviderConnection,
    private readonly settings: z.output<typeof settingsSchema>,
  ) {
    this.http = createHttpClient(connection, {
      limits: LIMITS,
      headers: { 'client-id': settings.IGDB_CLIENT_ID },
    });
    this.tokenHttp = createHttpClient(
      { ...connection, baseUrl: new URL(settings.IGDB_TOKEN_URL).origin },
      { limits: LIMITS },
    );
  }

  /** `clauses` is Apicalypse text. */
  queryGames(clauses: string, options: ProviderRequestOptions): Promise<Game[]> {
    return this.queryRows('games', gamesSchema, `fields ${GAME_FIELDS}; ${clauses}`, options);
  }

  queryCreators(
    endpoint: CreatorEndpoint,
    clauses: string,
    options: ProviderRequestOptions,
  ): Promise<CreatorRecord[]> {
    return this.queryRows(endpoint, creatorRecordsSchema, `fields name,url; ${clauses}`, options);
  }

  /** A token that has expired or was revoked is replaced once. */
  private async queryRows<Row>(
    endpoint: string,
    schema: z.ZodType<Row[]>,
    body: string,
    options: ProviderRequestOptions,
  ): Promise<Row[]> {
    const sendQuery = (token: string): Promise<Row[]> =>
      this.http.fetchJson(endpoint, schema, options, {
        headers: { authorization: `Bearer ${token}` },
        body,
      });

    const token = await this.getAccessToken(options);
    try {
      return await sendQuery(token);
    } catch (error) {
      if (!(error instanceof ProviderRequestError) || error.status !== 401) throw error;
      if (this.accessToken === token) this.accessToken = undefined;
      return sendQuery(await this.getAccessToken(options));
    }
  }

  /** Concurrent callers share one token, because Twitch keeps only 25 active per application. */
  private getAccessToken(options: ProviderRequestOptions): Promise<string> {
    return this.tokenMutex.runExclusive(async () => {
      this.accessToken ??= await this.requestAccessToken(options);
      return this.accessToken;
    });
  }

  private async requestAccessToken(options: ProviderRequestOptions): Promise<string> {
    const body = new URLSearchParams({
      client_id: this.settings.IGDB_CLIENT_ID,
      client_secret: this.settings.IGDB_CLIENT_SECRET,
      grant_type: 'client_credentials',
    });
    const path = new URL(this.settings.IGDB_TOKEN_URL).pathname.slice(1);
    const token = await this.tokenHttp.fetchJson(path, tokenSchema, options, { body });
    return token.access_token;
  }
}
