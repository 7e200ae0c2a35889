import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getWeeklyBrief, type WeeklyBrief } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { useApiClient } from '@/hooks/use-session';

export function useWeeklyBrief(): UseQueryResult<WeeklyBrief> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.weeklyBrief,
    queryFn: async ({ signal }) => (await getWeeklyBrief({ client, signal })).data,
    enabled: useIsFocused(),
  });
}
