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
    const parameters = { name, priority, now: clock.getNow() };
    await database.executeStatement(
      `DELETE FROM provider_requests WHERE sent_at <= $now - ${DAY_MS}`,
      parameters,
    );
    const counts = await database.selectJson<{ total: number; priority: number }>(
      `SELECT json_object('total', count(*),
         'priority', count(*) FILTER (WHERE priority = $priority)) AS json
       FROM provider_requests WHERE provider = $name`,
      parameters,
    );
    if (counts.total >= requestsPerDay || counts.priority >= requestsPerDay * MAX_QUOTA_SHARE) {
      throw new QuotaExceededError(`${priority} share of requestsPerDay ${requestsPerDay} is used`);
    }
    await database.executeStatement(
      'INSERT INTO provider_requests (provider, priority, sent_at) VALUES ($name, $priority, $now)',
      parameters,
    );
  });
}
