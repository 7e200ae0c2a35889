import type { Database } from '../../../database/database.js';
import { splitIntoChunks } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import {
  createItemSummary,
  selectJsonByIds,
  type ItemSummarySource,
} from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';
import { ITEM_SUMMARY_SOURCE_JSON_SQL } from '../../tracking/items/sql.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import type { Person } from '../../accounts/users/schemas.js';
import { createLovedByJsonSql } from './sql.js';

interface LovedItem<Item = ItemSummary> {
  item: Item;
  lovedBy: Person[];
}

/** Each item is looked up for every friend, so a section is read by several connections at once. */
const ITEMS_PER_QUERY = 7;

const LOVED_ITEM_JSON_SQL = `json_object('item', ${ITEM_SUMMARY_SOURCE_JSON_SQL},
  'lovedBy', ${createLovedByJsonSql('items.id')})`;

/** Returns each of `itemIds`, in order, with the friends whose love of it `viewer` can see. */
export async function listLovedItems(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<LovedItem[]> {
  const parameters = getViewerParameters(viewer);
  const chunks = await Promise.all(
    splitIntoChunks(itemIds, ITEMS_PER_QUERY).map((ids) =>
      selectJsonByIds<LovedItem<ItemSummarySource>>(
        database,
        'items',
        LOVED_ITEM_JSON_SQL,
        ids,
        parameters,
      ),
    ),
  );
  // A love can become hidden after `itemIds` were selected.
  return chunks
    .flat()
    .filter(({ lovedBy }) => lovedBy.length > 0)
    .map(({ item, lovedBy }) => ({ item: createItemSummary(item, viewer), lovedBy }));
}
