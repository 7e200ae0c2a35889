import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPopularItems, type ItemSummary } from '@/lib/api/generated';

import { useApiClient } from './use-session';

export function usePopularItems(): UseQueryResult<ItemSummary[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['popular-items'],
    queryFn: async ({ signal }) =>
      (await listPopularItems({ client, signal, throwOnError: true })).data.items,
  });
}
