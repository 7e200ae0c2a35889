import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { getCustomItemIds } from '../../tracking/custom-items/queries.js';
import { getMarkKey, type Audience } from './audience-queries.js';
import type { UpNextItem } from './schemas.js';
import { listSources, type Source } from './source-queries.js';
import { selectAiredTotals, selectMarkTotals, type MarkTotals } from './up-next-sql.js';

type ReleaseFacts = Pick<UpNextItem, 'latestRelease' | 'releaseDate' | 'releasedCount'>;

export interface ViewerProgress {
  id: string;
  watchedCount: number;
  lastWatchedAt: number | null;
  wasCaughtUp: boolean;
  isHidden: boolean;
}

/** An item that is out, with the progress of those whom it can be listed for. */
export interface Candidate extends Source, ReleaseFacts {
  viewers: ViewerProgress[];
}

const NO_MARKS: MarkTotals = {
  watchedCount: 0,
  lastWatchedAt: null,
  lastMarkedAt: null,
  firstUnwatchedAt: null,
};

/** Omits the items that are not out. */
async function getReleaseFactsByItemId(
  database: Database,
  viewer: Viewer,
  showIds: string[],
  otherIds: string[],
): Promise<Map<string, ReleaseFacts>> {
  const [shows, otherItems] = await Promise.all([
    selectAiredTotals(database, viewer, showIds),
    listScheduledItems(database, viewer, otherIds),
  ]);
  const facts = new Map<string, ReleaseFacts>();
  for (const { itemId, releaseDate, releasedCount } of shows) {
    facts.set(itemId, { latestRelease: null, releaseDate, releasedCount });
  }
  for (const { id, latestRelease } of otherItems) {
    if (!latestRelease) continue;
    facts.set(id, { latestRelease, releaseDate: latestRelease.date, releasedCount: 1 });
  }
  return facts;
}

function createProgress(id: string, totals: MarkTotals, hiddenAt?: number): ViewerProgress {
  const { watchedCount, lastWatchedAt, lastMarkedAt, firstUnwatchedAt } = totals;
  return {
    id,
    watchedCount,
    lastWatchedAt,
    wasCaughtUp: lastWatchedAt !== null && lastWatchedAt < (firstUnwatchedAt ?? Infinity),
    isHidden: hiddenAt !== undefined && hiddenAt >= (lastMarkedAt ?? 0),
  };
}

/** Returns what is out among the items of `audience`, finished or not, in no order. */
export async function listCandidates(
  database: Database,
  viewer: Viewer,
  audience: Audience,
): Promise<Candidate[]> {
  const { userId } = viewer;
  const [sources, customIds] = await Promise.all([
    listSources(database, viewer, audience),
    getCustomItemIds(database, userId),
  ]);
  const hasEpisodes = ({ category, itemId }: Source): boolean =>
    category === 'tv' && !customIds.has(itemId);
  const showIds = sources.filter(hasEpisodes).map(({ itemId }) => itemId);
  const otherIds = sources.filter((source) => !hasEpisodes(source)).map(({ itemId }) => itemId);
  // Whoever watches, the other activities are the user's own.
  const userIds = [...new Set([...audience.marks.userIds, userId])];
  const [factsByItemId, markRows, hiddenItems] = await Promise.all([
    getReleaseFactsByItemId(database, viewer, showIds, otherIds),
    selectMarkTotals(database, viewer, { ...audience.marks, userIds }, showIds, otherIds),
    database.models.HiddenItem.findAll({ where: { userId }, raw: true }),
  ]);
  const totalsByKey = new Map(
    markRows.map((row) => [getMarkKey(row.userId, row.itemId), row.totals]),
  );
  const hiddenAtByItemId = new Map(hiddenItems.map(({ itemId, hiddenAt }) => [itemId, hiddenAt]));

  return sources.flatMap((source) => {
    const { itemId, minReleaseDate = '', isUnassigned, isForManagedUsers, groups } = source;
    const facts = factsByItemId.get(itemId);
    if (!facts || (facts.releaseDate ?? '') < minReleaseDate) return [];

    const getProgress = (id: string): ViewerProgress =>
      createProgress(
        id,
        totalsByKey.get(getMarkKey(id, itemId)) ?? NO_MARKS,
        hiddenAtByItemId.get(itemId),
      );
    // The follow that comes with an assignment to managed users does not mean that the user watches.
    const isFollowedForOthers = isForManagedUsers && getProgress(userId).watchedCount === 0;
    return {
      ...source,
      ...facts,
      isTracked: source.isTracked && !isFollowedForOthers,
      viewers: (isUnassigned || groups.length > 0 ? userIds : [userId]).map(getProgress),
    };
  });
}
