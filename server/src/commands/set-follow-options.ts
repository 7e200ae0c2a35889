import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import type { FollowOptionsMutation, FollowTarget } from '../modules/follows/schemas.js';
import { resetNextAlertAt } from '../modules/users/service.js';
import { deleteGroupMembers } from '../modules/viewing-groups/service.js';
import { applyMutation } from './apply-mutation.js';

export function setFollowOptions(
  context: AppContext,
  userId: string,
  { targetType, id }: FollowTarget,
  mutation: FollowOptionsMutation,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, userId, mutation, async () => {
    const follow = await database.models.Follow.findOne({
      where: { userId, targetType, targetId: id },
    });
    if (!follow)
      throw new HttpError('not_found', `The user has never followed ${targetType} ${id}`);

    await follow.update({ isMuted: mutation.isMuted, isPrivate: mutation.isPrivate });
    if (mutation.isPrivate) await deleteGroupMembers(database, id, [userId]);
    await resetNextAlertAt(database, [userId]);
  });
}
