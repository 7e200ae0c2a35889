import type { AppContext } from '../context.js';
import { deleteFriendship } from '../modules/friends/service.js';

export function removeFriend(
  { database }: AppContext,
  userId: string,
  friendId: string,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    await deleteFriendship(database, userId, friendId);
  });
}
