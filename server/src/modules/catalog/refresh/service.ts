import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { FIRST_REFRESH_AT, type RefreshSchedule } from '../../../database/models/refresh.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../lib/time.js';
import type { CatalogProvider, ProviderChange } from '../../../providers/catalog-provider.js';
import { getExternalIdKey } from '../../../providers/entries.js';
import { listExternalIdOwners, resolveMergedIds } from '../storage/queries.js';
import { planRefresh } from './plan-refresh.js';
import { listOfferTargetIds } from './queries.js';
import { listRefreshSubjects, type StoredSubject } from './subject-queries.js';

const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;
/** Leaves several attempts between a failed confirmation and its alert. */
const MAX_CONFIRMATION_RETRY_DELAY_MS = HOUR_MS;
const NEW_TARGET_BATCH_SIZE = 100;
/** An item of any age can appear on a service on any day. */
const OFFER_CHECK_INTERVAL_MS = DAY_MS;

export interface RefreshOutcome {
  targetId: string;
  /** `unchanged`: a batch query showed no change. `unknown`: the provider has no such target. */
  status: 'fetched' | 'unchanged' | 'unknown' | 'failed';
  revision?: string;
}

function createFirstSchedule(
  subject: StoredSubject,
  { name, refreshPolicy }: CatalogProvider,
  now: number,
): RefreshSchedule {
  return {
    targetId: subject.targetId,
    targetType: subject.targetType,
    provider: name,
    refreshAt: FIRST_REFRESH_AT,
    confirmAt: planRefresh(subject, refreshPolicy, subject.detailsFetchedAt ?? now).confirmAt,
    retryAt: 0,
    failureCount: 0,
    fetchedAt: null,
    confirmedAt: subject.detailsFetchedAt,
    revision: null,
  };
}

/** Backs off for 1, 4, 16… minutes. The target keeps its position in the backlog. */
function applyFailure(schedule: RefreshSchedule, now: number): RefreshSchedule {
  const { failureCount, confirmAt } = schedule;
  const maxRetryAt = Math.min(
    now + MAX_RETRY_DELAY_MS,
    Math.max(confirmAt ?? Infinity, now + MAX_CONFIRMATION_RETRY_DELAY_MS),
  );
  const retryAt = Math.min(now + MINUTE_MS * 4 ** failureCount, maxRetryAt);
  return { ...schedule, retryAt, failureCount: failureCount + 1 };
}

/** Stores when each target of `outcomes` is next refreshed at `provider`. */
export function recordRefreshOutcomes(
  { database, clock }: AppContext,
  provider: CatalogProvider,
  outcomes: RefreshOutcome[],
): Promise<void> {
  const { name, refreshPolicy } = provider;
  const missPolicy = {
    ...refreshPolicy,
    minIntervalMs: refreshPolicy.missIntervalMs ?? refreshPolicy.minIntervalMs,
  };
  const offerPolicy = { ...refreshPolicy, maxIntervalMs: OFFER_CHECK_INTERVAL_MS };
  return database.runWriteTransaction(async () => {
    const { RefreshSchedule } = database.models;
    const now = clock.getNow();
    const requestedIds = outcomes.map(({ targetId }) => targetId);
    const targetIds = await resolveMergedIds(database, requestedIds);
    const where = { provider: name, targetId: targetIds };
    const storedSchedules = await RefreshSchedule.findAll({ where, raw: true });
    const subjects = await listRefreshSubjects(database, name, targetIds, now);
    const offerTargetIds = provider.listStreamingServices
      ? await listOfferTargetIds(database, targetIds)
      : [];

    const schedules = subjects.map((subject): RefreshSchedule => {
      const outcome = outcomes[targetIds.indexOf(subject.targetId)];
      const previous =
        storedSchedules.find(({ targetId }) => targetId === subject.targetId) ??
        createFirstSchedule(subject, provider, now);
      if (!outcome || outcome.status === 'failed') return applyFailure(previous, now);
      const policy = offerTargetIds.includes(subject.targetId) ? offerPolicy : refreshPolicy;
      return {
        ...previous,
        ...planRefresh(subject, outcome.status === 'unknown' ? missPolicy : policy, now),
        retryAt: 0,
        failureCount: 0,
        fetchedAt: outcome.status === 'unchanged' ? previous.fetchedAt : now,
        confirmedAt: now,
        revision: outcome.revision ?? null,
      };
    });
    await upsertRows(RefreshSchedule, schedules);
  });
}

