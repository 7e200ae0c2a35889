import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { ViewingGroupMember } from '../../../database/models/households.js';
import { HttpError } from '../../../http/errors.js';
import { groupBy } from '../../../lib/collections.js';
import { getFollowOptions } from '../../tracking/follows/queries.js';
import { getItem } from '../../tracking/items/queries.js';
import { findMembership, listVisibleMemberIds } from '../households/queries.js';
import { assertGroupKind, assertGroupSize } from './policy.js';
import { canPairAll, listGroupMembers } from './queries.js';
import type { Assignment } from './schemas.js';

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

function hasSameIds(leftIds: string[], rightIds: string[]): boolean {
  return leftIds.length === rightIds.length && leftIds.every((id) => rightIds.includes(id));
}

/**
 * Returns the members whom `assignment` takes out of the actor's group, which has `currentIds`. It
 * is refused if the actor's screen showed that group with other members.
 */
function getRemovedIds(
  actorId: string,
  currentIds: string[],
  { memberIds, previousMemberIds = currentIds }: Assignment,
): string[] {
  const ownIds = [actorId, ...currentIds];
  const isOtherGroup =
    previousMemberIds.length > 0 && !previousMemberIds.some((id) => ownIds.includes(id));
  if (isOtherGroup || hasSameIds(currentIds, memberIds)) return [];
  if (!hasSameIds(currentIds, previousMemberIds)) {
    throw new HttpError('stale_value', 'previousMemberIds differs from the members of the group');
  }
  return currentIds.filter((id) => !memberIds.includes(id));
}

/**
 * Managed users cannot act, so any member of their household takes them out of a group that has no
 * account in it. Returns whether `assignment` changes such a group.
 */
async function shrinkManagedGroup(
  database: Database,
  actorId: string,
  itemId: string,
  assignment: Assignment,
): Promise<boolean> {
  const { previousMemberIds = [] } = assignment;
  const [firstId] = previousMemberIds;
  const managedUserIds = (await findMembership(database, actorId))?.managedUserIds ?? [];
  if (!firstId || !previousMemberIds.every((id) => managedUserIds.includes(id))) return false;

  const members = await listGroupMembers(database, { itemId, userId: firstId });
  const currentIds = members.map(({ userId }) => userId);
  await deleteGroupMembers(database, itemId, getRemovedIds(firstId, currentIds, assignment));
  return true;
}

/**
 * Takes `removedIds` out of the group of `actorId`. The co-viewers among them continue as a group of
 * their own, except a single one who is dropped from a group in which other co-viewers remain.
 */
async function splitWatchGroup(
  database: Database,
  actorId: string,
  itemId: string,
  currentIds: string[],
  removedIds: string[],
): Promise<void> {
  const coViewerIds = removedIds.filter((id) => id !== actorId);
  const hasRemainingCoViewers = coViewerIds.length < currentIds.length - 1;
  const continuingIds = coViewerIds.length === 1 && hasRemainingCoViewers ? [] : coViewerIds;
  await database.models.ViewingGroupMember.update(
    { groupId: randomUUID() },
    { where: { itemId, userId: continuingIds } },
  );
  await deleteGroupMembers(
    database,
    itemId,
    removedIds.filter((id) => !continuingIds.includes(id)),
  );
}

/**
 * Makes `assignment.memberIds` a group for `itemId` and returns the ids that joined. Without members
 * it ends the group of `actorId`. Another account's group can be extended but never split.
 */
export async function writeWatchGroup(
  context: AppContext,
  actorId: string,
  itemId: string,
  assignment: Assignment,
): Promise<string[]> {
  const { database } = context;
  const { memberIds } = assignment;
  assertGroupKind(await getItem(database, itemId), 'watch');
  assertGroupSize(memberIds.length);
  const isManagedGroup = await shrinkManagedGroup(database, actorId, itemId, assignment);
  if (isManagedGroup && memberIds.length === 0) return [];

  const members = await listGroupMembers(database, { itemId, userId: [actorId, ...memberIds] });
  const actorGroupId = members.find(({ userId }) => userId === actorId)?.groupId;
  const currentIds = members
    .filter(({ groupId }) => groupId === actorGroupId)
    .map(({ userId }) => userId);
  const removedIds = getRemovedIds(actorId, currentIds, assignment);
  if (memberIds.length === 0) {
    if (!(assignment.previousMemberIds ?? currentIds).includes(actorId)) {
      throw new HttpError(
        'viewing_group_conflict',
        `The user is not in this group for item ${itemId}`,
      );
    }
    await deleteGroupMembers(database, itemId, removedIds);
    return [];
  }

  await assertWatchConsent(database, actorId, memberIds);
  const otherMembers = members.filter(({ groupId }) => groupId !== actorGroupId);
  await assertNoGroupSplit(database, actorId, otherMembers, memberIds);
  await splitWatchGroup(database, actorId, itemId, currentIds, removedIds);

  // The largest group continues, so that its members' queued marks still reach each other.
  const keptMembers = members.filter(({ userId }) => memberIds.includes(userId));
  const keptGroups = [...groupBy(keptMembers, ({ groupId }) => groupId).values()];
  const [largestGroup] = keptGroups.sort((left, right) => right.length - left.length);
  const groupId = largestGroup?.[0].groupId ?? randomUUID();
  const joinedIds = memberIds.filter((id) => !largestGroup?.some(({ userId }) => userId === id));
  await insertGroupMembers(context, actorId, { itemId, groupId, kind: 'watch' }, joinedIds);
  return joinedIds;
}
