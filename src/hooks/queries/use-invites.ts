import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ApiClient } from '@/lib/api/api-client';
import { ignoreNotFound } from '@/lib/api/api-error';
import {
  cancelInvite,
  createInvite,
  listFriends,
  listInvites,
  type CreatedInvite,
  type CreateInviteData,
  type Friend,
  type PendingInvite,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { FRIENDSHIP_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';
import { createLinkToken } from '@/lib/friends/link-token';

import { useApiClient, useSession } from '@/hooks/use-session';

const POLL_INTERVAL_MS = 3000;

type InviteOptions = Omit<CreateInviteData['body'], 'token'>;

function getInvitesQuery(client: ApiClient): UseQueryOptions<PendingInvite[]> {
  return {
    queryKey: QUERY_KEYS.invites,
    queryFn: async ({ signal }) =>
      (await listInvites({ client, signal, throwOnError: true })).data.invites,
    staleTime: 0,
  };
}

export function usePendingInvites(): UseQueryResult<PendingInvite[]> {
  return useQuery(getInvitesQuery(useApiClient()));
}

interface InviteStatus {
  isPending: boolean;
  /** A friend added while the invite was polled. Withdrawal and expiry close it without one. */
  newFriend?: Friend;
}

async function fetchInviteStatus(
  client: ApiClient,
  inviteId: string,
  previousFriends: Friend[] | undefined,
  signal: AbortSignal,
): Promise<InviteStatus> {
  const request = { client, signal, throwOnError: true } as const;
  const { invites } = (await listInvites(request)).data;
  if (invites.some(({ id }) => id === inviteId)) return { isPending: true };
  if (!previousFriends) return { isPending: false };

  const previousIds = new Set(previousFriends.map(({ id }) => id));
  const { friends } = (await listFriends(request)).data;
  return { isPending: false, newFriend: friends.find(({ id }) => !previousIds.has(id)) };
}

/** Polls while the invite `inviteId` is pending, then refetches the data that a new friend changes. */
export function useInviteStatus(inviteId: string): InviteStatus {
  const { client, queryClient } = useSession();
  const [previousFriends] = useState(() => queryClient.getQueryData<Friend[]>(QUERY_KEYS.friends));
  const { data: status = { isPending: true } } = useQuery({
    queryKey: [...QUERY_KEYS.inviteStatus, inviteId],
    queryFn: ({ signal }) => fetchInviteStatus(client, inviteId, previousFriends, signal),
    refetchInterval: ({ state }) => state.data?.isPending !== false && POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (!status.isPending) void invalidateQueryKeys(queryClient, FRIENDSHIP_QUERY_KEYS);
  }, [status.isPending, queryClient]);

  return status;
}

export function useCreateInvite(): UseMutationResult<CreatedInvite, Error, InviteOptions> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: async (options) => {
      const body = { ...options, token: await createLinkToken() };
      return (await createInvite({ client, body, throwOnError: true })).data;
    },
    // The URL holds the token, so it stays out of the stored cache.
    onSuccess: ({ url: _url, ...invite }) => {
      queryClient.setQueryData<PendingInvite[]>(QUERY_KEYS.invites, (invites = []) => [
        invite,
        ...invites,
      ]);
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.invites });
    },
  });
}

export function useCancelInvite(id: string): UseMutationResult<unknown, Error, void> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: () =>
      cancelInvite({ client, path: { id }, throwOnError: true }).catch(ignoreNotFound),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.invites }),
  });
}
