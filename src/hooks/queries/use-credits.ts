import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCredits, type Credit } from '@/lib/api/generated';

import { useApiClient } from '@/hooks/use-session';

export function useCredits(): UseQueryResult<Credit[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['credits'],
    queryFn: async ({ signal }) =>
      (await listCredits({ client, signal, throwOnError: true })).data.credits,
  });
}
