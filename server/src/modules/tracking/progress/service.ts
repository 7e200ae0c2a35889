import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import type { Viewer } from '../../../lib/viewer.js';
import {
  getViewerParameters,
  IS_AIR_DAY_REACHED_SQL,
  IS_REGULAR_EPISODE_SQL,
} from '../../catalog/releases/sql.js';
import { createEpisodeTotalsSql } from './sql.js';

interface MarkWrite {
  userId: string;
  itemId: string;
  isDone: boolean;
  updatedAt: number;
}

/**
 * Last write wins on `updated_at`; on a tie, the later arrival. A user's own mark also replaces a
 * co-viewer's later write, which would not have changed it had it arrived in time.
 */
const UPDATE_OLDER_MARK_SQL = `ON CONFLICT DO UPDATE
  SET is_done = excluded.is_done, marked_by_user_id = excluded.marked_by_user_id,
    updated_at = max(updated_at, excluded.updated_at)
  WHERE excluded.updated_at >= updated_at OR (excluded.is_done AND marked_by_user_id <> user_id)`;

/**
 * Returns those of `episodeIds` that `isDone` can be set on. An episode dated after today cannot be
 * marked; it is skipped, so that a date that moved while a bulk mark was queued does not lose the rest.
 */
export async function selectMarkableEpisodeIds(
  database: Database,
  viewer: Viewer,
  { itemId, isDone }: Pick<MarkWrite, 'itemId' | 'isDone'>,
  episodeIds: string[],
): Promise<string[]> {
  const episodes = await database.selectRows<{ id: string; isMarkable: 0 | 1 }>(
    `SELECT id, coalesce(${IS_AIR_DAY_REACHED_SQL}, 1) AS isMarkable
     FROM episodes WHERE item_id = $itemId AND id IN (SELECT value FROM json_each($episodeIds))`,
    { ...getViewerParameters(viewer), itemId, episodeIds },
  );
  if (episodes.length < new Set(episodeIds).size) {
    throw new HttpError(
      'not_found',
      `episodeIds has an id that is not an episode of item ${itemId}`,
    );
  }
  const markableEpisodes = episodes.filter((episode) => episode.isMarkable || !isDone);
  if (markableEpisodes.length === 0) {
    throw new HttpError(
      'episode_not_aired',
      `Every episode in episodeIds airs after ${viewer.today}`,
    );
  }
  return markableEpisodes.map((episode) => episode.id);
}

export async function writeEpisodeMarks(
  database: Database,
  write: MarkWrite,
  episodeIds: string[],
): Promise<void> {
  await database.executeStatement(
    `INSERT INTO episode_marks (user_id, item_id, episode_id, is_done, marked_by_user_id, updated_at)
     SELECT $userId, $itemId, value, $isDone, $userId, $updatedAt FROM json_each($episodeIds) WHERE true
     ${UPDATE_OLDER_MARK_SQL}`,
    { ...write, episodeIds },
  );
}

/**
 * Stores the totals of `userId` for the episodes of `itemId` whose air date has passed in every time
 * zone. Stores nothing while one of them has a future air time, because its totals would go stale.
 */
export async function writeProgressCheckpoint(
  database: Database,
  viewer: Viewer,
  userId: string,
  itemId: string,
): Promise<void> {
  const isPastEpisodeSql = 'item_id = $itemId AND air_date < $minTodayAirDate';
  await database.executeStatement(
    `INSERT OR REPLACE INTO progress_checkpoints
       (user_id, item_id, end_date, aired_count, watched_count, next_position, next_episode)
     SELECT $userId, $itemId, $minTodayAirDate, *
     FROM (${createEpisodeTotalsSql(isPastEpisodeSql)})
     WHERE NOT EXISTS (
       SELECT 1 FROM episodes WHERE ${IS_REGULAR_EPISODE_SQL} AND ${isPastEpisodeSql} AND airs_at > $now)`,
    { ...getViewerParameters(viewer), userId, itemId },
  );
}

export async function writeItemMark(database: Database, write: MarkWrite): Promise<void> {
  await database.executeStatement(
    `INSERT INTO item_marks (user_id, item_id, is_done, marked_by_user_id, updated_at)
     VALUES ($userId, $itemId, $isDone, $userId, $updatedAt)
     ${UPDATE_OLDER_MARK_SQL}`,
    { ...write },
  );
}

export async function writeLove(
  database: Database,
  write: Omit<MarkWrite, 'isDone'> & { isLoved: boolean },
): Promise<void> {
  await database.executeStatement(
    `INSERT INTO item_loves (user_id, item_id, is_loved, updated_at)
     VALUES ($userId, $itemId, $isLoved, $updatedAt)
     ON CONFLICT DO UPDATE SET is_loved = excluded.is_loved, updated_at = excluded.updated_at
     WHERE excluded.updated_at >= updated_at`,
    { ...write },
  );
}
