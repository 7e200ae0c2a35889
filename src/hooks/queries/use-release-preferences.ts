import {
  onlineManager,
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getWriteErrorMessage } from '@/lib/api/error-messages';
import {
  getReleasePreferences,
  getServicePlanner,
  listStreamingServices,
  updateReleasePreferences,
  type ReleasePreferences,
  type ReleasePreferenceUpdate,
  type ServicePlanner,
  type StreamingService,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { PREFERENCE_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';
import { showErrorToast } from '@/lib/toast';

import { useApiClient, useSession } from '@/hooks/use-session';

export function useReleasePreferences(): UseQueryResult<ReleasePreferences> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.releasePreferences,
    queryFn: async ({ signal }) => (await getReleasePreferences({ client, signal })).data,
  });
}

export function useStreamingServices(): UseQueryResult<StreamingService[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.streamingServices,
    queryFn: async ({ signal }) => (await listStreamingServices({ client, signal })).data.services,
  });
}

export function useServicePlanner(): UseQueryResult<ServicePlanner> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.servicePlanner,
    queryFn: async ({ signal }) => (await getServicePlanner({ client, signal })).data,
    // Every follow and mark in the household changes it.
    staleTime: 0,
  });
}

/** Returns a function that saves `update`. A failure is shown in a toast. */
export function useUpdateReleasePreferences(): (update: ReleasePreferenceUpdate) => void {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationKey: QUERY_KEYS.releasePreferences,
    // Mutations with one scope run in order.
    scope: { id: 'release-preferences' },
    mutationFn: async (body: ReleasePreferenceUpdate) =>
      (await updateReleasePreferences({ client, body })).data,
    onMutate: () => onlineManager.isOnline(),
    onSuccess: async (preferences) => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.releasePreferences });
      queryClient.setQueryData(QUERY_KEYS.releasePreferences, preferences);
      void invalidateQueryKeys(queryClient, [...PREFERENCE_QUERY_KEYS, QUERY_KEYS.currentUser]);
    },
    onError: (error, _update, wasOnline = true) =>
      showErrorToast(getWriteErrorMessage(error, wasOnline, 'Not saved.')),
  }).mutate;
}

/** Merges the updates that are still being saved, so that a control shows its new state at once. */
export function usePendingPreferenceUpdate(): ReleasePreferenceUpdate {
  const updates = useMutationState({
    filters: { mutationKey: QUERY_KEYS.releasePreferences, status: 'pending' },
    select: ({ state }) => state.variables as ReleasePreferenceUpdate,
  });
  return updates.reduce(
    (merged, update) => ({
      ...merged,
      ...update,
      serviceChanges: { ...merged.serviceChanges, ...update.serviceChanges },
      platformChanges: { ...merged.platformChanges, ...update.platformChanges },
    }),
    {},
  );
}
