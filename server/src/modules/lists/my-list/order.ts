import type { Database } from '../../../database/database.js';
import { CATEGORIES, type Category } from '../../../lib/catalog-enums.js';
import { compareText, removeArticle } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { compareByDate } from '../../catalog/releases/release.js';
import type { ScheduledItem } from '../../catalog/releases/schedule.js';
import type { ListedFollow } from '../../tracking/follows/queries.js';
import { LIST_GROUPS, type CategoryCounts, type ListGroup, type ListSort } from './schemas.js';

/** A follow with what orders it. */
export interface ListRow {
  id: string;
  follow: ListedFollow;
  /** Null for a creator. */
  item: ScheduledItem | null;
  group: ListGroup;
  /** Today if the item has a release today, else the date of its next one. */
  date: string | null;
  latestDate: string;
  normalizedTitle: string;
}

interface OrderedList {
  categoryCounts: CategoryCounts;
  /** Null if no category was requested and the list is empty. */
  category: Category | null;
  rows: ListRow[];
}

export function getListGroup({ category, status, nextRelease }: ScheduledItem): ListGroup {
  if (category === 'tv') return status === 'out_now' ? 'coming_soon' : status;
  if (category === 'movie') return status;
  if (nextRelease?.date) return 'upcoming';
  return status === 'out_now' ? 'released' : 'undated';
}

function compareGroups(left: ListRow, right: ListRow): number {
  return LIST_GROUPS.indexOf(left.group) - LIST_GROUPS.indexOf(right.group);
}

/** Orders by group, then soonest date, then most recently released, then title. */
function compareListRows(left: ListRow, right: ListRow): number {
  return (
    compareGroups(left, right) ||
    compareByDate(left, right) ||
    compareText(right.latestDate, left.latestDate) ||
    compareText(left.normalizedTitle, right.normalizedTitle) ||
    compareText(left.id, right.id)
  );
}

/** A creator's name keeps its first word, which can be an initial. */
function getSortKey({ item, normalizedTitle }: ListRow): string {
  return item ? removeArticle(normalizedTitle) : normalizedTitle;
}

const COMPARATORS: Record<ListSort, (left: ListRow, right: ListRow) => number> = {
  date: compareListRows,
  title: (left, right) => compareText(getSortKey(left), getSortKey(right)),
  followed_at: (left, right) => right.follow.followedAt - left.follow.followedAt,
};

/** Orders `rows` within their groups. Equal rows keep their order. */
export function sortRows(rows: ListRow[], sort: ListSort): ListRow[] {
  return rows.toSorted(
    (left, right) => compareGroups(left, right) || COMPARATORS[sort](left, right),
  );
}

async function listItemRows(
  database: Database,
  viewer: Viewer,
  follows: ListedFollow[],
): Promise<ListRow[]> {
  const followsById = new Map(follows.map((follow) => [follow.targetId, follow]));
  const items = await listScheduledItems(database, viewer, [...followsById.keys()]);
  return items.flatMap((item) => {
    const { id, normalizedTitle, latestRelease, nextRelease } = item;
    const follow = followsById.get(id);
    if (!follow) return [];
    const latestDate = latestRelease?.date ?? '';
    const date = latestDate === viewer.today ? latestDate : (nextRelease?.date ?? null);
    return { id, follow, item, group: getListGroup(item), date, latestDate, normalizedTitle };
  });
}

async function listCreatorRows(database: Database, follows: ListedFollow[]): Promise<ListRow[]> {
  if (follows.length === 0) return [];
  const creators = await database.models.Creator.findAll({
    attributes: ['id', 'normalizedName'],
    where: { id: follows.map((follow) => follow.targetId) },
    raw: true,
  });
  const namesById = new Map(creators.map(({ id, normalizedName }) => [id, normalizedName]));
  const fields = { item: null, group: 'creators', date: null, latestDate: '' } as const;
  return follows.map((follow) => {
    const id = follow.targetId;
    return { id, follow, normalizedTitle: namesById.get(id) ?? '', ...fields };
  });
}

/** Orders the `follows` of `requestedCategory` for `viewer`. The default is the first non-empty one. */
export async function orderFollows(
  database: Database,
  viewer: Viewer,
  follows: ListedFollow[],
  requestedCategory?: Category | null,
): Promise<OrderedList> {
  const categoryCounts = { tv: 0, movie: 0, book: 0, music: 0, game: 0, event: 0 };
  for (const follow of follows) categoryCounts[follow.category] += 1;
  const category = requestedCategory ?? CATEGORIES.find((name) => categoryCounts[name] > 0) ?? null;

  const categoryFollows = follows.filter((follow) => follow.category === category);
  const itemFollows = categoryFollows.filter((follow) => follow.targetType === 'item');
  const creatorFollows = categoryFollows.filter((follow) => follow.targetType === 'creator');
  const [itemRows, creatorRows] = await Promise.all([
    listItemRows(database, viewer, itemFollows),
    listCreatorRows(database, creatorFollows),
  ]);
  return { categoryCounts, category, rows: [...itemRows, ...creatorRows].sort(compareListRows) };
}

export function getItemIds(rows: ListRow[]): string[] {
  return rows.filter((row) => row.item).map((row) => row.id);
}

export function getCreatorIds(rows: ListRow[]): string[] {
  return rows.filter((row) => !row.item).map((row) => row.id);
}
