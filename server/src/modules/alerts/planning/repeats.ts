import { col, fn, Op, where } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { findRows } from '../../../database/find-rows.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { isRepeatOf, listReleaseDays } from '../rules/repeat.js';
import { getUserIds } from '../rules/rule.js';
import { restorePromptIdentity } from '../rules/watch-prompt.js';

/** Removes the alerts that were sent under another key, before a merge or a corrected date. */
export async function removeRepeatedAlerts(database: Database, alerts: Alert[]): Promise<Alert[]> {
  if (alerts.length === 0) return alerts;

  const releaseDates = new Set(alerts.flatMap(listReleaseDays));
  const sentJobs = await database.models.AlertJob.findAll({
    attributes: ['dedupeKey', 'userId', 'kind', 'itemId', 'localDate'],
    where: {
      userId: getUserIds(alerts),
      state: { [Op.ne]: 'queued' },
      [Op.or]: [
        { kind: 'release', localDate: [...releaseDates] },
        // A merge changes a job's `itemId` and leaves its key, by which devices know it.
        where(fn('instr', col('dedupe_key'), col('item_id')), 0),
      ],
      'details.isCorrection': null,
    },
    raw: true,
  });
  const sentJobsByUserId = groupBy(sentJobs, (job) => job.userId);
  return alerts.filter(
    (alert) => !sentJobsByUserId.get(alert.userId)?.some((job) => isRepeatOf(alert, job)),
  );
}

/** Gives each prompt in `alerts` the key of an earlier one about its episode, if there is one. */
export async function restorePromptIdentities(
  database: Database,
  alerts: Alert[],
): Promise<Alert[]> {
  const prompts = alerts.filter(({ details }) => details.prompt);
  if (prompts.length === 0) return alerts;

  const episodeIds = new Set(prompts.flatMap(({ details }) => details.episodeIds ?? []));
  const jobs = await findRows(database.models.AlertJob, {
    where: {
      userId: getUserIds(prompts),
      kind: 'did_you_watch',
      'details.prompt.episodeId': { [Op.in]: [...episodeIds] },
    },
    order: ['id'],
  });
  const jobsByUserId = groupBy(jobs, (job) => job.userId);
  return alerts.map((alert) => restorePromptIdentity(alert, jobsByUserId.get(alert.userId) ?? []));
}
