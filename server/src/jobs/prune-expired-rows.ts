import type { AppContext } from '../context.js';
import { processBatches } from '../lib/batches.js';
import { DAY_MS, HOUR_MS } from '../lib/time.js';
import { MAX_CHANGE_AGE_MS } from '../modules/lists/catalog-changes/queries.js';
import type { Job } from './job-runner.js';

const BATCH_SIZE = 2000;
/** Longer than any window in which an alert could be planned or listed again. */
const ALERT_RETENTION_MS = 14 * DAY_MS;

/** A row expires `retentionMs` after the instant in its `column`. */
interface ExpiringTable {
  table: string;
  primaryKey: string;
  column: string;
  retentionMs: number;
}

const EXPIRING_TABLES: ExpiringTable[] = [
  { table: 'sign_in_tokens', primaryKey: 'token_hash', column: 'expires_at', retentionMs: 0 },
  { table: 'sessions', primaryKey: 'token_hash', column: 'expires_at', retentionMs: 0 },
  { table: 'invites', primaryKey: 'id', column: 'expires_at', retentionMs: 0 },
  {
    table: 'household_join_attempts',
    primaryKey: 'id',
    column: 'attempted_at',
    retentionMs: HOUR_MS,
  },
  { table: 'alert_jobs', primaryKey: 'id', column: 'expires_at', retentionMs: ALERT_RETENTION_MS },
  {
    table: 'watch_prompt_answers',
    primaryKey: 'user_id, dedupe_key',
    column: 'answered_at',
    retentionMs: ALERT_RETENTION_MS,
  },
  {
    table: 'applied_mutations',
    primaryKey: 'user_id, mutation_id',
    column: 'applied_at',
    retentionMs: 90 * DAY_MS,
  },
  {
    table: 'catalog_changes',
    primaryKey: 'id',
    column: 'created_at',
    retentionMs: MAX_CHANGE_AGE_MS,
  },
];

/** Returns the number of expired rows, and takes the write lock only if there are any. */
async function pruneBatch(
  { database, clock }: AppContext,
  { table, primaryKey, column, retentionMs }: ExpiringTable,
): Promise<number> {
  const expiredKeysSql = `SELECT ${primaryKey} FROM ${table} WHERE ${column} <= $cutoffAt LIMIT ${BATCH_SIZE}`;
  const parameters = { cutoffAt: clock.getNow() - retentionMs };
  const rowCount = await database.selectJson<number>(
    `SELECT count(*) AS json FROM (${expiredKeysSql})`,
    parameters,
  );
  if (rowCount === 0) return 0;

  await database.runWriteTransaction(() =>
    database.executeStatement(
      `DELETE FROM ${table} WHERE (${primaryKey}) IN (${expiredKeysSql})`,
      parameters,
    ),
  );
  return rowCount;
}

export const pruneExpiredRowsJob: Job = {
  name: 'prune-expired-rows',
  intervalMs: HOUR_MS,
  async run(context, signal) {
    for (const table of EXPIRING_TABLES) {
      await processBatches(signal, () => pruneBatch(context, table));
    }
  },
};
