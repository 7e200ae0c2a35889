import { Op } from 'sequelize';

import type { AppContext } from '../../context.js';
import { advanceReadMarker } from '../../modules/social/feed/service.js';

/** Marks the events and recommendations up to `instant`, clamped to the server's time, as seen. */
export function markFeedSeen(
  { database, clock }: AppContext,
  userId: string,
  instant: number,
): Promise<void> {
  const seenUntil = Math.min(instant, clock.getNow());
  return database.runWriteTransaction(async () => {
    await advanceReadMarker(database, userId, seenUntil);
    await database.models.Recommendation.update(
      { isSeen: true },
      { where: { recipientId: userId, isSeen: false, createdAt: { [Op.lte]: seenUntil } } },
    );
  });
}
