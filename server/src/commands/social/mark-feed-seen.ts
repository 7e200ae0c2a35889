import { Op } from 'sequelize';

import type { AppContext } from '../../context.js';

/** Marks the events and recommendations up to `instant`, clamped to the server's time, as seen. */
export function markFeedSeen(
  { database, clock }: AppContext,
  userId: string,
  instant: number,
): Promise<void> {
  const seenUntil = Math.min(instant, clock.getNow());
  return database.runWriteTransaction(async () => {
    const { FeedReadMarker, Recommendation } = database.models;
    const marker = await FeedReadMarker.findByPk(userId);
    // A second device with an older page must not move the marker back.
    if (!marker || marker.seenUntil < seenUntil) await FeedReadMarker.upsert({ userId, seenUntil });
    await Recommendation.update(
      { isSeen: true },
      { where: { recipientId: userId, isSeen: false, createdAt: { [Op.lte]: seenUntil } } },
    );
  });
}
