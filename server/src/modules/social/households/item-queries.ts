import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { ViewingGroupMember } from '../../../database/models/households.js';
import { HttpError } from '../../../http/errors.js';
import { getNextOffset, type PageQuery } from '../../../http/schemas.js';
import { groupBy, pickByIds } from '../../../lib/collections.js';
import { compareText } from '../../../lib/text.js';
import type { Person } from '../../accounts/users/schemas.js';
import { getFollowedIds, listFollows } from '../../tracking/follows/queries.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import type { ItemLabel } from '../../tracking/items/schemas.js';
import { listPeople } from '../friends/queries.js';
import { listBlockedUsers } from '../moderation/queries.js';
import { createHouseholdGrant } from '../visibility/policy.js';
import { filterVisibleTargets } from '../visibility/queries.js';
import { findMembership, listVisibleMemberIds, type Membership } from './queries.js';
import type { HouseholdDetails, HouseholdItemPage, MemberSet, MemberSetQuery } from './schemas.js';

const PREVIEW_ITEM_COUNT = 6;

export function getMemberSetKey(memberIds: string[]): string {
  return memberIds.toSorted().join();
}

function getItemIdsNewestFirst(entries: { itemId: string; addedAt: number }[]): string[] {
  return entries
    .toSorted(
      (left, right) => right.addedAt - left.addedAt || compareText(left.itemId, right.itemId),
    )
    .map(({ itemId }) => itemId);
}

function listWatchMemberships(
  database: Database,
  userIds: string[],
): Promise<ViewingGroupMember[]> {
  return database.models.ViewingGroupMember.findAll({
    where: { userId: userIds, kind: 'watch' },
    raw: true,
  });
}

/** Keyed by `getMemberSetKey`. Omits a group that has a member from outside the household. */
async function getItemIdsByMemberSet(
  database: Database,
  { memberIds, visibleMemberIds }: Membership,
): Promise<Map<string, string[]>> {
  const members = await listWatchMemberships(database, visibleMemberIds);
  const groupsById = groupBy(members, ({ groupId }) => groupId);
  const outsideMembers = await database.models.ViewingGroupMember.findAll({
    where: { groupId: [...groupsById.keys()], userId: { [Op.notIn]: memberIds } },
    raw: true,
  });
  for (const { groupId } of outsideMembers) groupsById.delete(groupId);

  const assignments = [...groupsById.values()].map((group) => ({
    key: getMemberSetKey(group.map(({ userId }) => userId)),
    itemId: group[0].itemId,
    addedAt: Math.max(...group.map(({ joinedAt }) => joinedAt)),
  }));
  const assignmentsByKey = groupBy(assignments, ({ key }) => key);
  return new Map(
    [...assignmentsByKey].map(([key, entries]) => [key, getItemIdsNewestFirst(entries)]),
  );
}

async function listMemberSets(
  database: Database,
  userId: string,
  members: Person[],
  itemIdsByKey: Map<string, string[]>,
): Promise<MemberSet[]> {
  const previewIds = [...itemIdsByKey.values()].flatMap((ids) => ids.slice(0, PREVIEW_ITEM_COUNT));
  const labels = await listItemLabels(database, previewIds);

  function createMemberSet(key: string, kind: MemberSet['kind']): MemberSet {
    const itemIds = itemIdsByKey.get(key) ?? [];
    return {
      key,
      kind,
      members: members.filter(({ id }) => key.includes(id)),
      itemCount: itemIds.length,
      previewItems: pickByIds(labels, itemIds.slice(0, PREVIEW_ITEM_COUNT)),
    };
  }

  const everyoneKey = getMemberSetKey(members.map((member) => member.id));
  const selfKey = getMemberSetKey([userId]);
  const subsets = [...itemIdsByKey.keys()]
    .filter((key) => key !== everyoneKey && key !== selfKey)
    .map((key) => createMemberSet(key, 'subset'))
    .sort(
      (left, right) =>
        right.members.length - left.members.length || compareText(left.key, right.key),
    );
  const everyone = members.length > 1 ? [createMemberSet(everyoneKey, 'everyone')] : [];
  return [...everyone, ...subsets, createMemberSet(selfKey, 'self')];
}

async function listUnfollowedItems(database: Database, userId: string): Promise<ItemLabel[]> {
  const itemIds = (await listWatchMemberships(database, [userId])).map(({ itemId }) => itemId);
  const followedIds = await getFollowedIds(database, userId, 'item', itemIds);
  return listItemLabels(
    database,
    itemIds.filter((id) => !followedIds.has(id)),
  );
}

export async function findHousehold(
  database: Database,
  userId: string,
): Promise<HouseholdDetails | null> {
  const membership = await findMembership(database, userId);
  if (!membership) return null;

  const { household, ownerId, memberIds, managedUserIds, visibleMemberIds } = membership;
  const [people, itemIdsByKey, blockedUsers, unfollowedItems] = await Promise.all([
    listPeople(database, visibleMemberIds),
    getItemIdsByMemberSet(database, membership),
    listBlockedUsers(database, userId),
    listUnfollowedItems(database, userId),
  ]);
  const members = pickByIds(people, visibleMemberIds);
  return {
    id: household.id,
    name: household.name,
    joinCode: household.joinCode,
    members: members.map((person) => ({
      ...person,
      isOwner: person.id === ownerId,
      isManaged: managedUserIds.includes(person.id),
    })),
    blockedMembers: blockedUsers.filter(({ id }) => memberIds.includes(id)),
    unfollowedItems,
    memberSets: await listMemberSets(database, userId, members, itemIdsByKey),
  };
}

export async function getHousehold(database: Database, userId: string): Promise<HouseholdDetails> {
  const household = await findHousehold(database, userId);
  if (!household) throw new HttpError('not_found', `User ${userId} has no household`);
  return household;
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
  const memberIds = await listVisibleMemberIds(database, userId);
  const [follows, groupMembers] = await Promise.all([
    listFollows(database, memberIds),
    listWatchMemberships(database, memberIds),
  ]);
  const assignedIds = new Set(groupMembers.map(({ itemId }) => itemId));
  const unassignedFollows = await filterVisibleTargets(
    database,
    memberIds.map(createHouseholdGrant),
    follows.filter(({ targetId }) => !assignedIds.has(targetId)),
  );
  const entries = [...groupBy(unassignedFollows, ({ targetId }) => targetId)].map(
    ([itemId, rows]) => ({
      itemId,
      addedAt: Math.min(...rows.map(({ followedAt }) => followedAt)),
    }),
  );
  return getItemPage(database, getItemIdsNewestFirst(entries), query);
}

export async function getMemberSetItemPage(
  database: Database,
  userId: string,
  query: MemberSetQuery,
): Promise<HouseholdItemPage> {
  const membership = await findMembership(database, userId);
  const itemIdsByKey = membership && (await getItemIdsByMemberSet(database, membership));
  return getItemPage(database, itemIdsByKey?.get(query.memberSetKey) ?? [], query);
}
