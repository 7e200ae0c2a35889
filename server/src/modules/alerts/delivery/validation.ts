import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { AlertJob } from './rule.js';
import { ALERT_VALIDATORS } from './rules/index.js';

/** Returns those of `jobs` that still hold. A kind without a validator is checked by replanning. */
export async function selectValidJobs(
  database: Database,
  jobs: AlertJob[],
  now: number,
): Promise<AlertJob[]> {
  const jobLists = await Promise.all(
    [...groupBy(jobs, (job) => job.kind)].map(
      async ([kind, kindJobs]) => ALERT_VALIDATORS[kind]?.(database, kindJobs, now) ?? kindJobs,
    ),
  );
  return jobLists.flat();
}
