import { z } from 'zod';

import {
  createExternalIds,
  IMDB_TITLE,
  TVDB_EPISODE,
  TVDB_SERIES,
} from '../../../providers/mapping.js';
import { createLenientSchema, optionalText } from '../../../providers/response-fields.js';
import { TMDB_MOVIE, TMDB_SHOW } from '../../../providers/tmdb/mapper.js';
import { imdbIdCell, integerCell } from './cells.js';
import { isLoveRating, type Fact, type FileContext, type ItemFact } from './format.js';

const MAX_RATING = 10;

const optionalInteger = createLenientSchema(z.union([z.int().positive(), integerCell]));

const idsSchema = z.object({
  trakt: optionalInteger,
  tmdb: optionalInteger,
  tvdb: optionalInteger,
  imdb: imdbIdCell.optional().catch(undefined),
});
const titleSchema = z.object({
  title: optionalText,
  year: optionalInteger,
  ids: idsSchema,
});
const watchedEpisodeSchema = z.object({ number: z.int(), last_watched_at: optionalText });

const recordSchema = z.object({
  movie: titleSchema.optional(),
  show: titleSchema.optional(),
  episode: z
    .object({ season: z.int(), number: z.int(), title: optionalText, ids: idsSchema.optional() })
    .optional(),
  seasons: z
    .array(z.object({ number: z.int(), episodes: z.array(watchedEpisodeSchema) }))
    .nullish(),
  type: optionalText,
  rating: z.number().max(MAX_RATING).nullish(),
  watched_at: z.string().nullish(),
  last_watched_at: z.string().nullish(),
  listed_at: z.string().nullish(),
  hidden_at: z.string().nullish(),
  /** Set in `_errors.json`, which lists what Trakt failed to export. */
  endpoint: optionalText,
});
type TraktRecord = z.output<typeof recordSchema>;

function describeTitle({ movie, show }: TraktRecord): ItemFact {
  const { title, year, ids } = titleSchema.parse(movie ?? show);
  const category = movie ? 'movie' : 'tv';
  const imdbIds = createExternalIds(IMDB_TITLE, ids.imdb);
  const externalIds = movie
    ? [...createExternalIds(TMDB_MOVIE, ids.tmdb), ...imdbIds]
    : [
        ...createExternalIds(TVDB_SERIES, ids.tvdb),
        ...imdbIds,
        ...createExternalIds(TMDB_SHOW, ids.tmdb),
      ];
  const key = JSON.stringify([category, ids.trakt ?? externalIds[0] ?? [title, year]]);
  return { key, targetType: 'item', category, title, year, externalIds };
}

function parsePlay(title: ItemFact, record: TraktRecord): ItemFact[] {
  const dateText = record.watched_at ?? record.last_watched_at ?? undefined;
  if (record.movie) return [{ ...title, isFinished: true, dateText }];

  const show: ItemFact = { ...title, listStatus: 'in_progress' };
  if (record.episode) {
    const { ids, ...episode } = record.episode;
    const [externalId] = [
      ...createExternalIds(TVDB_EPISODE, ids?.tvdb),
      ...createExternalIds(IMDB_TITLE, ids?.imdb),
    ];
    return [{ ...show, episode: { ...episode, externalId }, dateText }];
  }
  const plays = (record.seasons ?? []).flatMap(({ number: season, episodes }) =>
    episodes.map(({ number, last_watched_at }) => ({
      ...show,
      episode: { season, number },
      dateText: last_watched_at,
    })),
  );
  return [{ ...show, hasPlays: true }, ...plays];
}

/** The watchlist, favorites and custom lists have one shape, so the file name tells them apart. */
function getListFields(path: string): Partial<ItemFact> {
  if (/lists?-list-[^/]*$|(?:^|\/)list-\d[^/]*$/i.test(path)) return { listStatus: 'inactive' };
  return /favou?rite[^/]*$/i.test(path) ? { isLoved: true } : { listStatus: 'watchlist' };
}

export function parseTraktRecord(value: unknown, { path }: FileContext): Fact[] {
  const record = recordSchema.parse(value);
  if (record.endpoint) return [{ problem: 'export_incomplete', detail: record.endpoint }];

  const title = describeTitle(record);
  if (record.watched_at !== undefined || record.last_watched_at !== undefined) {
    return parsePlay(title, record);
  }
  if (record.listed_at !== undefined) return [{ ...title, ...getListFields(path) }];

  // Rating or hiding one season or episode says nothing about the whole show.
  if (record.episode || record.type === 'season') return [];
  if (record.hidden_at !== undefined) return [{ ...title, listStatus: 'stopped' }];
  if (!record.rating) return [{ ...title, listStatus: 'inactive' }];
  const isLoved = isLoveRating(record.rating, MAX_RATING);
  return [
    record.movie
      ? { ...title, isLoved, isFinished: true }
      : { ...title, isLoved, listStatus: 'inactive' },
  ];
}
