import type { Database } from '../../database/database.js';
import { listReferences, TARGET_COLUMN_NAMES } from './reference-queries.js';

type MergeIds = Record<'duplicateId' | 'survivorId', string>;

/** When a user has a row for both targets, the row with this flag set is kept. */
const FLAG_COLUMNS_BY_TABLE: Partial<Record<string, string>> = {
  follows: 'is_followed',
  episode_marks: 'is_done',
  item_marks: 'is_done',
  item_loves: 'is_loved',
};

async function moveReferences(
  database: Database,
  columnNames: string[],
  ids: MergeIds,
  skippedTables: string[] = [],
): Promise<void> {
  const references = await listReferences(database, columnNames, skippedTables);
  for (const { tableName, columnName } of references) {
    const flagColumn = FLAG_COLUMNS_BY_TABLE[tableName];
    if (flagColumn) {
      await database.executeStatement(
        `DELETE FROM ${tableName} WHERE ${columnName} = $survivorId AND NOT ${flagColumn}
         AND user_id IN (SELECT user_id FROM ${tableName} WHERE ${columnName} = $duplicateId)`,
        ids,
      );
    }
    await database.executeStatement(
      `UPDATE OR IGNORE ${tableName} SET ${columnName} = $survivorId WHERE ${columnName} = $duplicateId`,
      ids,
    );
    await database.executeStatement(
      `DELETE FROM ${tableName} WHERE ${columnName} = $duplicateId`,
      ids,
    );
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
  // Composite foreign keys hold again only once both of their tables have moved.
  await database.executeStatement('PRAGMA defer_foreign_keys = ON');
  // Scanning episode_marks, the largest table, is needless for a target without episodes.
  const hasEpisodes = (await database.models.Episode.count({ where: { itemId: duplicateId } })) > 0;
  const skippedTables = hasEpisodes ? [] : ['episode_marks'];
  await mergeEpisodes(database, ids);
  await moveReferences(database, TARGET_COLUMN_NAMES, ids, skippedTables);
  await database.models.Item.destroy({ where: { id: duplicateId } });
  await database.models.Creator.destroy({ where: { id: duplicateId } });
  await recordMerge(database, ids);
}
