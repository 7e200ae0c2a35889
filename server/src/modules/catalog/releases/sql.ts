import type { SqlParameters } from '../../../database/database.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';

/** An episode's local day is within this many days of the broadcaster's `air_date`. */
export const MAX_AIR_DATE_SHIFT_DAYS = 2;

/** Binds the placeholders that the shared SQL fragments use. */
export function getViewerParameters(viewer: Viewer): SqlParameters {
  return {
    ...viewer,
    minTodayAirDate: addDays(viewer.today, -MAX_AIR_DATE_SHIFT_DAYS),
    maxTodayAirDate: addDays(viewer.today, MAX_AIR_DATE_SHIFT_DAYS),
  };
}

export const IS_REGULAR_EPISODE_SQL =
  '(episodes.deleted_at IS NULL AND episodes.number IS NOT NULL)';

/** `FROM` and `WHERE` for the regular episodes of the outer `items` row. */
export const FROM_REGULAR_EPISODES_SQL = `FROM episodes
  WHERE episodes.item_id = items.id AND ${IS_REGULAR_EPISODE_SQL}`;

/** Whether an episode's local day is the viewer's today or earlier. The first term bounds the index scan. */
export const IS_AIR_DAY_REACHED_SQL = `(episodes.air_date <= $maxTodayAirDate
  AND coalesce(episodes.airs_at < $tomorrowStartsAt, episodes.air_date <= $today))`;

const IS_AIR_DAY_AHEAD_SQL = `(episodes.air_date >= $minTodayAirDate
  AND coalesce(episodes.airs_at >= $tomorrowStartsAt, episodes.air_date > $today))`;

function createEpisodeBatchSql(airDateSql: string): string {
  // With min() in the result, SQLite takes the bare columns from the row that holds the minimum.
  return `(
    SELECT json_object('season', season, 'number', min(number), 'count', count(*),
      'airDate', air_date, 'airsAt', airs_at)
    ${FROM_REGULAR_EPISODES_SQL} AND air_date IS (${airDateSql})
    GROUP BY season ORDER BY season LIMIT 1)`;
}

const LATEST_EPISODES_SQL = createEpisodeBatchSql(
  `SELECT coalesce(max(air_date), '') ${FROM_REGULAR_EPISODES_SQL} AND ${IS_AIR_DAY_REACHED_SQL}`,
);
const NEXT_EPISODES_SQL = createEpisodeBatchSql(
  `SELECT min(air_date) ${FROM_REGULAR_EPISODES_SQL} AND ${IS_AIR_DAY_AHEAD_SQL}`,
);

/** `json_object` arguments that describe the outer `items` row as a `ReleaseSource` for `$region`. */
export const RELEASE_SOURCE_FIELDS_SQL = `
  'id', items.id, 'category', items.category, 'lifecycle', items.lifecycle,
  'localTime', items.local_time, 'startsAt', items.starts_at,
  'releases', (
    SELECT json_group_array(json_object('type', type, 'region', region, 'platform', platform,
      'season', season, 'date', date, 'datePrecision', date_precision))
    FROM releases
    WHERE item_id = items.id AND (region = $region OR region IS NULL OR is_earliest))`;

/** `json_object` arguments that describe the outer `items` row, not a show, as a `ScheduleSource`. */
export const NON_EPISODIC_SOURCE_FIELDS_SQL = `${RELEASE_SOURCE_FIELDS_SQL},
  'normalizedTitle', items.normalized_title`;

/** `json_object` arguments that describe any outer `items` row as a `ScheduleSource`. */
export const SCHEDULE_SOURCE_FIELDS_SQL = `${NON_EPISODIC_SOURCE_FIELDS_SQL},
  'latestEpisodes', CASE items.category WHEN 'tv' THEN ${LATEST_EPISODES_SQL} END,
  'nextEpisodes', CASE items.category WHEN 'tv' THEN ${NEXT_EPISODES_SQL} END`;

/** A JSON array with an object of `fieldsSql` for each item that `itemIdsSql` selects, in no order. */
export function createItemsJsonSql(fieldsSql: string, itemIdsSql: string): string {
  return `(
    SELECT json_group_array(json_object(${fieldsSql})) FROM items WHERE items.id IN (${itemIdsSql}))`;
}
