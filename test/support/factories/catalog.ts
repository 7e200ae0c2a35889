import type {
  CatalogLink,
  City,
  LinkKind,
  CreatorDetails,
  CreatorEvent,
  Episode,
  EventLocation,
  EventLocations,
  ItemDetails,
  Progress,
  Release,
} from '@/lib/api/generated';

import { getLocalDate, getLocalInstant, START_INSTANT } from '../start-time';
import { createRelease } from './brief';
import { createId } from './ids';

/** Returns an episode that airs at 21:00, `dayCount` days after the test clock's start. */
export function createEpisode(
  season: number,
  number: number | null,
  dayCount: number,
  fields: Partial<Episode> = {},
): Episode {
  return {
    id: `s${season}e${number}`,
    season,
    number,
    title: `Episode ${season}.${number}`,
    date: getLocalDate(dayCount),
    time: '21:00',
    startsAt: new Date(getLocalInstant(dayCount, 21)).toISOString(),
    isDone: false,
    ...fields,
  };
}

export function createAiredSeason(
  season: number,
  episodeCount: number,
  fields: Partial<Episode> = {},
): Episode[] {
  return Array.from({ length: episodeCount }, (_, index) =>
    createEpisode(season, index + 1, season - 100, fields),
  );
}

function hasAired({ startsAt }: Episode): boolean {
  return startsAt !== null && Date.parse(startsAt) <= START_INSTANT;
}

export function createProgress(episodes: Episode[], fields: Partial<Progress> = {}): Progress {
  const airedEpisodes = episodes.filter((episode) => episode.number !== null && hasAired(episode));
  const next = airedEpisodes.find((episode) => !episode.isDone);
  return {
    airedCount: airedEpisodes.length,
    watchedCount: airedEpisodes.filter((episode) => episode.isDone).length,
    nextEpisode: next?.number ? { id: next.id, season: next.season, number: next.number } : null,
    isFinished: false,
    isLoved: false,
    ...fields,
  };
}

/** Returns a released book by default. It also serves as an `ItemSummary` or `ItemLabel`. */
export function createItem(title: string, fields: Partial<ItemDetails> = {}): ItemDetails {
  return {
    id: createId(title),
    category: 'book',
    title,
    subtitle: null,
    coverUrl: null,
    backdropUrl: null,
    year: 2037,
    lifecycle: 'active',
    status: 'out_now',
    latestRelease: createRelease(getLocalDate(-100)),
    nextRelease: null,
    hasSchedule: true,
    isFollowed: false,
    isMuted: false,
    alertMode: 'episodes',
    isPrivate: false,
    hasDetails: true,
    genre: null,
    score: null,
    ageRating: null,
    credits: [],
    series: null,
    omittedSeasons: [],
    coViewerWatchedCounts: {},
    runtimeMinutes: null,
    synopsis: `The synopsis of ${createId(title)}.`,
    provider: 'sample',
    sourceUrl: null,
    trailerUrl: null,
    onSaleAt: null,
    presales: [],
    briefCreatorIds: [],
    creators: [],
    releases: [],
    links: [],
    episodes: [],
    progress: createProgress(fields.episodes ?? []),
    coViewers: [],
    ...fields,
  };
}

/** Returns a movie that opens `dayCount` days after the test clock's start. */
export function createUpcomingMovie(
  title: string,
  dayCount: number,
  fields: Partial<ItemDetails> = {},
): ItemDetails {
  return createItem(title, {
    category: 'movie',
    status: 'coming_soon',
    latestRelease: null,
    nextRelease: createRelease(getLocalDate(dayCount), { type: 'theatrical' }),
    ...fields,
  });
}

function createEpisodeRelease(episode: Episode | undefined): Release | null {
  if (!episode) return null;
  const { date, time, startsAt, season, number: episodeNumber } = episode;
  return createRelease(date, {
    type: 'episode',
    time,
    startsAt,
    season,
    episodeNumber,
    episodeCount: 1,
  });
}

/** Returns a show whose releases and progress agree with its `episodes`. */
export function createShow(
  title: string,
  episodes: Episode[],
  fields: Partial<ItemDetails> = {},
): ItemDetails {
  const regularEpisodes = episodes.filter((episode) => episode.number !== null);
  const nextRelease = createEpisodeRelease(regularEpisodes.find((episode) => !hasAired(episode)));
  return createItem(title, {
    category: 'tv',
    status: nextRelease ? 'coming_soon' : 'awaiting_season',
    latestRelease: createEpisodeRelease(regularEpisodes.filter(hasAired).at(-1)),
    nextRelease,
    episodes,
    ...fields,
  });
}

export function createNearbyEvent(title: string, fields: Partial<CreatorEvent> = {}): CreatorEvent {
  const nextRelease = createRelease(getLocalDate(60), { type: 'event' });
  return {
    ...createItem(title, {
      category: 'event',
      status: 'coming_soon',
      latestRelease: null,
      nextRelease,
    }),
    venueName: 'Albert Hall',
    city: 'London',
    distanceKm: 2,
    onSaleAt: null,
    ticketUrl: `https://example.com/tickets/${createId(title)}`,
    ...fields,
  };
}

/** Returns an artist by default. It also serves as a `CreatorSummary`. */
export function createCreator(name: string, fields: Partial<CreatorDetails> = {}): CreatorDetails {
  return {
    id: createId(name),
    kind: 'artist',
    name,
    subtitle: null,
    imageUrl: null,
    isFollowed: false,
    isMuted: false,
    alertMode: 'episodes',
    isPrivate: false,
    hasDetails: true,
    provider: 'sample',
    sourceUrl: null,
    links: [],
    upcomingWorks: [],
    releasedWorks: [],
    releasedWorkCount: fields.releasedWorks?.length ?? 0,
    nextOffset: null,
    locationNames: [],
    nearbyEvents: [],
    otherEvents: [],
    otherEventCount: 0,
    ...fields,
  };
}

export function createCity(name: string, fields: Partial<City> = {}): City {
  return { id: 1, name, area: 'England, United Kingdom', latitude: 53, longitude: -2, ...fields };
}

export function createEventLocation(
  name: string,
  fields: Partial<EventLocation> = {},
): EventLocation {
  return {
    id: createId(name),
    name,
    latitude: 53,
    longitude: -2,
    radiusKm: 50,
    isActive: true,
    ...fields,
  };
}

export function createEventLocations(
  locations: EventLocation[],
  fields: Partial<EventLocations> = {},
): EventLocations {
  return { locations, locationLimit: 1, ...fields };
}

export function createCatalogLink(kind: LinkKind, name: string): CatalogLink {
  return {
    kind,
    name,
    url: `https://example.com/${createId(name)}`,
    logoUrl: null,
    provider: 'sample',
  };
}
