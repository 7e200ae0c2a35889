import { PERSON_JSON_SQL } from '../users/queries.js';
import { createIsTargetVisibleSql, FRIENDSHIP_GRANT } from './policy.js';

export const PERSON_ORDER_SQL = 'users.display_name COLLATE NOCASE, users.id';

/** Aggregates `users` rows into a JSON array of `Person`, ordered by name. */
export const PEOPLE_JSON_SQL = `json_group_array(${PERSON_JSON_SQL} ORDER BY ${PERSON_ORDER_SQL})`;

/** Whether the outer `friendships` row shares any category with `$userId`. */
export const IS_SHARING_FRIENDSHIP_SQL = `(friendships.viewer_id = $userId
  AND friendships.categories <> '[]')`;

/**
 * Discards an outer `tableName` row whose item is in a category that the outer `friendships` row does
 * not share. It only spares the lookups of the visibility policy, which must still follow it.
 */
export function createCategoryPrefilterSql(tableName: 'follows' | 'feed_events'): string {
  return `instr(friendships.categories, ${tableName}.item_category) IS NOT 0`;
}

/** `FROM` and `WHERE` for the friends' loves that `$userId` can see. The index orders them by time. */
export const FROM_VISIBLE_LOVES_SQL = `FROM friendships
  CROSS JOIN item_loves INDEXED BY item_loves_updated_at ON item_loves.user_id = friendships.owner_id
  WHERE ${IS_SHARING_FRIENDSHIP_SQL} AND item_loves.is_loved
    AND ${createIsTargetVisibleSql(FRIENDSHIP_GRANT, 'item_loves.item_id')}`;

function createItemFriendsJsonSql(itemIdSql: string, joinSql: string): string {
  return `(
    SELECT ${PEOPLE_JSON_SQL}
    FROM friendships ${joinSql} CROSS JOIN users ON users.id = friendships.owner_id
    WHERE ${IS_SHARING_FRIENDSHIP_SQL} AND ${createIsTargetVisibleSql(FRIENDSHIP_GRANT, itemIdSql)})`;
}

/** The friends whose love of the item `itemIdSql` is visible to `$userId`, as JSON. */
export function createLovedByJsonSql(itemIdSql: string): string {
  return createItemFriendsJsonSql(
    'item_loves.item_id',
    `CROSS JOIN item_loves ON item_loves.user_id = friendships.owner_id
      AND item_loves.item_id = ${itemIdSql} AND item_loves.is_loved`,
  );
}

/** The friends whose follow of the item `$itemId` is visible to `$userId`, as JSON. */
export const FOLLOWED_BY_JSON_SQL = createItemFriendsJsonSql(
  'friend_follows.target_id',
  `CROSS JOIN follows AS friend_follows ON friend_follows.user_id = friendships.owner_id
    AND friend_follows.target_type = 'item' AND friend_follows.target_id = $itemId
    AND friend_follows.is_followed`,
);
