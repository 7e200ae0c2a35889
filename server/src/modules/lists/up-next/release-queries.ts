import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { getMarkKey } from './audience-queries.js';
import type { UpNextItem } from './schemas.js';
import { selectShowTotals, type MarkScope, type MarkTotals } from './up-next-sql.js';

export type ReleaseFacts = Pick<UpNextItem, 'latestRelease' | 'releaseDate' | 'releasedCount'>;

/** An item that is out. */
export interface ReleasedItem extends ReleaseFacts {
  id: string;
  /** Omits the users who have no mark on it. */
  markTotals: MarkTotals[];
}

/** Returns those of `showIds` that have an aired episode. */
export async function listReleasedShows(
  database: Database,
  viewer: Viewer,
  scope: MarkScope,
  showIds: string[],
): Promise<ReleasedItem[]> {
  const rows = await selectShowTotals(database, viewer, scope, showIds);
  const airedRows = rows.filter(({ releasedCount }) => releasedCount > 0);
  return [...groupBy(airedRows, ({ itemId }) => itemId)].map(([id, markTotals]) => {
    const { releaseDate, releasedCount } = markTotals[0];
    return { id, latestRelease: null, releaseDate, releasedCount, markTotals };
  });
}

/** Returns those of `itemIds`, which have no episodes, that are out and that a user has not marked. */
export async function listReleasedItems(
  database: Database,
  viewer: Viewer,
  { userIds, concealedMarkKeys }: MarkScope,
  itemIds: string[],
): Promise<ReleasedItem[]> {
  const storedMarks = await database.models.ItemMark.findAll({
    attributes: ['userId', 'itemId', 'isDone', 'updatedAt'],
    where: { userId: userIds, itemId: itemIds },
    raw: true,
  });
  const concealedKeys = new Set(concealedMarkKeys);
  const marksByItemId = groupBy(
    storedMarks.filter(({ userId, itemId }) => !concealedKeys.has(getMarkKey(userId, itemId))),
    ({ itemId }) => itemId,
  );
  const unfinishedIds = itemIds.filter(
    (id) => marksByItemId.get(id)?.filter(({ isDone }) => isDone).length !== userIds.length,
  );
  const items = await listScheduledItems(database, viewer, unfinishedIds);
  return items.flatMap(({ id, latestRelease }) => {
    if (!latestRelease) return [];
    const markTotals = (marksByItemId.get(id) ?? []).map(({ userId, isDone, updatedAt }) => ({
      userId,
      watchedCount: Number(isDone),
      lastWatchedAt: null,
      lastMarkedAt: updatedAt,
      firstUnwatchedAt: null,
    }));
    return { id, latestRelease, releaseDate: latestRelease.date, releasedCount: 1, markTotals };
  });
}
