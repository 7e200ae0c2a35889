import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { MINUTE_MS } from '../../../lib/time.js';
import { enqueueMail } from '../../../mail/outbox.js';
import type { PushTarget } from '../../../push/push-gateway.js';
import { listUsers } from '../../accounts/users/queries.js';
import { getPushTargetsByUserId } from '../devices/queries.js';
import { getItemIds, getUserIds, type AlertJob } from '../rules/rule.js';
import { recordAttempts, type Attempt } from './delivery-sql.js';
import { listAlertJobs } from './queries.js';
import { createReleaseMails, hasEmailFallback } from './release-mail.js';
import { filterValidJobs } from './validation.js';

const JOB_BATCH_SIZE = 400;
const RETRY_DELAY_MS = MINUTE_MS / 2;

/**
 * A batch holds every due job of its users, so each gets one email. A user who is due for planning
 * is skipped, because the scheduler may yet remove or add a job.
 */
async function listDueJobs(database: Database, now: number): Promise<AlertJob[]> {
  const where = { nextAttemptAt: { [Op.lte]: now }, expiresAt: { [Op.gt]: now } };
  const oldestJobs = await database.models.AlertJob.findAll({
    attributes: ['userId'],
    where,
    include: { association: 'user', attributes: [], where: { nextAlertAt: { [Op.gt]: now } } },
    order: ['nextAttemptAt'],
    limit: JOB_BATCH_SIZE,
    raw: true,
  });
  const users = await listUsers(database, { where: { id: getUserIds(oldestJobs) } });
  return listAlertJobs(database, users, where);
}

/** Sends `job` to those of `targets` that have no receipt for it yet, and decides whether to email it. */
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
    isEmailed: false,
  };
  for (const target of job.details.isCorrection ? [] : targets) {
    if (Object.hasOwn(job.receipts, target.pushToken)) continue;
    try {
      attempt.receipts[target.pushToken] = (await pushGateway.send(target, job)).isScheduled;
    } catch (error) {
      logger.error({ err: error, jobId: job.id }, 'Push failed');
      attempt.state = 'failed';
      attempt.nextAttemptAt = job.state === 'queued' ? clock.getNow() + RETRY_DELAY_MS : null;
    }
  }
  const isDelivered = Object.values(attempt.receipts).includes(true);
  attempt.isEmailed = !isDelivered && attempt.nextAttemptAt === null && hasEmailFallback(job);
  return attempt;
}

/**
 * Sends one batch of due jobs and returns its size. States are written after the sends, so a crash
 * repeats a send instead of losing it; devices discard the repeat by its `dedupeKey`.
 */
export async function dispatchAlertBatch(context: AppContext): Promise<number> {
  const { database, clock } = context;
  const dueJobs = await listDueJobs(database, clock.getNow());
  if (dueJobs.length === 0) return 0;

  // The scheduler keeps planned jobs current, so only those caused by an event need a check.
  const plannedJobs = dueJobs.filter((job) => job.origin === 'plan');
  const eventJobs = dueJobs.filter((job) => job.origin === 'event');
  const jobs = [...plannedJobs, ...(await filterValidJobs(database, eventJobs))];
  const targetsByUserId = await getPushTargetsByUserId(
    database,
    getUserIds(jobs),
    getItemIds(jobs),
  );
  const attempts = await Promise.all(
    jobs.map((job) => sendJob(context, job, targetsByUserId.get(job.userId) ?? [])),
  );

  const validIds = new Set(jobs.map((job) => job.id));
  const invalidIds = dueJobs.map((job) => job.id).filter((id) => !validIds.has(id));
  const emailedJobs = jobs.filter((_job, index) => attempts[index]?.isEmailed);
  const mails = await createReleaseMails(database, emailedJobs);
  await database.runWriteTransaction(async () => {
    // An Undo can make such a job valid again, and a device then fetches it.
    await database.models.AlertJob.update(
      { state: 'failed', nextAttemptAt: null },
      { where: { id: invalidIds } },
    );
    await recordAttempts(database, attempts);
    await enqueueMail(context, mails);
  });
  return dueJobs.length;
}
