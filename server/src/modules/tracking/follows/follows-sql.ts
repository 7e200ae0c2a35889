import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import type { Follow } from '../../../database/models/tracking.js';
import { CATEGORY_BY_CREATOR_KIND, type Category } from '../../../lib/catalog-enums.js';
import { getAirDateRange, type DateRange } from '../../catalog/releases/release.js';

export interface ListedFollow extends Pick<
  Follow,
  'userId' | 'targetType' | 'targetId' | 'isMuted' | 'isPrivate' | 'alertMode' | 'followedAt'
> {
  category: Category;
}

export type Work = Pick<Item, 'category' | 'language' | 'latitude' | 'longitude'>;

interface FollowedWork extends Work {
  /** The last day on which the follow covers a show; null for no limit. */
  endDate: string | null;
}

/** A follow with one item that it leads to, or the alert options of an item that is not followed. */
export interface FollowPath {
  userId: string;
  itemId: string;
  isFollowed: 0 | 1;
  isMuted: 0 | 1;
  alertMode: Follow['alertMode'];
  followedAt: number;
  /** Set if the follow's target is a creator of the item, and null if it is the item. */
  work: FollowedWork | null;
}

export interface TrackedItemFilter {
  itemIds?: string[];
  /** Keeps the items that can have a release, an episode, a new offer or a ticket sale within it. */
  range?: DateRange;
  /** With `range`, also keeps items with a pending date, and directly followed ones without a next date. */
  isUndatedIncluded?: boolean;
  /** With `range`, also keeps every directly followed item of these categories. */
  includedCategories?: Category[];
  /** Keeps the items that have a catalog change from this instant on. */
  minChangedAt?: number;
}

/** Returns the current follows of `userIds`, in no order. */
export function listFollows(database: Database, userIds: string[]): Promise<ListedFollow[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object(
       'userId', user_id, 'targetType', target_type, 'targetId', target_id, 'followedAt', followed_at,
       'isMuted', json(iif(is_muted, 'true', 'false')),
       'isPrivate', json(iif(is_private, 'true', 'false')), 'alertMode', alert_mode,
       'category', CASE target_type
         WHEN 'item' THEN (SELECT category FROM items WHERE id = target_id)
         ELSE (SELECT $categoryByCreatorKind ->> kind FROM creators WHERE id = target_id) END
     )) AS json
     FROM follows WHERE user_id IN (SELECT value FROM json_each($userIds)) AND is_followed`,
    { userIds, categoryByCreatorKind: JSON.stringify(CATEGORY_BY_CREATOR_KIND) },
  );
}

/**
 * A creator's follow omits the works that were over before `range`, or without one a week before
 * the follow. It keeps a movie that came out after the follow, which can still reach a service.
 */
export function selectFollowPaths(
  database: Database,
  userIds: string[],
  {
    itemIds,
    range,
    isUndatedIncluded = false,
    includedCategories = [],
    minChangedAt,
  }: TrackedItemFilter,
): Promise<FollowPath[]> {
  const rangeParameters = range
    ? { ...range, ...getAirDateRange(range) }
    : { startDate: null, endDate: null, minAirDate: null, maxAirDate: null };
  return database.selectJson(
    `WITH paths AS (
       SELECT user_id, target_id AS item_id, target_type, is_followed, is_muted, alert_mode,
         followed_at, NULL AS max_release_date
       FROM follows
       WHERE user_id IN (SELECT value FROM json_each($userIds)) AND target_type = 'item'
         AND (is_followed OR is_muted OR alert_mode <> 'episodes')
       UNION ALL
       SELECT user_id, item_id, target_type, is_followed, is_muted, alert_mode, followed_at,
         max_release_date
       FROM follows JOIN creator_items ON creator_id = target_id
       WHERE user_id IN (SELECT value FROM json_each($userIds)) AND target_type = 'creator'
         AND is_followed AND is_listed AND (max_release_date IS NULL
           OR max_release_date >= coalesce($startDate, date(followed_at / 1000, 'unixepoch', '-7 days'))
           OR (max_release_date >= date(followed_at / 1000, 'unixepoch')
             AND (SELECT category FROM items WHERE id = item_id) = 'movie')))
     SELECT json_group_array(json_object(
       'userId', user_id, 'itemId', item_id, 'isFollowed', is_followed, 'isMuted', is_muted,
       'alertMode', alert_mode, 'followedAt', followed_at,
       'work', CASE target_type WHEN 'creator' THEN (
         SELECT json_object('category', category, 'language', language,
           'latitude', latitude, 'longitude', longitude,
           'endDate', iif(category = 'tv', max_release_date, NULL))
         FROM items WHERE id = paths.item_id) END
     )) AS json
     FROM paths
     WHERE ($itemIds IS NULL OR item_id IN (SELECT value FROM json_each($itemIds)))
       AND ($minChangedAt IS NULL OR EXISTS (
         SELECT 1 FROM catalog_changes
         WHERE item_id = paths.item_id AND created_at >= $minChangedAt))
       AND ($startDate IS NULL
         OR EXISTS (
           SELECT 1 FROM releases
           WHERE item_id = paths.item_id AND date BETWEEN $startDate AND $endDate)
         OR EXISTS (
           SELECT 1 FROM episodes
           WHERE item_id = paths.item_id AND deleted_at IS NULL
             AND (number IS NOT NULL OR special_type = 'story')
             AND air_date BETWEEN $minAirDate AND $maxAirDate)
         OR EXISTS (
           SELECT 1 FROM offers
           WHERE item_id = paths.item_id AND released_at >= unixepoch($startDate, '-1 day') * 1000)
         OR ($includedCategories <> '[]' AND target_type = 'item'
           AND (SELECT category FROM items WHERE id = paths.item_id)
             IN (SELECT value FROM json_each($includedCategories)))
         OR item_id IN (SELECT id FROM items WHERE on_sale_at >= unixepoch($startDate) * 1000)
         OR item_id IN (SELECT item_id FROM presales WHERE starts_at >= unixepoch($startDate) * 1000)
         OR ($isUndatedIncluded AND item_id IN (SELECT id FROM items WHERE date_pending_since IS NOT NULL))
         OR ($isUndatedIncluded AND target_type = 'item' AND (
           (SELECT category = 'tv' AND lifecycle = 'active' FROM items WHERE id = paths.item_id)
           OR (SELECT count(*) = 0 OR count(date) < count(*) FROM releases
             WHERE item_id = paths.item_id))))`,
    {
      userIds,
      itemIds: itemIds ?? null,
      minChangedAt: minChangedAt ?? null,
      isUndatedIncluded,
      includedCategories,
      ...rangeParameters,
    },
  );
}

export function selectCreatorWorks(
  database: Database,
  creatorIds: string[],
  minReleaseDate: string | null,
): Promise<{ creatorId: string; itemId: string; work: Work }[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object('creatorId', creator_id, 'itemId', item_id,
       'work', json_object('category', category, 'language', language,
         'latitude', latitude, 'longitude', longitude))) AS json
     FROM creator_items JOIN items ON items.id = item_id
     WHERE creator_id IN (SELECT value FROM json_each($creatorIds)) AND is_listed
       AND coalesce(max_release_date >= $minReleaseDate, true)`,
    { creatorIds, minReleaseDate },
  );
}
