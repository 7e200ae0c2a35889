import { removeDuplicates } from '../../lib/collections.js';
import type {
  ProviderEpisode,
  ProviderItem,
  ProviderItemCredit,
  ProviderLink,
  ProviderRelease,
} from '../entries.js';
import {
  createExternalIds,
  getYear,
  IMDB_TITLE,
  MAX_CAST_COUNT,
  TVDB_SERIES,
  type IdNamespace,
} from '../mapping.js';
import type { Episode, Person, Season, Show, ShowWithSeasons } from './schemas.js';

export const TVMAZE_SHOW: IdNamespace = { source: 'tvmaze', type: 'show' };
export const TVMAZE_PERSON: IdNamespace = { source: 'tvmaze', type: 'person' };

// A show that is adapted from another work has a "Developer".
const CREATOR_CREW_TYPES = ['Creator', 'Co-Creator', 'Developer'];

// News, talk and sports shows air on most days and would fill the popular list.
const POPULAR_SHOW_TYPES = ['Scripted', 'Animation'];
// A background has only its original size, which can be several megabytes.
const MAX_BACKDROP_WIDTH = 1920;

export function isCreatorCredit({ type }: { type: string }): boolean {
  return CREATOR_CREW_TYPES.includes(type);
}

export function isInDevelopment({ status }: Show): boolean {
  return status === 'In Development';
}

export function mapShowSummary(show: Show): ProviderItem {
  return {
    targetType: 'item',
    category: 'tv',
    externalIds: [
      ...createExternalIds(TVMAZE_SHOW, show.id),
      ...createExternalIds(IMDB_TITLE, show.externals?.imdb),
      ...createExternalIds(TVDB_SERIES, show.externals?.thetvdb),
    ],
    title: show.name,
    subtitle: (show.webChannel ?? show.network)?.name,
    coverUrl: show.image?.medium ?? show.image?.original,
    sourceUrl: show.url,
    year: getYear(show.premiered),
    genres: show.genres,
    score: show.rating?.average,
    runtimeMinutes: show.runtime ?? show.averageRuntime,
    synopsis: show.summary,
    lifecycle: show.status === 'Ended' ? 'ended' : 'active',
  };
}

/** A season that was cut short keeps its `episodeOrder`, so its `endDate` takes precedence. */
function countLaterEpisodes({ season, number, airdate }: Episode, seasons: Season[]): number {
  const { episodeOrder, endDate } = seasons.find((row) => row.number === season) ?? {};
  if (!episodeOrder || number === null || (endDate && airdate && airdate >= endDate)) return 0;
  return Math.max(episodeOrder - number, 0);
}

export function mapEpisode(episode: Episode, seasons: Season[]): ProviderEpisode {
  const { id, season, number, type, name, airdate, airtime, airstamp } = episode;
  const specialType = type === 'significant_special' ? 'story' : 'extra';
  return {
    providerId: String(id),
    season,
    number,
    specialType: number === null ? specialType : null,
    laterEpisodeCount: countLaterEpisodes(episode, seasons),
    title: name ?? 'TBA',
    airDate: airdate,
    // Without `airtime`, `airstamp` is a placeholder.
    airsAt: airdate && airtime ? (airstamp ?? null) : null,
    stillUrl: episode.image?.medium ?? null,
    runtimeMinutes: episode.runtime ?? null,
    summary: episode.summary ?? null,
  };
}

/** Returns the seasons after the last one that has a dated regular episode. */
function mapAnnouncedSeasons(show: ShowWithSeasons, episodes: Episode[]): ProviderRelease[] {
  const lastDatedSeason = episodes
    .filter((episode) => episode.number !== null && episode.airdate !== null)
    .reduce((last, episode) => Math.max(last, episode.season), 0);
  const { seasons } = show._embedded;

  return (seasons.length > 0 ? seasons : [{ number: 1, premiereDate: show.premiered }])
    .filter((season) => season.number > lastDatedSeason)
    .map((season) => ({ type: 'season', season: season.number, date: season.premiereDate }));
}

function mapLinks({ webChannel, network, officialSite }: Show): ProviderLink[] {
  const url = officialSite ?? (webChannel ?? network)?.officialSite;
  if (!url) return [];
  return webChannel
    ? [{ kind: 'stream', name: webChannel.name, url, region: webChannel.country?.code }]
    : [{ kind: 'website', name: network?.name ?? 'Official site', url }];
}

function findBackdropUrl({ _embedded }: ShowWithSeasons): string | undefined {
  return _embedded.images
    .filter(({ type }) => type === 'background')
    .map(({ resolutions }) => resolutions.original)
    .find(({ width }) => width <= MAX_BACKDROP_WIDTH)?.url;
}

function mapCredit(
  kind: ProviderItemCredit['kind'],
  person: Person,
  role: string | undefined,
): ProviderItemCredit {
  const externalId = { ...TVMAZE_PERSON, id: String(person.id) };
  return { kind, externalId, name: person.name, role, imageUrl: person.image?.medium };
}

function mapCredits({
  _embedded: { cast, crew },
}: ShowWithSeasons): ProviderItemCredit[] | undefined {
  if (!cast) return undefined;
  return [
    ...crew.filter(isCreatorCredit).map(({ person }) => mapCredit('crew', person, 'Creator')),
    ...cast
      .slice(0, MAX_CAST_COUNT)
      .map(({ person, character }) => mapCredit('cast', person, character?.name)),
  ];
}

export function mapShowDetails(show: ShowWithSeasons, episodes: Episode[]): ProviderItem {
  return {
    ...mapShowSummary(show),
    backdropUrl: findBackdropUrl(show),
    credits: mapCredits(show),
    isInProduction: isInDevelopment(show) && episodes.every(({ airdate }) => airdate === null),
    episodes: episodes.map((episode) => mapEpisode(episode, show._embedded.seasons)),
    releases: mapAnnouncedSeasons(show, episodes),
    links: mapLinks(show),
  };
}

export function mapPopularShows(shows: Show[]): ProviderItem[] {
  return removeDuplicates(shows, (show) => String(show.id))
    .filter(({ type = '' }) => POPULAR_SHOW_TYPES.includes(type))
    .sort((left, right) => right.weight - left.weight)
    .map(mapShowSummary);
}
