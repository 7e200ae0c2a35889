import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { Invite } from '../../../database/models/friends.js';
import { HttpError } from '../../../http/errors.js';
import { CATEGORIES } from '../../../lib/catalog-enums.js';
import { applySelectionChanges } from '../../../lib/collections.js';
import { MAX_FRIEND_COUNT, type FriendSettingsUpdate } from './schemas.js';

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

export async function writeFriendSettings(
  database: Database,
  ownerId: string,
  viewerId: string,
  { categoryChanges, ...update }: FriendSettingsUpdate,
): Promise<void> {
  const friendship = await database.models.Friendship.findOne({ where: { ownerId, viewerId } });
  if (!friendship) throw new HttpError('not_found', `No friend has id ${viewerId}`);
  const selection = update.categories ?? friendship.categories;
  await friendship.update({
    ...update,
    categories: applySelectionChanges(CATEGORIES, selection, categoryChanges),
  });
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
