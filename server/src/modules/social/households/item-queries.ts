import type { Database } from '../../../database/database.js';
import { getNextOffset, type PageQuery } from '../../../http/schemas.js';
import { createHouseholdGrant, createIsVisibleSql } from '../friends/policy.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import type { HouseholdItemPage, MemberSetQuery } from './schemas.js';
import { createIsSameHouseholdSql, VISIBLE_MEMBER_IDS_SQL } from './sql.js';

const FROM_WATCH_MEMBERSHIPS_SQL = `FROM viewing_group_members AS members
  WHERE members.user_id IN (${VISIBLE_MEMBER_IDS_SQL}) AND members.kind = 'watch'`;

const UNASSIGNED_ITEM_IDS_SQL = `
  SELECT json_group_array(id ORDER BY followed_at DESC, id) AS json FROM (
    SELECT target_id AS id, min(follows.followed_at) AS followed_at FROM follows
    WHERE follows.user_id IN (${VISIBLE_MEMBER_IDS_SQL}) AND follows.target_type = 'item'
      AND follows.is_followed AND follows.target_id NOT IN (SELECT item_id ${FROM_WATCH_MEMBERSHIPS_SQL})
      AND ${createIsVisibleSql(createHouseholdGrant('follows.user_id'))}
    GROUP BY target_id)`;

const ITEM_IDS_BY_MEMBER_SET_SQL = `
  SELECT json_group_object(member_set_key, json(item_ids)) AS json FROM (
    SELECT member_set_key, json_group_array(item_id ORDER BY assigned_at DESC, item_id) AS item_ids
    FROM (
      SELECT group_id, item_id, max(joined_at) AS assigned_at,
        group_concat(user_id ORDER BY user_id) AS member_set_key
      ${FROM_WATCH_MEMBERSHIPS_SQL} GROUP BY group_id) AS watch_groups
    WHERE NOT EXISTS (
      SELECT 1 FROM viewing_group_members AS others WHERE others.group_id = watch_groups.group_id
        AND NOT ${createIsSameHouseholdSql('$userId', 'others.user_id')})
    GROUP BY member_set_key)`;

export function getMemberSetKey(memberIds: string[]): string {
  return memberIds.toSorted().join();
}

/** Keyed by `getMemberSetKey`. Omits a group that has a member from outside the household. */
export function getItemIdsByMemberSet(
  database: Database,
  userId: string,
): Promise<Record<string, string[]>> {
  return database.selectJson(ITEM_IDS_BY_MEMBER_SET_SQL, { userId });
}

async function getItemPage(
  database: Database,
  itemIds: string[],
  query: PageQuery,
): Promise<HouseholdItemPage> {
  return {
    items: await listItemLabels(database, itemIds.slice(query.offset, query.offset + query.limit)),
    totalCount: itemIds.length,
    nextOffset: getNextOffset(query, itemIds.length),
  };
}

export async function getUnassignedItemPage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<HouseholdItemPage> {
  const itemIds = await database.selectJson<string[]>(UNASSIGNED_ITEM_IDS_SQL, { userId });
  return getItemPage(database, itemIds, query);
}

export async function getMemberSetItemPage(
  database: Database,
  userId: string,
  query: MemberSetQuery,
): Promise<HouseholdItemPage> {
  const itemIdsByKey = new Map(Object.entries(await getItemIdsByMemberSet(database, userId)));
  return getItemPage(database, itemIdsByKey.get(query.memberSetKey) ?? [], query);
}
