import { z } from 'zod';

import type { Database } from '../database/database.js';
import { systemClock } from '../lib/clock.js';
import { formatInstant } from '../lib/time.js';
import { getRefreshBacklog } from '../modules/catalog/refresh/queries.js';
import type { CatalogProvider } from '../providers/catalog-provider.js';
import { getRequestCountsByPriority } from '../providers/http/daily-quota.js';
import { defineCommand } from './command.js';
import { describeProviders } from './providers.js';

async function describeQuota(
  { name, requestsPerDay }: CatalogProvider,
  database: Database,
): Promise<string> {
  if (!requestsPerDay) return 'no daily limit';
  const counts = [...(await getRequestCountsByPriority({ name, database, clock: systemClock }))];
  const usedCount = counts.reduce((sum, [, count]) => sum + count, 0);
  const details = counts.map((entry) => entry.join(' ')).join(', ');
  return `${usedCount} of ${requestsPerDay} requests in the last 24 hours (${details})`;
}

async function describeStatus(provider: CatalogProvider, database: Database): Promise<string[]> {
  const { scheduledCount, dueCount, failingCount, oldestDue } = await getRefreshBacklog(
    database,
    provider.name,
    systemClock.getNow(),
  );
  return [
    `Quota: ${await describeQuota(provider, database)}`,
    `Backlog: ${dueCount} due of ${scheduledCount} scheduled, ${failingCount} failing`,
    `Oldest overdue: ${oldestDue ? `${JSON.stringify(oldestDue.title)}, due ${formatInstant(oldestDue.dueAt)}` : 'none'}`,
  ];
}

export const statusCommand = defineCommand({
  usage: 'status',
  description: 'Print each provider’s quota use, backlog and oldest overdue refresh',
  argumentsSchema: z.tuple([]),
  run: (_arguments, environment) => describeProviders(environment, describeStatus),
});
