import type { Database } from '../../../database/database.js';
import { listReferences, TARGET_COLUMN_NAMES } from './reference-queries.js';

type MergeIds = Record<'duplicateId' | 'survivorId', string>;

/** When a user has a row for both targets, the row with this flag set is kept. */
const FLAG_COLUMNS_BY_TABLE: Partial<Record<string, string>> = {
  follows: 'is_followed',
  episode_marks: 'is_done',
  item_marks: 'is_done',
  item_loves: 'is_loved',
};

/** `episode_marks`, the largest table, is indexed by episode and not by item. */
const ITEM_SCOPES_BY_TABLE = {
  episode_marks: `episode_id IN (
    SELECT id FROM episodes WHERE episodes.item_id IN ($duplicateId, $survivorId))`,
};

/** `scopesByTable` has an indexed condition that covers the affected rows, which avoids a table scan. */
async function moveReferences(
  database: Database,
  columnNames: string[],
  ids: MergeIds,
  scopesByTable: Partial<Record<string, string>> = {},
): Promise<void> {
  for (const { tableName, columnName } of await listReferences(database, columnNames, [])) {
    const scopeSql = scopesByTable[tableName] ?? 'true';
    const isDuplicateSql = `${columnName} = $duplicateId AND ${scopeSql}`;
    const flagColumn = FLAG_COLUMNS_BY_TABLE[tableName];
    if (flagColumn) {
      await database.executeStatement(
        `DELETE FROM ${tableName} WHERE ${columnName} = $survivorId AND ${scopeSql}
         AND NOT ${flagColumn} AND user_id IN (SELECT user_id FROM ${tableName} WHERE ${isDuplicateSql})`,
        ids,
      );
    }
    await database.executeStatement(
      `UPDATE OR IGNORE ${tableName} SET ${columnName} = $survivorId WHERE ${isDuplicateSql}`,
      ids,
    );
    await database.executeStatement(`DELETE FROM ${tableName} WHERE ${isDuplicateSql}`, ids);
  }
}

/** Makes `duplicateId`, and every id that was merged into it, resolve to `survivorId`. */
function recordMerge(database: Database, ids: MergeIds): Promise<void> {
  return database.executeStatement(
    `INSERT OR REPLACE INTO merged_targets (merged_id, target_id)
     SELECT $duplicateId, $survivorId
     UNION ALL SELECT merged_id, $survivorId FROM merged_targets WHERE target_id = $duplicateId`,
    ids,
  );
}

async function mergeEpisodes(database: Database, itemIds: MergeIds): Promise<void> {
  const episodePairs = await database.selectRows<MergeIds>(
    `SELECT duplicate.id AS duplicateId, survivor.id AS survivorId
     FROM episodes AS duplicate JOIN episodes AS survivor USING (season, number)
     WHERE duplicate.item_id = $duplicateId AND survivor.item_id = $survivorId
       AND survivor.deleted_at IS NULL`,
    itemIds,
  );
  for (const episodeIds of episodePairs) {
    await moveReferences(database, ['episode_id'], episodeIds);
    await database.models.Episode.destroy({ where: { id: episodeIds.duplicateId } });
    await recordMerge(database, episodeIds);
  }
}

/** Keeps a work listed when only its link with the duplicate item or creator is. */
function copyListedWorks(database: Database, ids: MergeIds): Promise<void> {
  return database.executeStatement(
    `INSERT OR REPLACE INTO creator_items (creator_id, item_id, is_listed)
     SELECT creator_id, $survivorId, 1 FROM creator_items WHERE item_id = $duplicateId AND is_listed
     UNION ALL
     SELECT $survivorId, item_id, 1 FROM creator_items WHERE creator_id = $duplicateId AND is_listed`,
    ids,
  );
}

/** Moves everything that refers to the item or creator `duplicateId` to `survivorId` and deletes it. */
export async function mergeTargets(
  database: Database,
  duplicateId: string,
  survivorId: string,
): Promise<void> {
  const ids = { duplicateId, survivorId };
  const isEitherTargetSql = 'target_id IN ($duplicateId, $survivorId)';
  await database.executeStatement(
    `UPDATE follows SET is_private = 1 WHERE ${isEitherTargetSql}
     AND user_id IN (SELECT user_id FROM follows WHERE ${isEitherTargetSql} AND is_private)`,
    ids,
  );
  await database.executeStatement(
    `UPDATE users SET next_alert_at = 0
     WHERE id IN (SELECT user_id FROM follows WHERE ${isEitherTargetSql})`,
    ids,
  );
  // Its totals do not hold for the survivor's episodes, so a checkpoint must not move with the rest.
  await database.executeStatement(
    'DELETE FROM progress_checkpoints WHERE item_id = $duplicateId',
    ids,
  );
  // Composite foreign keys hold again only once both of their tables have moved.
  await database.executeStatement('PRAGMA defer_foreign_keys = ON');
  await mergeEpisodes(database, ids);
  await copyListedWorks(database, ids);
  await moveReferences(database, TARGET_COLUMN_NAMES, ids, ITEM_SCOPES_BY_TABLE);
  await database.models.Item.destroy({ where: { id: duplicateId } });
  await database.models.Creator.destroy({ where: { id: duplicateId } });
  await recordMerge(database, ids);
}
