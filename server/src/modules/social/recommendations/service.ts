import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import { HttpError } from '../../../http/errors.js';
import { REPEAT_WINDOW_MS } from '../../../http/idempotency.js';
import { getItem } from '../../tracking/items/queries.js';
import type { RecommendationRequest, RecommendationUpdate } from './schemas.js';

/**
 * Sends to all of `friendIds` or to none. It replaces the sender's earlier one of the same item,
 * unless that has the same note and is within `REPEAT_WINDOW_MS`.
 */
export function sendRecommendation(
  { database, clock }: AppContext,
  senderId: string,
  { itemId, friendIds, note = '' }: RecommendationRequest,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { Friendship, Recommendation } = database.models;
    await getItem(database, itemId);
    const friendCount = await Friendship.count({
      where: { viewerId: senderId, ownerId: friendIds },
    });
    if (friendCount < friendIds.length) {
      throw new HttpError('not_found', 'friendIds has an id that is not a friend');
    }
    const values = {
      note: note === '' ? null : note,
      isSeen: false,
      isDismissed: false,
      createdAt: clock.getNow(),
    };
    const where = { recipientId: friendIds, senderId, itemId };
    const repeats = await Recommendation.findAll({
      where: {
        ...where,
        note: values.note,
        createdAt: { [Op.gt]: values.createdAt - REPEAT_WINDOW_MS },
      },
    });
    // An earlier row keeps its id, by which the recipient's open screen dismisses it.
    await Recommendation.update(values, {
      where: { ...where, id: { [Op.notIn]: repeats.map(({ id }) => id) } },
    });
    await Recommendation.bulkCreate(
      friendIds.map((recipientId) => ({ ...values, recipientId, senderId, itemId })),
      { ignoreDuplicates: true },
    );
  });
}

export function updateRecommendation(
  { database }: AppContext,
  recipientId: string,
  id: string,
  update: RecommendationUpdate,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const recommendation = await database.models.Recommendation.findOne({
      where: { id, recipientId },
    });
    if (!recommendation) throw new HttpError('not_found', `No recommendation has id ${id}`);
    await recommendation.update(update);
  });
}
