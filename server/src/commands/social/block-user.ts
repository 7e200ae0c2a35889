import type { AppContext } from '../../context.js';
import { deleteFriendship } from '../../modules/social/friends/service.js';
import { insertBlock } from '../../modules/social/moderation/service.js';
import { endInvalidPairings } from '../../modules/social/viewing-groups/service.js';

export function blockUser(context: AppContext, userId: string, blockedId: string): Promise<void> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    await insertBlock(context, userId, blockedId);
    await deleteFriendship(database, userId, blockedId);
    await endInvalidPairings(database, userId, [blockedId]);
  });
}
