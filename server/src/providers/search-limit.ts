import type { CatalogProvider } from './catalog-provider.js';
import { ProviderRequestError } from './http/http-client.js';

/**
 * Rejects a search at once while `maxRunningCount` others are running. In a longer queue each search
 * would reach its timeout just as its requests were sent, so none would get an answer.
 */
export function limitConcurrentSearches(
  search: CatalogProvider['search'],
  maxRunningCount: number,
): CatalogProvider['search'] {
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
