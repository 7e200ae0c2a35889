import type { AppContext } from '../../../context.js';
import { MINUTE_MS } from '../../../lib/time.js';
import { enqueueMail } from '../../../mail/outbox.js';
import type { PushTarget } from '../../../push/push-gateway.js';
import { listPushTargets } from './device-service.js';
import { listAlertJobs } from './job-queries.js';
import { deleteAlertJobs } from './job-service.js';
import { createReleaseMails } from './release-mail.js';
import type { AlertJob } from './rule.js';
import { selectValidJobs } from './validation.js';

const JOB_BATCH_SIZE = 400;
const RETRY_DELAY_MS = MINUTE_MS / 2;

const IS_DUE_SQL = 'next_attempt_at <= $now AND expires_at > $now';

// A batch holds every due job of its users, so each gets one email. A user who is due for planning
// is skipped, because the scheduler may yet remove or add a job.
const DUE_USER_IDS_SQL = `
  SELECT user_id FROM alert_jobs INDEXED BY alert_jobs_next_attempt_at
  CROSS JOIN users ON users.id = user_id
  WHERE ${IS_DUE_SQL} AND users.next_alert_at > $now LIMIT ${JOB_BATCH_SIZE}`;

interface Attempt extends Pick<AlertJob, 'id' | 'state' | 'receipts'> {
  nextAttemptAt: number | null;
}

/** Sends `job` to those of `targets` that have no receipt for it yet. */
async function sendJob(
  { pushGateway, clock, logger }: AppContext,
  job: AlertJob,
  targets: PushTarget[],
): Promise<Attempt> {
  const attempt: Attempt = {
    id: job.id,
    state: 'sent',
    receipts: { ...job.receipts },
    nextAttemptAt: null,
  };
  for (const target of targets) {
    if (Object.hasOwn(job.receipts, target.pushToken)) continue;
    try {
      attempt.receipts[target.pushToken] = (await pushGateway.send(target, job)).isScheduled;
    } catch (error) {
      logger.error({ err: error, jobId: job.id }, 'Push failed');
      attempt.state = 'failed';
      attempt.nextAttemptAt = job.state === 'queued' ? clock.getNow() + RETRY_DELAY_MS : null;
    }
  }
  return attempt;
}

function isUndelivered({ receipts, nextAttemptAt }: Attempt): boolean {
  return nextAttemptAt === null && !Object.values(receipts).includes(true);
}

/**
 * Sends one batch of due jobs and returns its size. States are written after the sends, so a crash
 * repeats a send instead of losing it; devices discard the repeat by its `dedupeKey`.
 */
export async function dispatchAlertBatch(context: AppContext): Promise<number> {
  const { database, clock } = context;
  const now = clock.getNow();
  const dueJobs = await listAlertJobs(database, DUE_USER_IDS_SQL, IS_DUE_SQL, { now });
  if (dueJobs.length === 0) return 0;

  // The scheduler keeps planned jobs current, so only those caused by an event need a check.
  const plannedJobs = dueJobs.filter((job) => job.origin === 'plan');
  const eventJobs = dueJobs.filter((job) => job.origin === 'event');
  const jobs = [...plannedJobs, ...(await selectValidJobs(database, eventJobs, now))];
  const targetsByUserId = await listPushTargets(
    database,
    jobs.map((job) => job.userId),
  );
  const attempts = await Promise.all(
    jobs.map((job) => sendJob(context, job, targetsByUserId.get(job.userId) ?? [])),
  );

  const validIds = new Set(jobs.map((job) => job.id));
  const invalidJobs = dueJobs.filter((job) => !validIds.has(job.id));
  const undeliveredIds = new Set(attempts.filter(isUndelivered).map((attempt) => attempt.id));
  const undeliveredJobs = jobs.filter((job) => undeliveredIds.has(job.id));
  const mails = await createReleaseMails(database, undeliveredJobs);
  await database.runWriteTransaction(async () => {
    await deleteAlertJobs(database, invalidJobs);
    await database.executeStatement(
      `UPDATE alert_jobs SET state = value ->> 'state', receipts = value -> 'receipts',
         next_attempt_at = value ->> 'nextAttemptAt'
       FROM jsonb_each($attempts) WHERE alert_jobs.id = value ->> 'id'`,
      { attempts },
    );
    await enqueueMail(context, mails);
  });
  return dueJobs.length;
}
