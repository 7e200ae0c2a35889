import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import { getFriend } from '../../modules/social/friends/queries.js';
import type { Friend, FriendSettingsUpdate } from '../../modules/social/friends/schemas.js';
import { createFriendship, deleteFriendship } from '../../modules/social/friends/service.js';
import { getRedeemableInvite } from '../../modules/social/invites/queries.js';
import { closeInvites } from '../../modules/social/invites/service.js';
import { insertBlock } from '../../modules/social/moderation/service.js';
import { endInvalidPairings } from '../../modules/social/viewing-groups/service.js';

/** Consumes `token` and returns its sender as the new friend of `userId`. */
export function redeemInvite(context: AppContext, userId: string, token: string): Promise<Friend> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const invite = await getRedeemableInvite(context, userId, token);
    const { id, inviterId, email } = invite;
    // A second email to the same address would otherwise let a removed friend add themselves again.
    await closeInvites(context, inviterId, email === null ? { id } : { email });
    await createFriendship(context, invite, userId);
    return getFriend(database, userId, inviterId);
  });
}

export function updateFriendSettings(
  { database }: AppContext,
  userId: string,
  friendId: string,
  update: FriendSettingsUpdate,
): Promise<Friend> {
  return database.runWriteTransaction(async () => {
    await database.models.Friendship.update(update, {
      where: { ownerId: userId, viewerId: friendId },
    });
    const friend = await getFriend(database, userId, friendId);
    await endInvalidPairings(database, userId, [friendId]);
    return friend;
  });
}

export function removeFriend(
  { database }: AppContext,
  userId: string,
  friendId: string,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const hasDeleted = await deleteFriendship(database, userId, friendId);
    if (!hasDeleted) throw new HttpError('not_found', `No friend has id ${friendId}`);
    await endInvalidPairings(database, userId, [friendId]);
  });
}

export function blockUser(context: AppContext, userId: string, blockedId: string): Promise<void> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    await insertBlock(context, userId, blockedId);
    await deleteFriendship(database, userId, blockedId);
    await endInvalidPairings(database, userId, [blockedId]);
  });
}
