import type { UseQueryOptions } from '@tanstack/react-query';

import { getCountdown, type Countdown } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';

export const COUNTDOWN_QUERY_KEY = ['countdown'];

export function getCountdownQuery(client: Client): UseQueryOptions<Countdown> {
  return {
    queryKey: COUNTDOWN_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await getCountdown({ client, signal, throwOnError: true })).data,
  };
}
