import type { Database } from '../../../database/database.js';
import { getNextOffset } from '../../../http/schemas.js';
import { normalizeText } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getCoViewersByItemId } from '../../social/viewing-groups/queries.js';
import { listFollows } from '../../tracking/follows/queries.js';
import { listCreatorWorks } from '../../tracking/follows/tracked-items.js';
import {
  getItemSummariesById,
  listCreatorSummaries,
  presentItemSummary,
} from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';
import { getProgressByItemId } from '../../tracking/progress/queries.js';
import { getCreatorIds, getItemIds, orderFollows, type ListRow } from './order.js';
import type { MyListPage, MyListQuery } from './schemas.js';

type MyListEntry = MyListPage['entries'][number];

/** Keeps the rows whose title contains every word of `filter`, ignoring the title's word breaks. */
function filterRows(rows: ListRow[], filter: string): ListRow[] {
  if (filter === '') return rows;
  const words = normalizeText(filter).split(' ');
  return rows.filter((row) => {
    const compactTitle = row.normalizedTitle.replaceAll(' ', '');
    return words.every((word) => compactTitle.includes(word));
  });
}

/** Returns each creator's tracked work with the soonest dated release, if it has one. */
async function getNextItemsByCreatorId(
  database: Database,
  viewer: Viewer,
  creatorIds: string[],
): Promise<Map<string, ItemSummary>> {
  const works = await listCreatorWorks(database, viewer.userId, creatorIds, viewer.today);
  const itemIds = works.map((work) => work.itemId);
  const itemsById = await getItemSummariesById(database, viewer, itemIds);

  const nextItems = new Map<string, ItemSummary>();
  for (const { creatorId, itemId } of works) {
    const item = itemsById.get(itemId);
    const date = item?.nextRelease?.date;
    const soonestDate = nextItems.get(creatorId)?.nextRelease?.date;
    if (date && (!soonestDate || date < soonestDate)) nextItems.set(creatorId, item);
  }
  return nextItems;
}

async function listEntries(
  database: Database,
  viewer: Viewer,
  rows: ListRow[],
): Promise<MyListEntry[]> {
  const [progressByItemId, coViewersByItemId, creators, nextItemsByCreatorId] = await Promise.all([
    getProgressByItemId(database, viewer, getItemIds(rows)),
    getCoViewersByItemId(database, viewer.userId, getItemIds(rows)),
    listCreatorSummaries(database, viewer, getCreatorIds(rows)),
    getNextItemsByCreatorId(database, viewer, getCreatorIds(rows)),
  ]);
  return rows.flatMap<MyListEntry>(({ id, group, item, follow }) => {
    const { isMuted, isPrivate, alertMode } = follow;
    const fields = { group, isMuted, isPrivate, alertMode };
    const progress = progressByItemId.get(id);
    if (item && progress) {
      const coViewers = coViewersByItemId[id] ?? [];
      const summary = presentItemSummary(item, true, viewer);
      return { targetType: 'item', ...fields, item: summary, progress, coViewers };
    }
    const creator = creators.find((summary) => summary.id === id);
    const nextItem = nextItemsByCreatorId.get(id) ?? null;
    return creator ? { targetType: 'creator', ...fields, creator, nextItem } : [];
  });
}

export async function getMyListPage(
  database: Database,
  viewer: Viewer,
  query: MyListQuery,
): Promise<MyListPage> {
  const follows = await listFollows(database, [viewer.userId]);
  const list = await orderFollows(database, viewer, follows, query.category);
  const rows = filterRows(list.rows, query.filter);
  const pageRows = rows.slice(query.offset, query.offset + query.limit);
  return {
    categoryCounts: list.categoryCounts,
    entries: await listEntries(database, viewer, pageRows),
    nextOffset: getNextOffset(query, rows.length),
  };
}
