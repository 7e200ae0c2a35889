import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns/milliseconds';

import { CACHE_VERSION, migrateCache } from '@/lib/offline/cache-migration';

import type { SessionContext } from './session-context';

const MAX_CACHE_AGE_MS = milliseconds({ days: 90 });

/** A query opts out of persistence with `meta: { isPersisted: false }`. */
export function createPersistOptions({
  queryClient,
  cachePersister,
}: SessionContext): PersistQueryClientOptions {
  return {
    queryClient,
    persister: {
      ...cachePersister,
      restoreClient: async () => migrateCache(await cachePersister.restoreClient()),
    },
    maxAge: MAX_CACHE_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, although it still has data.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}
