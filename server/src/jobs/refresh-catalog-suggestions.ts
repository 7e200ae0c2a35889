import { refreshTarget } from '../catalog-sync/refresh-target.js';
import type { AppContext } from '../context.js';
import type { CreatorKind } from '../lib/catalog-enums.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/time.js';
import { listStaleLovedCreatorIds } from '../modules/lists/suggestions/creator-queries.js';
import { selectStaleLeadIds } from '../modules/lists/suggestions/suggestions-sql.js';
import type { Job } from './job-runner.js';

const MAX_LISTING_AGE_MS = 30 * DAY_MS;

/** Creators per run. An author uses Google Books' small daily quota, which follows need more. */
const BATCHES: { kind: CreatorKind; limit: number }[] = [
  { kind: 'author', limit: 1 },
  { kind: 'artist', limit: 10 },
];

/** A person costs TVmaze about four requests, so the job uses under a tenth of its rate limit. */
const LEADS_PER_RUN = 10;

async function refreshListings(
  context: AppContext,
  creatorIds: string[],
  signal: AbortSignal,
): Promise<void> {
  for (const id of creatorIds) {
    if (signal.aborted) return;
    await refreshTarget(context, { targetType: 'creator', id }, { priority: 'background', signal });
  }
}

/** Fetches the works of the creators of loved items, which For You needs even if nobody follows them. */
export const refreshCatalogSuggestionsJob: Job = {
  name: 'refresh-catalog-suggestions',
  intervalMs: HOUR_MS,
  async run(context, signal) {
    const fetchedBefore = context.clock.getNow() - MAX_LISTING_AGE_MS;
    for (const batch of BATCHES) {
      const ids = await listStaleLovedCreatorIds(context.database, { ...batch, fetchedBefore });
      await refreshListings(context, ids, signal);
    }
  },
};

/** Fetches the works of the leads and series of followed or loved items, also for For You. */
export const refreshRelatedWorksJob: Job = {
  name: 'refresh-related-works',
  intervalMs: 5 * MINUTE_MS,
  async run(context, signal) {
    const fetchedBefore = context.clock.getNow() - MAX_LISTING_AGE_MS;
    const ids = await selectStaleLeadIds(context.database, fetchedBefore, LEADS_PER_RUN);
    await refreshListings(context, ids, signal);
  },
};
