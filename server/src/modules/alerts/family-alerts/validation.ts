import type { Database } from '../../../database/database.js';
import type { AlertJob } from '../delivery/rule.js';
import { getAlertContent, isPushEnabled } from './messages.js';
import { listFamilyBatches } from './queries.js';

/** A device may fetch an alert days later, so it names only the additions that are visible then. */
export async function selectValidFamilyAlerts(
  database: Database,
  jobs: AlertJob[],
): Promise<AlertJob[]> {
  const batches = await listFamilyBatches(
    database,
    jobs.flatMap((job) => job.details.eventId ?? []),
  );
  return jobs.flatMap((job) => {
    const batch = batches.find(({ id }) => id === job.details.eventId);
    return batch && isPushEnabled(batch) ? { ...job, ...getAlertContent(batch) } : [];
  });
}
