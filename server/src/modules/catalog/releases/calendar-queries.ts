import type { Database, SqlParameters } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { ITEM_TEXT_FIELDS_SQL } from '../../tracking/items/sql.js';
import { getRegionalReleases, type ReleaseSource } from './regional-releases.js';
import { compareByDate, compareEpisodes, createEpisodeRelease, isWithdrawn } from './release.js';
import type { Release } from './schemas.js';
import {
  FROM_REGULAR_EPISODES_SQL,
  MAX_AIR_DATE_SHIFT_DAYS,
  RELEASE_SOURCE_FIELDS_SQL,
} from './sql.js';

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface CalendarEpisode {
  id: string;
  season: number;
  number: number;
  airDate: string;
  airsAt: number | null;
}

/** A release on an exact local day. A show has one per day, however many episodes air. */
export interface CalendarEntry {
  item: Pick<Item, 'id' | 'category' | 'title' | 'subtitle' | 'coverUrl'>;
  release: Release;
  /** The local day. */
  date: string;
  /** The provider's date, which unlike `date` is the same in every time zone. */
  providerDate: string;
  /** In viewing order; empty unless `release.type` is `episode`. */
  episodes: CalendarEpisode[];
}

type CalendarLocale = Pick<Viewer, 'region' | 'timeZone'>;
/** A calendar has thousands of episodes, and JSON arrays parse faster than objects. */
type EpisodeTuple = [
  id: string,
  season: number,
  number: number,
  airDate: string,
  airsAt: number | null,
];
type CalendarSource = ReleaseSource &
  CalendarEntry['item'] &
  Pick<Item, 'lifecycle'> & { episodes: EpisodeTuple[] };

function createEpisode([id, season, number, airDate, airsAt]: EpisodeTuple): CalendarEpisode {
  return { id, season, number, airDate, airsAt };
}

function createCalendarEntries(
  source: CalendarSource,
  { region, timeZone }: CalendarLocale,
): CalendarEntry[] {
  const { id, category, title, subtitle, coverUrl } = source;
  const item = { id, category, title, subtitle, coverUrl };

  const episodeEntriesByDate = new Map<string, CalendarEntry>();
  for (const episode of source.episodes.map(createEpisode).sort(compareEpisodes)) {
    const { season, number, airDate, airsAt } = episode;
    const release = createEpisodeRelease({ season, number, airDate, airsAt, count: 0 }, timeZone);
    const date = release.date ?? airDate;
    const entry = episodeEntriesByDate.get(date) ?? {
      item,
      release,
      date,
      providerDate: airDate,
      episodes: [],
    };
    entry.episodes.push(episode);
    entry.release.episodeCount += 1;
    episodeEntriesByDate.set(date, entry);
  }

  const entries = [...episodeEntriesByDate.values()];
  for (const release of getRegionalReleases(source, region)) {
    if (release.date === null || release.datePrecision !== 'day') continue;
    entries.push({ item, release, date: release.date, providerDate: release.date, episodes: [] });
  }
  return entries;
}

/** Binds the placeholders of `createHasDateInRangeSql`. */
export function getRangeParameters({ startDate, endDate }: DateRange): SqlParameters {
  return {
    startDate,
    endDate,
    minAirDate: addDays(startDate, -MAX_AIR_DATE_SHIFT_DAYS),
    maxAirDate: addDays(endDate, MAX_AIR_DATE_SHIFT_DAYS),
  };
}

/**
 * Holds for every item that has a calendar entry in the range, and reads only indexes. The outer
 * `follows` row is the one that leads to the item.
 */
export function createHasDateInRangeSql(itemIdSql: string): string {
  return `(
    (follows.item_category IS 'tv' AND EXISTS (
      SELECT 1 FROM episodes WHERE episodes.item_id = ${itemIdSql}
        AND deleted_at IS NULL AND air_date BETWEEN $minAirDate AND $maxAirDate))
    OR EXISTS (SELECT 1 FROM releases
      WHERE releases.item_id = ${itemIdSql} AND date BETWEEN $startDate AND $endDate))`;
}

/** Returns the exactly dated releases of each of `itemIds` within `range`, in date order. */
export async function getCalendarEntriesByItemId(
  database: Database,
  itemIds: string[],
  locale: CalendarLocale,
  range: DateRange,
): Promise<Map<string, CalendarEntry[]>> {
  const sources = await database.selectJson<CalendarSource[]>(
    `SELECT json_group_array(json_object(${RELEASE_SOURCE_FIELDS_SQL},
       ${ITEM_TEXT_FIELDS_SQL},
       'episodes', (
         SELECT json_group_array(json_array(episodes.id, season, number, air_date, airs_at))
         ${FROM_REGULAR_EPISODES_SQL} AND items.category = 'tv'
           AND air_date BETWEEN $minAirDate AND $maxAirDate)
     )) AS json
     FROM items WHERE items.id IN (SELECT value FROM json_each($itemIds))`,
    { itemIds, region: locale.region, ...getRangeParameters(range) },
  );
  const listEntries = (source: CalendarSource): CalendarEntry[] =>
    createCalendarEntries(source, locale)
      .filter(({ date }) => date >= range.startDate && date <= range.endDate)
      .sort(compareByDate);
  return new Map(
    sources
      .filter((source) => !isWithdrawn(source))
      .map((source) => [source.id, listEntries(source)]),
  );
}
