import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { ViewingGroupKind } from '../../../lib/social-enums.js';
import { canPair, type Relationship } from './policy.js';
import { listGroupMembers, loadRelationships } from './queries.js';

/** The groups of `userId`, whose relationship with `otherIds` has changed. */
interface Pairings {
  userId: string;
  otherIds: string[];
  groups: { itemId: string; kind: ViewingGroupKind; memberIds: string[] }[];
  getRelationship: (userId: string, otherId: string) => Relationship;
}

async function loadPairings(
  database: Database,
  userId: string,
  otherIds: string[],
): Promise<Pairings> {
  const members = await listGroupMembers(database, { userId });
  const userIds = [userId, ...otherIds];
  const relatedIds = new Set([...userIds, ...members.map((member) => member.userId)]);
  const groups = [...groupBy(members, ({ itemId }) => itemId)].map(([itemId, rows]) => ({
    itemId,
    kind: rows[0].kind,
    memberIds: rows.map((row) => row.userId),
  }));
  const getRelationship = await loadRelationships(database, userIds, [...relatedIds]);
  return { userId, otherIds, groups, getRelationship };
}

/**
 * Separates `userId` from each of `otherIds` with whom they may no longer pair up. `userId` leaves
 * the shared group, unless more of its other members live with them than with the other user.
 */
async function separateUsers(
  database: Database,
  { userId, otherIds, groups, getRelationship }: Pairings,
): Promise<void> {
  const { ReadingInvitation, ViewingGroupMember } = database.models;
  const unrelatedIds = otherIds.filter((id) => !canPair('read', getRelationship(userId, id)));
  await ReadingInvitation.destroy({
    where: {
      [Op.or]: [
        { inviterId: userId, inviteeId: unrelatedIds },
        { inviterId: unrelatedIds, inviteeId: userId },
      ],
    },
  });

  const removedMembers = groups.flatMap(({ itemId, kind, memberIds }) => {
    const countHouseholdMembers = (id: string): number =>
      memberIds.filter(
        (memberId) => memberId !== id && getRelationship(id, memberId).isHouseholdMember,
      ).length;
    return otherIds
      .filter((id) => memberIds.includes(id) && !canPair(kind, getRelationship(userId, id)))
      .map((id) => ({
        itemId,
        userId: countHouseholdMembers(userId) > countHouseholdMembers(id) ? id : userId,
      }));
  });
  for (const [memberId, rows] of groupBy(removedMembers, (member) => member.userId)) {
    const itemIds = rows.map(({ itemId }) => itemId);
    await ViewingGroupMember.destroy({ where: { userId: memberId, itemId: itemIds } });
  }
}

/** Call it after `userId` has removed or blocked `otherId`, or changed their consent. */
export async function endInvalidPairings(
  database: Database,
  userId: string,
  otherId: string,
): Promise<void> {
  await separateUsers(database, await loadPairings(database, userId, [otherId]));
}

/**
 * Call it after `userId` has left the household of `memberIds`. They stay in a reading group that has
 * a friend of theirs, whose invitation would admit them whoever else is in it.
 */
export async function endHouseholdPairings(
  database: Database,
  userId: string,
  memberIds: string[],
): Promise<void> {
  const pairings = await loadPairings(database, userId, memberIds);
  const isFriend = (id: string): boolean => pairings.getRelationship(userId, id).isFriend;
  const groups = pairings.groups.filter(
    (group) => group.kind === 'watch' || !group.memberIds.some(isFriend),
  );
  await separateUsers(database, { ...pairings, groups });
}
