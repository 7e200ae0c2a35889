import type { ProviderRequestOptions } from '../catalog-provider.js';
import { createHttpClient, type HttpClient, type ProviderConnection } from '../http/http-client.js';
import {
  embeddedShowRowsSchema,
  episodeLinksSchema,
  episodesSchema,
  showRowsSchema,
  showSchema,
  showWithSeasonsSchema,
  type Episode,
  type Show,
  type ShowWithSeasons,
} from './schemas.js';

export class TvmazeClient {
  private readonly http: HttpClient;

  constructor(connection: ProviderConnection) {
    this.http = createHttpClient(connection, {
      // The limit is 20 in 10 s. A short interval keeps a refresh from blocking searches that long.
      limits: { requestsPerInterval: 4, intervalMs: 2200 },
      // TVmaze can block an address that keeps several idle connections open.
      headers: { connection: 'close' },
      retryDelayMs: 2000,
    });
  }

  searchShows(text: string, options: ProviderRequestOptions): Promise<Show[]> {
    return this.http.fetchJson(
      { path: 'search/shows', query: { q: text }, schema: showRowsSchema },
      options,
    );
  }

  /** Returns the show of each episode on US television or a streaming service on `date`. */
  async listScheduledShows(date: string, options: ProviderRequestOptions): Promise<Show[]> {
    const schedules = await Promise.all([
      this.http.findJson({ path: 'schedule', query: { date }, schema: showRowsSchema }, options),
      this.http.findJson(
        { path: 'schedule/web', query: { date }, schema: embeddedShowRowsSchema },
        options,
      ),
    ]);
    return schedules.flatMap((shows) => shows ?? []);
  }

  findShow(id: string, options: ProviderRequestOptions): Promise<ShowWithSeasons | null> {
    return this.http.findJson(
      { path: `shows/${id}`, query: { embed: 'seasons' }, schema: showWithSeasonsSchema },
      options,
    );
  }

  lookUpShow(
    site: 'imdb' | 'thetvdb',
    id: string,
    options: ProviderRequestOptions,
  ): Promise<Show | null> {
    return this.http.findJson(
      { path: 'lookup/shows', query: { [site]: id }, schema: showSchema },
      options,
    );
  }

  async findShowOfEpisode(
    episodeId: string,
    options: ProviderRequestOptions,
  ): Promise<Show | null> {
    const episode = await this.http.findJson(
      { path: `episodes/${episodeId}`, schema: episodeLinksSchema },
      options,
    );
    const showId = episode?._links.show.href.split('/').at(-1);
    return showId ? this.findShow(showId, options) : null;
  }

  /** A separate request, because the `episodes` embed omits specials. */
  listEpisodes(showId: string, options: ProviderRequestOptions): Promise<Episode[]> {
    return this.http.fetchJson(
      { path: `shows/${showId}/episodes`, query: { specials: 1 }, schema: episodesSchema },
      options,
    );
  }
}
