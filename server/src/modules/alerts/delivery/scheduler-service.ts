import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { Alert } from '../../../lib/alert.js';
import { processBatches } from '../../../lib/batches.js';
import { groupBy } from '../../../lib/collections.js';
import { DAY_MS } from '../../../lib/time.js';
import { USER_JSON_SQL } from '../../accounts/users/queries.js';
import { listAlertJobs } from './job-queries.js';
import { deleteAlertJobs, enqueueAlerts } from './job-service.js';
import { listPlannedAlerts, type CalendarCache } from './plan-queries.js';
import type { AlertJob } from './rule.js';
import { getJobTiming } from './timing.js';

const USER_BATCH_SIZE = 200;
/** `nextAlertAt` is never further ahead, so a later value means that the clock moved backwards. */
const PLAN_HORIZON_MS = DAY_MS;

/** A pending job that expired during downtime makes its user due, to be planned in its late form. */
const DUE_USER_IDS_SQL = `
  SELECT id FROM users WHERE next_alert_at BETWEEN 1 AND $now
  UNION ALL SELECT id FROM users WHERE next_alert_at > $now + ${PLAN_HORIZON_MS}
  UNION ALL SELECT user_id FROM alert_jobs INDEXED BY alert_jobs_next_attempt_at
    WHERE next_attempt_at <= $now AND expires_at <= $now
  LIMIT ${USER_BATCH_SIZE}`;

function listDueUsers(database: Database, now: number): Promise<User[]> {
  return database.selectJson(
    `SELECT json_group_array(${USER_JSON_SQL}) AS json
     FROM users WHERE id IN (${DUE_USER_IDS_SQL}) AND next_alert_at <> 0`,
    { now },
  );
}

async function updateJobTimings(database: Database, jobs: AlertJob[]): Promise<void> {
  const timings = jobs
    .filter((job) => job.origin === 'event' && job.state === 'queued')
    .map((job) => ({ id: job.id, ...getJobTiming(job) }));
  await database.executeStatement(
    `UPDATE alert_jobs SET send_at = value ->> 'sendAt', next_attempt_at = value ->> 'sendAt',
       expires_at = value ->> 'expiresAt', local_hour = value ->> 'localHour'
     FROM json_each($timings) WHERE alert_jobs.id = value ->> 'id'`,
    { timings },
  );
}

/** Makes the pending jobs of `users` agree with `dueAlerts` and with their current settings. */
async function reconcileJobs(
  database: Database,
  users: User[],
  dueAlerts: Alert[],
  now: number,
): Promise<void> {
  const pendingJobs = await listAlertJobs(
    database,
    'SELECT value FROM json_each($userIds)',
    'next_attempt_at IS NOT NULL',
    { userIds: users.map((user) => user.id) },
  );
  const dueKeys = new Set(dueAlerts.map((alert) => alert.dedupeKey));
  const obsoleteJobs = pendingJobs.filter(
    (job) => job.expiresAt <= now || (job.origin === 'plan' && !dueKeys.has(job.dedupeKey)),
  );
  await deleteAlertJobs(database, obsoleteJobs);
  await updateJobTimings(database, pendingJobs);
  await enqueueAlerts(database, dueAlerts, 'plan');
}

async function updateNextAlertAt(
  database: Database,
  users: User[],
  futureAlerts: Alert[],
  horizonAt: number,
): Promise<void> {
  const alertsByUserId = groupBy(futureAlerts, (alert) => alert.userId);
  const rows = users.map(({ id }) => ({
    id,
    nextAlertAt: alertsByUserId.get(id)?.[0].sendAt ?? horizonAt,
  }));
  await database.executeStatement(
    `UPDATE users SET next_alert_at = value ->> 'nextAlertAt'
     FROM json_each($rows) WHERE users.id = value ->> 'id'`,
    { rows },
  );
}

/** Plans inside the transaction, so that a concurrent reset of `nextAlertAt` is never overwritten. */
function scheduleUserBatch({ database, clock }: AppContext, cache: CalendarCache): Promise<number> {
  return database.runWriteTransaction(async () => {
    const now = clock.getNow();
    const users = await listDueUsers(database, now);
    if (users.length === 0) return 0;

    const window = { startsAt: now, endsAt: now + PLAN_HORIZON_MS };
    const alerts = await listPlannedAlerts(database, users, window, cache);
    const dueAlerts = alerts.filter((alert) => alert.sendAt <= now);
    const futureAlerts = alerts.filter((alert) => alert.sendAt > now);
    await reconcileJobs(database, users, dueAlerts, now);
    await updateNextAlertAt(database, users, futureAlerts, window.endsAt);
    return users.length;
  });
}

/**
 * Creates the due jobs of every due user. A user whose `nextAlertAt` is reset to 0 during the run
 * waits for the next one, because this run's calendars may predate the change behind the reset.
 */
export async function scheduleAlerts(context: AppContext, signal: AbortSignal): Promise<void> {
  const { database } = context;
  await database.runWriteTransaction(() =>
    database.executeStatement('UPDATE users SET next_alert_at = 1 WHERE next_alert_at = 0'),
  );
  const cache: CalendarCache = new Map();
  await processBatches(signal, () => scheduleUserBatch(context, cache));
}
