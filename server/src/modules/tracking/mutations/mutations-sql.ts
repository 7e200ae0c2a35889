import type { Database } from '../../../database/database.js';
import { REPLAN_IN_NEXT_RUN } from '../../../database/models/accounts.js';

export type MutationKey = Record<'userId' | 'mutationId', string>;

/** Starts logging row changes under `key`. Returns false if that mutation has been applied before. */
export async function openMutation(
  database: Database,
  key: MutationKey,
  now: number,
  undoPeriodMs: number,
): Promise<boolean> {
  const insertedRows = await database.selectRows(
    `INSERT OR IGNORE INTO applied_mutations (user_id, mutation_id, applied_at, undo_period_ms, state)
     VALUES ($userId, $mutationId, $now, $undoPeriodMs, 'open') RETURNING state`,
    { ...key, now, undoPeriodMs },
  );
  return insertedRows.length > 0;
}

export function setMutationState(
  database: Database,
  key: MutationKey,
  state: 'applied' | 'undone',
): Promise<void> {
  return database.executeStatement(
    'UPDATE applied_mutations SET state = $state WHERE user_id = $userId AND mutation_id = $mutationId',
    { ...key, state },
  );
}

/** Has the alerts planned again of the mutation's user and of each user whose rows it changed. */
export function replanAffectedUsers(database: Database, key: MutationKey): Promise<void> {
  return database.executeStatement(
    `UPDATE users SET next_alert_at = $nextAlertAt
     WHERE id IN (
       SELECT $userId UNION ALL
       SELECT coalesce(new_row, old_row) ->> 'userId' FROM row_changes
       WHERE user_id = $userId AND mutation_id = $mutationId)`,
    { ...key, nextAlertAt: REPLAN_IN_NEXT_RUN },
  );
}

/**
 * Removes `userId` from the row changes of other users' mutations. A replaced mark that they had set
 * for a co-viewer becomes that co-viewer's own, as the stored marks do.
 */
export async function removeUserFromRowChanges(database: Database, userId: string): Promise<void> {
  await database.executeStatement(
    `UPDATE row_changes
     SET old_row = json_patch(old_row, json_object('markedByUserId', old_row ->> 'userId'))
     WHERE old_row ->> 'markedByUserId' = $userId`,
    { userId },
  );
  await database.executeStatement(
    'DELETE FROM row_changes WHERE instr(old_row, $userId) OR instr(new_row, $userId)',
    { userId },
  );
}
