import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { VISIBLE_MEMBER_IDS_SQL } from '../../social/households/sql.js';
import { listFamilyBatches, type FamilyBatch } from './queries.js';
import { IS_ADDITION_VISIBLE_SQL } from './sql.js';

const IS_PENDING_SQL = `batch_id IS NULL
  AND recipient_id IN (SELECT value FROM json_each($recipientIds))`;

/**
 * Records a follow of `targetId` for each other member who can see it. A member who has been told
 * keeps their row, so a toggled follow does not alert again.
 */
export async function recordFamilyAddition(
  { database, clock }: AppContext,
  userId: string,
  targetId: string,
): Promise<void> {
  await database.executeStatement(
    `INSERT OR IGNORE INTO family_additions (recipient_id, actor_id, item_id, created_at)
     SELECT *, $now FROM (
       SELECT user_id AS recipient_id, $userId AS actor_id, $targetId AS item_id
       FROM (${VISIBLE_MEMBER_IDS_SQL}) WHERE user_id <> $userId) AS family_additions
     WHERE ${IS_ADDITION_VISIBLE_SQL}`,
    { userId, targetId, now: clock.getNow() },
  );
}

/** Puts the pending additions of each of `recipientIds` into a batch. Call it in a transaction. */
export async function createFamilyBatches(
  database: Database,
  recipientIds: string[],
): Promise<FamilyBatch[]> {
  await database.executeStatement(
    `DELETE FROM family_additions WHERE ${IS_PENDING_SQL} AND NOT ${IS_ADDITION_VISIBLE_SQL}`,
    { recipientIds },
  );
  const batches = await database.selectRows<Pick<FamilyBatch, 'id' | 'recipientId'>>(
    `SELECT min(id) AS id, recipient_id AS recipientId
     FROM family_additions WHERE ${IS_PENDING_SQL} GROUP BY recipient_id`,
    { recipientIds },
  );
  await database.executeStatement(
    `UPDATE family_additions SET batch_id = value ->> 'id' FROM json_each($batches)
     WHERE recipient_id = value ->> 'recipientId' AND batch_id IS NULL`,
    { batches },
  );
  return listFamilyBatches(
    database,
    batches.map(({ id }) => id),
  );
}
