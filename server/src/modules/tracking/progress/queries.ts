import type { Database } from '../../../database/database.js';
import { selectInChunks } from '../../../database/select-in-chunks.js';
import type { Viewer } from '../../../lib/viewer.js';
import {
  selectFinishedIndexes,
  selectProgressRows,
  selectUnwatchedMinutes,
  type UserItem,
} from './progress-sql.js';
import type { Progress } from './schemas.js';

export { selectUnwatchedShowIds as listUnwatchedShowIds } from './progress-sql.js';

/** Returns the minutes of each item that at least one of its users has not watched. */
export async function getUnwatchedMinutesByItemId(
  database: Database,
  viewer: Viewer,
  userIdsByItemId: Map<string, string[]>,
): Promise<Partial<Record<string, number>>> {
  const entries = await selectInChunks([...userIdsByItemId], (pairs) =>
    selectUnwatchedMinutes(database, viewer, pairs),
  );
  return Object.fromEntries(entries);
}

/** Keeps the `pairs` whose user has finished the item. */
export async function filterFinished<Pair extends UserItem>(
  database: Database,
  pairs: Pair[],
): Promise<Pair[]> {
  if (pairs.length === 0) return [];
  const finishedIndexes = new Set(await selectFinishedIndexes(database, pairs));
  return pairs.filter((_, index) => finishedIndexes.has(index));
}

/** Returns those of `itemIds` that `userId` has finished. */
export async function getFinishedItemIds(
  database: Database,
  userId: string,
  itemIds: string[],
): Promise<Set<string>> {
  const pairs = itemIds.map((itemId) => ({ userId, itemId }));
  return new Set((await filterFinished(database, pairs)).map((pair) => pair.itemId));
}

/** The result has an entry for each of `itemIds`. */
export async function getProgressByItemId(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<Map<string, Progress>> {
  if (itemIds.length === 0) return new Map();
  const [rows, finishedIds] = await Promise.all([
    selectProgressRows(database, viewer, itemIds),
    getFinishedItemIds(database, viewer.userId, itemIds),
  ]);
  return new Map(
    rows.map(({ itemId, totals, isLoved }) => [
      itemId,
      { ...totals, isFinished: finishedIds.has(itemId), isLoved: isLoved === 1 },
    ]),
  );
}
