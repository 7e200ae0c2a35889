import type { Database } from '../../../database/database.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import { HttpError } from '../../../http/errors.js';
import { ITEM_LABEL_JSON_SQL } from '../../tracking/items/sql.js';
import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';
import { createIsVisibleSql, FRIENDSHIP_GRANT } from './policy.js';
import type { Friend, ItemFriends } from './schemas.js';
import {
  createLovedByJsonSql,
  FOLLOWED_BY_JSON_SQL,
  IS_SHARING_FRIENDSHIP_SQL,
  PERSON_ORDER_SQL,
} from './sql.js';

const PREVIEW_ITEM_COUNT = 3;

function createSettingsJsonSql(tableName: string): string {
  return `json_object('categories', json(${tableName}.categories),
    'isFinishedIncluded', ${createJsonBooleanSql(`${tableName}.is_finished_included`)},
    'isTogetherEnabled', ${createJsonBooleanSql(`${tableName}.is_together_enabled`)})`;
}

const FRIEND_JSON_SQL = `json_patch(${PERSON_JSON_SQL}, json_object(
  'outgoingSettings', ${createSettingsJsonSql('outgoing')},
  'incomingSettings', ${createSettingsJsonSql('friendships')},
  'previewItems', (
    SELECT json_group_array(${ITEM_LABEL_JSON_SQL})
    FROM (
      SELECT target_id FROM follows
      WHERE ${IS_SHARING_FRIENDSHIP_SQL} AND follows.user_id = friendships.owner_id
        AND follows.is_followed AND follows.item_category IS NOT NULL
        AND ${createIsVisibleSql(FRIENDSHIP_GRANT)}
      ORDER BY follows.followed_at DESC LIMIT ${PREVIEW_ITEM_COUNT})
    CROSS JOIN items ON items.id = target_id)))`;

const FROM_FRIENDS_SQL = `FROM friendships
  JOIN friendships AS outgoing
    ON outgoing.viewer_id = friendships.owner_id AND outgoing.owner_id = friendships.viewer_id
  JOIN users ON users.id = friendships.owner_id
  WHERE friendships.viewer_id = $userId`;

export function listFriends(database: Database, userId: string): Promise<Friend[]> {
  return database.selectJson(
    `SELECT json_group_array(${FRIEND_JSON_SQL} ORDER BY ${PERSON_ORDER_SQL}) AS json
     ${FROM_FRIENDS_SQL}`,
    { userId },
  );
}

/** Throws the same `not_found` for an unknown id, a stranger, a removed friend and a block. */
export async function getFriend(
  database: Database,
  userId: string,
  friendId: string,
): Promise<Friend> {
  const friend = await database.selectJson<Friend | null>(
    `SELECT ${FRIEND_JSON_SQL} AS json ${FROM_FRIENDS_SQL} AND friendships.owner_id = $friendId`,
    { userId, friendId },
  );
  if (!friend) throw new HttpError('not_found', `No friend has id ${friendId}`);
  return friend;
}

export async function getItemFriends(
  database: Database,
  userId: string,
  itemId: string,
): Promise<ItemFriends> {
  const itemFriends = await database.selectJson<ItemFriends | null>(
    `SELECT json_object('lovedBy', ${createLovedByJsonSql('$itemId')},
       'followedBy', ${FOLLOWED_BY_JSON_SQL}) AS json
     FROM items WHERE items.id = $itemId`,
    { userId, itemId },
  );
  if (!itemFriends) throw new HttpError('not_found', `No item has id ${itemId}`);
  return itemFriends;
}
