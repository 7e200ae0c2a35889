import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCredits, type Credit } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { useApiClient } from '@/hooks/use-session';

export function useCredits(): UseQueryResult<Credit[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.credits,
    queryFn: async ({ signal }) => (await listCredits({ client, signal })).data.credits,
  });
}
