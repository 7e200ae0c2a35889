import type { Database, SqlParameters } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { USER_JSON_SQL } from '../../accounts/users/queries.js';
import { isAlertKindEnabled, type AlertJob } from './rule.js';
import { createAlertedItemsSql } from './sql.js';

const JOB_JSON_SQL = `json_object('id', alert_jobs.id, 'userId', user_id, 'dedupeKey', dedupe_key,
  'kind', kind, 'origin', origin, 'state', state, 'sendAt', send_at, 'expiresAt', expires_at,
  'localDate', local_date, 'localHour', local_hour, 'itemId', item_id, 'title', title, 'body', body,
  'details', json(details), 'receipts', json(receipts))`;

/** Returns the jobs that match `conditionSql`, of the users whom the subquery `userIdsSql` selects. */
export async function listAlertJobs(
  database: Database,
  userIdsSql: string,
  conditionSql: string,
  parameters: SqlParameters,
): Promise<AlertJob[]> {
  const groups = await database.selectJson<{ user: User; jobs: Omit<AlertJob, 'user'>[] }[]>(
    `SELECT json_group_array(json_object('user', ${USER_JSON_SQL}, 'jobs', json(jobs))) AS json
     FROM (
       SELECT user_id, json_group_array(${JOB_JSON_SQL}) AS jobs
       FROM alert_jobs WHERE user_id IN (${userIdsSql}) AND ${conditionSql} GROUP BY user_id)
     CROSS JOIN users ON users.id = user_id`,
    parameters,
  );
  return groups.flatMap(({ user, jobs }) => jobs.map((job) => Object.assign(job, { user })));
}

/** Returns those of `jobs` whose kind is enabled, whose item may alert and that match `conditionSql`. */
export async function selectJobsOfAlertedItems(
  database: Database,
  jobs: AlertJob[],
  conditionSql = 'true',
): Promise<AlertJob[]> {
  const alertedItemSql = createAlertedItemsSql({
    followConditionSql: 'follows.user_id = alert_jobs.user_id',
    createItemConditionSql: (itemIdSql) => `${itemIdSql} = alert_jobs.item_id`,
  });
  const validIds = new Set(
    await database.selectJson<number[]>(
      `SELECT json_group_array(id) AS json FROM alert_jobs
       WHERE id IN (SELECT value FROM json_each($jobIds))
         AND ${conditionSql} AND EXISTS (${alertedItemSql})`,
      { jobIds: jobs.map((job) => job.id) },
    ),
  );
  return jobs.filter((job) => validIds.has(job.id) && isAlertKindEnabled(job.user, job.kind));
}
