import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { Alert } from '../../lib/alert.js';
import { DAY_MS } from '../../lib/time.js';
import type { AlertJob } from './rule.js';

/** Longer than any window in which an alert could be planned or listed again. */
const RETENTION_MS = 14 * DAY_MS;
const PRUNE_BATCH_SIZE = 2000;

/**
 * Inserts a job for each of `alerts` whose key is new and unanswered, and updates the content of one
 * that is still queued. Call it in a transaction.
 */
export async function enqueueAlerts(
  database: Database,
  alerts: Alert[],
  origin: AlertJob['origin'],
): Promise<void> {
  await database.executeStatement(
    `INSERT INTO alert_jobs (user_id, dedupe_key, kind, origin, state, next_attempt_at, send_at,
       expires_at, local_date, local_hour, item_id, title, body, details, receipts)
     SELECT value ->> 'userId', value ->> 'dedupeKey', value ->> 'kind', $origin, 'queued',
       value ->> 'sendAt', value ->> 'sendAt', value ->> 'expiresAt', value ->> 'localDate',
       value ->> 'localHour', value ->> 'itemId', value ->> 'title', value ->> 'body',
       value -> 'details', '{}'
     FROM jsonb_each($alerts)
     WHERE NOT EXISTS (
       SELECT 1 FROM watch_prompt_answers
       WHERE user_id = value ->> 'userId' AND dedupe_key = value ->> 'dedupeKey')
     ON CONFLICT DO UPDATE SET title = excluded.title, body = excluded.body, details = excluded.details
       WHERE state = 'queued'`,
    { alerts, origin },
  );
}

export async function deleteAlertJobs(
  database: Database,
  jobs: Pick<AlertJob, 'id'>[],
): Promise<void> {
  await database.executeStatement(
    'DELETE FROM alert_jobs WHERE id IN (SELECT value FROM json_each($jobIds))',
    { jobIds: jobs.map((job) => job.id) },
  );
}

/** Deletes old jobs and answers, and returns the number of deleted jobs. */
export function pruneAlertBatch({ database, clock }: AppContext): Promise<number> {
  const parameters = { cutoffAt: clock.getNow() - RETENTION_MS };
  return database.runWriteTransaction(async () => {
    const jobs = await database.selectRows<Pick<AlertJob, 'id'>>(
      `SELECT id FROM alert_jobs WHERE expires_at < $cutoffAt LIMIT ${PRUNE_BATCH_SIZE}`,
      parameters,
    );
    await deleteAlertJobs(database, jobs);
    await database.executeStatement(
      'DELETE FROM watch_prompt_answers WHERE answered_at < $cutoffAt',
      parameters,
    );
    return jobs.length;
  });
}
