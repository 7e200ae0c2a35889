import type { Database } from '../../database/database.js';
import { getNextOffset } from '../../http/schemas.js';
import { normalizeText } from '../../lib/text.js';
import type { Viewer } from '../../lib/viewer.js';
import { listEntries } from './entry-queries.js';
import type { ListRow } from './order.js';
import { countFollowsByCategory, listOrderedRows } from './row-queries.js';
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
  const selection = {
    conditionSql: 'follows.user_id = $userId',
    parameters: { userId: viewer.userId },
  };
  const [allRows, categoryCounts] = await Promise.all([
    listOrderedRows(database, viewer, selection, query.category),
    countFollowsByCategory(database, selection),
  ]);
  const rows = filterRows(allRows, query.filter);
  return {
    categoryCounts,
    entries: await listEntries(
      database,
      viewer,
      rows.slice(query.offset, query.offset + query.limit),
    ),
    nextOffset: getNextOffset(query, rows.length),
  };
}
