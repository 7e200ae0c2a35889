import type { Database } from '../../../database/database.js';
import { selectInChunks } from '../../../database/select-in-chunks.js';
import { groupBy } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { getCustomItemIds } from '../../tracking/custom-items/queries.js';
import type { Audience } from './audience-queries.js';
import type { UpNextItem } from './schemas.js';
import type { Source } from './source-queries.js';
import {
  selectAiredTotals,
  selectMarkTotals,
  type MarkScope,
  type MarkTotals,
} from './up-next-sql.js';

type ReleaseFacts = Pick<UpNextItem, 'latestRelease' | 'releaseDate' | 'releasedCount'>;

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

interface OwnItems {
  customIds: Set<string>;
  hiddenAtByItemId: Map<string, number>;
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

async function createCandidates(
  database: Database,
  viewer: Viewer,
  marks: MarkScope,
  { customIds, hiddenAtByItemId }: OwnItems,
  sources: Source[],
): Promise<Candidate[]> {
  const { userId } = viewer;
  const hasEpisodes = ({ category, itemId }: Source): boolean =>
    category === 'tv' && !customIds.has(itemId);
  const showIds = sources.filter(hasEpisodes).map(({ itemId }) => itemId);
  const otherIds = sources.filter((source) => !hasEpisodes(source)).map(({ itemId }) => itemId);
  // Whoever watches, the other activities are the user's own.
  const userIds = [...new Set([...marks.userIds, userId])];
  const [markRows, factsByItemId] = await Promise.all([
    selectMarkTotals(database, viewer, { ...marks, userIds }, showIds, otherIds),
    getReleaseFactsByItemId(database, viewer, showIds, otherIds),
  ]);
  const markRowsByItemId = groupBy(markRows, ({ itemId }) => itemId);

  return sources.flatMap((source) => {
    const { itemId, category, minReleaseDate = '', isUnassigned, groups, coViewerIds } = source;
    const facts = factsByItemId.get(itemId);
    if (!facts || (facts.releaseDate ?? '') < minReleaseDate) return [];

    const getProgress = (id: string): ViewerProgress =>
      createProgress(
        id,
        markRowsByItemId.get(itemId)?.find((row) => row.userId === id)?.totals ?? NO_MARKS,
        hiddenAtByItemId.get(itemId),
      );
    // The follow that comes with an assignment to managed users does not mean that the user watches.
    const isFollowedForOthers = source.isForManagedUsers && getProgress(userId).watchedCount === 0;
    return {
      itemId,
      category,
      isUnassigned,
      groups,
      coViewerIds,
      isTracked: source.isTracked && !isFollowedForOthers,
      viewers: (isUnassigned || groups.length > 0 ? userIds : [userId]).map(getProgress),
      ...facts,
    };
  });
}

/** Returns what is out among `sources`, finished or not, in no order. */
export async function listCandidates(
  database: Database,
  viewer: Viewer,
  { marks }: Audience,
  sources: Source[],
): Promise<Candidate[]> {
  const { userId } = viewer;
  const [customIds, hiddenItems] = await Promise.all([
    getCustomItemIds(database, userId),
    database.models.HiddenItem.findAll({ where: { userId }, raw: true }),
  ]);
  const hiddenAtByItemId = new Map(hiddenItems.map(({ itemId, hiddenAt }) => [itemId, hiddenAt]));
  return selectInChunks(sources, (chunk) =>
    createCandidates(database, viewer, marks, { customIds, hiddenAtByItemId }, chunk),
  );
}
