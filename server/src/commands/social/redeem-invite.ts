import type { AppContext } from '../../context.js';
import { getFriend } from '../../modules/social/friends/queries.js';
import type { Friend } from '../../modules/social/friends/schemas.js';
import { createFriendship } from '../../modules/social/friends/service.js';
import { getRedeemableInvite } from '../../modules/social/invites/queries.js';
import { closeInvites } from '../../modules/social/invites/service.js';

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
