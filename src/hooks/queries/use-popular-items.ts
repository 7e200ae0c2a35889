import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPopularItems, type ItemSummary } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { useApiClient } from '@/hooks/use-session';

export function usePopularItems(): UseQueryResult<ItemSummary[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.popularItems,
    queryFn: async ({ signal }) =>
      (await listPopularItems({ client, signal, throwOnError: true })).data.items,
  });
}
