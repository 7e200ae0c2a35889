import type { Database } from '../../../database/database.js';
import { getNextOffset } from '../../../http/schemas.js';
import { getLocalDateTime } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listFollows } from '../../tracking/follows/queries.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { listItemLabels, listItemSummaries } from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';
import { getFinishedItemIds, getProgressByItemId } from '../../tracking/progress/queries.js';
import { selectHistoryRows, type HistoryRow } from './history-sql.js';
import { getYearPeriod, isInPeriod } from './periods.js';
import type { HistoryPage, HistoryQuery } from './schemas.js';

function matchesFilter(row: HistoryRow, filter: HistoryQuery['filter']): boolean {
  if (filter === 'loved') return row.isLoved === 1;
  return filter === 'all' || filter === row.category;
}

/** An unfinished show is in progress while it is tracked or has a watch group. A loved one is kept. */
async function removeShowsInProgress(
  database: Database,
  { userId, now }: Viewer,
  rows: HistoryRow[],
): Promise<HistoryRow[]> {
  const showIds = rows
    .filter((row) => row.category === 'tv' && !row.isLoved)
    .map((row) => row.itemId);
  const [trackedItems, memberships] = await Promise.all([
    listTrackedItems(database, [userId], { itemIds: showIds }),
    database.models.ViewingGroupMember.findAll({ where: { userId, itemId: showIds }, raw: true }),
  ]);
  const currentItems = trackedItems.filter(({ trackedUntil }) => trackedUntil > now);
  const currentIds = new Set([...currentItems, ...memberships].map(({ itemId }) => itemId));
  const finishedIds = await getFinishedItemIds(database, userId, [...currentIds]);
  return rows.filter(({ itemId }) => !currentIds.has(itemId) || finishedIds.has(itemId));
}

export async function getHistoryPage(
  database: Database,
  viewer: Viewer,
  query: HistoryQuery,
): Promise<HistoryPage> {
  const { userId, timeZone } = viewer;
  const period = getYearPeriod(query.year, timeZone);
  const matchingRows = (await selectHistoryRows(database, userId)).filter(
    (row) => isInPeriod(row.completedAt, period) && matchesFilter(row, query.filter),
  );
  const rows = await removeShowsInProgress(database, viewer, matchingRows);
  const pageRows = rows.slice(query.offset, query.offset + query.limit);
  const itemIds = pageRows.map(({ itemId }) => itemId);
  const [labels, progressByItemId] = await Promise.all([
    listItemLabels(database, itemIds),
    getProgressByItemId(database, viewer, itemIds),
  ]);
  const entries = pageRows.flatMap(({ itemId, completedAt, isMarked }) => {
    const label = labels.find(({ id }) => id === itemId);
    const progress = progressByItemId.get(itemId);
    const date = completedAt === null ? null : getLocalDateTime(completedAt, timeZone).date;
    return label && progress ? { ...label, date, isMarked: isMarked === 1, progress } : [];
  });
  return { entries, nextOffset: getNextOffset(query, rows.length) };
}

export async function listFinishedFollows(
  database: Database,
  viewer: Viewer,
): Promise<ItemSummary[]> {
  const follows = await listFollows(database, [viewer.userId]);
  const targetIds = follows.map(({ targetId }) => targetId);
  const finishedIds = await getFinishedItemIds(database, viewer.userId, targetIds);
  return listItemSummaries(database, viewer, [...finishedIds]);
}
