import { z } from 'zod';

import type { ListStatus } from '../../../lib/import-types.js';
import {
  createExternalIds,
  IMDB_TITLE,
  TVDB_EPISODE,
  TVDB_SERIES,
} from '../../../providers/mapping.js';
import { booleanCell, imdbIdCell, integerCell, keywordCell } from './cells.js';
import type { CsvFormat, CsvRow, Fact, ItemFact } from './format.js';

const optionalText = z.string().optional();
const optionalInteger = integerCell.optional();
const optionalBoolean = booleanCell.optional();
const optionalImdbId = imdbIdCell.optional().catch(undefined);

function describeShow(tvdbId: number, title?: string, imdbId?: string): ItemFact {
  return {
    key: `show:${tvdbId}`,
    targetType: 'item',
    category: 'tv',
    title,
    externalIds: [
      ...createExternalIds(TVDB_SERIES, tvdbId),
      ...createExternalIds(IMDB_TITLE, imdbId),
    ],
  };
}

function describeEpisode(season?: number, number?: number, tvdbId?: number): ItemFact['episode'] {
  return { season, number, externalId: createExternalIds(TVDB_EPISODE, tvdbId)[0] };
}

function describeMovie(uuid: string, title?: string): ItemFact {
  return { key: `movie:${uuid.toLowerCase()}`, targetType: 'item', category: 'movie', title };
}

function getFollowStatus(isFollowed = false, isArchived = false, isForLater = false): ListStatus {
  if (isArchived) return 'stopped';
  if (isForLater) return 'watchlist';
  return isFollowed ? 'in_progress' : 'inactive';
}

const episodeShape = {
  series_name: optionalText,
  season_number: optionalInteger,
  episode_number: optionalInteger,
  episode_id: optionalInteger,
};

const showRecordSchema = z.object({
  ...episodeShape,
  key: z.string().regex(/^(?:(?:re)?watch.episode|user.series)/i),
  s_id: integerCell,
  s_no: optionalInteger,
  ep_no: optionalInteger,
  ep_id: optionalInteger,
  is_followed: optionalBoolean,
  is_archived: optionalBoolean,
  is_for_later: optionalBoolean,
});

/** `tracking-prod-records-v2.csv` */
function parseShowRecord(cells: CsvRow): ItemFact[] {
  if (/^tracking.stats/i.test(cells.key ?? '')) return [];
  const row = showRecordSchema.parse(cells);
  const show = describeShow(row.s_id, row.series_name);
  if (/^user/i.test(row.key)) {
    const listStatus = getFollowStatus(row.is_followed, row.is_archived, row.is_for_later);
    return [{ ...show, listStatus }];
  }
  const episode = describeEpisode(
    row.s_no ?? row.season_number,
    row.ep_no ?? row.episode_number,
    row.ep_id ?? row.episode_id,
  );
  return [{ episode, dateText: cells.created_at, ...show }];
}

const olderEpisodeSchema = z.object({ ...episodeShape, series_id: integerCell });

const movieRecordSchema = z.object({
  uuid: z.string(),
  movie_name: optionalText,
  release_date: z.string().default(''),
  alpha_range_key: z.string().default(''),
});

function parseMovieRecord(cells: CsvRow): ItemFact {
  const row = movieRecordSchema.parse(cells);
  // `movie_name` can be in the original language, and the slug is in English.
  const slug = /-alpha-(.+)/i.exec(row.alpha_range_key)?.[1];
  const year = /(?<!\d)(?:18|19|20)\d\d/.exec(row.release_date)?.[0];
  return {
    ...describeMovie(row.uuid, row.movie_name),
    alternateTitle: slug?.replaceAll('-', ' '),
    year: year ? Number(year) : undefined,
  };
}

const recordTypeSchema = z.object({ type: keywordCell, entity_type: keywordCell.optional() });

/** `tracking-prod-records.csv`. Rows of any other type are summaries. */
function parseOlderRecord(cells: CsvRow): ItemFact[] {
  const { type, entity_type } = recordTypeSchema.parse(cells);
  const isPlay = type === 'watch' || type === 'rewatch';
  const dateText = cells.created_at;
  if (entity_type === 'movie') {
    if (isPlay) return [{ ...parseMovieRecord(cells), isFinished: true, dateText }];
    if (type === 'towatch') return [{ ...parseMovieRecord(cells), listStatus: 'watchlist' }];
    return type === 'follow' ? [{ ...parseMovieRecord(cells), listStatus: 'inactive' }] : [];
  }
  if (!isPlay) return [];
  const row = olderEpisodeSchema.parse(cells);
  const episode = describeEpisode(row.season_number, row.episode_number, row.episode_id);
  return [{ ...describeShow(row.series_id, row.series_name), episode, dateText }];
}

