import type { AppContext } from '../context.js';
import { insertBlock } from '../modules/moderation/service.js';
import { removeFriend } from './remove-friend.js';

export function blockUser(context: AppContext, userId: string, blockedId: string): Promise<void> {
  return context.database.runWriteTransaction(async () => {
    await insertBlock(context, userId, blockedId);
    await removeFriend(context, userId, blockedId);
  });
}
