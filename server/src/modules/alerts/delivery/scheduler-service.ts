import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { DAY_MS } from '../../../lib/time.js';
import { listUsers } from '../../accounts/users/queries.js';
import { listCorrections } from '../planning/corrections.js';
import { listPlannedAlerts } from '../planning/queries.js';
import { compareBySendAt } from '../rules/plan-alerts.js';
import { getJobTiming, getUserIds } from '../rules/rule.js';
import { enqueueAlerts, updateNextAlertAt } from './delivery-sql.js';
import { listAlertJobs } from './queries.js';

const USER_BATCH_SIZE = 200;
/** `nextAlertAt` is never further ahead, so a later value means that the clock moved backwards. */
const PLAN_HORIZON_MS = DAY_MS;

/**
 * Makes the users due whom a jump of the clock has left with a wrong plan. A pending job that
 * expired during downtime is then planned in its late form.
 */
async function recoverFromClockJump({ models }: Database, now: number): Promise<void> {
  const expiredJobs = await models.AlertJob.findAll({
    attributes: ['userId'],
    where: { nextAttemptAt: { [Op.lte]: now }, expiresAt: { [Op.lte]: now } },
    group: 'userId',
    raw: true,
  });
  await models.User.update({ nextAlertAt: now }, { where: { id: getUserIds(expiredJobs) } });
  await models.User.update(
    { nextAlertAt: now },
    { where: { nextAlertAt: { [Op.gt]: now + PLAN_HORIZON_MS } } },
  );
}

/** Makes the pending jobs of `users` agree with `dueAlerts` and with their current settings. */
async function reconcileJobs(
  database: Database,
  users: User[],
  dueAlerts: Alert[],
  now: number,
): Promise<void> {
  const { AlertJob } = database.models;
  const pendingJobs = await listAlertJobs(database, users, { nextAttemptAt: { [Op.ne]: null } });
  const dueKeys = new Set(dueAlerts.map((alert) => alert.dedupeKey));
  const obsoleteJobs = pendingJobs.filter(
    (job) => job.origin === 'plan' && (job.expiresAt <= now || !dueKeys.has(job.dedupeKey)),
  );
  await AlertJob.destroy({ where: { id: obsoleteJobs.map((job) => job.id) } });

  // No plan creates such a job again, and My Brief lists a prompt for days after it has expired.
  const eventJobs = pendingJobs.filter(({ origin }) => origin === 'event');
  const expiredIds = eventJobs.filter((job) => job.expiresAt <= now).map((job) => job.id);
  await AlertJob.update({ state: 'failed', nextAttemptAt: null }, { where: { id: expiredIds } });
  for (const job of eventJobs.filter(({ expiresAt }) => expiresAt > now)) {
    const timing = getJobTiming(job);
    if (timing.sendAt === job.sendAt && timing.expiresAt === job.expiresAt) continue;
    await AlertJob.update({ ...timing, nextAttemptAt: timing.sendAt }, { where: { id: job.id } });
  }
  await enqueueAlerts(database, dueAlerts, 'plan');
}

/** Call it in a transaction, so that a concurrent reset of `nextAlertAt` is never overwritten. */
async function scheduleUserBatch(database: Database, now: number): Promise<number> {
  const users = await listUsers(database, {
    where: { nextAlertAt: { [Op.lte]: now } },
    limit: USER_BATCH_SIZE,
  });
  if (users.length === 0) return 0;

  const window = { startsAt: now, endsAt: now + PLAN_HORIZON_MS };
  const plannedAlerts = await listPlannedAlerts(database, users, window, ['season_complete']);
  const corrections = await listCorrections(database, users, plannedAlerts, window);
  const alerts = [...plannedAlerts, ...corrections].sort(compareBySendAt);
  const dueAlerts = alerts.filter((alert) => alert.sendAt <= now);
  const futureAlerts = alerts.filter((alert) => alert.sendAt > now);
  await reconcileJobs(database, users, dueAlerts, now);

  const futureAlertsByUserId = groupBy(futureAlerts, (alert) => alert.userId);
  const updates = users.map(({ id }) => ({
    id,
    nextAlertAt: futureAlertsByUserId.get(id)?.[0].sendAt ?? window.endsAt,
  }));
  await updateNextAlertAt(database, updates);
  return users.length;
}

/** Creates the due jobs of every user whose `nextAlertAt` has passed. */
export async function scheduleAlerts(
  { database, clock }: AppContext,
  signal: AbortSignal,
): Promise<void> {
  await database.runWriteTransaction(() => recoverFromClockJump(database, clock.getNow()));
  // Writes keep making users due, so a run ends at its first incomplete batch.
  let userCount = USER_BATCH_SIZE;
  while (userCount === USER_BATCH_SIZE && !signal.aborted) {
    userCount = await database.runWriteTransaction(() =>
      scheduleUserBatch(database, clock.getNow()),
    );
  }
}
