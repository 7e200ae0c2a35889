import type { AppContext } from '../../context.js';
import { getFriend } from '../../modules/social/friends/queries.js';
import type { Friend, FriendSettingsUpdate } from '../../modules/social/friends/schemas.js';
import { endInvalidPairings } from '../../modules/social/viewing-groups/service.js';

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
