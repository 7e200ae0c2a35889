import type { AppContext } from '../../context.js';
import type { FollowTarget } from '../../modules/tracking/follows/schemas.js';
import { isFollowLimitReached, writeFollow } from '../../modules/tracking/follows/service.js';
import { resetNextAlertAt } from '../../modules/accounts/users/service.js';
import type { ReadingInvitationRequest } from '../../modules/social/viewing-groups/reading-schemas.js';
import {
  insertReadingInvitations,
  joinReadingGroup,
} from '../../modules/social/viewing-groups/reading-service.js';
import { writeWatchGroup } from '../../modules/social/viewing-groups/service.js';

/** Records no feed event or family alert, and skips a member who is at the follow limit. */
async function followGroupItem(
  context: AppContext,
  itemId: string,
  userIds: string[],
): Promise<void> {
  const { database, clock } = context;
  const target: FollowTarget = { targetType: 'item', id: itemId };
  for (const userId of userIds) {
    // Rewriting an existing follow would override an unfollow that its user has queued offline.
    const where = { userId, targetType: target.targetType, targetId: itemId, isFollowed: true };
    const isFollowed = (await database.models.Follow.count({ where })) > 0;
    if (isFollowed || (await isFollowLimitReached(database, userId))) continue;
    await writeFollow(context, { userId, target, isFollowed: true, updatedAt: clock.getNow() });
  }
  await resetNextAlertAt(database, userIds);
}

export function setWatchGroup(
  context: AppContext,
  actorId: string,
  itemId: string,
  memberIds: string[],
): Promise<void> {
  return context.database.runWriteTransaction(async () => {
    const joinedIds = await writeWatchGroup(context, actorId, itemId, memberIds);
    await followGroupItem(context, itemId, joinedIds);
  });
}

export function sendReadingInvitations(
  context: AppContext,
  inviterId: string,
  request: ReadingInvitationRequest,
): Promise<void> {
  return context.database.runWriteTransaction(async () => {
    await insertReadingInvitations(context, inviterId, request);
    await followGroupItem(context, request.itemId, [inviterId]);
  });
}

export function acceptReadingInvitation(
  context: AppContext,
  userId: string,
  invitationId: string,
): Promise<void> {
  return context.database.runWriteTransaction(async () => {
    const itemId = await joinReadingGroup(context, userId, invitationId);
    await followGroupItem(context, itemId, [userId]);
  });
}
