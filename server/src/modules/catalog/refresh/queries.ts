import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { FIRST_REFRESH_AT, type RefreshSchedule } from '../../../database/models/refresh.js';
import { groupBy } from '../../../lib/collections.js';
import { HOUR_MS } from '../../../lib/time.js';

const MAX_CONFIRMATION_AGE_MS = 72 * HOUR_MS;

export type RefreshPriority = 'confirmation' | 'background';

interface DueScheduleQuery {
  provider: string;
  priority: RefreshPriority;
  now: number;
  /** Once any schedule is due, those due within this time fill the batch. */
  lookaheadMs: number;
  limit: number;
}

interface RefreshBacklog {
  scheduledCount: number;
  dueCount: number;
  failingCount: number;
  /** The longest overdue refresh, first refreshes aside. */
  oldestDue: { title: string; dueAt: number } | null;
}

/** Whether the last refresh succeeded and the next is not due. */
export function isUpToDate(
  { failureCount, refreshAt, confirmAt }: RefreshSchedule,
  now: number,
): boolean {
  return failureCount === 0 && Math.min(refreshAt ?? Infinity, confirmAt ?? Infinity) > now;
}

/** Returns the next batch of one provider and priority, longest overdue first. */
export async function listDueSchedules(
  { models }: Database,
  { provider, priority, now, lookaheadMs, limit }: DueScheduleQuery,
): Promise<RefreshSchedule[]> {
  const attribute = priority === 'confirmation' ? 'confirmAt' : 'refreshAt';
  const schedules = await models.RefreshSchedule.findAll({
    where: { provider, [attribute]: { [Op.lte]: now + lookaheadMs }, retryAt: { [Op.lte]: now } },
    order: [attribute],
    limit,
    raw: true,
  });
  return (schedules[0]?.[attribute] ?? Infinity) <= now ? schedules : [];
}

export async function getRefreshBacklog(
  { models: { RefreshSchedule } }: Database,
  provider: string,
  now: number,
): Promise<RefreshBacklog> {
  const overdueRefreshes = [];
  for (const attribute of ['refreshAt', 'confirmAt'] as const) {
    const schedule = await RefreshSchedule.findOne({
      where: { provider, [attribute]: { [Op.gt]: FIRST_REFRESH_AT, [Op.lte]: now } },
      include: ['item', 'creator'],
      order: [attribute],
    });
    const title = schedule?.item?.title ?? schedule?.creator?.name;
    if (title) overdueRefreshes.push({ title, dueAt: schedule?.[attribute] ?? now });
  }
  const byNow = { [Op.lte]: now };
  return {
    scheduledCount: await RefreshSchedule.count({
      where: { provider, refreshAt: { [Op.not]: null } },
    }),
    dueCount: await RefreshSchedule.count({
      where: { provider, [Op.or]: [{ refreshAt: byNow }, { confirmAt: byNow }] },
    }),
    failingCount: await RefreshSchedule.count({
      where: { provider, failureCount: { [Op.gt]: 0 } },
    }),
    oldestDue: overdueRefreshes.sort((left, right) => left.dueAt - right.dueAt)[0] ?? null,
  };
}

/**
 * Returns those of `itemIds` with a date that its provider has not confirmed for 72 hours, either
 * for the item or in a creator's listing, although a refresh is due. An item whose refreshes are on
 * schedule will be confirmed before its alert, which a phone can schedule weeks ahead.
 */
export async function getUnconfirmedItemIds(
  { models }: Database,
  itemIds: string[],
  now: number,
): Promise<Set<string>> {
  const credits = await models.CreatorItem.findAll({
    attributes: ['itemId', 'creatorId'],
    where: { itemId: itemIds, isListed: true },
    raw: true,
  });
  const schedules = await models.RefreshSchedule.findAll({
    where: { targetId: [...itemIds, ...credits.map(({ creatorId }) => creatorId)] },
    raw: true,
  });
  const creditsByItemId = groupBy(credits, (credit) => credit.itemId);
  const schedulesByTargetId = groupBy(schedules, (schedule) => schedule.targetId);
  const listSchedules = (itemId: string): RefreshSchedule[] =>
    [itemId, ...(creditsByItemId.get(itemId) ?? []).map(({ creatorId }) => creatorId)].flatMap(
      (targetId) => schedulesByTargetId.get(targetId) ?? [],
    );
  const isOverdue = (schedule: RefreshSchedule): boolean => !isUpToDate(schedule, now);
  const overdueIds = itemIds.filter((itemId) => listSchedules(itemId).some(isOverdue));
  if (overdueIds.length === 0) return new Set();

  const items = await models.Item.findAll({
    attributes: ['id', 'provider', 'createdAt'],
    where: { id: overdueIds },
    include: { association: 'releases', attributes: ['provider'] },
  });
  const unconfirmedItems = items.filter((item) => {
    const isStale = ({ confirmedAt }: RefreshSchedule): boolean =>
      now - (confirmedAt ?? item.createdAt) > MAX_CONFIRMATION_AGE_MS;
    const dateSources = item.releases.length > 0 ? item.releases : [item];
    return dateSources.some(({ provider }) => {
      const providerSchedules = listSchedules(item.id).filter((row) => row.provider === provider);
      return providerSchedules.some(isOverdue) && providerSchedules.every(isStale);
    });
  });
  return new Set(unconfirmedItems.map(({ id }) => id));
}

/** Returns the shows and movies among `targetIds` that a user with a streaming service follows. */
export async function listOfferTargetIds(
  { models }: Database,
  targetIds: string[],
): Promise<string[]> {
  const follows = await models.Follow.findAll({
    attributes: ['targetId'],
    where: { targetId: targetIds, isFollowed: true },
    include: [
      { association: 'item', attributes: [], where: { category: ['tv', 'movie'] } },
      {
        association: 'user',
        attributes: [],
        where: { 'releasePreferences.services': { [Op.ne]: '[]' } },
      },
    ],
    group: 'targetId',
    raw: true,
  });
  return follows.map(({ targetId }) => targetId);
}
