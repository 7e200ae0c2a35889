import { Op } from 'sequelize';

import type { Database } from '../../database/database.js';
import { REQUEST_PRIORITIES, type RequestPriority } from '../../lib/catalog-enums.js';
import type { Clock } from '../../lib/clock.js';
import { DAY_MS } from '../../lib/time.js';

/**
 * The parts of a daily quota that are kept for one use; any request can take the other 30%. The
 * `confirmation` share lies within the `refresh` share.
 */
const RESERVED_SHARES = { interactive: 0.2, import: 0.1, refresh: 0.4, confirmation: 0.15 };
type Reserve = keyof typeof RESERVED_SHARES;

const RESERVES_BY_PRIORITY: Record<RequestPriority, Reserve[]> = {
  interactive: ['interactive'],
  import: ['import'],
  background: ['refresh'],
  confirmation: ['refresh', 'confirmation'],
};

export interface QuotaContext {
  /** The provider's name. */
  name: string;
  database: Database;
  clock: Clock;
}

/** A limit that waiting in the queue cannot satisfy, so the request is neither sent nor retried. */
export class QuotaExceededError extends Error {}

/** Counts a sliding 24 hours, because providers reset their quotas at different times. */
export async function getRequestCountsByPriority({
  name,
  database,
  clock,
}: QuotaContext): Promise<Map<RequestPriority, number>> {
  const groups = await database.models.ProviderRequest.count({
    where: { provider: name, sentAt: { [Op.gt]: clock.getNow() - DAY_MS } },
    group: ['priority'],
  });
  return new Map(
    REQUEST_PRIORITIES.map((priority) => [
      priority,
      groups.find((group) => group.priority === priority)?.count ?? 0,
    ]),
  );
}

/** Returns how many more requests `priority` may send. */
export async function getAvailableRequestCount(
  context: QuotaContext,
  requestsPerDay: number,
  priority: RequestPriority,
): Promise<number> {
  const counts = await getRequestCountsByPriority(context);
  const getClaimedCount = (reserve: Reserve, usedCount = 0): number =>
    RESERVES_BY_PRIORITY[priority].includes(reserve)
      ? usedCount
      : Math.max(usedCount, Math.floor(requestsPerDay * RESERVED_SHARES[reserve]));
  const refreshCount =
    getClaimedCount('confirmation', counts.get('confirmation')) + (counts.get('background') ?? 0);
  return (
    requestsPerDay -
    getClaimedCount('interactive', counts.get('interactive')) -
    getClaimedCount('import', counts.get('import')) -
    getClaimedCount('refresh', refreshCount)
  );
}

/** Records one request, or rejects with `QuotaExceededError` when `priority` has none available. */
export function consumeDailyQuota(
  context: QuotaContext,
  requestsPerDay: number,
  priority: RequestPriority,
): Promise<void> {
  const { name, database, clock } = context;
  return database.runWriteTransaction(async () => {
    if ((await getAvailableRequestCount(context, requestsPerDay, priority)) <= 0) {
      throw new QuotaExceededError(`${priority} share of requestsPerDay ${requestsPerDay} is used`);
    }
    const { ProviderRequest } = database.models;
    const now = clock.getNow();
    await ProviderRequest.destroy({
      where: { provider: name, sentAt: { [Op.lte]: now - DAY_MS } },
    });
    await ProviderRequest.create({ provider: name, priority, sentAt: now });
  });
}
