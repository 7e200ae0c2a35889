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
  getInviteStatus,
  listInvites,
  type CreatedInvite,
  type CreateInviteData,
  type InviteStatus,
  type PendingInvite,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { FRIENDSHIP_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';
import { removeDuplicateIds } from '@/lib/collections';
import { createLinkSender } from '@/lib/friends/link-token';

import { useApiClient, useSession } from '@/hooks/use-session';

const POLL_INTERVAL_MS = 3000;

type InviteOptions = Omit<CreateInviteData['body'], 'token'>;

function getInvitesQuery(client: ApiClient): UseQueryOptions<PendingInvite[]> {
  return {
    queryKey: QUERY_KEYS.invites,
    queryFn: async ({ signal }) => (await listInvites({ client, signal })).data.invites,
    staleTime: 0,
  };
}

export function usePendingInvites(): UseQueryResult<PendingInvite[]> {
  return useQuery(getInvitesQuery(useApiClient()));
}

/** Polls while the invite `inviteId` is pending, then refetches the data that a new friend changes. */
export function useInviteStatus(inviteId: string): InviteStatus {
  const { client, queryClient } = useSession();
  const { data: status = { isPending: true, friend: null } } = useQuery({
    queryKey: [...QUERY_KEYS.inviteStatus, inviteId],
    queryFn: async ({ signal }) =>
      (await getInviteStatus({ client, signal, path: { id: inviteId } })).data,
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
  const [sendInvite] = useState(() =>
    createLinkSender<InviteOptions, CreatedInvite>(
      async (body) => (await createInvite({ client, body })).data,
    ),
  );
  return useMutation({
    mutationFn: sendInvite,
    // The URL holds the token, so it stays out of the stored cache.
    onSuccess: ({ url: _url, ...invite }) => {
      queryClient.setQueryData<PendingInvite[]>(QUERY_KEYS.invites, (invites = []) =>
        removeDuplicateIds([invite, ...invites]),
      );
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.invites });
    },
  });
}

export function useCancelInvite(id: string): UseMutationResult<unknown, Error, void> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: () => cancelInvite({ client, path: { id } }).catch(ignoreNotFound),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.invites }),
  });
}
