import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiClient } from '@/lib/api/api-client';
import {
  cancelInvite,
  createInvite,
  listInvites,
  type CreatedInvite,
  type CreateInviteData,
  type PendingInvite,
} from '@/lib/api/generated';
import { createLinkToken } from '@/lib/friends/link-token';
import { invalidateServerData } from '@/lib/offline/queries';

import { useApiClient, useSession } from './use-session';

const INVITES_QUERY_KEY = ['invites'];
const POLL_INTERVAL_MS = 3000;

type InviteOptions = Omit<CreateInviteData['body'], 'token'>;

function getInvitesQuery(client: ApiClient): UseQueryOptions<PendingInvite[]> {
  return {
    queryKey: INVITES_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await listInvites({ client, signal, throwOnError: true })).data.invites,
    staleTime: 0,
  };
}

export function usePendingInvites(): UseQueryResult<PendingInvite[]> {
  return useQuery(getInvitesQuery(useApiClient()));
}

/** Polls while the invite `inviteId` is pending, then refetches the data that a new friend changes. */
export function useIsInvitePending(inviteId: string): boolean {
  const { client, queryClient } = useSession();
  const hasInvite = (invites?: PendingInvite[]): boolean =>
    invites?.some(({ id }) => id === inviteId) ?? true;
  const { data } = useQuery({
    ...getInvitesQuery(client),
    refetchInterval: ({ state }) => hasInvite(state.data) && POLL_INTERVAL_MS,
  });
  const isPending = hasInvite(data);

  useEffect(() => {
    if (!isPending) void invalidateServerData(queryClient);
  }, [isPending, queryClient]);

  return isPending;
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
      queryClient.setQueryData<PendingInvite[]>(INVITES_QUERY_KEY, (invites = []) => [
        invite,
        ...invites,
      ]);
      void queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY });
    },
  });
}

export function useCancelInvite(id: string): UseMutationResult<unknown, Error, void> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: () => cancelInvite({ client, path: { id }, throwOnError: true }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY }),
  });
}
