import PQueue from 'p-queue';

import type { AppContext } from '../context.js';
import type { Database } from '../database/database.js';
import { HttpError } from '../http/errors.js';
import { getOrInsertComputed } from '../lib/collections.js';
import { createSlidingWindowLimit, type ConsumeLimit } from '../lib/sliding-window-limit.js';
import { MINUTE_MS } from '../lib/time.js';

/** The app searches stored titles on almost every keystroke, and providers only at a pause. */
const LOCAL_SEARCH_FACTOR = 10;
/** Bounds one user's entries in the providers' queues and in the queue of database writes. */
const MAX_RUNNING_SEARCHES_PER_USER = 2;

interface SearchLimits {
  consumeLocalSearch: ConsumeLimit;
  consumeProviderSearch: ConsumeLimit;
  queuesByKey: Map<string, PQueue>;
}

const limitsByDatabase = new WeakMap<Database, SearchLimits>();

function getSearchLimits({ database, config: { searchesPerMinute } }: AppContext): SearchLimits {
  const limits = limitsByDatabase.get(database) ?? {
    consumeLocalSearch: createSlidingWindowLimit(
      searchesPerMinute * LOCAL_SEARCH_FACTOR,
      MINUTE_MS,
    ),
    consumeProviderSearch: createSlidingWindowLimit(searchesPerMinute, MINUTE_MS),
    queuesByKey: new Map<string, PQueue>(),
  };
  limitsByDatabase.set(database, limits);
  return limits;
}

/** Runs `search` in its turn among the user's searches, or rejects with `search_rate_limited`. */
export async function runLimitedSearch<Result>(
  context: AppContext,
  { userId, isLocal }: { userId: string; isLocal: boolean },
  search: () => Promise<Result>,
): Promise<Result> {
  const { consumeLocalSearch, consumeProviderSearch, queuesByKey } = getSearchLimits(context);
  const consumeSearch = isLocal ? consumeLocalSearch : consumeProviderSearch;
  if (!consumeSearch(userId, context.clock.getNow())) {
    throw new HttpError(
      'search_rate_limited',
      'The user’s search count exceeds the limit per minute',
    );
  }

  // A local search does not wait behind those that wait for a provider.
  const key = `${userId} ${String(isLocal)}`;
  const queue = getOrInsertComputed(queuesByKey, key, () =>
    new PQueue({ concurrency: MAX_RUNNING_SEARCHES_PER_USER }).on('idle', () => {
      queuesByKey.delete(key);
    }),
  );
  return queue.add(search, { throwOnTimeout: true });
}
