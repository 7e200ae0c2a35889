import type { Database, SqlParameters } from '../../../database/database.js';
import { CATEGORIES, type Category, type TargetType } from '../../../lib/catalog-enums.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createTargetCategorySql } from '../../tracking/follows/sql.js';
import { createItemSchedule } from '../../catalog/releases/queries.js';
import type { ScheduleSource } from '../../catalog/releases/schedule.js';
import {
  createItemsJsonSql,
  getViewerParameters,
  SCHEDULE_SOURCE_FIELDS_SQL,
} from '../../catalog/releases/sql.js';
import { compareListRows, createCreatorRow, createItemRow, type ListRow } from './old-order.js';
import type { CategoryCounts } from './schemas.js';

/** The follows that make up a list, as a condition on `follows`. */
interface FollowSelection {
  conditionSql: string;
  parameters?: SqlParameters;
}

interface OrderedList {
  categoryCounts: CategoryCounts;
  /** Null if no category was requested and the list is empty. */
  category: Category | null;
  rows: ListRow[];
}

interface ListSource extends Omit<OrderedList, 'rows'> {
  items: ScheduleSource[];
  creators: Pick<ListRow, 'id' | 'normalizedTitle'>[];
}

const CATEGORY_COUNT_FIELDS_SQL = CATEGORIES.map(
  (category) => `'${category}', count(*) FILTER (WHERE category = '${category}')`,
).join();

function createListedIdsSql(targetType: TargetType): string {
  return `SELECT target_id FROM listed_follows
    WHERE listed_follows.category = selected_category.name AND target_type = '${targetType}'`;
}

function createListSourceSql(conditionSql: string): string {
  return `
    WITH
      listed_follows AS MATERIALIZED (
        SELECT target_type, target_id, ${createTargetCategorySql()} AS category
        FROM follows WHERE follows.is_followed AND ${conditionSql}),
      selected_category (name) AS MATERIALIZED (
        SELECT coalesce($category, (
          SELECT value FROM json_each($categoryOrder)
          WHERE EXISTS (SELECT 1 FROM listed_follows WHERE category = value) LIMIT 1)))
    SELECT json_object(
      'category', selected_category.name,
      'categoryCounts', (SELECT json_object(${CATEGORY_COUNT_FIELDS_SQL}) FROM listed_follows),
      'items', ${createItemsJsonSql(SCHEDULE_SOURCE_FIELDS_SQL, createListedIdsSql('item'))},
      'creators', (
        SELECT json_group_array(json_object('id', id, 'normalizedTitle', normalized_name))
        FROM creators WHERE creators.id IN (${createListedIdsSql('creator')}))) AS json
    FROM selected_category`;
}

/** Orders the selected follows of `category` for `viewer`. The default is the first non-empty one. */
export async function getOrderedList(
  database: Database,
  viewer: Viewer,
  { conditionSql, parameters }: FollowSelection,
  category: Category | null = null,
): Promise<OrderedList> {
  const { items, creators, ...list } = await database.selectJson<ListSource>(
    createListSourceSql(conditionSql),
    { ...getViewerParameters(viewer), ...parameters, category, categoryOrder: CATEGORIES },
  );
  const itemRows = items.map((item) =>
    createItemRow(createItemSchedule(item, viewer), viewer.today),
  );
  return { ...list, rows: [...itemRows, ...creators.map(createCreatorRow)].sort(compareListRows) };
}
