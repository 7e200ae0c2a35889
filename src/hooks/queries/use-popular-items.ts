import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPopularItems, type ItemSummary } from '@/lib/api/generated';
import { SUGGESTIONS_QUERY_ROOT } from '@/lib/offline/queries';

import { useApiClient } from '@/hooks/use-session';

export function usePopularItems(): UseQueryResult<ItemSummary[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [SUGGESTIONS_QUERY_ROOT, 'popular-items'],
    queryFn: async ({ signal }) =>
      (await listPopularItems({ client, signal, throwOnError: true })).data.items,
  });
}
