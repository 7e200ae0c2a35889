import { createJsonBooleanSql } from '../../../database/sql.js';
import {
  FROM_REGULAR_EPISODES_SQL,
  IS_AIR_DAY_REACHED_SQL,
  IS_REGULAR_EPISODE_SQL,
} from '../../catalog/releases/sql.js';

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
  // The latest episodes are the likeliest to be unmarked, so the scan starts there.
  const unmarkedEpisodeSql = `${datedEpisodesSql} AND NOT ${createIsEpisodeDoneSql(userIdSql)}
    ORDER BY air_date DESC LIMIT 1`;
  return `(CASE
    WHEN items.category <> 'tv' THEN EXISTS (
      SELECT 1 FROM item_marks
      WHERE item_marks.user_id = ${userIdSql} AND item_marks.item_id = items.id AND item_marks.is_done)
    WHEN items.lifecycle = 'active' THEN 0
    ELSE EXISTS (${datedEpisodesSql}) AND (${unmarkedEpisodeSql}) IS NULL END)`;
}

/** Whether the user `userIdSql` loves the outer `items` row. */
export function createIsLovedSql(userIdSql: string): string {
  return `EXISTS (
    SELECT 1 FROM item_loves WHERE user_id = ${userIdSql} AND item_id = items.id AND is_loved)`;
}

/**
 * Selects the totals of `$userId` over the regular episodes that match `conditionSql`. `LIMIT -1`
 * prevents SQLite from flattening the subquery, which would look up each mark twice. `next_episode`
 * comes from the row that holds the minimum, and is meaningless if `next_position` is NULL.
 */
export function createEpisodeTotalsSql(conditionSql: string): string {
  return `
    SELECT count(*) FILTER (WHERE has_aired) AS aired_count,
      count(*) FILTER (WHERE has_aired AND is_done) AS watched_count,
      min((season << 32) + number) FILTER (WHERE NOT is_done) AS next_position,
      json_object('id', id, 'season', season, 'number', number) AS next_episode
    FROM (
      SELECT episodes.id, season, number, ${HAS_AIRED_SQL} AS has_aired,
        ${createIsEpisodeDoneSql('$userId')} AS is_done
      FROM episodes WHERE ${IS_REGULAR_EPISODE_SQL} AND ${conditionSql} LIMIT -1)`;
}

/** A checkpoint applies once all of its episodes have aired for the viewer. */
const FROM_CHECKPOINT_SQL = `FROM progress_checkpoints
  WHERE user_id = $userId AND item_id = items.id AND end_date <= $minTodayAirDate`;

const LATER_EPISODE_TOTALS_SQL = createEpisodeTotalsSql(
  `episodes.item_id = items.id AND ${IS_AIR_DAY_REACHED_SQL}
    AND episodes.air_date >= coalesce((SELECT end_date ${FROM_CHECKPOINT_SQL}), '')`,
);

/** The `Progress` of `$userId` on the outer `items` row, as JSON: its checkpoint plus later episodes. */
export const PROGRESS_JSON_SQL = `(
  SELECT json_object('airedCount', sum(aired_count), 'watchedCount', sum(watched_count),
    'nextEpisode', iif(min(next_position) IS NOT NULL, json(next_episode), NULL),
    'isFinished', ${createJsonBooleanSql(createIsFinishedSql('$userId'))},
    'isLoved', ${createJsonBooleanSql(createIsLovedSql('$userId'))})
  FROM (
    SELECT aired_count, watched_count, next_position, next_episode ${FROM_CHECKPOINT_SQL}
    UNION ALL ${LATER_EPISODE_TOTALS_SQL}))`;
