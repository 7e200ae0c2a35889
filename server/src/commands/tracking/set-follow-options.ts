import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import type { CatalogTarget } from '../../modules/catalog/storage/queries.js';
import type { FollowOptionsMutation } from '../../modules/tracking/follows/schemas.js';
import { deleteGroupMembers } from '../../modules/social/viewing-groups/service.js';
import { applyMutation } from './apply-mutation.js';

export function setFollowOptions(
  context: AppContext,
  userId: string,
  { targetType, id }: CatalogTarget,
  mutation: FollowOptionsMutation,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, userId, mutation, async (updatedAt) => {
    const follow = await database.models.Follow.findOne({
      where: { userId, targetType, targetId: id },
    });
    if (!follow) {
      throw new HttpError('not_found', `The user has never followed ${targetType} ${id}`);
    }

    const { isMuted, isPrivate } = mutation;
    if (isMuted !== undefined && follow.muteUpdatedAt <= updatedAt) {
      await follow.update({ isMuted, muteUpdatedAt: updatedAt });
    }
    if (isPrivate !== undefined && follow.privacyUpdatedAt <= updatedAt) {
      await follow.update({ isPrivate, privacyUpdatedAt: updatedAt });
      if (isPrivate) await deleteGroupMembers(database, id, [userId]);
    }
  });
}
