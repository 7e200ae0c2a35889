import { refreshTarget } from '../catalog-sync/refresh-target.js';
import type { CreatorKind } from '../lib/catalog-enums.js';
import { DAY_MS, HOUR_MS } from '../lib/time.js';
import { listStaleLovedCreatorIds } from '../modules/lists/suggestions/creator-queries.js';
import type { ProviderRequestOptions } from '../providers/catalog-provider.js';
import type { Job } from './job-runner.js';

const MAX_LISTING_AGE_MS = 30 * DAY_MS;

/** Creators per run. An author uses Google Books' small daily quota, which follows need more. */
const BATCHES: { kind: CreatorKind; limit: number }[] = [
  { kind: 'author', limit: 1 },
  { kind: 'artist', limit: 10 },
];

/** Fetches the works of the creators of loved items, which For You needs even if nobody follows them. */
export const refreshCatalogSuggestionsJob: Job = {
  name: 'refresh-catalog-suggestions',
  intervalMs: HOUR_MS,
  async run(context, signal) {
    const options: ProviderRequestOptions = { priority: 'background', signal };
    const fetchedBefore = context.clock.getNow() - MAX_LISTING_AGE_MS;
    for (const batch of BATCHES) {
      const ids = await listStaleLovedCreatorIds(context.database, { ...batch, fetchedBefore });
      for (const id of ids) {
        if (signal.aborted) return;
        await refreshTarget(context, { targetType: 'creator', id }, options);
      }
    }
  },
};
