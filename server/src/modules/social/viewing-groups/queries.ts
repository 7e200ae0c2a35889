import { Op, type WhereOptions } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { ViewingGroupMember } from '../../../database/models/households.js';
import type { ViewingGroupKind } from '../../../lib/social-enums.js';
import type { Person } from '../../accounts/users/schemas.js';
import { listPrivateFollows } from '../../tracking/follows/queries.js';
import { getItem } from '../../tracking/items/queries.js';
import { filterFinished } from '../../tracking/progress/queries.js';
import { groupPeople, listPeople } from '../friends/queries.js';
import { findMembership } from '../households/queries.js';
import { loadBlockPredicate } from '../moderation/queries.js';
import { canPair, getGroupKind, type Relationship } from './policy.js';
import type { ViewingGroup } from './schemas.js';

/** Returns every member of each group that has a member who matches `where`. */
export async function listGroupMembers(
  database: Database,
  where: WhereOptions<ViewingGroupMember>,
): Promise<ViewingGroupMember[]> {
  const { ViewingGroupMember } = database.models;
  const matches = await ViewingGroupMember.findAll({ attributes: ['groupId'], where, raw: true });
  if (matches.length === 0) return [];
  const groupIds = matches.map(({ groupId }) => groupId);
  return ViewingGroupMember.findAll({ where: { groupId: groupIds }, raw: true });
}

/**
 * Returns the members of the groups of `userId` for `itemIds`, except where their follow is private.
 * Another member can add such a user, whose marks stay personal because they would reveal the follow.
 */
export async function listSharingMembers(
  database: Database,
  userId: string,
  itemIds: string[],
): Promise<ViewingGroupMember[]> {
  const members = await listGroupMembers(database, { userId, itemId: itemIds });
  if (members.length === 0) return [];
  const privateFollows = await listPrivateFollows(database, [userId], itemIds);
  return members.filter(
    ({ itemId }) => !privateFollows.some(({ targetId }) => targetId === itemId),
  );
}

/** Returns the co-viewers of `userId` for each of `itemIds` that has any. */
export async function getCoViewersByItemId(
  database: Database,
  userId: string,
  itemIds: string[],
): Promise<Record<string, Person[]>> {
  const members = await listSharingMembers(database, userId, itemIds);
  const coViewers = members.filter((member) => member.userId !== userId);
  return groupPeople(database, coViewers, ({ itemId }) => itemId);
}

/** Returns the members of the group of `userId`, themselves included, for each of `itemIds`. */
export async function getGroupMembersByItemId(
  database: Database,
  userId: string,
  itemIds: string[],
): Promise<Map<string, ViewingGroup['members']>> {
  const members = await listGroupMembers(database, { userId, itemId: itemIds });
  const readers = members.filter(({ kind }) => kind === 'read');
  const [peopleByItemId, finishedReaders] = await Promise.all([
    groupPeople(database, members, ({ itemId }) => itemId),
    filterFinished(database, readers),
  ]);
  const finishedKeys = new Set(
    finishedReaders.map((reader) => `${reader.itemId}/${reader.userId}`),
  );
  return new Map(
    Object.entries(peopleByItemId).map(([itemId, people]) => [
      itemId,
      people.map((person) => ({
        ...person,
        hasFinishedReading: finishedKeys.has(`${itemId}/${person.id}`),
      })),
    ]),
  );
}

/** Returns a lookup of the relationship between one of `userIds` and one of `otherIds`. */
export async function loadRelationships(
  database: Database,
  userIds: string[],
  otherIds: string[],
): Promise<(userId: string, otherId: string) => Relationship> {
  const { Friendship, HouseholdMember } = database.models;
  const [hasBlock, members, friendships] = await Promise.all([
    loadBlockPredicate(database, userIds),
    HouseholdMember.findAll({ where: { userId: [...userIds, ...otherIds] }, raw: true }),
    Friendship.findAll({
      attributes: ['ownerId', 'viewerId', 'isTogetherEnabled'],
      where: {
        [Op.or]: [
          { ownerId: userIds, viewerId: otherIds },
          { ownerId: otherIds, viewerId: userIds },
        ],
      },
    }),
  ]);
  const householdIds = new Map(members.map(({ userId, householdId }) => [userId, householdId]));
  const consents = new Map(
    friendships.map((row) => [`${row.ownerId}/${row.viewerId}`, row.isTogetherEnabled]),
  );
  return (userId, otherId) => ({
    hasBlock: hasBlock(userId, otherId),
    isHouseholdMember:
      householdIds.has(userId) && householdIds.get(userId) === householdIds.get(otherId),
    isFriend: consents.has(`${userId}/${otherId}`),
    hasOutgoingConsent: consents.get(`${userId}/${otherId}`) ?? false,
    hasIncomingConsent: consents.get(`${otherId}/${userId}`) ?? false,
  });
}

/** Whether each of `userIds` may pair up with every other user in `otherIds`. */
export async function canPairAll(
  database: Database,
  kind: ViewingGroupKind,
  userIds: string[],
  otherIds: string[],
): Promise<boolean> {
  const getRelationship = await loadRelationships(database, userIds, otherIds);
  return userIds.every((userId) =>
    otherIds.every((id) => id === userId || canPair(kind, getRelationship(userId, id))),
  );
}

async function listCandidates(
  database: Database,
  userId: string,
  itemId: string,
  kind: ViewingGroupKind,
): Promise<ViewingGroup['candidates']> {
  const { Friendship, ReadingInvitation } = database.models;
  const [membership, friendships, invitations] = await Promise.all([
    findMembership(database, userId),
    Friendship.findAll({ attributes: ['ownerId'], where: { viewerId: userId }, raw: true }),
    ReadingInvitation.findAll({ where: { inviterId: userId, itemId }, raw: true }),
  ]);
  const friendIds = friendships.map(({ ownerId }) => ownerId);
  const { visibleMemberIds = [], managedUserIds = [] } = membership ?? {};
  // A managed user could not answer a reading invitation.
  const excludedIds = kind === 'read' ? [userId, ...managedUserIds] : [userId];
  const candidateIds = [...visibleMemberIds, ...friendIds].filter(
    (id) => !excludedIds.includes(id),
  );
  const [people, getRelationship] = await Promise.all([
    listPeople(database, candidateIds),
    loadRelationships(database, [userId], candidateIds),
  ]);
  return people
    .map((person) => {
      const relationship = getRelationship(userId, person.id);
      return {
        ...person,
        isHouseholdMember: relationship.isHouseholdMember,
        isEligible: canPair(kind, relationship),
        hasOutgoingConsent: relationship.hasOutgoingConsent,
        hasIncomingConsent: relationship.hasIncomingConsent,
        invitationId: invitations.find(({ inviteeId }) => inviteeId === person.id)?.id ?? null,
      };
    })
    .sort((left, right) => Number(right.isHouseholdMember) - Number(left.isHouseholdMember));
}

export async function getViewingGroup(
  database: Database,
  userId: string,
  itemId: string,
): Promise<ViewingGroup> {
  const kind = getGroupKind(await getItem(database, itemId));
  const [membersByItemId, candidates] = await Promise.all([
    getGroupMembersByItemId(database, userId, [itemId]),
    listCandidates(database, userId, itemId, kind),
  ]);
  return { kind, members: membersByItemId.get(itemId) ?? [], candidates };
}
