import { ensureDetails } from '../../catalog-sync/ensure-details.js';
import type { AppContext } from '../../context.js';
import { recordFamilyAddition } from '../../modules/alerts/family-alerts/service.js';
import { findTarget, type CatalogTarget } from '../../modules/catalog/storage/queries.js';
import { addToRefreshSchedule } from '../../modules/catalog/storage/refresh-service.js';
import { recordFeedEvents } from '../../modules/social/feed/service.js';
import { deleteGroupMembers } from '../../modules/social/viewing-groups/service.js';
import type {
  FollowMutation,
  FollowOptionsMutation,
} from '../../modules/tracking/follows/schemas.js';
import { ensureFollowRow, writeFollow } from '../../modules/tracking/follows/service.js';
import { applyMutation } from '../run-user-write.js';

export async function setFollow(
  context: AppContext,
  userId: string,
  requestedTarget: CatalogTarget,
  mutation: FollowMutation,
): Promise<void> {
  const { isFollowed } = mutation;
  const target = isFollowed
    ? await ensureDetails(context, requestedTarget, userId)
    : requestedTarget;
  await applyMutation(context, userId, mutation, async (updatedAt) => {
    const hasChanged = await writeFollow(context, { userId, target, isFollowed, updatedAt });
    if (!hasChanged) return;

    if (isFollowed) {
      await addToRefreshSchedule(context.database, target);
      await recordFeedEvents(context, [userId], 'added', target);
      await recordFamilyAddition(context, userId, target.id);
    } else {
      await deleteGroupMembers(context.database, target.id, [userId]);
    }
  });
}

export function setFollowOptions(
  context: AppContext,
  userId: string,
  { targetType, id }: CatalogTarget,
  mutation: FollowOptionsMutation,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, userId, mutation, async (updatedAt) => {
    const follow = await ensureFollowRow(database, userId, { targetType, id });
    const { isMuted, alertMode, isPrivate } = mutation;
    if ((isMuted !== undefined || alertMode) && follow.muteUpdatedAt <= updatedAt) {
      await follow.update({ isMuted, alertMode, muteUpdatedAt: updatedAt });
    }
    // A custom item is always private.
    const isInCatalog = (await findTarget(database, { targetType, id })) !== null;
    if (isPrivate !== undefined && isInCatalog && follow.privacyUpdatedAt <= updatedAt) {
      await follow.update({ isPrivate, privacyUpdatedAt: updatedAt });
      if (isPrivate) await deleteGroupMembers(database, id, [userId]);
    }
  });
}
