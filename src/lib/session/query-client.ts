import { MutationCache, partialMatchKey, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode, isOutcomeUnknown } from '@/lib/api/api-error';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { ErrorReporter } from '@/services/error-reporter';

const STALE_TIME_MS = 30_000;

export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof ApiError)) errorReporter.reportError(error);
  }

  function handleMutationError(error: Error): void {
    reportUnexpectedError(error);
    if (isOutcomeUnknown(error)) void queryClient.invalidateQueries();
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: handleMutationError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Fresh data is refetched too, because the user may have just changed it on the website.
        // A search waits until it is stale, because it uses the providers' quotas.
        refetchOnWindowFocus: ({ queryKey }) =>
          partialMatchKey(queryKey, QUERY_KEYS.search) ? true : 'always',
        // A garbage-collected query would also leave the persisted cache.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'network_error'),
      },
      // A write outside the mutation queue fails at once when offline, so its screen can say so.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
