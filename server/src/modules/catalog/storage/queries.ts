import type { Database } from '../../../database/database.js';
import type { Category, TargetType } from '../../../lib/catalog-enums.js';
import type { ExternalId } from '../../../providers/catalog-provider.js';

/** An item or a creator. */
export interface CatalogTarget {
  targetType: TargetType;
  id: string;
}

export interface ExternalIdOwner extends CatalogTarget {
  externalId: ExternalId;
  /** Null for a creator. */
  category: Category | null;
  provider: string;
}

/** Returns the stored targets that have one of `externalIds`: those with details first, then the oldest. */
export function listExternalIdOwners(
  database: Database,
  externalIds: ExternalId[],
): Promise<ExternalIdOwner[]> {
  return database.selectJson(
    `SELECT json_group_array(
       json_object('externalId', json(ids.value), 'targetType', target_type, 'id', target_id,
         'category', items.category, 'provider', coalesce(items.provider, creators.provider))
       ORDER BY coalesce(items.details_fetched_at, creators.details_fetched_at) IS NULL,
         coalesce(items.created_at, creators.created_at)) AS json
     FROM json_each($externalIds) AS ids
     CROSS JOIN external_ids ON source = ids.value ->> 'source'
       AND external_ids.type = ids.value ->> 'type' AND external_id = ids.value ->> 'id'
     LEFT JOIN items ON items.id = target_id
     LEFT JOIN creators ON creators.id = target_id`,
    { externalIds },
  );
}

/** Returns the ids in the order in which they were stored. */
export function listExternalIds(database: Database, targetId: string): Promise<ExternalId[]> {
  return database.selectRows(
    `SELECT source, type, external_id AS id FROM external_ids
     WHERE target_id = $targetId ORDER BY external_ids.id`,
    { targetId },
  );
}

/** Replaces each id of a merged item, creator or episode with that of the row it was merged into. */
export function resolveMergedIds(database: Database, ids: string[]): Promise<string[]> {
  return database.selectJson(
    `SELECT json_group_array(coalesce(target_id, value)) AS json
     FROM json_each($ids) LEFT JOIN merged_targets ON merged_id = value`,
    { ids },
  );
}

export async function resolveMergedId(database: Database, id: string): Promise<string> {
  const [resolvedId = id] = await resolveMergedIds(database, [id]);
  return resolvedId;
}

/** Returns a creator whose listing has named `itemId`, if that item is an event. */
export async function findEventPerformerId(
  database: Database,
  itemId: string,
): Promise<string | undefined> {
  const [row] = await database.selectRows<{ creatorId: string }>(
    `SELECT creator_id AS creatorId FROM creator_items JOIN items ON items.id = item_id
     WHERE item_id = $itemId AND is_listed AND category = 'event' LIMIT 1`,
    { itemId },
  );
  return row?.creatorId;
}

/** Returns the users who follow one of `itemIds` or one of their creators. */
export function listFollowerIds(database: Database, itemIds: string[]): Promise<string[]> {
  return database.selectJson(
    `WITH ids AS (SELECT value FROM json_each($itemIds))
     SELECT json_group_array(DISTINCT user_id) AS json FROM follows
     WHERE is_followed AND target_id IN (
       SELECT value FROM ids UNION ALL SELECT creator_id FROM creator_items WHERE item_id IN ids)`,
    { itemIds },
  );
}

export function findTarget(
  { models }: Database,
  { targetType, id }: CatalogTarget,
): Promise<{ detailsFetchedAt: number | null } | null> {
  const options = { attributes: ['detailsFetchedAt'], raw: true };
  return targetType === 'item'
    ? models.Item.findByPk(id, options)
    : models.Creator.findByPk(id, options);
}
