import { compareText } from '../../../lib/text.js';
import type { ItemSchedule } from '../../catalog/releases/queries.js';
import { compareByDate } from '../../catalog/releases/release.js';
import type { Schedule } from '../../catalog/releases/schemas.js';
import { LIST_GROUPS, type ListGroup } from './schemas.js';

/** A follow reduced to what orders it. */
export interface ListRow {
  id: string;
  /** Null for a creator. */
  schedule: Schedule | null;
  group: ListGroup;
  /** The awaited date; null when there is none. */
  date: string | null;
  latestDate: string;
  normalizedTitle: string;
}

function getListGroup({ category, status, nextRelease }: ItemSchedule): ListGroup {
  if (category === 'tv') return status === 'out_now' ? 'coming_soon' : status;
  if (category === 'movie') return status;
  if (nextRelease?.date) return 'upcoming';
  return status === 'out_now' ? 'released' : 'undated';
}

export function createItemRow(item: ItemSchedule, today: string): ListRow {
  const latestDate = item.latestRelease?.date ?? '';
  return {
    id: item.id,
    schedule: item,
    group: getListGroup(item),
    date: latestDate === today ? today : (item.nextRelease?.date ?? null),
    latestDate,
    normalizedTitle: item.normalizedTitle,
  };
}

export function createCreatorRow(creator: Pick<ListRow, 'id' | 'normalizedTitle'>): ListRow {
  return { ...creator, schedule: null, group: 'creators', date: null, latestDate: '' };
}

/** Orders by group, then soonest awaited, then most recently released, then title. */
export function compareListRows(left: ListRow, right: ListRow): number {
  return (
    LIST_GROUPS.indexOf(left.group) - LIST_GROUPS.indexOf(right.group) ||
    compareByDate(left, right) ||
    compareText(right.latestDate, left.latestDate) ||
    compareText(left.normalizedTitle, right.normalizedTitle) ||
    compareText(left.id, right.id)
  );
}

export function getItemIds(rows: ListRow[]): string[] {
  return rows.filter((row) => row.schedule).map((row) => row.id);
}

export function getCreatorIds(rows: ListRow[]): string[] {
  return rows.filter((row) => !row.schedule).map((row) => row.id);
}
