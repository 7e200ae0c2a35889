import type { Database } from '../../../database/database.js';
import { MY_LIST_PAGE_SIZE } from '../../../lib/shared-limits.js';
import type { Viewer } from '../../../lib/viewer.js';
import { findItem } from '../../catalog/storage/queries.js';
import { getCalendarMonth } from '../calendar/month-queries.js';
import { getItemDetails } from '../item-details/queries.js';
import { getMyListPage } from '../my-list/queries.js';
import { getUpNextSnapshot } from '../up-next/queries.js';
import type { OfflineCopies, OfflineCopiesQuery } from './schemas.js';

const FIRST_PAGE = { offset: 0, limit: MY_LIST_PAGE_SIZE, filter: '', sort: 'date' } as const;

/** Reads one copy at a time, so that the queries of other requests do not wait for all of them. */
export async function getOfflineCopies(
  database: Database,
  viewer: Viewer,
  { isUpNextIncluded, categories = [], months = [], itemIds = [] }: OfflineCopiesQuery,
): Promise<OfflineCopies> {
  const copies: OfflineCopies = { lists: [], months: [], items: [] };
  if (isUpNextIncluded) copies.upNextSnapshot = await getUpNextSnapshot(database, viewer);
  for (const category of categories) {
    const firstPage = await getMyListPage(database, viewer, { ...FIRST_PAGE, category });
    copies.lists.push({ category, firstPage });
  }
  for (const month of months) {
    copies.months.push(await getCalendarMonth(database, viewer, month));
  }
  for (const itemId of itemIds) {
    if (await findItem(database, itemId, viewer.userId)) {
      copies.items.push(await getItemDetails(database, viewer, itemId));
    }
  }
  return copies;
}
