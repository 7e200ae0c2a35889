import type { Database } from '../../../database/database.js';
import type { ItemMark } from '../../../database/models/tracking.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { Progress } from './schemas.js';

export type UserItem = Pick<ItemMark, 'userId' | 'itemId'>;
export type MarkWrite = Omit<ItemMark, 'markedByUserId' | 'completedAt' | 'dateUpdatedAt'>;

interface ProgressRow {
  itemId: string;
  isLoved: 0 | 1;
  totals: Pick<Progress, 'airedCount' | 'watchedCount' | 'nextEpisode'>;
}

/** SQLite takes the columns of `nextEpisode` from the row that holds the minimum. */
export function selectProgressRows(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<ProgressRow[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object(
       'itemId', item_ids.value,
       'isLoved', EXISTS (
         SELECT 1 FROM item_loves WHERE user_id = $userId AND item_id = item_ids.value AND is_loved),
       'totals', (
         SELECT json_object(
           'airedCount', count(*) FILTER (WHERE coalesce(airs_at <= $now, true)),
           'watchedCount', count(*) FILTER (WHERE coalesce(airs_at <= $now, true) AND is_done),
           'nextEpisode', CASE
             WHEN min((season << 32) + number) FILTER (WHERE is_done IS NOT true) IS NOT NULL
             THEN json_object('id', episodes.id, 'season', season, 'number', number) END)
         FROM episodes LEFT JOIN episode_marks
           ON user_id = $userId AND episode_marks.item_id = episodes.item_id
             AND episode_id = episodes.id
         WHERE episodes.item_id = item_ids.value AND deleted_at IS NULL AND number IS NOT NULL
           AND coalesce(airs_at < $tomorrowStartsAt, air_date <= $today))
     )) AS json
     FROM json_each($itemIds) AS item_ids`,
    { ...viewer, itemIds },
  );
}

/**
 * Returns the indexes of the `pairs` whose user has finished the item: marked it, or every dated
 * regular episode of a catalog show that has ended.
 */
export function selectFinishedIndexes(database: Database, pairs: UserItem[]): Promise<number[]> {
  return database.selectJson(
    `WITH pairs AS MATERIALIZED (
       SELECT key AS pair_index, value ->> 0 AS user_id, value ->> 1 AS item_id
       FROM jsonb_each($pairs))
     SELECT json_group_array(pair_index) AS json
     FROM pairs JOIN items ON items.id = pairs.item_id
     WHERE CASE
       WHEN category = 'tv' AND owner_id IS NULL THEN lifecycle <> 'active'
         AND EXISTS (
           SELECT 1 FROM episodes
           WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL
             AND air_date IS NOT NULL)
         AND NOT EXISTS (
           SELECT 1 FROM episodes
           WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL
             AND air_date IS NOT NULL AND NOT EXISTS (
               SELECT 1 FROM episode_marks
               WHERE user_id = pairs.user_id AND item_id = items.id AND episode_id = episodes.id
                 AND is_done))
       ELSE EXISTS (
         SELECT 1 FROM item_marks WHERE user_id = pairs.user_id AND item_id = items.id AND is_done)
       END`,
    { pairs: pairs.map(({ userId, itemId }) => [userId, itemId]) },
  );
}

/**
 * Returns the minutes of each movie, or of a show's aired episodes, that at least one of its `userIds`
 * has not watched. An unknown runtime counts as a typical one.
 */
export function selectUnwatchedMinutes(
  database: Database,
  { now, today }: Viewer,
  pairs: [itemId: string, userIds: string[]][],
): Promise<[itemId: string, minutes: number][]> {
  return database.selectJson(
    `WITH pairs AS MATERIALIZED (
       SELECT value ->> 0 AS item_id, jsonb(value -> 1) AS user_ids FROM jsonb_each($pairs))
     SELECT json_group_array(json_array(items.id, CASE category
       WHEN 'tv' THEN (
         SELECT total(coalesce(episodes.runtime_minutes, items.runtime_minutes, $episodeMinutes))
         FROM episodes
         WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL
           AND coalesce(airs_at <= $now, air_date <= $today) AND EXISTS (
             SELECT 1 FROM json_each(user_ids) WHERE NOT EXISTS (
               SELECT 1 FROM episode_marks
               WHERE user_id = value AND item_id = items.id AND episode_id = episodes.id AND is_done)))
       ELSE coalesce(runtime_minutes, $movieMinutes) * EXISTS (
         SELECT 1 FROM json_each(user_ids) WHERE NOT EXISTS (
           SELECT 1 FROM item_marks WHERE user_id = value AND item_id = items.id AND is_done))
       END)) AS json
     FROM pairs JOIN items ON items.id = pairs.item_id`,
    { pairs, now, today, episodeMinutes: 40, movieMinutes: 110 },
  );
}

/** Returns the followed shows that have an unmarked aired episode, the newest such episode first. */
export function selectUnwatchedShowIds(
  database: Database,
  viewer: Viewer,
  limit: number,
): Promise<string[]> {
  return database.selectJson(
    `WITH shows AS (
       SELECT items.id, (
         SELECT air_date FROM episodes
         WHERE item_id = items.id AND deleted_at IS NULL AND number IS NOT NULL
           AND coalesce(airs_at <= $now, air_date <= $today) AND NOT EXISTS (
             SELECT 1 FROM episode_marks
             WHERE user_id = $userId AND item_id = items.id AND episode_id = episodes.id AND is_done)
         ORDER BY air_date DESC LIMIT 1) AS unwatched_air_date
       FROM follows JOIN items ON items.id = target_id
       WHERE user_id = $userId AND target_type = 'item' AND is_followed AND category = 'tv'
       ORDER BY unwatched_air_date DESC LIMIT $limit)
     SELECT json_group_array(id) AS json FROM shows WHERE unwatched_air_date IS NOT NULL`,
    { ...viewer, limit },
  );
}

/**
 * Writes up to thousands of marks. The last write wins, and on a tie the later arrival. A user's own
 * mark also replaces a co-viewer's later write, which would not have changed it had it come in time.
 * A mark that is set already keeps its `completedAt`.
 */
export function writeEpisodeMarks(
  database: Database,
  write: MarkWrite,
  episodeIds: string[],
): Promise<void> {
  return database.executeStatement(
    `INSERT INTO episode_marks
       (user_id, item_id, episode_id, is_done, marked_by_user_id, updated_at, completed_at)
     SELECT $userId, $itemId, value, $isDone, $userId, $updatedAt, iif($isDone, $updatedAt, NULL)
     FROM json_each($episodeIds) WHERE true
     ON CONFLICT DO UPDATE
     SET is_done = $isDone, marked_by_user_id = $userId, updated_at = max(updated_at, $updatedAt),
       completed_at = iif(is_done AND $isDone, completed_at, excluded.completed_at)
     WHERE updated_at <= $updatedAt OR ($isDone AND marked_by_user_id <> $userId)`,
    { ...write, episodeIds },
  );
}
