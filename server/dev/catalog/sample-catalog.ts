import { GAME_PLATFORMS } from '../../src/lib/release-preferences.js';
import { addDays, getZonedInstant } from '../../src/lib/time.js';
import type {
  ProviderCreator,
  ProviderEntry,
  ProviderItem,
  ProviderRelease,
} from '../../src/providers/entries.js';
import {
  createLinks,
  createSampleId,
  createSampleItem,
  createSlug,
  resolveSampleDate,
  type SampleOptions,
} from './sample-builder.js';
import { SAMPLE_CREATORS, type SampleCreator, type SampleTour } from './sample-creators.js';
import { createSampleEpisodes } from './sample-episodes.js';
import { addSampleFacts } from './sample-facts.js';
import { SAMPLE_GAMES, type SampleGame } from './sample-games.js';
import { SAMPLE_MOVIES, type SampleMovie } from './sample-movies.js';
import { getNetworkService, SAMPLE_SERVICES, setOffer } from './sample-services.js';
import { LONG_RUNNING_SHOW, SAMPLE_SHOWS, type SampleShow } from './sample-shows.js';
import { SAMPLE_VENUES } from './sample-venues.js';

// Ids for pasted links count up from these, in the order of each sample list.
const FIRST_SHOW_ID = 900_001;
const FIRST_MOVIE_ID = 910_001;
const FIRST_GAME_ID = 920_001;

const EVENT_HOUR = 20;
const ON_SALE_HOUR = 10;

function createShow(options: SampleOptions, show: SampleShow, linkId: number): ProviderItem {
  const { announcedSeasonDate, seasons } = show;
  const seasonDates = announcedSeasonDate === undefined ? [] : [announcedSeasonDate];
  const item = createSampleItem(options, show, {
    category: 'tv',
    externalIds: [
      { source: 'tvmaze', type: 'show', id: String(linkId) },
      { source: 'tmdb', type: 'tv', id: String(linkId) },
      { source: 'imdb', type: 'title', id: `tt99${linkId}` },
    ],
    subtitle: show.network,
    lifecycle: show.lifecycle,
    episodes: createSampleEpisodes(options, show),
    releases: seasonDates.map((date) => ({
      type: 'season',
      season: seasons.length + 1,
      date: resolveSampleDate(date, options.today),
    })),
  });
  setOffer(item, getNetworkService(show.network), true);
  return item;
}

function createMovie(options: SampleOptions, movie: SampleMovie, linkId: number): ProviderItem {
  const { theatricalDate, digitalDate, streamingDate } = movie;
  const releases: ProviderRelease[] = [
    { type: 'theatrical', date: resolveSampleDate(theatricalDate, options.today) },
  ];
  if (digitalDate !== undefined) {
    releases.push({ type: 'digital', date: resolveSampleDate(digitalDate, options.today) });
  }
  if (streamingDate !== undefined) {
    releases.push({
      type: 'streaming',
      platform: SAMPLE_SERVICES.lumen.name,
      platformId: SAMPLE_SERVICES.lumen.id,
      date: resolveSampleDate(streamingDate, options.today),
    });
  }
  const isStreaming = typeof streamingDate === 'number' && streamingDate <= 0;
  const item = createSampleItem(options, movie, {
    category: 'movie',
    externalIds: [
      { source: 'tmdb', type: 'movie', id: String(linkId) },
      { source: 'imdb', type: 'title', id: `tt99${linkId}` },
    ],
    runtimeMinutes: movie.runtimeMinutes,
    releases,
    links:
      theatricalDate === null
        ? []
        : createLinks(isStreaming ? 'movie' : 'event', createSlug(movie.title)),
  });
  setOffer(item, SAMPLE_SERVICES.lumen, isStreaming);
  return item;
}

function createGame(options: SampleOptions, game: SampleGame, linkId: number): ProviderItem {
  const date = resolveSampleDate(game.date, options.today);
  return createSampleItem(options, game, {
    category: 'game',
    externalIds: [{ source: 'steam', type: 'app', id: String(linkId) }],
    subtitle: game.platforms.join(', '),
    releases: game.platforms.map((platform) => ({
      type: 'game',
      platform,
      platformId: GAME_PLATFORMS.find(({ name }) => name === platform)?.id,
      date,
    })),
  });
}

function createEvents(
  options: SampleOptions,
  tour: SampleTour,
  creator: ProviderCreator,
): ProviderItem[] {
  const { today } = options;
  return tour.dates.map(({ venue, dayOffset, onSaleDayOffset }) => {
    const [venueName, city, latitude, longitude, timeZone] = SAMPLE_VENUES[venue];
    // A sale on the day of seeding opens at midnight, so that it is open whenever the server starts.
    const onSaleHour = onSaleDayOffset === 0 ? 0 : ON_SALE_HOUR;
    return createSampleItem(
      options,
      tour,
      {
        category: 'event',
        subtitle: `${venueName}, ${city}`,
        creators: [creator],
        releases: [{ type: 'event', date: resolveSampleDate(dayOffset, today) }],
        event: {
          venueName,
          city,
          latitude,
          longitude,
          localTime: `${EVENT_HOUR}:00`,
          startsAt: getZonedInstant(addDays(today, dayOffset), EVENT_HOUR, timeZone),
          onSaleAt: getZonedInstant(addDays(today, onSaleDayOffset), onSaleHour, timeZone),
        },
      },
      createSlug(`${tour.title} ${city}`),
    );
  });
}

function createCreatorEntries(options: SampleOptions, sample: SampleCreator): ProviderEntry[] {
  const { name, kind, subtitle, works, tour } = sample;
  const isAuthor = kind === 'author';
  const category = isAuthor ? 'book' : 'music';
  const slug = createSlug(name);
  const creator: ProviderCreator = {
    targetType: 'creator',
    kind,
    name,
    subtitle,
    externalIds: [createSampleId('creator', slug)],
    links: createLinks(kind === 'performer' ? 'event' : category, slug),
  };
  const workItems = works.map((work) =>
    createSampleItem(options, work, {
      category,
      subtitle: name,
      creators: [creator],
      releases: [
        {
          type: isAuthor ? 'publication' : 'album',
          date: resolveSampleDate(work.date, options.today),
        },
      ],
    }),
  );
  return [creator, ...workItems, ...(tour ? createEvents(options, tour, creator) : [])];
}

/** Returns every sample item and creator, all of them invented. */
export function createSampleCatalog(options: SampleOptions): ProviderEntry[] {
  return [
    ...[...SAMPLE_SHOWS, LONG_RUNNING_SHOW].map((show, index) =>
      createShow(options, show, FIRST_SHOW_ID + index),
    ),
    ...SAMPLE_MOVIES.map((movie, index) => createMovie(options, movie, FIRST_MOVIE_ID + index)),
    ...SAMPLE_GAMES.map((game, index) => createGame(options, game, FIRST_GAME_ID + index)),
    ...SAMPLE_CREATORS.flatMap((creator) => createCreatorEntries(options, creator)),
  ].map((entry) => (entry.targetType === 'item' ? addSampleFacts(entry) : entry));
}
