import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { ItemLabel } from '../../tracking/items/schemas.js';
import type { UpNextEpisode, UpNextItem } from './schemas.js';

/** Whose marks to read. A mark in `concealedMarkKeys` counts as absent; see `getMarkKey`. */
export interface MarkScope {
  userIds: string[];
  concealedMarkKeys: string[];
}

export interface MarkTotals {
  userId: string | null;
  watchedCount: number;
  lastWatchedAt: number | null;
  /** The time of the last mark or unmark. */
  lastMarkedAt: number | null;
  /** When the oldest unwatched episode aired. */
  firstUnwatchedAt: number | null;
}

interface ShowTotals extends MarkTotals {
  itemId: string;
  releasedCount: number;
  /** The air date of the latest episode. */
  releaseDate: string | null;
}

export type ItemRow = ItemLabel & Pick<UpNextItem, 'runtimeMinutes' | 'serviceName'>;

/** `serviceName` is that of the item's first streaming link in `region`. */
export function selectItemRows(
  database: Database,
  { region }: Viewer,
  itemIds: string[],
): Promise<ItemRow[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object(
       'id', id, 'category', category, 'title', title, 'subtitle', subtitle, 'coverUrl', cover_url,
       'backdropUrl', backdrop_url, 'runtimeMinutes', runtime_minutes,
       'serviceName', (
         SELECT name FROM catalog_links
         WHERE target_id = items.id AND kind = 'stream' AND (region = $region OR region IS NULL)
         ORDER BY catalog_links.id LIMIT 1)
     )) AS json
     FROM items WHERE id IN (SELECT value FROM json_each($itemIds))`,
    { region, itemIds },
  );
}

/**
 * Totals the aired regular episodes of each show, once for each user who has a mark on it, or else
 * once without a user. An episode without a time airs at local midnight.
 */
export function selectShowTotals(
  database: Database,
  { now, today, tomorrowStartsAt }: Viewer,
  scope: MarkScope,
  showIds: string[],
): Promise<ShowTotals[]> {
  return database.selectJson(
    `SELECT json_group_array((
       SELECT json_object('itemId', show_ids.value, 'userId', user_ids.value,
         'releasedCount', count(*), 'releaseDate', max(air_date),
         'watchedCount', count(*) FILTER (WHERE is_done),
         'lastWatchedAt', max(coalesce(completed_at, updated_at)) FILTER (WHERE is_done),
         'lastMarkedAt', max(updated_at),
         'firstUnwatchedAt', min(coalesce(airs_at,
           $tomorrowStartsAt + (unixepoch(air_date) - unixepoch($today, '+1 day')) * 1000))
           FILTER (WHERE is_done IS NOT true))
       FROM episodes LEFT JOIN episode_marks
         ON user_id = user_ids.value AND episode_marks.item_id = episodes.item_id
           AND episode_id = episodes.id
           AND user_id || '/' || episode_id NOT IN (SELECT value FROM json_each($concealedMarkKeys))
       WHERE episodes.item_id = show_ids.value AND deleted_at IS NULL AND number IS NOT NULL
         AND coalesce(airs_at <= $now, air_date <= $today)
     )) AS json
     FROM json_each($showIds) AS show_ids LEFT JOIN json_each($userIds) AS user_ids
       ON EXISTS (SELECT 1 FROM episode_marks WHERE user_id = user_ids.value AND item_id = show_ids.value)`,
    { now, today, tomorrowStartsAt, ...scope, showIds },
  );
}

/** Returns the first `limit` aired episodes that each user has not watched of each show. */
export function selectUnwatchedEpisodes(
  database: Database,
  { now, today }: Viewer,
  scope: MarkScope,
  itemIds: string[],
  limit: number,
): Promise<{ itemId: string; userIds: string[]; episode: UpNextEpisode }[]> {
  return database.selectJson(
    `WITH unwatched AS (
       SELECT episode_ids.value AS episode_id, json_group_array(user_ids.value) AS user_ids
       FROM json_each($userIds) AS user_ids, json_each($itemIds) AS item_ids, json_each((
         SELECT json_group_array(id) FROM (
           SELECT episodes.id FROM episodes
           WHERE item_id = item_ids.value AND deleted_at IS NULL AND number IS NOT NULL
             AND coalesce(airs_at <= $now, air_date <= $today) AND NOT EXISTS (
               SELECT 1 FROM episode_marks
               WHERE user_id = user_ids.value AND item_id = item_ids.value
                 AND episode_id = episodes.id AND is_done
                 AND user_id || '/' || episode_id NOT IN (
                   SELECT value FROM json_each($concealedMarkKeys)))
           ORDER BY season, number LIMIT $limit))) AS episode_ids
       GROUP BY episode_ids.value)
     SELECT json_group_array(json_object('itemId', item_id, 'userIds', json(user_ids),
       'episode', json_object('id', id, 'season', season, 'number', number, 'title', title,
         'runtimeMinutes', runtime_minutes)) ORDER BY season, number) AS json
     FROM unwatched JOIN episodes ON episodes.id = episode_id`,
    { now, today, ...scope, itemIds, limit },
  );
}
