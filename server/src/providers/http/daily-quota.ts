import { Op } from 'sequelize';

import type { Database } from '../../database/database.js';
import type { Clock } from '../../lib/clock.js';
import { DAY_MS } from '../../lib/time.js';
import type { ProviderRequestOptions } from '../catalog-provider.js';

// The rest is reserved for the other priority, so neither searches nor refreshes starve.
const MAX_QUOTA_SHARE = 0.7;

export interface QuotaContext {
  /** The provider's name. */
  name: string;
  database: Database;
  clock: Clock;
}

export class QuotaExceededError extends Error {}

/**
 * Records one request, or rejects with `QuotaExceededError` when `priority` has used its share of
 * `requestsPerDay`. The window is a sliding 24 hours, because providers reset at different times.
 */
export function consumeDailyQuota(
  { name, database, clock }: QuotaContext,
  requestsPerDay: number,
  priority: ProviderRequestOptions['priority'],
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { ProviderRequest } = database.models;
    const now = clock.getNow();
    await ProviderRequest.destroy({ where: { sentAt: { [Op.lte]: now - DAY_MS } } });
    const totalCount = await ProviderRequest.count({ where: { provider: name } });
    const priorityCount = await ProviderRequest.count({ where: { provider: name, priority } });
    if (totalCount >= requestsPerDay || priorityCount >= requestsPerDay * MAX_QUOTA_SHARE) {
      throw new QuotaExceededError(`${priority} share of requestsPerDay ${requestsPerDay} is used`);
    }
    await ProviderRequest.create({ provider: name, priority, sentAt: now });
  });
}
