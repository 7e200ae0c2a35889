import type { Database } from '../../../database/database.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';

interface SentRelease extends Pick<Alert, 'dedupeKey' | 'userId' | 'itemId'> {
  localDate: string;
}

function getUserItemKey({ userId, itemId }: Pick<Alert, 'userId' | 'itemId'>): string {
  return [userId, itemId].join();
}

function isRepeatOf({ dedupeKey, localDate, details }: Alert, sent: SentRelease): boolean {
  if (!details.release || dedupeKey === sent.dedupeKey) return false;
  return sent.localDate === localDate || sent.localDate === details.release.date;
}

/**
 * Removes each release alert whose item has alerted its user on the same day or the release day.
 * The unique key cannot do that, because a corrected date or a merge of two items changes it.
 */
export async function removeRepeatedReleaseAlerts(
  database: Database,
  alerts: Alert[],
): Promise<Alert[]> {
  const [startDate] = alerts.flatMap(({ details }) => details.release?.date ?? []).sort();
  if (!startDate) return alerts;

  const sentReleases = await database.selectJson<SentRelease[]>(
    `SELECT json_group_array(json_object('dedupeKey', dedupe_key, 'userId', user_id,
       'itemId', item_id, 'localDate', local_date)) AS json
     FROM alert_jobs
     WHERE user_id IN (SELECT value FROM json_each($userIds))
       AND kind = 'release' AND state <> 'queued' AND local_date >= $startDate`,
    { userIds: [...new Set(alerts.map((alert) => alert.userId))], startDate },
  );
  const sentReleasesByKey = groupBy(sentReleases, getUserItemKey);
  return alerts.filter(
    (alert) =>
      !sentReleasesByKey.get(getUserItemKey(alert))?.some((sent) => isRepeatOf(alert, sent)),
  );
}
