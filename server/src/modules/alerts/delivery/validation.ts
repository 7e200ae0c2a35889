import type { Database } from '../../../database/database.js';
import type { AlertKind } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { getAlertContent, isPushEnabled } from '../family-alerts/messages.js';
import { listFamilyBatches } from '../family-alerts/queries.js';
import { isSentInMode } from '../rules/alert-mode.js';
import { describeDelay, findCurrentDelay, pickOnePerItemAndDay } from '../rules/catalog-change.js';
import { getItemIds, getUserIds, isAlertKindEnabled, type AlertJob } from '../rules/rule.js';
import { getWatchedIdsByUserId } from './delivery-sql.js';

/** Returns those of one kind's `jobs` that still hold. It may reword them. */
type AlertValidator = (database: Database, jobs: AlertJob[]) => Promise<AlertJob[]>;

/** Keeps the jobs whose kind is enabled and whose item is tracked, not muted and in a mode that sends them. */
async function filterEnabledJobs(database: Database, jobs: AlertJob[]): Promise<AlertJob[]> {
  const items = await listTrackedItems(database, getUserIds(jobs), { itemIds: getItemIds(jobs) });
  const itemsByUserId = groupBy(items, (item) => item.userId);
  return jobs.filter(
    ({ user, kind, itemId, details }) =>
      isAlertKindEnabled(user, kind) &&
      itemsByUserId
        .get(user.id)
        ?.some(
          (item) =>
            item.itemId === itemId && !item.isMuted && isSentInMode(details, item.alertMode),
        ),
  );
}

/** A stored prompt holds until its episode is marked, whoever marks it. */
async function filterValidWatchPrompts(database: Database, jobs: AlertJob[]): Promise<AlertJob[]> {
  const userEpisodes = jobs.flatMap(({ userId, itemId, details: { prompt } }) =>
    itemId && prompt ? { userId, itemId, episodeId: prompt.episodeId } : [],
  );
  const episodes = await database.models.Episode.findAll({
    attributes: ['id'],
    where: { id: userEpisodes.map(({ episodeId }) => episodeId), deletedAt: null },
    raw: true,
  });
  const episodeIds = episodes.map((episode) => episode.id);
  const watchedIdsByUserId = await getWatchedIdsByUserId(database, userEpisodes);
  return (await filterEnabledJobs(database, jobs)).filter(
    ({ userId, details: { prompt } }) =>
      prompt &&
      episodeIds.includes(prompt.episodeId) &&
      !watchedIdsByUserId[userId]?.includes(prompt.episodeId),
  );
}

/** A delay names the date that applies now. */
async function filterValidDelays(database: Database, jobs: AlertJob[]): Promise<AlertJob[]> {
  const dateChanges = await database.models.CatalogChange.findAll({
    where: { itemId: getItemIds(jobs), kind: ['date_set', 'date_moved'] },
    order: ['id'],
  });
  const validJobs = (await filterEnabledJobs(database, jobs)).flatMap((job) => {
    const change = findCurrentDelay(job, dateChanges);
    return change ? { ...job, body: describeDelay(job.user, change) } : [];
  });
  return pickOnePerItemAndDay(validJobs);
}

async function filterValidTrailers(database: Database, jobs: AlertJob[]): Promise<AlertJob[]> {
  return pickOnePerItemAndDay(await filterEnabledJobs(database, jobs));
}

/** A device may fetch an alert days later, so it names only the additions that are visible then. */
async function filterValidFamilyAlerts(database: Database, jobs: AlertJob[]): Promise<AlertJob[]> {
  const batchIds = jobs.map((job) => Number(job.details.eventId));
  const batches = await listFamilyBatches(database, batchIds);
  return jobs.flatMap((job) => {
    const batch = batches.find(({ id }) => id === job.details.eventId);
    return batch && isPushEnabled(batch) ? { ...job, ...getAlertContent(batch) } : [];
  });
}

/** The kinds that an event causes through `enqueueAlerts`. */
const ALERT_VALIDATORS: Partial<Record<AlertKind, AlertValidator>> = {
  did_you_watch: filterValidWatchPrompts,
  delay: filterValidDelays,
  trailer: filterValidTrailers,
  family: filterValidFamilyAlerts,
};

/** Returns those of `jobs` that still hold. A kind without a validator is checked by replanning. */
export async function filterValidJobs(database: Database, jobs: AlertJob[]): Promise<AlertJob[]> {
  const jobLists = await Promise.all(
    [...groupBy(jobs, (job) => job.kind)].map(
      async ([kind, kindJobs]) => ALERT_VALIDATORS[kind]?.(database, kindJobs) ?? kindJobs,
    ),
  );
  return jobLists.flat();
}
