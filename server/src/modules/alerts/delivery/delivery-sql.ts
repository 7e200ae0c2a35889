import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { StoredAlertJob } from '../../../database/models/alerts.js';
import type { EpisodeMark } from '../../../database/models/tracking.js';
import type { Alert } from '../../../lib/alert.js';

export type Attempt = Pick<
  StoredAlertJob,
  'id' | 'state' | 'receipts' | 'nextAttemptAt' | 'isEmailed'
>;

/**
 * Inserts a job for each of `alerts` whose key is new and unanswered, and updates the content of one
 * that is still queued. Call it in a transaction.
 */
export async function enqueueAlerts(
  database: Database,
  alerts: Alert[],
  origin: StoredAlertJob['origin'],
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

export async function recordAttempts(database: Database, attempts: Attempt[]): Promise<void> {
  await database.executeStatement(
    `UPDATE alert_jobs SET state = value ->> 'state', receipts = value -> 'receipts',
       next_attempt_at = value ->> 'nextAttemptAt', is_emailed = value ->> 'isEmailed'
     FROM jsonb_each($attempts) WHERE alert_jobs.id = value ->> 'id'`,
    { attempts },
  );
}

export async function updateNextAlertAt(
  database: Database,
  users: Pick<User, 'id' | 'nextAlertAt'>[],
): Promise<void> {
  await database.executeStatement(
    `UPDATE users SET next_alert_at = value ->> 'nextAlertAt'
     FROM json_each($users) WHERE users.id = value ->> 'id'`,
    { users },
  );
}

/** Returns the ids of those of `userEpisodes` that their user has marked. */
export function getWatchedIdsByUserId(
  database: Database,
  userEpisodes: Pick<EpisodeMark, 'userId' | 'itemId' | 'episodeId'>[],
): Promise<Partial<Record<string, string[]>>> {
  return database.selectJson(
    `SELECT json_group_object(user_id, json(episode_ids)) AS json FROM (
       SELECT user_id, json_group_array(episode_id) AS episode_ids
       FROM jsonb_each($userEpisodes) JOIN episode_marks ON user_id = value ->> 'userId'
         AND item_id = value ->> 'itemId' AND episode_id = value ->> 'episodeId'
       WHERE is_done GROUP BY user_id)`,
    { userEpisodes },
  );
}
