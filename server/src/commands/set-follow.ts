import type { AppContext } from '../context.js';
import { recordFeedEvents } from '../modules/feed/service.js';
import type { FollowMutation, FollowTarget } from '../modules/follows/schemas.js';
import { writeFollow } from '../modules/follows/service.js';
import { resetNextAlertAt } from '../modules/users/service.js';
import { applyMutation } from './apply-mutation.js';

export async function setFollow(
  context: AppContext,
  userId: string,
  target: FollowTarget,
  mutation: FollowMutation,
): Promise<void> {
  const { isFollowed } = mutation;
  await applyMutation(context, userId, mutation, async (updatedAt) => {
    const hasChanged = await writeFollow(context, { userId, target, isFollowed, updatedAt });
    if (!hasChanged) return;

    await recordFeedEvents(context, [userId], 'added', target);
    await resetNextAlertAt(context.database, [userId]);
  });
}
