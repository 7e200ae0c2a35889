import type { AppContext } from '../context.js';
import { deleteFriendship } from '../modules/friends/service.js';
import { endInvalidPairings } from '../modules/viewing-groups/service.js';

export function removeFriend(
  { database }: AppContext,
  userId: string,
  friendId: string,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const hasDeleted = await deleteFriendship(database, userId, friendId);
    if (hasDeleted) await endInvalidPairings(database, userId, [friendId]);
  });
}
