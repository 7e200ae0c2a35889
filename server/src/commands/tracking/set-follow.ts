import type { AppContext } from '../../context.js';
import { recordFamilyAddition } from '../../modules/alerts/family-alerts/service.js';
import { recordFeedEvents } from '../../modules/social/feed/service.js';
import type { FollowMutation, FollowTarget } from '../../modules/tracking/follows/schemas.js';
import { writeFollow } from '../../modules/tracking/follows/service.js';
import { resetNextAlertAt } from '../../modules/accounts/users/service.js';
import { deleteGroupMembers } from '../../modules/social/viewing-groups/service.js';
import { applyMutation } from './apply-mutation.js';
import { ensureDetails } from '../../catalog-sync/ensure-details.js';

export async function setFollow(
  context: AppContext,
  userId: string,
  requestedTarget: FollowTarget,
  mutation: FollowMutation,
): Promise<void> {
  const { isFollowed, isUndo } = mutation;
  const target = isFollowed ? await ensureDetails(context, requestedTarget) : requestedTarget;
  await applyMutation(context, userId, mutation, async (updatedAt) => {
    const hasChanged = await writeFollow(context, {
      userId,
      target,
      isFollowed,
      isUndo,
      updatedAt,
    });
    if (!hasChanged) return;

    if (isFollowed) {
      await recordFeedEvents(context, [userId], 'added', target);
      await recordFamilyAddition(context, userId, target.id);
    } else {
      await deleteGroupMembers(context.database, target.id, [userId]);
    }
    await resetNextAlertAt(context.database, [userId]);
  });
}
