import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';
import { createIsTargetVisibleSql, FRIENDSHIP_GRANT } from './policy.js';

export const PERSON_ORDER_SQL = 'users.display_name COLLATE NOCASE, users.id';

/** Aggregates `users` rows into a JSON array of `Person`, ordered by name. */
export const PEOPLE_JSON_SQL = `json_group_array(${PERSON_JSON_SQL} ORDER BY ${PERSON_ORDER_SQL})`;

/** Whether the outer `friendships` row shares any category with `$userId`. */
export const IS_SHARING_FRIENDSHIP_SQL = `(friendships.viewer_id = $userId
  AND friendships.categories <> '[]')`;

/** `FROM` and `WHERE` for the friends' loves that `$userId` can see. The index orders them by time. */
export const FROM_VISIBLE_LOVES_SQL = `FROM friendships
  CROSS JOIN item_loves INDEXED BY item_loves_updated_at ON item_loves.user_id = friendships.owner_id
  WHERE ${IS_SHARING_FRIENDSHIP_SQL} AND item_loves.is_loved
    AND ${createIsTargetVisibleSql(FRIENDSHIP_GRANT, 'item_loves.item_id')}`;

/**
 * The friends of `$userId` who have a `source` row that matches `conditionSql` and share the item.
 * The `IN` list makes SQLite look up each friend instead of scanning the rows of all users.
 */
function createItemFriendsJsonSql(
  itemIdSql: string,
  sourceSql: string,
  conditionSql: string,
): string {
  return `(
    SELECT ${PEOPLE_JSON_SQL} FROM ${sourceSql}
    CROSS JOIN friendships ON friendships.viewer_id = $userId AND friendships.owner_id = source.user_id
    CROSS JOIN users ON users.id = source.user_id
    WHERE ${conditionSql}
      AND source.user_id IN (SELECT owner_id FROM friendships WHERE ${IS_SHARING_FRIENDSHIP_SQL})
      AND ${createIsTargetVisibleSql(FRIENDSHIP_GRANT, itemIdSql)})`;
}

/** The friends whose love of the item `itemIdSql` is visible to `$userId`, as JSON. */
export function createLovedByJsonSql(itemIdSql: string): string {
  return createItemFriendsJsonSql(
    'source.item_id',
    'item_loves AS source INDEXED BY item_loves_item_id',
    `source.item_id = ${itemIdSql} AND source.is_loved`,
  );
}

/** The friends whose follow of the item `$itemId` is visible to `$userId`, as JSON. */
export const FOLLOWED_BY_JSON_SQL = createItemFriendsJsonSql(
  'source.target_id',
  'follows AS source INDEXED BY follows_target_id',
  `source.target_id = $itemId AND source.is_followed = true AND source.target_type = 'item'`,
);
