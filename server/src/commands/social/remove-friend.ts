import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import { deleteFriendship } from '../../modules/social/friends/service.js';
import { endInvalidPairings } from '../../modules/social/viewing-groups/service.js';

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
