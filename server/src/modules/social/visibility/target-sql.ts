import type { Database } from '../../../database/database.js';
import type { FeedEvent } from '../../../database/models/friends.js';
import { CATEGORY_BY_CREATOR_KIND, type Category } from '../../../lib/catalog-enums.js';

/** A user and an item or creator. */
export interface UserTarget {
  userId: string;
  targetId: string;
}

export interface TargetState {
  category: Category;
  isFollowed: boolean;
  /** Outlasts an unfollow, so that the target's love and marks stay hidden. */
  isPrivate: boolean;
  isLoved: boolean;
}

/** What the visibility rule needs to know of a target, apart from the user's progress. */
export type SharedTarget = UserTarget & Pick<TargetState, 'category' | 'isPrivate'>;

export interface FriendEvent extends UserTarget, Omit<FeedEvent, 'actorId'> {
  /** The friend's events from this instant on are unseen. Those before the friendship never are. */
  unseenFrom: number;
}

export interface FriendEventFilter {
  /** Selects the events whose sort key is less than this one. */
  cursor: Pick<FeedEvent, 'createdAt' | 'id'>;
  /** The viewer has seen the events up to this instant. */
  seenUntil: number;
  isUnseenOnly: boolean;
}

/** Returns `pairs`, in order, each with the user's state of the target. Skips an unknown target. */
export async function selectTargetStates<Pair extends UserTarget>(
  database: Database,
  pairs: Pair[],
): Promise<(Pair & TargetState)[]> {
  if (pairs.length === 0) return [];
  const statesByIndex = await database.selectJson<Record<number, TargetState>>(
    `SELECT json_group_object(CAST(pairs.key AS TEXT), json_object(
       'category', coalesce(items.category, $categoryByCreatorKind ->> creators.kind),
       'isFollowed', json(iif(follows.is_followed, 'true', 'false')),
       'isPrivate', json(iif(follows.is_private, 'true', 'false')),
       'isLoved', json(iif(item_loves.is_loved, 'true', 'false')))) AS json
     FROM (
       SELECT key, value ->> 'userId' AS user_id, value ->> 'targetId' AS target_id
       FROM json_each($pairs)) AS pairs
     LEFT JOIN items ON items.id = pairs.target_id
     LEFT JOIN creators ON creators.id = pairs.target_id
     LEFT JOIN follows ON follows.user_id = pairs.user_id AND follows.target_id = pairs.target_id
       AND follows.target_type = iif(items.id IS NULL, 'creator', 'item')
     LEFT JOIN item_loves ON item_loves.user_id = pairs.user_id AND item_loves.item_id = items.id
     WHERE coalesce(items.id, creators.id) IS NOT NULL`,
    {
      pairs: pairs.map(({ userId, targetId }) => ({ userId, targetId })),
      categoryByCreatorKind: JSON.stringify(CATEGORY_BY_CREATOR_KIND),
    },
  );
  return pairs.flatMap((pair, index) => {
    const state = statesByIndex[index];
    return state ? { ...pair, ...state } : [];
  });
}

/**
 * Returns, newest first, up to `limit` item follows of each of `friendIds` in the categories that
 * they share with `viewerId`. These are candidates, to which the visibility rule has yet to be applied.
 */
export function selectNewestFriendFollows(
  database: Database,
  viewerId: string,
  friendIds: string[],
  limit: number,
): Promise<UserTarget[]> {
  return database.selectRows(
    `SELECT follows.user_id AS userId, follows.target_id AS targetId
     FROM friendships
     JOIN follows ON follows.user_id = friendships.owner_id AND follows.target_type = 'item'
     WHERE friendships.viewer_id = $viewerId
       AND friendships.owner_id IN (SELECT value FROM json_each($friendIds))
       AND follows.target_id IN (
         SELECT items.id FROM follows AS newest JOIN items ON items.id = newest.target_id
         WHERE newest.user_id = friendships.owner_id AND newest.is_followed
           AND items.category IN (SELECT value FROM json_each(friendships.categories))
         ORDER BY newest.followed_at DESC LIMIT $limit)
     ORDER BY follows.followed_at DESC, follows.target_id DESC`,
    { viewerId, friendIds, limit },
  );
}

/** Like `selectNewestFriendFollows`, for the `limit` newest feed events of all friends together. */
export function selectNewestFriendEvents(
  database: Database,
  viewerId: string,
  { cursor, seenUntil, isUnseenOnly }: FriendEventFilter,
  limit: number,
): Promise<FriendEvent[]> {
  return database.selectRows(
    `WITH friends AS (
       SELECT owner_id, categories, max(created_at, $seenUntil + 1) AS unseen_from
       FROM friendships
       WHERE viewer_id = $viewerId AND json_array_length(categories) > 0)
     SELECT id, actor_id AS userId, kind, target_type AS targetType, target_id AS targetId,
       created_at AS createdAt, unseen_from AS unseenFrom
     FROM friends JOIN feed_events ON feed_events.actor_id = friends.owner_id
     WHERE (created_at, id) < ($createdAt, $id) AND created_at >= iif($isUnseenOnly, unseen_from, 0)
       AND (target_type = 'creator' OR (SELECT category FROM items WHERE items.id = target_id)
         IN (SELECT value FROM json_each(friends.categories)))
     ORDER BY created_at DESC, id DESC LIMIT $limit`,
    { viewerId, ...cursor, isUnseenOnly, limit, seenUntil },
  );
}

/** Like `selectNewestFriendEvents`, for the loves from `since` on. */
export function selectNewestFriendLoves(
  database: Database,
  viewerId: string,
  since: number,
  limit: number,
): Promise<SharedTarget[]> {
  return database.selectJson(
    `SELECT json_group_array(
       json_object('userId', loves.user_id, 'targetId', items.id, 'category', items.category,
         'isPrivate', json(iif(follows.is_private, 'true', 'false')))
       ORDER BY loves.updated_at DESC) AS json
     FROM (
       SELECT user_id, item_id, updated_at
       FROM friendships JOIN item_loves ON item_loves.user_id = friendships.owner_id
       WHERE viewer_id = $viewerId AND is_loved AND updated_at >= $since
         AND (SELECT category FROM items WHERE items.id = item_id)
           IN (SELECT value FROM json_each(friendships.categories))
       ORDER BY updated_at DESC LIMIT $limit) AS loves
     JOIN items ON items.id = loves.item_id
     LEFT JOIN follows ON follows.user_id = loves.user_id AND follows.target_type = 'item'
       AND follows.target_id = items.id`,
    { viewerId, since, limit },
  );
}

/** Returns the loves of `itemIds` by `userIds`, visible or not. */
export function selectItemLoves(
  database: Database,
  userIds: string[],
  itemIds: string[],
): Promise<SharedTarget[]> {
  return database.selectJson(
    `SELECT json_group_array(
       json_object('userId', loves.user_id, 'targetId', items.id, 'category', items.category,
         'isPrivate', json(iif(follows.is_private, 'true', 'false')))) AS json
     FROM item_loves AS loves
     JOIN items ON items.id = loves.item_id
     LEFT JOIN follows ON follows.user_id = loves.user_id AND follows.target_type = 'item'
       AND follows.target_id = items.id
     WHERE loves.is_loved AND loves.user_id IN (SELECT value FROM json_each($userIds))
       AND items.id IN (SELECT value FROM json_each($itemIds))`,
    { userIds, itemIds },
  );
}
