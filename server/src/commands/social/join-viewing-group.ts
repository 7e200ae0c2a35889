import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../context.js';
import { filterManagedUserIds } from '../../modules/accounts/users/queries.js';
import type { CatalogTarget } from '../../modules/catalog/storage/queries.js';
import { addToRefreshSchedule } from '../../modules/catalog/storage/refresh-service.js';
import {
  insertReadingInvitations,
  joinReadingGroup,
} from '../../modules/social/viewing-groups/reading-service.js';
import type {
  Assignment,
  ReadingInvitationRequest,
} from '../../modules/social/viewing-groups/schemas.js';
import { writeWatchGroup } from '../../modules/social/viewing-groups/service.js';
import { getFollowedIds } from '../../modules/tracking/follows/queries.js';
import { isFollowLimitReached, writeFollow } from '../../modules/tracking/follows/service.js';
import { applyMutation, runUserWrite } from '../run-user-write.js';

/** Records no feed event or family alert, and does nothing for a member at the follow limit. */
export function followGroupItem(
  context: AppContext,
  userId: string,
  itemId: string,
): Promise<void> {
  const { database, clock } = context;
  const target: CatalogTarget = { targetType: 'item', id: itemId };
  return runUserWrite(database, userId, async () => {
    // Rewriting an existing follow would override an unfollow that its user has queued offline.
    const followedIds = await getFollowedIds(database, userId, 'item', [itemId]);
    if (followedIds.has(itemId) || (await isFollowLimitReached(database, userId))) return;
    await writeFollow(context, { userId, target, isFollowed: true, updatedAt: clock.getNow() });
    await addToRefreshSchedule(database, target);
  });
}

/**
 * A mutation, so it can be undone by its `mutationId`. Managed users have no follows, so `actorId`
 * follows an item that is assigned only to them.
 */
export function setWatchGroup(
  context: AppContext,
  actorId: string,
  itemId: string,
  { mutationId = randomUUID(), ...assignment }: Assignment,
): Promise<void> {
  return applyMutation(context, actorId, { mutationId }, async () => {
    const joinedIds = await writeWatchGroup(context, actorId, itemId, assignment);
    const { memberIds } = assignment;
    const managedUserIds = await filterManagedUserIds(context.database, memberIds);
    const isManagedGroup = memberIds.length > 0 && managedUserIds.length === memberIds.length;
    const followerIds = isManagedGroup
      ? [actorId]
      : joinedIds.filter((id) => !managedUserIds.includes(id));
    for (const userId of followerIds) await followGroupItem(context, userId, itemId);
  });
}

export function sendReadingInvitations(
  context: AppContext,
  inviterId: string,
  request: ReadingInvitationRequest,
): Promise<void> {
  return context.database.runWriteTransaction(async () => {
    await insertReadingInvitations(context, inviterId, request);
    await followGroupItem(context, inviterId, request.itemId);
  });
}

export function acceptReadingInvitation(
  context: AppContext,
  userId: string,
  invitationId: string,
): Promise<void> {
  return context.database.runWriteTransaction(async () => {
    const itemId = await joinReadingGroup(context, userId, invitationId);
    await followGroupItem(context, userId, itemId);
  });
}
