import type { Database } from '../../../../database/database.js';
import type { User } from '../../../../database/models/accounts.js';
import type { StoredCatalogChange } from '../../../../database/models/catalog-sync.js';
import { createAlertIdentity, type Alert } from '../../../../lib/alert.js';
import { groupBy } from '../../../../lib/collections.js';
import { DAY_MS } from '../../../../lib/time.js';
import { createIsChangeInRegionSql } from '../../../catalog/changes/sql.js';
import {
  formatDate,
  formatReleaseDate,
  formatReleaseName,
} from '../../../catalog/releases/labels.js';
import { localizeAirTime } from '../../../catalog/releases/release.js';
import { selectJobsOfAlertedItems } from '../job-queries.js';
import type { AlertJob } from '../rule.js';
import { getNextAlertTiming } from '../timing.js';

/** A change stays news for long enough to reach a device that rarely syncs. */
const CHANGE_ALERT_LIFETIME_MS = 7 * DAY_MS;

/** "Delayed to 19 Mar 2027" or "S2 E6: Delayed, with no new date yet". */
function describeDelay(user: User, change: StoredCatalogChange): string {
  const { releaseType: type, season, episodeNumber, datePrecision } = change;
  const isOneOfSeveral = type !== null && (season !== null || type === 'streaming');
  const prefix = isOneOfSeveral
    ? `${formatReleaseName({ type, season, episodeNumber, episodeCount: 1 })}: `
    : '';
  const { date } = localizeAirTime({ airDate: change.date, airsAt: change.airsAt }, user.timeZone);
  if (date === null) return `${prefix}Delayed, with no new date yet`;

  // A device can show this days later, so the date is never relative.
  const newDate =
    datePrecision === 'day'
      ? formatDate(date, 'dayWithYear', user.region)
      : formatReleaseDate({ date, datePrecision }, { region: user.region, today: date });
  return `${prefix}Delayed to ${newDate}`;
}

/** Returns the delay or trailer alert for `change`, due at the user's next hour for that kind. */
export function createChangeAlert(user: User, change: StoredCatalogChange, title: string): Alert {
  const kind = change.isDelay ? 'delay' : 'trailer';
  const timing = getNextAlertTiming(user, kind, change.createdAt);
  return {
    ...createAlertIdentity(user.id, kind, change.itemId, change.date ?? String(change.id)),
    ...timing,
    expiresAt: timing.sendAt + CHANGE_ALERT_LIFETIME_MS,
    title,
    body: change.isDelay ? describeDelay(user, change) : 'There is a new trailer',
    details: { eventId: change.id },
  };
}

/** One refresh can move several episodes or add several trailers, which make one alert. */
function selectOneJobPerItemAndDay(jobs: AlertJob[]): AlertJob[] {
  const groups = groupBy(
    jobs.toSorted((left, right) => left.id - right.id),
    ({ userId, itemId, localDate }) => [userId, itemId, localDate].join(),
  );
  return [...groups.values()].map(([job]) => job);
}

export async function selectValidTrailerAlerts(
  database: Database,
  jobs: AlertJob[],
): Promise<AlertJob[]> {
  return selectOneJobPerItemAndDay(await selectJobsOfAlertedItems(database, jobs));
}

/** A delay holds unless its date has moved back since. It names the date that applies now. */
export async function selectValidDelayAlerts(
  database: Database,
  jobs: AlertJob[],
): Promise<AlertJob[]> {
  const changeIdsByJobId = await database.selectJson<Record<number, number>>(
    `SELECT json_group_object(alert_jobs.id, latest.id) AS json
     FROM alert_jobs
     JOIN users ON users.id = alert_jobs.user_id
     JOIN catalog_changes AS delay ON delay.id = alert_jobs.details ->> 'eventId'
     JOIN catalog_changes AS latest ON latest.id = (
       SELECT max(id) FROM catalog_changes
       WHERE item_id = delay.item_id AND kind IN ('date_set', 'date_moved')
         AND (release_type, platforms, season, episode_number)
           IS (delay.release_type, delay.platforms, delay.season, delay.episode_number)
         AND ${createIsChangeInRegionSql('users.region')})
     WHERE alert_jobs.id IN (SELECT value FROM json_each($jobIds))
       AND coalesce(latest.date > delay.previous_date, true)`,
    { jobIds: jobs.map((job) => job.id) },
  );
  const changes = await database.models.CatalogChange.findAll({
    where: { id: Object.values(changeIdsByJobId) },
  });
  const validJobs = (await selectJobsOfAlertedItems(database, jobs)).flatMap((job) => {
    const change = changes.find(({ id }) => id === changeIdsByJobId[job.id]);
    return change ? { ...job, body: describeDelay(job.user, change) } : [];
  });
  return selectOneJobPerItemAndDay(validJobs);
}
