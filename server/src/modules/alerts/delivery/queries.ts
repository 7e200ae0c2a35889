import { Op, type WhereOptions } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { findRows } from '../../../database/find-rows.js';
import type { User } from '../../../database/models/accounts.js';
import type { StoredAlertJob } from '../../../database/models/alerts.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { listPlannedAlerts } from '../planning/queries.js';
import { compareBySendAt } from '../rules/plan-alerts.js';
import { getJobTiming, isInWindow, type AlertJob, type TimeWindow } from '../rules/rule.js';
import { filterValidJobs } from './validation.js';

/** Returns the jobs of `users` that match `where`. */
export async function listAlertJobs(
  database: Database,
  users: User[],
  where: WhereOptions<StoredAlertJob>,
): Promise<AlertJob[]> {
  const jobs = await findRows(database.models.AlertJob, {
    where: { [Op.and]: [{ userId: users.map((user) => user.id) }, where] },
  });
  const jobsByUserId = groupBy(jobs, (job) => job.userId);
  return users.flatMap((user) => jobsByUserId.get(user.id)?.map((job) => ({ ...job, user })) ?? []);
}

/**
 * Returns the alerts in `window` that are neither answered nor emailed, soonest first. A job replaces
 * its planned alert.
 */
export async function listUserAlerts(
  database: Database,
  user: User,
  window: TimeWindow,
): Promise<Alert[]> {
  const plannedAlerts = await listPlannedAlerts(database, [user], window);
  const jobs = await listAlertJobs(database, [user], {
    [Op.or]: [{ origin: 'event' }, { dedupeKey: plannedAlerts.map((alert) => alert.dedupeKey) }],
  });
  const answers = await database.models.WatchPromptAnswer.findAll({
    attributes: ['dedupeKey'],
    where: { userId: user.id },
    raw: true,
  });

  const jobKeys = new Set(jobs.map((job) => job.dedupeKey));
  const answeredKeys = new Set(answers.map((answer) => answer.dedupeKey));
  const jobsInWindow = jobs
    .map((job) => ({ ...job, ...getJobTiming(job) }))
    .filter((job) => isInWindow(job, window));
  return [
    ...(await filterValidJobs(database, jobsInWindow)).filter((job) => !job.isEmailed),
    ...plannedAlerts.filter((alert) => !jobKeys.has(alert.dedupeKey)),
  ]
    .filter((alert) => !answeredKeys.has(alert.dedupeKey))
    .sort(compareBySendAt);
}
