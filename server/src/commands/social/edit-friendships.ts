import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import { getFriend } from '../../modules/social/friends/queries.js';
import type { Friend, FriendSettingsUpdate } from '../../modules/social/friends/schemas.js';
import {
  createFriendship,
  deleteFriendship,
  writeFriendSettings,
} from '../../modules/social/friends/service.js';
import {
  findFriendByRedeemedToken,
  getRedeemableInvite,
} from '../../modules/social/invites/queries.js';
import { consumeInvite, excludeFromInvites } from '../../modules/social/invites/service.js';
import { insertBlock } from '../../modules/social/moderation/service.js';
import { endInvalidPairings } from '../../modules/social/viewing-groups/pairing-service.js';

/** Consumes `token` and returns its sender as the new friend of `userId`, also when repeated. */
export function redeemInvite(context: AppContext, userId: string, token: string): Promise<Friend> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const friend = await findFriendByRedeemedToken(database, userId, token);
    if (friend) return friend;

    const invite = await getRedeemableInvite(context, userId, token);
    await consumeInvite(context, invite, userId);
    await createFriendship(context, invite, userId);
    return getFriend(database, userId, invite.inviterId);
  });
}

export function updateFriendSettings(
  { database }: AppContext,
  userId: string,
  friendId: string,
  update: FriendSettingsUpdate,
): Promise<Friend> {
  return database.runWriteTransaction(async () => {
    await writeFriendSettings(database, userId, friendId, update);
    await endInvalidPairings(database, userId, friendId);
    return getFriend(database, userId, friendId);
  });
}

export function removeFriend(context: AppContext, userId: string, friendId: string): Promise<void> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const hasDeleted = await deleteFriendship(database, userId, friendId);
    if (!hasDeleted) throw new HttpError('not_found', `No friend has id ${friendId}`);
    await excludeFromInvites(context, userId, friendId);
    await endInvalidPairings(database, userId, friendId);
  });
}

export function blockUser(context: AppContext, userId: string, blockedId: string): Promise<void> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const isBlocked = await insertBlock(context, userId, blockedId);
    if (!isBlocked) return;
    await deleteFriendship(database, userId, blockedId);
    await excludeFromInvites(context, userId, blockedId);
    await endInvalidPairings(database, userId, blockedId);
  });
}
