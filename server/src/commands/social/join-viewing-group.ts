import type { AppContext } from '../../context.js';
import { MINUTE_MS } from '../../lib/time.js';
import type { CatalogTarget } from '../../modules/catalog/storage/queries.js';
import { addToRefreshSchedule } from '../../modules/catalog/storage/refresh-service.js';
import { listImplicitFollowerIds } from '../../modules/social/viewing-groups/queries.js';
import {
  insertReadingInvitations,
  joinReadingGroup,
} from '../../modules/social/viewing-groups/reading-service.js';
import type { ReadingInvitationRequest } from '../../modules/social/viewing-groups/schemas.js';
import { deleteWatchGroup, writeWatchGroup } from '../../modules/social/viewing-groups/service.js';
import { getFollowedIds } from '../../modules/tracking/follows/queries.js';
import { isFollowLimitReached, writeFollow } from '../../modules/tracking/follows/service.js';
import { runUserWrite } from '../run-user-write.js';

const UNDO_WINDOW_MS = MINUTE_MS;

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

export function setWatchGroup(
  context: AppContext,
  actorId: string,
  itemId: string,
  memberIds: string[],
): Promise<void> {
  return context.database.runWriteTransaction(async () => {
    const joinedIds = await writeWatchGroup(context, actorId, itemId, memberIds);
    for (const userId of joinedIds) await followGroupItem(context, userId, itemId);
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

/**
 * Undoes an assignment: sets the group of `actorId` to `memberIds`, or ends it if that is empty, and
 * removes the follows that joining created within `UNDO_WINDOW_MS` for those who are taken out.
 */
export function restoreWatchGroup(
  context: AppContext,
  actorId: string,
  itemId: string,
  memberIds: string[],
): Promise<void> {
  const { database, clock } = context;
  const target: CatalogTarget = { targetType: 'item', id: itemId };
  return database.runWriteTransaction(async () => {
    const now = clock.getNow();
    const followerIds = await listImplicitFollowerIds(
      database,
      actorId,
      itemId,
      now - UNDO_WINDOW_MS,
    );
    if (memberIds.length === 0) await deleteWatchGroup(database, actorId, itemId);
    else await setWatchGroup(context, actorId, itemId, memberIds);

    const removedIds = followerIds.filter((id) => !memberIds.includes(id));
    for (const userId of removedIds) {
      await runUserWrite(database, userId, () =>
        writeFollow(context, { userId, target, isFollowed: false, updatedAt: now }),
      );
    }
  });
}
