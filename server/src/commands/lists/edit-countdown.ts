import type { Database } from '../../database/database.js';
import { HttpError } from '../../http/errors.js';
import type { Viewer } from '../../lib/viewer.js';
import { addToRefreshSchedule } from '../../modules/catalog/storage/refresh-service.js';
import { findNextReleaseKey } from '../../modules/lists/widgets/queries.js';
import { getItem } from '../../modules/tracking/items/queries.js';

/** Pins the next exactly dated release of `itemId`, in place of the viewer's current countdown. */
export function setCountdown(database: Database, viewer: Viewer, itemId: string): Promise<void> {
  return database.runWriteTransaction(async () => {
    const item = await getItem(database, itemId, viewer.userId);
    const releaseKey = await findNextReleaseKey(database, viewer, item.id);
    if (!releaseKey) {
      throw new HttpError(
        'countdown_unavailable',
        `Item ${itemId} has no exact future release date`,
      );
    }
    await database.models.Countdown.upsert({ userId: viewer.userId, itemId, releaseKey });
    await addToRefreshSchedule(database, { targetType: 'item', id: itemId });
  });
}

/** With `itemId`, a countdown to another item stays. */
export async function deleteCountdown(
  database: Database,
  userId: string,
  itemId?: string,
): Promise<void> {
  await database.runWriteTransaction(() =>
    database.models.Countdown.destroy({ where: { userId, ...(itemId && { itemId }) } }),
  );
}
