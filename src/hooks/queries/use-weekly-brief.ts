import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getWeeklyBrief, type WeeklyBrief } from '@/lib/api/generated';

import { useApiClient } from '@/hooks/use-session';

export function useWeeklyBrief(): UseQueryResult<WeeklyBrief> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['weekly-brief'],
    queryFn: async ({ signal }) =>
      (await getWeeklyBrief({ client, signal, throwOnError: true })).data,
  });
}
