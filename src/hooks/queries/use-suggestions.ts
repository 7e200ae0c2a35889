import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ignoreNotFound } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import {
  getSuggestions,
  listPopularItems,
  updateRecommendation,
  type ItemSummary,
  type Recommendation,
  type Suggestions,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { showErrorToast, showUndoToast } from '@/lib/toast';

import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useApiClient, useSession } from '@/hooks/use-session';

export function useSuggestions(): UseQueryResult<Suggestions> {
  const client = useApiClient();
  useRefetchOnFocus(QUERY_KEYS.suggestions);
  return useQuery({
    queryKey: QUERY_KEYS.suggestions,
    queryFn: async ({ signal }) => (await getSuggestions({ client, signal })).data,
  });
}

export function usePopularItems(): UseQueryResult<ItemSummary[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.popularItems,
    queryFn: async ({ signal }) => (await listPopularItems({ client, signal })).data.items,
  });
}

function showRequestError(error: Error): void {
  showErrorToast(getErrorMessage(error));
}

/** Offers Undo in a toast. */
export function useDismissRecommendation(): UseMutationResult<void, Error, Recommendation> {
  const { client, queryClient } = useSession();

  async function setDismissed(id: string, isDismissed: boolean): Promise<void> {
    await updateRecommendation({ client, path: { id }, body: { isDismissed } }).catch(
      ignoreNotFound,
    );
    await invalidateQueryKeys(queryClient, [
      QUERY_KEYS.feed,
      QUERY_KEYS.feedUnseenCount,
      QUERY_KEYS.suggestions,
    ]);
  }

  return useMutation({
    mutationFn: ({ id }) => setDismissed(id, true),
    onSuccess: (_data, { id, item }) => {
      showUndoToast(`Dismissed ${item.title}`, () => {
        setDismissed(id, false).catch(showRequestError);
      });
    },
    onError: showRequestError,
  });
}
