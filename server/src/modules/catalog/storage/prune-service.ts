import type { Database } from '../../../database/database.js';
import { listReferences, TARGET_COLUMN_NAMES, type Reference } from './reference-queries.js';

const BATCH_SIZE = 200;

/** Their rows describe a target by `target_id` and are deleted with it. */
const TARGET_TABLES = [
  'catalog_links',
  'external_ids',
  'merged_targets',
  'provider_fetches',
  'refresh_states',
  'search_documents',
];
/** Their rows are deleted by `ON DELETE CASCADE`. */
const CASCADING_TABLES = [
  'catalog_changes',
  'creator_items',
  'progress_checkpoints',
  'releases',
  'trailers',
];
/** They need no check, because each of their rows implies an episode, follow, mark or love. */
const IMPLIED_TABLES = ['alert_jobs', 'episode_marks', 'feed_events'];

/** Selects the unused items and creators among `$targetIds`. */
function createUnusedIdsSql(references: Reference[]): string {
  const createIsUsedSql = (alias: string): string =>
    [
      `max(${alias}.created_at, coalesce(${alias}.details_fetched_at, 0)) > $cutoff`,
      `EXISTS (SELECT 1 FROM search_documents WHERE target_id = ${alias}.id AND searched_at > $cutoff)`,
      ...references.map(
        ({ tableName, columnName }) =>
          `EXISTS (SELECT 1 FROM ${tableName} WHERE ${columnName} = ${alias}.id)`,
      ),
    ].join(' OR ');
  const fromCreditedSql = `FROM creator_items AS credits
    CROSS JOIN creators AS credited ON credited.id = credits.creator_id
    WHERE credits.item_id = items.id`;
  const isItemUsedSql = `(${createIsUsedSql('items')}
    OR EXISTS (SELECT 1 ${fromCreditedSql} AND (${createIsUsedSql('credited')})))`;

  // A work outlives a creator whose works were fetched, or the next refresh would announce it as new.
  return `
    SELECT items.id FROM json_each($targetIds) CROSS JOIN items ON items.id = value
    WHERE NOT ${isItemUsedSql}
      AND NOT EXISTS (SELECT 1 ${fromCreditedSql} AND credited.details_fetched_at IS NOT NULL)
    UNION ALL
    SELECT creators.id FROM json_each($targetIds) CROSS JOIN creators ON creators.id = value
    WHERE NOT (${createIsUsedSql('creators')}) AND NOT EXISTS (
      SELECT 1 FROM creator_items AS works CROSS JOIN items ON items.id = works.item_id
      WHERE works.creator_id = creators.id AND ${isItemUsedSql})`;
}

async function deleteTargets(database: Database, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const tableName of TARGET_TABLES) {
    await database.executeStatement(
      `DELETE FROM ${tableName} WHERE target_id IN (SELECT value FROM json_each($ids))`,
      { ids },
    );
  }
  await database.models.Item.destroy({ where: { id: ids } });
  await database.models.Creator.destroy({ where: { id: ids } });
}

/** Deletes the unreferenced items and creators that were last found or fetched by `cutoff`. */
export async function pruneUnusedTargets(
  database: Database,
  cutoff: number,
  signal: AbortSignal,
): Promise<void> {
  const skippedTables = [...TARGET_TABLES, ...CASCADING_TABLES, ...IMPLIED_TABLES];
  const references = await listReferences(database, TARGET_COLUMN_NAMES, skippedTables);
  const unusedIdsSql = createUnusedIdsSql(references);
  let lastTargetId: string | undefined = '';

  while (!signal.aborted) {
    const targetIds: string[] = await database.selectJson(
      `SELECT json_group_array(target_id) AS json FROM (
         SELECT target_id FROM search_documents WHERE target_id > $lastTargetId
         ORDER BY target_id LIMIT ${BATCH_SIZE})`,
      { lastTargetId },
    );
    lastTargetId = targetIds.at(-1);
    if (lastTargetId === undefined) return;

    await database.runWriteTransaction(async () => {
      const rows = await database.selectRows<{ id: string }>(unusedIdsSql, { targetIds, cutoff });
      await deleteTargets(
        database,
        rows.map(({ id }) => id),
      );
    });
  }
}
