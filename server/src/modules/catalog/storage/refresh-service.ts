import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { addDays, DAY_MS, getLocalDateTime, HOUR_MS, MINUTE_MS } from '../../../lib/time.js';
import type { CatalogTarget } from './queries.js';

const NEAR_DAY_COUNT = 3;
const NEAR_DATE_INTERVAL_MS = 6 * HOUR_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;

/** Whether the target, or one of its works, has a release or episode within `NEAR_DAY_COUNT` days. */
async function hasNearDate({ models }: Database, targetId: string, now: number): Promise<boolean> {
  const today = getLocalDateTime(now, 'UTC').date;
  const nearDates = { [Op.gte]: today, [Op.lte]: addDays(today, NEAR_DAY_COUNT) };
  const works = await models.CreatorItem.findAll({ where: { creatorId: targetId } });
  const itemIds = [targetId, ...works.map(({ itemId }) => itemId)];
  const releaseCount = await models.Release.count({
    where: { itemId: itemIds, datePrecision: 'day', date: nearDates },
  });
  const episodeCount = await models.Episode.count({
    where: { itemId: targetId, deletedAt: null, airDate: nearDates },
  });
  return releaseCount + episodeCount > 0;
}

/** Makes `target` due now, unless it is scheduled. Call it in the transaction that follows or pins it. */
export async function addToRefreshSchedule(
  database: Database,
  { targetType, id: targetId }: CatalogTarget,
): Promise<void> {
  await database.models.RefreshState.bulkCreate(
    [{ targetId, targetType, refreshAt: 0, failureCount: 0 }],
    { ignoreDuplicates: true },
  );
}

/** Schedules the next refresh: in a day, sooner near a date, or after 1, 4, 16… minutes of backoff. */
export function scheduleRefresh(
  { database, clock }: AppContext,
  { targetType, id: targetId }: CatalogTarget,
  hasFailed: boolean,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { RefreshState } = database.models;
    const now = clock.getNow();
    const previousFailureCount = (await RefreshState.findByPk(targetId))?.failureCount ?? 0;
    const retryDelayMs = Math.min(MINUTE_MS * 4 ** previousFailureCount, MAX_RETRY_DELAY_MS);
    const intervalMs = (await hasNearDate(database, targetId, now))
      ? NEAR_DATE_INTERVAL_MS
      : DAY_MS;
    await RefreshState.upsert({
      targetId,
      targetType,
      refreshAt: now + (hasFailed ? retryDelayMs : intervalMs),
      failureCount: hasFailed ? previousFailureCount + 1 : 0,
    });
  });
}

/** Takes the due targets that nobody follows or pins off the schedule; either puts them back. */
export function unscheduleUnfollowedTargets({ database, clock }: AppContext): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { RefreshState, Follow, Countdown } = database.models;
    const dueStates = await RefreshState.findAll({
      where: { refreshAt: { [Op.lte]: clock.getNow() } },
      raw: true,
    });
    const unusedIds = new Set(dueStates.map(({ targetId }) => targetId));
    const follows = await Follow.findAll({
      attributes: ['targetId'],
      where: { targetId: [...unusedIds], isFollowed: true },
      group: 'targetId',
      raw: true,
    });
    for (const { targetId } of follows) unusedIds.delete(targetId);
    const countdowns = await Countdown.findAll({ where: { itemId: [...unusedIds] } });
    for (const { itemId } of countdowns) unusedIds.delete(itemId);
    await RefreshState.destroy({ where: { targetId: [...unusedIds] } });
  });
}

/** Returns the due targets, longest overdue first, each with the provider that first stored it. */
export async function listDueTargets({
  database,
  clock,
}: AppContext): Promise<(CatalogTarget & { provider: string })[]> {
  const states = await database.models.RefreshState.findAll({
    where: { refreshAt: { [Op.lte]: clock.getNow() } },
    include: ['item', 'creator'].map((association) => ({ association, attributes: ['provider'] })),
    order: ['refreshAt'],
    raw: true,
    nest: true,
  });
  return states.flatMap(({ targetType, targetId, item, creator }) => {
    const provider = item?.provider ?? creator?.provider;
    return provider ? { targetType, id: targetId, provider } : [];
  });
}
