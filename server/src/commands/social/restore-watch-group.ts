import type { AppContext } from '../../context.js';
import { MINUTE_MS } from '../../lib/time.js';
import type { FollowTarget } from '../../modules/tracking/follows/schemas.js';
import { writeFollow } from '../../modules/tracking/follows/service.js';
import { resetNextAlertAt } from '../../modules/accounts/users/service.js';
import { listImplicitFollowerIds } from '../../modules/social/viewing-groups/queries.js';
import { deleteWatchGroup } from '../../modules/social/viewing-groups/service.js';
import { setWatchGroup } from './join-viewing-group.js';

const UNDO_WINDOW_MS = MINUTE_MS;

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
  const target: FollowTarget = { targetType: 'item', id: itemId };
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
      await writeFollow(context, { userId, target, isFollowed: false, updatedAt: now });
    }
    await resetNextAlertAt(database, removedIds);
  });
}
