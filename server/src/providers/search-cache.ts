import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../lib/time.js';
import type { CatalogProvider, ProviderEntry } from './catalog-provider.js';

const MAX_QUERY_COUNT = 500;
const TTL_MS = 15 * MINUTE_MS;

/** Caches the successful results of `search`, which must depend on the query alone. */
export function cacheSearch(search: CatalogProvider['search']): CatalogProvider['search'] {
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
