import type { AppContext } from '../context.js';
import { getFriend } from '../modules/friends/queries.js';
import type { Friend, FriendSettingsUpdate } from '../modules/friends/schemas.js';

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
    return getFriend(database, userId, friendId);
  });
}
