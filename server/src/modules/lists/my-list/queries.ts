import type { Database } from '../../../database/database.js';
import { getNextOffset } from '../../../http/schemas.js';
import { normalizeText } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listEntries, preloadShortList } from './entry-queries.js';
import type { ListRow } from './order.js';
import { getOrderedList } from './row-queries.js';
import type { MyListPage, MyListQuery } from './schemas.js';

/** Keeps the rows whose title contains every word of `filter`, ignoring the title's word breaks. */
function filterRows(rows: ListRow[], filter: string): ListRow[] {
  if (filter === '') return rows;
  const words = normalizeText(filter).split(' ');
  return rows.filter((row) => {
    const compactTitle = row.normalizedTitle.replaceAll(' ', '');
    return words.every((word) => compactTitle.includes(word));
  });
}

export async function getMyListPage(
  database: Database,
  viewer: Viewer,
  query: MyListQuery,
): Promise<MyListPage> {
  const [preloadedSources, list] = await Promise.all([
    preloadShortList(database, viewer, query.category),
    getOrderedList(database, viewer, { conditionSql: 'follows.user_id = $userId' }, query.category),
  ]);
  const rows = filterRows(list.rows, query.filter);
  const pageRows = rows.slice(query.offset, query.offset + query.limit);
  return {
    categoryCounts: list.categoryCounts,
    entries: await listEntries(database, viewer, pageRows, preloadedSources),
    nextOffset: getNextOffset(query, rows.length),
  };
}
