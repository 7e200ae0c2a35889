import type { Database } from '../../../database/database.js';
import { getNextOffset } from '../../../http/schemas.js';
import { groupBy, removeDuplicates } from '../../../lib/collections.js';
import { formatInstant } from '../../../lib/time.js';
import { filterByTitle } from '../../../lib/title-query.js';
import type { Viewer } from '../../../lib/viewer.js';
import { NO_DATE } from '../../catalog/changes/date-change.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { compareByDate } from '../../catalog/releases/release.js';
import { isAnnounced, type ScheduledItem } from '../../catalog/releases/schedule.js';
import { loadWatchedCounts } from '../../social/viewing-groups/progress-queries.js';
import { getCoViewersByItemId } from '../../social/viewing-groups/queries.js';
import { listNearbyEventCredits } from '../../tracking/follows/creator-events.js';
import { listFollows, type ListedFollow } from '../../tracking/follows/queries.js';
import { listCreatorWorks } from '../../tracking/follows/tracked-items.js';
import { listCreatorSummaries, presentItemSummary } from '../../tracking/items/queries.js';
import { getProgressByItemId } from '../../tracking/progress/queries.js';
import { getCreatorIds, getItemIds, orderFollows, sortRows, type ListRow } from './order.js';
import type { MyListPage, MyListQuery } from './schemas.js';

type MyListEntry = MyListPage['entries'][number];

function filterRows(rows: ListRow[], filter: string): ListRow[] {
  if (filter === '') return rows;
  return filterByTitle(rows, filter, ({ normalizedTitle, item }) => ({
    normalizedTitle,
    year: item?.year,
  }));
}

/** Returns a row for each nearby event that only one of the creators in `follows` brings. */
async function listCreatorEventFollows(
  database: Database,
  viewer: Viewer,
  follows: ListedFollow[],
): Promise<ListedFollow[]> {
  const followsById = new Map(follows.map((follow) => [follow.targetId, follow]));
  const creatorIds = follows
    .filter(
      ({ targetType, category }) =>
        targetType === 'creator' && ['music', 'event'].includes(category),
    )
    .map(({ targetId }) => targetId);
  const credits = await listNearbyEventCredits(database, viewer, creatorIds);
  return removeDuplicates(credits, ({ itemId }) => itemId).flatMap(({ creatorId, itemId }) => {
    const follow = followsById.get(creatorId);
    if (!follow || followsById.has(itemId)) return [];
    return { ...follow, targetType: 'item', targetId: itemId, category: 'event' };
  });
}

/** Returns each creator's tracked work with the soonest announced release, if it has one. */
async function getNextItemsByCreatorId(
  database: Database,
  viewer: Viewer,
  creatorIds: string[],
): Promise<Map<string, ScheduledItem>> {
  const works = await listCreatorWorks(database, viewer.userId, creatorIds, viewer.today);
  const worksByItemId = groupBy(works, (work) => work.itemId);
  const items = await listScheduledItems(database, viewer, [...worksByItemId.keys()]);
  const announcedItems = items
    .filter(isAnnounced)
    .sort((left, right) =>
      compareByDate(left.nextRelease ?? NO_DATE, right.nextRelease ?? NO_DATE),
    );

  const nextItems = new Map<string, ScheduledItem>();
  for (const item of announcedItems) {
    for (const { creatorId } of worksByItemId.get(item.id) ?? []) {
      if (!nextItems.has(creatorId)) nextItems.set(creatorId, item);
    }
  }
  return nextItems;
}

async function listEntries(
  database: Database,
  viewer: Viewer,
  rows: ListRow[],
  followedIds: Set<string>,
): Promise<MyListEntry[]> {
  const [progressByItemId, coViewersByItemId, creators, nextItemsByCreatorId] = await Promise.all([
    getProgressByItemId(database, viewer, getItemIds(rows)),
    getCoViewersByItemId(database, viewer.userId, getItemIds(rows)),
    listCreatorSummaries(database, viewer, getCreatorIds(rows)),
    getNextItemsByCreatorId(database, viewer, getCreatorIds(rows)),
  ]);
  const coViewerIds = new Set(
    Object.values(coViewersByItemId)
      .flat()
      .map(({ id }) => id),
  );
  const getWatchedCount = await loadWatchedCounts(
    database,
    viewer,
    Object.keys(coViewersByItemId),
    [...coViewerIds],
  );
  return rows.flatMap<MyListEntry>(({ id, group, item, follow }) => {
    const { isMuted, isPrivate, alertMode } = follow;
    const followedAt = formatInstant(follow.followedAt);
    const fields = { group, followedAt, isMuted, isPrivate, alertMode };
    const progress = progressByItemId.get(id);
    if (item && progress) {
      const coViewers = coViewersByItemId[id] ?? [];
      const laggingCoViewerIds = coViewers
        .map((coViewer) => coViewer.id)
        .filter(
          (coViewerId) =>
            item.category === 'tv' && getWatchedCount(id, coViewerId) < progress.watchedCount,
        );
      const summary = presentItemSummary(item, followedIds.has(id), viewer);
      return {
        targetType: 'item',
        ...fields,
        item: summary,
        progress,
        coViewers,
        laggingCoViewerIds,
      };
    }
    const creator = creators.find((summary) => summary.id === id);
    const work = nextItemsByCreatorId.get(id);
    const nextItem = work ? presentItemSummary(work, followedIds.has(work.id), viewer) : null;
    return creator ? { targetType: 'creator', ...fields, creator, nextItem } : [];
  });
}

export async function getMyListPage(
  database: Database,
  viewer: Viewer,
  query: MyListQuery,
): Promise<MyListPage> {
  const follows = await listFollows(database, [viewer.userId]);
  const followedIds = new Set(follows.map(({ targetId }) => targetId));
  const eventFollows = await listCreatorEventFollows(database, viewer, follows);
  const list = await orderFollows(database, viewer, [...follows, ...eventFollows], query.category);
  const rows = filterRows(sortRows(list.rows, query.sort), query.filter);
  const pageRows = rows.slice(query.offset, query.offset + query.limit);
  return {
    categoryCounts: list.categoryCounts,
    entries: await listEntries(database, viewer, pageRows, followedIds),
    nextOffset: getNextOffset(query, rows.length),
  };
}
