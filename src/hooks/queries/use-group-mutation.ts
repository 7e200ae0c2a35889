import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import { isTransientError } from '@/lib/api/api-error';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import {
  CO_VIEWER_QUERY_KEYS,
  FRIENDSHIP_QUERY_KEYS,
  QUERY_KEYS,
  RELEASE_QUERY_KEYS,
} from '@/lib/api/query-keys';
import type { Session } from '@/lib/session/session';

import { useSession } from '@/hooks/use-session';

export type GroupMutation<Variables = void> = UseMutationResult<unknown, Error, Variables>;

/** Joining a group can add a follow, and consent to one is a friendship's setting. */
const AFFECTED_QUERY_KEYS = [
  ...CO_VIEWER_QUERY_KEYS,
  ...FRIENDSHIP_QUERY_KEYS,
  ...RELEASE_QUERY_KEYS,
  QUERY_KEYS.creator,
  QUERY_KEYS.currentUser,
];

/** Invalidates what a change to a group affects, and awaits only the groups' own queries. */
export function refreshGroups({ queryClient }: Session): Promise<void> {
  void invalidateQueryKeys(queryClient, AFFECTED_QUERY_KEYS);
  return queryClient.refetchQueries(
    { queryKey: QUERY_KEYS.groups, type: 'active' },
    { cancelRefetch: false },
  );
}

/**
 * A change to the household or a viewing group, which needs the server and is never queued.
 * `onSuccess` runs before the refetch, which can unmount the caller.
 */
export function useGroupMutation<Variables = void>(
  sendRequest: (options: { client: ApiClient }, variables: Variables) => Promise<unknown>,
  onSuccess?: () => void,
): GroupMutation<Variables> {
  const session = useSession();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest({ client: session.client }, variables),
    onSuccess,
    // A refusal usually means that someone else changed the group, so it also refetches.
    onSettled: (_data, error) => (isTransientError(error) ? undefined : refreshGroups(session)),
  });
}
