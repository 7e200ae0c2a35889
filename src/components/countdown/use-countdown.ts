import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/lib/api/error-messages';
import {
  deleteCountdown,
  setCountdown,
  type BriefEntry,
  type Countdown,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { getCountdownEnd } from '@/lib/countdown/countdown';
import { getCountdownQuery } from '@/lib/countdown/queries';
import { showErrorToast } from '@/lib/toast';

import { useNow } from '@/hooks/use-clock';
import { useApiClient, useSession } from '@/hooks/use-session';

export interface ActiveCountdown {
  release: BriefEntry;
  endsAt: number;
}

/** Returns the pinned release until it starts, with or without a connection. */
export function useCountdown(): ActiveCountdown | null {
  const { data } = useQuery(getCountdownQuery(useApiClient()));
  const release = data?.release ?? null;
  const endsAt = getCountdownEnd(release, useNow());
  return release && endsAt !== null ? { release, endsAt } : null;
}

/** Its variable is the id of the item to pin, or null to remove the countdown. */
export function useSetCountdown(): UseMutationResult<Countdown, Error, string | null> {
  const { client, queryClient } = useSession();
  return useMutation({
    scope: { id: 'countdown' },
    mutationFn: async (itemId: string | null): Promise<Countdown> => {
      if (itemId) return (await setCountdown({ client, body: { itemId } })).data;
      const { release } = queryClient.getQueryData<Countdown>(QUERY_KEYS.countdown) ?? {};
      await deleteCountdown({ client, query: { itemId: release?.itemId } });
      return { release: null };
    },
    onSuccess: async (countdown) => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.countdown });
      queryClient.setQueryData(QUERY_KEYS.countdown, countdown);
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
