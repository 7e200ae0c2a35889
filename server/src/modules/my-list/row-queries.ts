import type { Database, SqlParameters } from '../../database/database.js';
import type { Category } from '../../lib/catalog-enums.js';
import type { Viewer } from '../../lib/viewer.js';
import { listItemSchedules } from '../releases/queries.js';
import { compareListRows, createCreatorRow, createItemRow, type ListRow } from './order.js';
import type { CategoryCounts } from './schemas.js';
import { FOLLOW_CATEGORY_SQL, FROM_FOLLOW_TARGETS_SQL } from './sql.js';

/** The follows that make up a list, as a condition on `FROM_FOLLOW_TARGETS_SQL`. */
interface FollowSelection {
  conditionSql: string;
  parameters: SqlParameters;
}

export async function countFollowsByCategory(
  database: Database,
  { conditionSql, parameters }: FollowSelection,
): Promise<CategoryCounts> {
  const counts = await database.selectJson<Partial<CategoryCounts>>(
    `SELECT json_group_object(category, follow_count) AS json FROM (
       SELECT ${FOLLOW_CATEGORY_SQL} AS category, count(*) AS follow_count
       ${FROM_FOLLOW_TARGETS_SQL} WHERE follows.is_followed AND ${conditionSql} GROUP BY 1)`,
    parameters,
  );
  return { tv: 0, movie: 0, book: 0, music: 0, game: 0, event: 0, ...counts };
}

/** Returns every selected follow in `category`, in list order for `viewer`. */
export async function listOrderedRows(
  database: Database,
  viewer: Viewer,
  selection: FollowSelection,
  category: Category,
): Promise<ListRow[]> {
  const parameters = { ...selection.parameters, category };
  const fromSql = `${FROM_FOLLOW_TARGETS_SQL}
    WHERE follows.is_followed AND ${FOLLOW_CATEGORY_SQL} = $category AND ${selection.conditionSql}`;
  const [items, creators] = await Promise.all([
    listItemSchedules(
      database,
      viewer,
      `SELECT items.id ${fromSql} AND follows.item_category = $category`,
      parameters,
    ),
    database.selectRows<Pick<ListRow, 'id' | 'normalizedTitle'>>(
      `SELECT creators.id, creators.normalized_name AS normalizedTitle
       ${fromSql} AND follows.target_type = 'creator'`,
      parameters,
    ),
  ]);
  const itemRows = items.map((item) => createItemRow(item, viewer.today));
  return [...itemRows, ...creators.map(createCreatorRow)].sort(compareListRows);
}
