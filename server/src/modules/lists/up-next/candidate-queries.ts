import type { Database } from '../../../database/database.js';
import { selectInChunks } from '../../../database/select-in-chunks.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getCustomItemIds } from '../../tracking/custom-items/queries.js';
import type { Audience } from './audience-queries.js';
import {
  listReleasedItems,
  listReleasedShows,
  type ReleasedItem,
  type ReleaseFacts,
} from './release-queries.js';
import type { Source } from './source-queries.js';
import type { MarkScope } from './up-next-sql.js';

export interface ViewerProgress {
  id: string;
  watchedCount: number;
  lastWatchedAt: number | null;
  wasCaughtUp: boolean;
  isHidden: boolean;
}

/** An item that is out, with the progress of those whom it can be listed for. */
export interface Candidate
  extends Omit<Source, 'minReleaseDate' | 'isForManagedUsers'>, ReleaseFacts {
  viewers: ViewerProgress[];
}

async function getReleasedItemsById(
  database: Database,
  viewer: Viewer,
  scope: MarkScope,
  sources: Source[],
): Promise<Map<string, ReleasedItem>> {
  const customIds = await getCustomItemIds(database, viewer.userId);
  const hasEpisodes = ({ category, itemId }: Source): boolean =>
    category === 'tv' && !customIds.has(itemId);
  const showIds = sources.filter(hasEpisodes).map(({ itemId }) => itemId);
  const otherIds = sources.filter((source) => !hasEpisodes(source)).map(({ itemId }) => itemId);
  const [shows, otherItems] = await Promise.all([
    selectInChunks(showIds, (ids) => listReleasedShows(database, viewer, scope, ids)),
    selectInChunks(otherIds, (ids) => listReleasedItems(database, viewer, scope, ids)),
  ]);
  return new Map([...shows, ...otherItems].map((item) => [item.id, item]));
}

function createProgress(id: string, item: ReleasedItem, hiddenAt?: number): ViewerProgress {
  const totals = item.markTotals.find(({ userId }) => userId === id);
  const lastWatchedAt = totals?.lastWatchedAt ?? null;
  return {
    id,
    watchedCount: totals?.watchedCount ?? 0,
    lastWatchedAt,
    wasCaughtUp: lastWatchedAt !== null && lastWatchedAt < (totals?.firstUnwatchedAt ?? Infinity),
    isHidden: hiddenAt !== undefined && hiddenAt >= (totals?.lastMarkedAt ?? 0),
  };
}

/** Returns what is out among `sources`. It can include items that every viewer has finished. */
export async function listCandidates(
  database: Database,
  viewer: Viewer,
  { marks }: Audience,
  sources: Source[],
): Promise<Candidate[]> {
  const { userId } = viewer;
  // Whoever watches, the other activities are the user's own.
  const userIds = [...new Set([...marks.userIds, userId])];
  const [itemsById, hiddenItems] = await Promise.all([
    getReleasedItemsById(database, viewer, { ...marks, userIds }, sources),
    database.models.HiddenItem.findAll({ where: { userId }, raw: true }),
  ]);
  const hiddenAtByItemId = new Map(hiddenItems.map(({ itemId, hiddenAt }) => [itemId, hiddenAt]));

  return sources.flatMap((source) => {
    const { itemId, category, minReleaseDate = '', isUnassigned, groups, coViewerIds } = source;
    const item = itemsById.get(itemId);
    if (!item || (item.releaseDate ?? '') < minReleaseDate) return [];

    const getProgress = (id: string): ViewerProgress =>
      createProgress(id, item, hiddenAtByItemId.get(itemId));
    // The follow that comes with an assignment to managed users does not mean that the user watches.
    const isFollowedForOthers = source.isForManagedUsers && getProgress(userId).watchedCount === 0;
    return {
      itemId,
      category,
      isUnassigned,
      groups,
      coViewerIds,
      isTracked: source.isTracked && !isFollowedForOthers,
      latestRelease: item.latestRelease,
      releaseDate: item.releaseDate,
      releasedCount: item.releasedCount,
      viewers: (isUnassigned || groups.length > 0 ? userIds : [userId]).map(getProgress),
    };
  });
}
