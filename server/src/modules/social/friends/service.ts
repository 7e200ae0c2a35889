import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { Invite } from '../../../database/models/friends.js';
import { HttpError } from '../../../http/errors.js';
import { MAX_FRIEND_COUNT } from './schemas.js';

/** The inviter shares what `invite` names. `inviteeId` shares nothing until they choose. */
export async function createFriendship(
  { database, clock }: AppContext,
  invite: Pick<Invite, 'inviterId' | 'categories' | 'isFinishedIncluded'>,
  inviteeId: string,
): Promise<void> {
  const { Friendship } = database.models;
  const { inviterId, categories, isFinishedIncluded } = invite;
  for (const viewerId of [inviterId, inviteeId]) {
    if ((await Friendship.count({ where: { viewerId } })) >= MAX_FRIEND_COUNT) {
      throw new HttpError(
        'friend_limit_reached',
        `friendCount has reached limit ${MAX_FRIEND_COUNT}`,
      );
    }
  }
  const createdAt = clock.getNow();
  await Friendship.bulkCreate([
    { ownerId: inviterId, viewerId: inviteeId, categories, isFinishedIncluded, createdAt },
    { ownerId: inviteeId, viewerId: inviterId, createdAt },
  ]);
}

/** Also deletes their recommendations, by cascade. Returns whether the two were friends. */
export async function deleteFriendship(
  database: Database,
  userId: string,
  friendId: string,
): Promise<boolean> {
  const userIds = [userId, friendId];
  const where = { viewerId: userIds, ownerId: userIds };
  return (await database.models.Friendship.destroy({ where })) > 0;
}
