import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getItem } from '../../tracking/items/queries.js';
import { listPendingEntries } from './queries.js';
import { getReleaseKeys } from './release-keys.js';

/** Pins the next exactly dated release of `itemId`, in place of the viewer's current countdown. */
export async function setCountdown(
  database: Database,
  viewer: Viewer,
  itemId: string,
): Promise<void> {
  const item = await getItem(database, itemId);
  const [releaseKey] = (await listPendingEntries(database, viewer, item.id)).flatMap(
    getReleaseKeys,
  );
  if (!releaseKey) {
    throw new HttpError('countdown_unavailable', `Item ${itemId} has no exact future release date`);
  }
  await database.runWriteTransaction(() =>
    database.executeStatement(
      `INSERT OR REPLACE INTO countdowns (user_id, item_id, release_key)
       VALUES ($userId, $itemId, $releaseKey)`,
      { userId: viewer.userId, itemId, releaseKey },
    ),
  );
}

export function deleteCountdown(database: Database, userId: string): Promise<void> {
  return database.runWriteTransaction(() =>
    database.executeStatement('DELETE FROM countdowns WHERE user_id = $userId', { userId }),
  );
}
