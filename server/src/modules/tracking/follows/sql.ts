import { createJsonBooleanSql } from '../../../database/sql.js';
import type { TargetType } from '../../../lib/catalog-enums.js';
import { FREE_EVENT_RADIUS_KM } from '../../../lib/plan-limits.js';

const EARTH_DIAMETER_KM = 12_742;

export const FOLLOW_COUNT_SQL =
  '(SELECT count(*) FROM follows WHERE user_id = $userId AND is_followed)';

/** The haversine distance between the outer `items` row and the outer `event_locations` row. */
export const EVENT_DISTANCE_KM_SQL = `(${EARTH_DIAMETER_KM} * asin(sqrt(
  pow(sin(radians(items.latitude - event_locations.latitude) / 2), 2) +
  cos(radians(items.latitude)) * cos(radians(event_locations.latitude)) *
  pow(sin(radians(items.longitude - event_locations.longitude) / 2), 2))))`;

/** The radius that the plan of the outer `users` row gives an `event_locations` row; NULL if inactive. */
export const ACTIVE_RADIUS_KM_SQL = `(CASE
  WHEN users.plan = 'paid' THEN event_locations.radius_km
  WHEN event_locations.position =
    (SELECT min(position) FROM event_locations AS other WHERE other.user_id = users.id)
  THEN ${FREE_EVENT_RADIUS_KM} END)`;

/** `FROM` and `WHERE` for the active locations of the outer `users` row that contain the outer `items` row. */
export const FROM_NEARBY_LOCATIONS_SQL = `FROM event_locations
  WHERE event_locations.user_id = users.id AND ${EVENT_DISTANCE_KM_SQL} <= ${ACTIVE_RADIUS_KM_SQL}`;

/** Whether a creator's work (`items`) concerns a user (`users`): a nearby event, or in their language. */
const IS_RELEVANT_WORK_SQL = `(CASE items.category
  WHEN 'event' THEN EXISTS (SELECT 1 ${FROM_NEARBY_LOCATIONS_SQL})
  ELSE items.language IS NULL OR items.language = users.language END)`;

/**
 * Whether a follow of the creator of the outer `creator_items` row leads to its item. Only the
 * creator's listing omits reissues and compilations; a search result credits the creator too.
 */
export const IS_TRACKED_WORK_SQL = `(creator_items.is_listed AND ${IS_RELEVANT_WORK_SQL})`;

export interface TrackedItemConditions {
  /** Filters on `follows`. */
  followConditionSql: string;
  /** Filters on a creator's `creator_items` row, before anything else of the work is read. */
  workConditionSql?: string;
  /** Filters on the item whose id is the expression `itemIdSql`, before its row is read. */
  createItemConditionSql?: (itemIdSql: string) => string;
}

/**
 * Selects `user_id`, `item_id`, `is_direct`, `is_muted` and `followed_at`: one row for each follow
 * that leads to an item, directly or through a creator.
 */
export function createTrackedItemsSql({
  followConditionSql,
  workConditionSql = 'true',
  createItemConditionSql = () => 'true',
}: TrackedItemConditions): string {
  return `
    SELECT follows.user_id, follows.target_id AS item_id, 1 AS is_direct, follows.is_muted,
      follows.followed_at
    FROM follows
    WHERE ${followConditionSql} AND follows.target_type = 'item' AND follows.is_followed
      AND ${createItemConditionSql('follows.target_id')}
    UNION ALL
    SELECT follows.user_id, items.id, 0, follows.is_muted, follows.followed_at
    FROM follows
    CROSS JOIN users ON users.id = follows.user_id
    CROSS JOIN creator_items ON creator_items.creator_id = follows.target_id
    CROSS JOIN items ON items.id = creator_items.item_id
    WHERE ${followConditionSql} AND follows.target_type = 'creator' AND follows.is_followed
      AND ${workConditionSql} AND ${createItemConditionSql('creator_items.item_id')}
      AND ${IS_TRACKED_WORK_SQL}`;
}

/** JSON true or false: whether `$userId` follows the target with the id `targetIdSql`. */
export function createIsFollowedJsonSql(targetType: TargetType, targetIdSql: string): string {
  return createJsonBooleanSql(`EXISTS (
    SELECT 1 FROM follows WHERE user_id = $userId AND target_type = '${targetType}'
      AND target_id = ${targetIdSql} AND is_followed)`);
}

/**
 * The category under which the item or creator `targetIdSql` is listed. The outer `follows` row is
 * a follow of that target, which spares the lookup of an item, or NULL.
 */
export function createTargetCategorySql(targetIdSql = 'follows.target_id'): string {
  return `coalesce(follows.item_category,
    (SELECT CASE kind WHEN 'author' THEN 'book' WHEN 'artist' THEN 'music' ELSE 'event' END
      FROM creators WHERE creators.id = ${targetIdSql}),
    (SELECT category FROM items WHERE items.id = ${targetIdSql}))`;
}
