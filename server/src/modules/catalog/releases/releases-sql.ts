import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { CalendarSource } from './calendar-entries.js';
import { getAirDateRange, type DateRange } from './release.js';
import type { ScheduleSource } from './schedule.js';

/**
 * Returns the sources in no order. In a query with `min(number)`, SQLite takes the columns that are
 * not aggregated from the row that holds the minimum.
 */
export function selectScheduleSources(
  database: Database,
  { region, today, tomorrowStartsAt }: Viewer,
  itemIds: string[],
): Promise<ScheduleSource[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object(
       'id', id, 'category', category, 'lifecycle', lifecycle, 'title', title,
       'normalizedTitle', normalized_title, 'subtitle', subtitle, 'coverUrl', cover_url,
       'backdropUrl', backdrop_url, 'year', year, 'localTime', local_time, 'startsAt', starts_at,
       'detailsFetchedAt', details_fetched_at, 'datePendingSince', date_pending_since, 'ownerId', owner_id,
       'customItem', CASE WHEN owner_id IS NOT NULL THEN (
         SELECT json_object('isSearchEnabled', json(iif(is_search_enabled, 'true', 'false')))
         FROM custom_items WHERE custom_items.id = items.id) END,
       'releases', (
         SELECT json_group_array(json_object('type', type, 'region', region, 'platform', platform,
           'platformId', platform_id, 'season', season, 'date', date, 'datePrecision', date_precision))
         FROM releases
         WHERE item_id = items.id AND (region = $region OR region IS NULL OR is_earliest)),
       'offers', (
         SELECT json_group_array(json_object('serviceId', service_id, 'serviceName', service_name,
           'releasedAt', released_at))
         FROM offers
         WHERE item_id = items.id AND (region = $region OR region IS NULL) AND removed_at IS NULL),
       'specials', CASE category WHEN 'tv' THEN (
         SELECT json_group_array(json_object('id', episodes.id, 'airDate', air_date, 'airsAt', airs_at))
         FROM episodes
         WHERE item_id = items.id AND deleted_at IS NULL AND special_type = 'story'
           AND air_date IS NOT NULL) END,
       'latestEpisodes', CASE category WHEN 'tv' THEN (
         SELECT json_object('season', season, 'number', min(number), 'count', count(*),
           'airDate', air_date, 'airsAt', airs_at)
         FROM episodes
         WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL AND air_date = (
           SELECT max(air_date) FROM episodes
           WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL
             AND air_date <= $maxAirDate
             AND coalesce(airs_at < $tomorrowStartsAt, air_date <= $today))
         GROUP BY season ORDER BY season LIMIT 1) END,
       'nextEpisodes', CASE category WHEN 'tv' THEN (
         SELECT json_object('season', season, 'number', min(number), 'count', count(*),
           'airDate', air_date, 'airsAt', airs_at)
         FROM episodes
         WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL AND air_date IS (
           SELECT min(air_date) FROM episodes
           WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL
             AND air_date >= $minAirDate
             AND coalesce(airs_at >= $tomorrowStartsAt, air_date > $today))
         GROUP BY season ORDER BY season LIMIT 1) END
     )) AS json
     FROM items WHERE id IN (SELECT value FROM json_each($itemIds))`,
    {
      itemIds,
      region,
      today,
      tomorrowStartsAt,
      ...getAirDateRange({ startDate: today, endDate: today }),
    },
  );
}

/** Returns the sources in no order, each with the episodes that can air within `range`. */
export function selectCalendarSources(
  database: Database,
  itemIds: string[],
  region: string,
  range: DateRange,
): Promise<CalendarSource[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object(
       'id', id, 'category', category, 'lifecycle', lifecycle, 'title', title,
       'subtitle', subtitle, 'coverUrl', cover_url, 'backdropUrl', backdrop_url,
       'localTime', local_time, 'startsAt', starts_at,
       'releases', (
         SELECT json_group_array(json_object('type', type, 'region', region, 'platform', platform,
           'platformId', platform_id, 'season', season, 'date', date, 'datePrecision', date_precision))
         FROM releases
         WHERE item_id = items.id AND (region = $region OR region IS NULL OR is_earliest)),
       'offers', (
         SELECT json_group_array(json_object('serviceId', service_id, 'serviceName', service_name,
           'releasedAt', released_at))
         FROM offers
         WHERE item_id = items.id AND (region = $region OR region IS NULL) AND removed_at IS NULL),
       'specials', (
         SELECT json_group_array(json_object('id', episodes.id, 'airDate', air_date, 'airsAt', airs_at))
         FROM episodes
         WHERE item_id = items.id AND category = 'tv' AND deleted_at IS NULL
           AND special_type = 'story' AND air_date BETWEEN $minAirDate AND $maxAirDate),
       'episodes', (
         SELECT json_group_array(json_object('id', episodes.id, 'season', season, 'number', number,
           'airDate', air_date, 'airsAt', airs_at))
         FROM episodes
         WHERE item_id = items.id AND category = 'tv' AND deleted_at IS NULL AND number IS NOT NULL
           AND air_date BETWEEN $minAirDate AND $maxAirDate)
     )) AS json
     FROM items WHERE id IN (SELECT value FROM json_each($itemIds))`,
    { itemIds, region, ...getAirDateRange(range) },
  );
}

/**
 * Sets the last date of each of `itemIds` that a follow of one of its creators covers. For a show
 * that is the end of its first season, because no provider says when a person leaves. For a game it
 * excludes ports after two years. Call it after writing an item's releases, episodes or creators.
 */
export function updateMaxReleaseDates(database: Database, itemIds: string[]): Promise<void> {
  return database.executeStatement(
    `UPDATE creator_items SET max_release_date = (
       SELECT CASE category
         WHEN 'tv' THEN (
           SELECT min(end_date) FROM (
             SELECT max(date) AS end_date FROM (
               SELECT season, air_date AS date FROM episodes
               WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL
               UNION ALL SELECT season, date FROM releases WHERE item_id = items.id)
             GROUP BY season
             UNION ALL SELECT (year + 1) || '-12-31'))
         ELSE (
           SELECT min(max(date), coalesce(date(min(date) FILTER (WHERE type = 'game'), '2 years'), max(date)))
           FROM releases WHERE item_id = items.id) END
       FROM items WHERE id = creator_items.item_id)
     WHERE item_id IN (SELECT value FROM json_each($itemIds))`,
    { itemIds },
  );
}
