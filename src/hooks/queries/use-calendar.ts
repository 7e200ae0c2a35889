import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { ignoreNotFound } from '@/lib/api/api-error';
import {
  createCalendarSubscription,
  getCalendarSubscription,
  revokeCalendarSubscription,
  type CalendarMonth,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { groupReleasesByDate, shiftMonth, type ReleasesByDate } from '@/lib/calendar/month';
import type { CategoryFilter } from '@/lib/format/categories';
import { applyToCalendarMonth } from '@/lib/offline/list-overlay';
import { getCalendarMonthQuery } from '@/lib/offline/queries';

import { useResourceMutations } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

export interface CalendarMonthResult {
  month: string;
  category: CategoryFilter;
  query: UseQueryResult<CalendarMonth>;
  /** Includes the queued follows. Empty until the month has loaded. */
  releasesByDate: ReleasesByDate;
}

/** Also loads the adjacent months, so that a swipe shows covers at once. */
export function useCalendarMonth(month: string, category: CategoryFilter): CalendarMonthResult {
  const { client, queryClient } = useSession();
  const mutations = useResourceMutations('calendarMonth');
  const query = useQuery({ ...getCalendarMonthQuery(client, month), enabled: useIsFocused() });

  useEffect(() => {
    for (const step of [1, -1]) {
      void queryClient.prefetchQuery(getCalendarMonthQuery(client, shiftMonth(month, step)));
    }
  }, [client, queryClient, month]);

  const releasesByDate = useMemo(() => {
    const releases = query.data ? applyToCalendarMonth(query.data, mutations).releases : [];
    return groupReleasesByDate(
      releases.filter((release) => category === 'all' || release.category === category),
    );
  }, [query.data, mutations, category]);

  return { month, category, query, releasesByDate };
}

/** The data is null while the user has no subscription. */
export function useCalendarSubscriptionId(): UseQueryResult<string | null> {
  const { client } = useSession();
  return useQuery({
    queryKey: QUERY_KEYS.calendarSubscription,
    queryFn: async ({ signal }) => (await getCalendarSubscription({ client, signal })).data.id,
    staleTime: 0,
  });
}

/** Also refetches after a failure, which another device's change can cause. */
function useSubscriptionMutation(
  mutationFn: () => Promise<void>,
): UseMutationResult<void, Error, void> {
  const { queryClient } = useSession();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.calendarSubscription }),
  });
}

export function useCreateCalendarSubscription(): UseMutationResult<void, Error, void> {
  const { client, preferenceStore } = useSession();
  return useSubscriptionMutation(async () => {
    const { data } = await createCalendarSubscription({ client });
    preferenceStore.setState({ calendarSubscription: data });
  });
}

export function useRevokeCalendarSubscription(
  id: string | null,
): UseMutationResult<void, Error, void> {
  const { client } = useSession();
  return useSubscriptionMutation(async () => {
    if (!id) return;
    await revokeCalendarSubscription({ client, path: { id } }).catch(ignoreNotFound);
  });
}