/** A stored schedule can date from before the first follower with a streaming service. */
async function advanceOfferChecks(
  database: Database,
  provider: string,
  targetIds: string[],
  now: number,
): Promise<void> {
  const refreshAt = now + OFFER_CHECK_INTERVAL_MS;
  const targetId = await listOfferTargetIds(database, targetIds);
  await database.models.RefreshSchedule.update(
    { refreshAt },
    { where: { provider, targetId, refreshAt: { [Op.gt]: refreshAt } } },
  );
}

/**
 * Gives a batch of targets a schedule at each enabled provider that covers them: those newly
 * followed, and all of them after a change of `CATALOG_PROVIDERS`. Returns their number.
 */
export async function scheduleNewTargets({
  database,
  clock,
  catalogProviders,
}: AppContext): Promise<number> {
  const providerNames = catalogProviders.map(({ name }) => name).join(',');
  const targets = await database.models.RefreshTarget.findAll({
    where: { providerNames: { [Op.ne]: providerNames } },
    limit: NEW_TARGET_BATCH_SIZE,
    raw: true,
  });
  if (targets.length === 0) return 0;

  const targetIds = targets.map(({ targetId }) => targetId);
  await database.runWriteTransaction(async () => {
    const { RefreshSchedule, RefreshTarget } = database.models;
    const now = clock.getNow();
    for (const provider of catalogProviders) {
      const subjects = await listRefreshSubjects(database, provider.name, targetIds, now);
      const schedules = subjects
        .filter(({ kind }) => provider.refreshPolicy.kinds.includes(kind))
        .map((subject) => createFirstSchedule(subject, provider, now));
      await RefreshSchedule.bulkCreate(schedules, { ignoreDuplicates: true });
      if (provider.listStreamingServices) {
        await advanceOfferChecks(database, provider.name, targetIds, now);
      }
    }
    await RefreshTarget.update({ providerNames }, { where: { targetId: targetIds } });
  });
  return targets.length;
}

/** Deletes those of `schedules` whose target has no follow, pin or viewing group. Returns the others. */
export function removeUnusedSchedules(
  database: Database,
  provider: string,
  schedules: RefreshSchedule[],
): Promise<RefreshSchedule[]> {
  return database.runWriteTransaction(async () => {
    const { RefreshSchedule, RefreshTarget, Follow, Countdown, ViewingGroupMember } =
      database.models;
    const unusedIds = new Set(schedules.map(({ targetId }) => targetId));
    const follows = await Follow.findAll({
      attributes: ['targetId'],
      where: { targetId: [...unusedIds], isFollowed: true },
      group: 'targetId',
      raw: true,
    });
    for (const { targetId } of follows) unusedIds.delete(targetId);
    if (unusedIds.size === 0) return schedules;

    const where = { itemId: [...unusedIds] };
    const countdowns = await Countdown.findAll({ where });
    // Managed users have groups but no follows.
    const groupMembers = await ViewingGroupMember.findAll({ where });
    for (const { itemId } of [...countdowns, ...groupMembers]) unusedIds.delete(itemId);
    await RefreshSchedule.destroy({ where: { provider, targetId: [...unusedIds] } });
    await RefreshTarget.destroy({ where: { targetId: [...unusedIds] } });
    return schedules.filter(({ targetId }) => !unusedIds.has(targetId));
  });
}

/** Makes each scheduled target due that has changed at `provider` since it was fetched. */
export async function scheduleChangedTargets(
  { database, clock }: AppContext,
  provider: string,
  changes: ProviderChange[],
): Promise<void> {
  const now = clock.getNow();
  const changedAtByKey = new Map(
    changes.map(({ externalId, changedAt }) => [getExternalIdKey(externalId), changedAt]),
  );
  const externalIds = changes.map(({ externalId }) => externalId);
  const owners = await listExternalIdOwners(database, externalIds);
  const changedAtById = new Map(
    owners.map(({ id, externalId }) => [id, changedAtByKey.get(getExternalIdKey(externalId))]),
  );
  const schedules = await database.models.RefreshSchedule.findAll({
    where: { provider, targetId: [...changedAtById.keys()], refreshAt: { [Op.gt]: now } },
    raw: true,
  });
  const changedIds = schedules
    .filter(({ targetId, fetchedAt }) => (fetchedAt ?? 0) < (changedAtById.get(targetId) ?? 0))
    .map(({ targetId }) => targetId);
  if (changedIds.length === 0) return;

  const where = { provider, targetId: changedIds };
  await database.runWriteTransaction(() =>
    database.models.RefreshSchedule.update({ refreshAt: now }, { where }),
  );
}
