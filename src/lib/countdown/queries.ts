import type { UseQueryOptions } from '@tanstack/react-query';

import { getCountdown, type Countdown } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { QUERY_KEYS } from '@/lib/api/query-keys';

export function getCountdownQuery(client: Client): UseQueryOptions<Countdown> {
  return {
    queryKey: QUERY_KEYS.countdown,
    queryFn: async ({ signal }) => (await getCountdown({ client, signal })).data,
  };
}
