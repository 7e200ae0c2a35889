import { setTimeout } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../lib/time.js';
import type { CatalogProvider } from './catalog-provider.js';
import type { ProviderEntry } from './entries.js';
import { ProviderRequestError } from './http/http-client.js';

type Search = CatalogProvider['search'];

const MAX_QUERY_COUNT = 500;
const TTL_MS = 15 * MINUTE_MS;
/** A query with a year takes two searches, and both must fit the 7 s that a provider gets. */
const CREATOR_SEARCH_TIMEOUT_MS = 2500;

/** Caches the successful results of `search`, which must depend on the query alone. */
export function cacheSearch(search: Search): Search {
  const cache = new LRUCache<string, ProviderEntry[]>({ max: MAX_QUERY_COUNT, ttl: TTL_MS });

  return async (query, options) => {
    const key = query.toLowerCase();
    const cachedEntries = cache.get(key);
    if (cachedEntries) return cachedEntries;

    const entries = await search(query, options);
    cache.set(key, entries);
    return entries;
  };
}

/**
 * Rejects a search at once while `maxRunningCount` others are running. In a longer queue each search
 * would reach its timeout just as its requests were sent, so none would get an answer.
 */
export function limitConcurrentSearches(search: Search, maxRunningCount: number): Search {
  const pendingSearches = new Set<{ signal?: AbortSignal }>();

  return async (query, options) => {
    // An aborted search stays in the queue, but sends no request.
    const runningCount = [...pendingSearches].filter(({ signal }) => !signal?.aborted).length;
    if (runningCount >= maxRunningCount) {
      throw new ProviderRequestError(
        `runningCount of searches has reached limit ${maxRunningCount}`,
      );
    }
    const pendingSearch = { signal: options.signal };
    pendingSearches.add(pendingSearch);
    try {
      return await search(query, options);
    } finally {
      pendingSearches.delete(pendingSearch);
    }
  };
}

/** Runs all of `searches` and joins the results of those that answer. Rejects only if none does. */
export function combineSearches(searches: Search[]): Search {
  return async (query, options) => {
    const results = await Promise.allSettled(searches.map((search) => search(query, options)));
    if (results.every((result) => result.status === 'rejected')) throw results[0]?.reason;
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  };
}

/**
 * Adds the results of `creatorSearches` when a user is searching; matching a title needs none. Only
 * a failure of `itemSearch` rejects. A creator search that outlasts `timeoutMs` adds nothing.
 */
export function addCreatorSearches(
  itemSearch: Search,
  creatorSearches: Search[],
  timeoutMs = CREATOR_SEARCH_TIMEOUT_MS,
): Search {
  return async (query, options) => {
    const searches = options.priority === 'interactive' ? creatorSearches : [];
    const results = await Promise.all([
      itemSearch(query, options),
      ...searches.map((search) =>
        Promise.race([
          search(query, options).catch(() => []),
          setTimeout(timeoutMs, [], { ref: false }),
        ]),
      ),
    ]);
    return results.flat();
  };
}
