import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { ViewingGroupMember } from '../../../database/models/households.js';
import { HttpError } from '../../../http/errors.js';
import { groupBy } from '../../../lib/collections.js';
import { getFollowOptions } from '../../tracking/follows/queries.js';
import { getItem } from '../../tracking/items/queries.js';
import { listVisibleMemberIds } from '../households/queries.js';
import { assertGroupKind, assertGroupSize, canPair } from './policy.js';
import { canPairAll, listGroupMembers, loadRelationships } from './queries.js';

/** One error for every cause that the user may not see, so that it does not tell them which. */
function createConsentError(): HttpError {
  return new HttpError('together_consent_required', 'A user in memberIds cannot be in this group');
}

async function areVisibleHouseholdMembers(
  database: Database,
  actorId: string,
  userIds: string[],
): Promise<boolean> {
  const memberIds = await listVisibleMemberIds(database, actorId);
  return userIds.every((id) => memberIds.includes(id));
}

async function assertWatchConsent(
  database: Database,
  actorId: string,
  memberIds: string[],
): Promise<void> {
  if (
    !memberIds.includes(actorId) &&
    !(await areVisibleHouseholdMembers(database, actorId, memberIds))
  ) {
    throw new HttpError('forbidden', 'memberIds omits the user and is not within their household');
  }
  if (!(await canPairAll(database, 'watch', memberIds, memberIds))) throw createConsentError();
}

/** `otherMembers` are in groups without `actorId`, which are named only if they are visible to them. */
async function assertNoGroupSplit(
  database: Database,
  actorId: string,
  otherMembers: ViewingGroupMember[],
  memberIds: string[],
): Promise<void> {
  const otherIds = otherMembers.map(({ userId }) => userId);
  if (otherIds.every((id) => memberIds.includes(id))) return;
  if (!(await areVisibleHouseholdMembers(database, actorId, otherIds))) throw createConsentError();
  throw new HttpError('viewing_group_conflict', 'memberIds splits a group that the user is not in');
}

/** Returns the number of deleted memberships. */
export function deleteGroupMembers(
  database: Database,
  itemId: string,
  userIds: string[],
): Promise<number> {
  return database.runWriteTransaction(() =>
    database.models.ViewingGroupMember.destroy({ where: { itemId, userId: userIds } }),
  );
}

export async function leaveViewingGroup(
  database: Database,
  userId: string,
  itemId: string,
): Promise<void> {
  const rowCount = await deleteGroupMembers(database, itemId, [userId]);
  if (rowCount === 0) {
    throw new HttpError('not_found', `The user is in no group for item ${itemId}`);
  }
}

/**
 * Moves `userIds` into `group`. Joining by their own action would reveal a private follow of
 * `actorId`, so it is refused. Anyone else's private follow is ignored, as a refusal would reveal it.
 */
export async function insertGroupMembers(
  { database, clock }: AppContext,
  actorId: string,
  { itemId, groupId, kind }: Pick<ViewingGroupMember, 'itemId' | 'groupId' | 'kind'>,
  userIds: string[],
): Promise<void> {
  const { isPrivate } = await getFollowOptions(database, actorId, {
    targetType: 'item',
    id: itemId,
  });
  if (isPrivate && userIds.includes(actorId)) {
    throw new HttpError('follow_private', `The user’s follow of item ${itemId} is private`);
  }
  const joinedAt = clock.getNow();
  await deleteGroupMembers(database, itemId, userIds);
  await database.models.ViewingGroupMember.bulkCreate(
    userIds.map((userId) => ({ userId, itemId, groupId, kind, joinedAt })),
  );
}

/**
 * Replaces the group of `actorId` for `itemId` with `memberIds`, and returns the ids that joined. A
 * group that `actorId` is not in can be extended but never split.
 */
export async function writeWatchGroup(
  context: AppContext,
  actorId: string,
  itemId: string,
  memberIds: string[],
): Promise<string[]> {
  const { database } = context;
  assertGroupKind(await getItem(database, itemId), 'watch');
  assertGroupSize(memberIds.length);
  await assertWatchConsent(database, actorId, memberIds);

  const members = await listGroupMembers(database, { itemId, userId: [actorId, ...memberIds] });
  const actorGroupId = members.find(({ userId }) => userId === actorId)?.groupId;
  const currentIds = members
    .filter(({ groupId }) => groupId === actorGroupId)
    .map(({ userId }) => userId);
  const otherMembers = members.filter(({ groupId }) => groupId !== actorGroupId);
  await assertNoGroupSplit(database, actorId, otherMembers, memberIds);

  const removedIds = currentIds.filter((id) => !memberIds.includes(id));
  await deleteGroupMembers(database, itemId, removedIds);

  // The largest group continues, so that its members' queued marks still reach each other.
  const keptMembers = members.filter(({ userId }) => memberIds.includes(userId));
  const keptGroups = [...groupBy(keptMembers, ({ groupId }) => groupId).values()];
  const [largestGroup] = keptGroups.sort((left, right) => right.length - left.length);
  const groupId = largestGroup?.[0].groupId ?? randomUUID();
  const joinedIds = memberIds.filter((id) => !largestGroup?.some(({ userId }) => userId === id));
  await insertGroupMembers(context, actorId, { itemId, groupId, kind: 'watch' }, joinedIds);
  return joinedIds;
}

export function deleteWatchGroup(
  database: Database,
  actorId: string,
  itemId: string,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    assertGroupKind(await getItem(database, itemId), 'watch');
    const { ViewingGroupMember } = database.models;
    const member = await ViewingGroupMember.findOne({ where: { itemId, userId: actorId } });
    if (!member) {
      throw new HttpError('viewing_group_conflict', `The user is in no group for item ${itemId}`);
    }
    await ViewingGroupMember.destroy({ where: { groupId: member.groupId } });
  });
}

/**
 * Separates `userId` from each of `otherIds` with whom they may no longer pair up. `userId` leaves
 * the shared group, unless more of its members are from their household than from the other's.
 */
export async function endInvalidPairings(
  database: Database,
  userId: string,
  otherIds: string[],
): Promise<void> {
  const { ReadingInvitation, ViewingGroupMember } = database.models;
  const members = await listGroupMembers(database, { userId });
  const userIds = [userId, ...otherIds];
  const relatedIds = new Set([...userIds, ...members.map((member) => member.userId)]);
  const getRelationship = await loadRelationships(database, userIds, [...relatedIds]);

  const unrelatedIds = otherIds.filter((id) => !canPair('read', getRelationship(userId, id)));
  await ReadingInvitation.destroy({
    where: {
      [Op.or]: [
        { inviterId: userId, inviteeId: unrelatedIds },
        { inviterId: unrelatedIds, inviteeId: userId },
      ],
    },
  });

  const leavers = [...groupBy(members, ({ itemId }) => itemId)].flatMap(([itemId, group]) => {
    const countHouseholdMembers = (id: string): number =>
      group.filter((member) => getRelationship(id, member.userId).isHouseholdMember).length;
    return otherIds
      .filter((id) => group.some((member) => member.userId === id))
      .filter((id) => !canPair(group[0].kind, getRelationship(userId, id)))
      .map((id) => ({
        itemId,
        userId: countHouseholdMembers(userId) > countHouseholdMembers(id) ? id : userId,
      }));
  });
  for (const [leaverId, rows] of groupBy(leavers, (leaver) => leaver.userId)) {
    const itemIds = rows.map(({ itemId }) => itemId);
    await ViewingGroupMember.destroy({ where: { userId: leaverId, itemId: itemIds } });
  }
}
