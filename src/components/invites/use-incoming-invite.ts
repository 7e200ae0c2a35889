import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { previewInvite, redeemInvite, type Friend, type InvitePreview } from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { FRIENDSHIP_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';
import type { InviteLink } from '@/lib/runtime/link-inbox';

import { useRuntime } from '@/hooks/use-runtime';
import { useSession } from '@/hooks/use-session';

interface IncomingInvite {
  /** Fetched only for an invite that needs confirmation. */
  preview: InvitePreview | undefined;
  /** Set once the invite is redeemed. */
  friend: Friend | undefined;
  error: Error | null;
  isAccepting: boolean;
  acceptInvite: () => void;
  /** Repeats the request that caused `error`. */
  retryRequest: () => void;
  dismissInvite: () => void;
}

/** Redeems a confirmed invite at once, and previews any other. */
export function useIncomingInvite({ token, isConfirmed, receivedAt }: InviteLink): IncomingInvite {
  const { client, queryClient } = useSession();
  const { dismissInvite } = useRuntime().linkInbox;

  const preview = useQuery({
    queryKey: [...QUERY_KEYS.invitePreview, token, receivedAt],
    queryFn: async ({ signal }) => (await previewInvite({ client, signal, query: { token } })).data,
    // It runs once, because a refetch after the redemption would report the invite as invalid.
    enabled: ({ state }) => !isConfirmed && state.status === 'pending',
    networkMode: 'always',
    gcTime: 0,
    meta: { isPersisted: false },
  });

  const { mutate, data, error, isPending } = useMutation({
    mutationFn: async () => (await redeemInvite({ client, body: { token } })).data,
    onSuccess: (friend) => {
      queryClient.setQueryData([...QUERY_KEYS.friend, friend.id], friend);
      dismissInvite();
    },
    // A request that timed out may still have created the friendship.
    onSettled: () => void invalidateQueryKeys(queryClient, FRIENDSHIP_QUERY_KEYS),
  });

  useEffect(() => {
    if (isConfirmed) mutate();
  }, [isConfirmed, mutate]);

  return {
    preview: preview.data,
    friend: data,
    error: error ?? preview.error,
    isAccepting: isPending,
    acceptInvite: mutate,
    retryRequest: error ? mutate : preview.refetch,
    dismissInvite,
  };
}
