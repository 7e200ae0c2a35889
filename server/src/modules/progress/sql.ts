import { createJsonBooleanSql } from '../../database/sql.js';
import { FROM_REGULAR_EPISODES_SQL, IS_AIR_DAY_REACHED_SQL } from '../releases/sql.js';

export const HAS_AIRED_SQL = 'coalesce(episodes.airs_at <= $now, episodes.air_date <= $today)';

/** Whether the user `userIdSql` has marked the outer `episodes` row. */
export function createIsEpisodeDoneSql(userIdSql: string): string {
  return `EXISTS (
    SELECT 1 FROM episode_marks
    WHERE episode_marks.user_id = ${userIdSql} AND episode_marks.item_id = episodes.item_id
      AND episode_marks.episode_id = episodes.id AND episode_marks.is_done)`;
}

/** Whether the user `userIdSql` has finished the outer `items` row: marked it, or all of an ended show. */
export function createIsFinishedSql(userIdSql: string): string {
  const datedEpisodesSql = `SELECT 1 ${FROM_REGULAR_EPISODES_SQL} AND air_date IS NOT NULL`;
  return `(CASE
    WHEN items.category <> 'tv' THEN EXISTS (
      SELECT 1 FROM item_marks
      WHERE item_marks.user_id = ${userIdSql} AND item_marks.item_id = items.id AND item_marks.is_done)
    WHEN items.lifecycle = 'active' THEN 0
    ELSE EXISTS (${datedEpisodesSql})
      AND NOT EXISTS (${datedEpisodesSql} AND NOT ${createIsEpisodeDoneSql(userIdSql)}) END)`;
}

/** The `Progress` of `$userId` on the outer `items` row, as JSON. */
export const PROGRESS_JSON_SQL = `(
  SELECT json_object(
    'airedCount', count(*),
    'watchedCount', count(*) FILTER (WHERE ${createIsEpisodeDoneSql('$userId')}),
    'nextEpisode', json((
      SELECT json_object('id', episodes.id, 'season', season, 'number', number)
      ${FROM_REGULAR_EPISODES_SQL} AND ${IS_AIR_DAY_REACHED_SQL}
        AND NOT ${createIsEpisodeDoneSql('$userId')}
      ORDER BY season, number LIMIT 1)),
    'isFinished', ${createJsonBooleanSql(createIsFinishedSql('$userId'))},
    'isLoved', ${createJsonBooleanSql(
      'EXISTS (SELECT 1 FROM item_loves WHERE user_id = $userId AND item_id = items.id AND is_loved)',
    )})
  ${FROM_REGULAR_EPISODES_SQL} AND ${HAS_AIRED_SQL})`;
