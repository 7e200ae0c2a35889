import type { AppContext } from '../context.js';
import { recordFamilyAddition } from '../modules/family-alerts/service.js';
import { recordFeedEvents } from '../modules/feed/service.js';
import type { FollowMutation, FollowTarget } from '../modules/follows/schemas.js';
import { writeFollow } from '../modules/follows/service.js';
import { resetNextAlertAt } from '../modules/users/service.js';
import { deleteGroupMembers } from '../modules/viewing-groups/service.js';
import { applyMutation } from './apply-mutation.js';
import { ensureDetails } from './refresh-target.js';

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
