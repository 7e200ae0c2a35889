import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import { getCountdown, type Countdown } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

export function getCountdownQuery(client: ApiClient): UseQueryOptions<Countdown> {
  return {
    queryKey: QUERY_KEYS.countdown,
    queryFn: async ({ signal }) => (await getCountdown({ client, signal })).data,
  };
}
