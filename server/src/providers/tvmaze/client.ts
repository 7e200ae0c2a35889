import type { ProviderRequestOptions } from '../catalog-provider.js';
import { createHttpClient, type HttpClient, type ProviderConnection } from '../http/http-client.js';
import {
  castCreditsSchema,
  crewCreditsSchema,
  embeddedShowRowsSchema,
  episodeLinksSchema,
  episodesSchema,
  personRowsSchema,
  personSchema,
  showRowsSchema,
  showSchema,
  showUpdatesSchema,
  showWithSeasonsSchema,
  type CastCredit,
  type CrewCredit,
  type Episode,
  type Person,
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
    return this.http.fetchJson('search/shows', showRowsSchema, options, { query: { q: text } });
  }

  /** Returns the show of each episode on US television or a streaming service on `date`. */
  async listScheduledShows(date: string, options: ProviderRequestOptions): Promise<Show[]> {
    const schedules = await Promise.all([
      this.http.findJson('schedule', showRowsSchema, options, { query: { date } }),
      this.http.findJson('schedule/web', embeddedShowRowsSchema, options, { query: { date } }),
    ]);
    return schedules.flatMap((shows) => shows ?? []);
  }

  findShow(id: string, options: ProviderRequestOptions): Promise<ShowWithSeasons | null> {
    return this.http.findJson(`shows/${id}`, showWithSeasonsSchema, options, {
      query: { 'embed[]': ['seasons', 'cast', 'crew', 'images'] },
    });
  }

  /** A week, so that an outage of some days loses no change. */
  fetchShowUpdates(options: ProviderRequestOptions): Promise<Record<string, number>> {
    const query = { since: 'week' };
    return this.http.fetchJson('updates/shows', showUpdatesSchema, options, { query });
  }

  lookUpShow(
    site: 'imdb' | 'thetvdb',
    id: string,
    options: ProviderRequestOptions,
  ): Promise<Show | null> {
    return this.http.findJson('lookup/shows', showSchema, options, { query: { [site]: id } });
  }

  async findShowOfEpisode(
    episodeId: string,
    options: ProviderRequestOptions,
  ): Promise<Show | null> {
    const episode = await this.http.findJson(`episodes/${episodeId}`, episodeLinksSchema, options);
    const showId = episode?._links.show.href.split('/').at(-1);
    return showId ? this.findShow(showId, options) : null;
  }

  searchPeople(name: string, options: ProviderRequestOptions): Promise<Person[]> {
    return this.http.fetchJson('search/people', personRowsSchema, options, { query: { q: name } });
  }

  findPerson(id: string, options: ProviderRequestOptions): Promise<Person | null> {
    return this.http.findJson(`people/${id}`, personSchema, options);
  }

  /** Main roles only: guest roles are a separate resource. */
  listCastCredits(personId: number, options: ProviderRequestOptions): Promise<CastCredit[]> {
    return this.http.fetchJson(`people/${personId}/castcredits`, castCreditsSchema, options, {
      query: { 'embed[]': ['show', 'character'] },
    });
  }

  listCrewCredits(personId: number, options: ProviderRequestOptions): Promise<CrewCredit[]> {
    return this.http.fetchJson(`people/${personId}/crewcredits`, crewCreditsSchema, options, {
      query: { embed: 'show' },
    });
  }

  /** A separate request, because the `episodes` embed omits specials. */
  listEpisodes(showId: string, options: ProviderRequestOptions): Promise<Episode[]> {
    return this.http.fetchJson(`shows/${showId}/episodes`, episodesSchema, options, {
      query: { specials: 1 },
    });
  }
}
