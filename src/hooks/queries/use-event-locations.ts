import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ignoreNotFound } from '@/lib/api/api-error';
import {
  addEventLocation,
  deleteEventLocation,
  listEventLocations,
  updateEventLocation,
  type EventLocation,
  type EventLocations,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { QUERY_KEYS, RELEASE_QUERY_KEYS } from '@/lib/api/query-keys';

import { useApiClient, useSession } from '@/hooks/use-session';

const AFFECTED_QUERY_KEYS = [
  ...RELEASE_QUERY_KEYS,
  QUERY_KEYS.creator,
  QUERY_KEYS.currentUser,
  QUERY_KEYS.eventLocations,
  QUERY_KEYS.myList,
  QUERY_KEYS.suggestions,
];

export type NamedPosition = Pick<EventLocation, 'name' | 'latitude' | 'longitude'>;

type LocationMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export function useEventLocations(): UseQueryResult<EventLocations> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.eventLocations,
    queryFn: async ({ signal }) => (await listEventLocations({ client, signal })).data,
  });
}

/** The locations select the events in every list and alert. The mutation awaits only their own query. */
function useLocationMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): LocationMutation<Variables> {
  const { queryClient } = useSession();
  return useMutation({
    mutationFn,
    // Mutations with one scope run in order.
    scope: { id: 'event-locations' },
    onSuccess: async () => {
      void invalidateQueryKeys(queryClient, AFFECTED_QUERY_KEYS);
      await queryClient.refetchQueries(
        { queryKey: QUERY_KEYS.eventLocations },
        { cancelRefetch: false },
      );
    },
  });
}

/** Moves the location `id`, or adds one if `id` is undefined. */
export function useSaveEventLocation(id?: string): LocationMutation<NamedPosition> {
  const client = useApiClient();
  return useLocationMutation(({ name, latitude, longitude }) => {
    const body = { name, latitude, longitude };
    return id
      ? updateEventLocation({ client, path: { id }, body })
      : addEventLocation({ client, body });
  });
}

export function useSetEventRadius(id: string): LocationMutation<number> {
  const client = useApiClient();
  return useLocationMutation((radiusKm) =>
    updateEventLocation({ client, path: { id }, body: { radiusKm } }),
  );
}

export function useDeleteEventLocation(id: string): LocationMutation<void> {
  const client = useApiClient();
  return useLocationMutation(() =>
    deleteEventLocation({ client, path: { id } }).catch(ignoreNotFound),
  );
}