const followSchema = z.object({
  tv_show_id: integerCell,
  active: booleanCell.default(true),
  archived: optionalBoolean,
});

/** `followed_tv_show.csv` */
function parseFollow(cells: CsvRow): ItemFact[] {
  const row = followSchema.parse(cells);
  const listStatus = getFollowStatus(row.active, row.archived);
  return [{ ...describeShow(row.tv_show_id, cells.tv_show_name), listStatus }];
}

const listObjectSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('series'), id: z.coerce.number().int().positive() }),
  z.object({ type: z.literal('movie'), uuid: z.string() }),
]);

/** `lists-prod-lists.csv`, whose `objects` are in Go's notation: `[map[id:1 type:series] ...]`. */
function parseList({ s_key = '', objects = '' }: CsvRow): Fact[] {
  const fields: Partial<ItemFact> = /^favorite/i.test(s_key)
    ? { isLoved: true }
    : { listStatus: 'inactive' };
  return [...objects.toLowerCase().matchAll(/map\[([^[\]]*)\]/g)].map(([detail, pairs = '']) => {
    const { data } = listObjectSchema.safeParse(
      Object.fromEntries(pairs.split(' ').map((pair) => pair.split(':'))),
    );
    if (!data) return { problem: 'row_unreadable', detail };
    const title = data.type === 'series' ? describeShow(data.id) : describeMovie(data.uuid);
    return { ...title, ...fields };
  });
}

const flatShowSchema = z.object({
  tvdb_id: integerCell,
  imdb_id: optionalImdbId,
  status: keywordCell.optional(),
});

/** `tvtime-series.csv` */
function parseFlatShow(cells: CsvRow): ItemFact[] {
  const { tvdb_id, imdb_id, status } = flatShowSchema.parse(cells);
  const listStatus = getFollowStatus(true, status === 'stopped', status === 'not_started_yet');
  return [{ ...describeShow(tvdb_id, cells.title, imdb_id), listStatus }];
}

const flatEpisodeSchema = z.object({
  series_tvdb_id: integerCell,
  series_imdb_id: optionalImdbId,
  season: optionalInteger,
  episode: optionalInteger,
  tvdb_id: optionalInteger,
  is_watched: optionalBoolean,
});

/** `tvtime-series-episodes.csv` */
function parseFlatEpisode(cells: CsvRow): ItemFact[] {
  const row = flatEpisodeSchema.parse(cells);
  const show = describeShow(row.series_tvdb_id, cells.title, row.series_imdb_id);
  const episode = describeEpisode(row.season, row.episode, row.tvdb_id);
  return [row.is_watched ? { ...show, episode, dateText: cells.watched_at } : show];
}

const flatMovieSchema = z.object({
  uuid: z.string(),
  imdb_id: optionalImdbId,
  year: optionalInteger,
  is_watched: optionalBoolean,
});

/** `tvtime-movies.csv` */
function parseFlatMovie(cells: CsvRow): ItemFact[] {
  const { uuid, imdb_id, year, is_watched } = flatMovieSchema.parse(cells);
  return [
    {
      ...describeMovie(uuid, cells.title),
      year,
      externalIds: createExternalIds(IMDB_TITLE, imdb_id),
      ...(is_watched
        ? { isFinished: true, dateText: cells.watched_at }
        : { listStatus: 'watchlist' }),
    },
  ];
}

export const tvTimeFormats: CsvFormat[] = [
  { source: 'tvtime', signature: ['type_uuid_n'], parseRow: parseOlderRecord },
  { source: 'tvtime', signature: ['key', 's_id'], parseRow: parseShowRecord },
  // TV Time omits empty columns, so an account without shows has no `s_id`.
  { source: 'tvtime', signature: ['key', 'series_follow_count'], parseRow: parseShowRecord },
  { source: 'tvtime', signature: ['tv_show_id', 'notification_offset'], parseRow: parseFollow },
  { source: 'tvtime', signature: ['s_key'], parseRow: parseList },
  { source: 'tvtime', signature: ['series_tvdb_id', 'is_watched'], parseRow: parseFlatEpisode },
  { source: 'tvtime', signature: ['uuid', 'tvdb_id', 'is_watched'], parseRow: parseFlatMovie },
  { source: 'tvtime', signature: ['uuid', 'tvdb_id', 'status'], parseRow: parseFlatShow },
];
