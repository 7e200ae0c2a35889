import type { Database } from '../../../database/database.js';
import type { Alert } from '../../../lib/alert.js';
import type { AlertJob } from './rule.js';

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
