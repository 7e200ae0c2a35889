import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import { isTransientError } from '@/lib/api/api-error';
import { GROUPS_QUERY_ROOT } from '@/lib/household/queries';
import { invalidateServerData } from '@/lib/offline/queries';
import type { Session } from '@/lib/session/session';

import { useSession } from '@/hooks/use-session';

export type GroupMutation<Variables = void> = UseMutationResult<unknown, Error, Variables>;

/** Groups affect follows, co-viewers and prompts everywhere. Only their own queries are awaited. */
export function refreshGroups({ alertSync, queryClient }: Session): Promise<void> {
  void alertSync.synchronize();
  void invalidateServerData(queryClient);
  return queryClient.refetchQueries(
    { queryKey: [GROUPS_QUERY_ROOT], type: 'active' },
    { cancelRefetch: false },
  );
}

/**
 * A change to the household or a viewing group, which needs the server and is never queued.
 * `onSuccess` runs before the refetch, which can unmount the caller.
 */
export function useGroupMutation<Variables = void>(
  sendRequest: (
    options: { client: ApiClient; throwOnError: true },
    variables: Variables,
  ) => Promise<unknown>,
  onSuccess?: () => void,
): GroupMutation<Variables> {
  const session = useSession();
  return useMutation({
    mutationFn: (variables: Variables) =>
      sendRequest({ client: session.client, throwOnError: true }, variables),
    onSuccess,
    // A refusal usually means that someone else changed the group, so it also refetches.
    onSettled: (_data, error) => (isTransientError(error) ? undefined : refreshGroups(session)),
  });
}
