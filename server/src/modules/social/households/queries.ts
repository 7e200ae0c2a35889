import type { Database } from '../../../database/database.js';
import type { FamilyAddition, Household } from '../../../database/models/households.js';
import { HttpError } from '../../../http/errors.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { loadBlockPredicate } from '../moderation/queries.js';
import { createHouseholdGrant } from '../visibility/policy.js';
import { listVisibleTargets } from '../visibility/queries.js';

/** A household as one of its members sees it. */
export interface Membership {
  household: Household;
  ownerId: string;
  /** In joining order, managed users included. */
  memberIds: string[];
  managedUserIds: string[];
  /** `memberIds` without those whom a block hides. */
  visibleMemberIds: string[];
}

/** Returns the members who have an account, in joining order. The first is the owner. */
export async function listAccountIds(database: Database, householdId: string): Promise<string[]> {
  const members = await database.models.HouseholdMember.findAll({
    where: { householdId },
    include: { association: 'user', attributes: ['email'] },
    order: ['id'],
    raw: true,
    nest: true,
  });
  return members.filter(({ user }) => user.email !== null).map(({ userId }) => userId);
}

export async function findMembership(
  database: Database,
  userId: string,
): Promise<Membership | null> {
  const [members, hasBlock] = await Promise.all([
    database.models.HouseholdMember.findAll({
      include: [
        { association: 'peers', attributes: [], where: { userId } },
        { association: 'user', attributes: ['email'] },
        'household',
      ],
      order: ['id'],
      raw: true,
      nest: true,
    }),
    loadBlockPredicate(database, [userId]),
  ]);
  const household = members[0]?.household;
  if (!household) return null;

  const memberIds = members.map((member) => member.userId);
  return {
    household,
    ownerId: members.find(({ user }) => user.email !== null)?.userId ?? userId,
    memberIds,
    managedUserIds: members
      .filter(({ user }) => user.email === null)
      .map((member) => member.userId),
    visibleMemberIds: memberIds.filter((id) => !hasBlock(userId, id)),
  };
}

export async function getMembership(database: Database, userId: string): Promise<Membership> {
  const membership = await findMembership(database, userId);
  if (!membership) throw new HttpError('not_found', `User ${userId} has no household`);
  return membership;
}

/** Rejects unless `managedUserId` is a managed user in the household of `userId`. */
export async function assertManagedUser(
  database: Database,
  userId: string,
  managedUserId: string,
): Promise<void> {
  const { managedUserIds } = await getMembership(database, userId);
  if (!managedUserIds.includes(managedUserId)) {
    throw new HttpError('not_found', `No managed user of the household has id ${managedUserId}`);
  }
}

/** Returns `userId` and the members whom no block hides from them; none without a household. */
export async function listVisibleMemberIds(database: Database, userId: string): Promise<string[]> {
  return (await findMembership(database, userId))?.visibleMemberIds ?? [];
}

export async function getOwnedHouseholdId(database: Database, userId: string): Promise<string> {
  const membership = await getMembership(database, userId);
  if (membership.ownerId !== userId) {
    throw new HttpError('forbidden', `User ${userId} is not the owner of their household`);
  }
  return membership.household.id;
}

/** Keeps the additions whose recipient can see the actor's follow and has not muted the item. */
export async function filterVisibleAdditions<
  Addition extends Pick<FamilyAddition, 'recipientId' | 'actorId' | 'itemId'>,
>(database: Database, additions: Addition[]): Promise<Addition[]> {
  if (additions.length === 0) return [];
  const actorIds = [...new Set(additions.map(({ actorId }) => actorId))];
  const hasBlock = await loadBlockPredicate(database, actorIds);
  const recipientIds = [...new Set(additions.map(({ recipientId }) => recipientId))];
  const itemIds = [...new Set(additions.map(({ itemId }) => itemId))];
  const trackedItems = await listTrackedItems(database, recipientIds, { itemIds });
  const mutedKeys = new Set(
    trackedItems
      .filter(({ isMuted }) => isMuted)
      .map(({ userId, itemId }) => `${userId}/${itemId}`),
  );
  const pairs = additions
    .filter(({ recipientId, itemId }) => !mutedKeys.has(`${recipientId}/${itemId}`))
    .filter(({ actorId, recipientId }) => !hasBlock(actorId, recipientId))
    .map((addition) => ({ userId: addition.actorId, targetId: addition.itemId, addition }));
  const targets = await listVisibleTargets(database, actorIds.map(createHouseholdGrant), pairs);
  return targets.filter(({ isFollowed }) => isFollowed).map(({ addition }) => addition);
}
