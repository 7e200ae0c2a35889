import {
  skipToken,
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '@/lib/api/error-messages';
import { createSignInLink, previewInviteSignedOut, type InvitePreview } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { SignInLink } from '@/lib/runtime/link-inbox';
import { createQueryClient } from '@/lib/session/query-client';
import { showErrorToast } from '@/lib/toast';

import { useRuntime } from '@/hooks/use-runtime';

/** The signed-out screens have no session, and so no query client from one. */
function useSignedOutQueryClient(): QueryClient {
  const { errorReporter } = useRuntime().services;
  const [queryClient] = useState(() => createQueryClient(errorReporter));
  return queryClient;
}

/** Checks the invite that waits for sign-in. Returns null without one. */
export function useSignedOutInvite(): UseQueryResult<InvitePreview> | null {
  const { linkInbox, publicClient: client } = useRuntime();
  const link = useStore(linkInbox.store, (state) => state.inviteLink);
  const preview = useQuery(
    {
      queryKey: [...QUERY_KEYS.invitePreview, link],
      queryFn: link
        ? async ({ signal }) => {
            const query = { token: link.token };
            return (await previewInviteSignedOut({ client, signal, query })).data;
          }
        : skipToken,
      networkMode: 'always',
    },
    useSignedOutQueryClient(),
  );
  return link && preview;
}

export function useSendSignInLink(): UseMutationResult<unknown, Error, string> {
  const { publicClient } = useRuntime();
  const queryClient = useSignedOutQueryClient();
  return useMutation(
    {
      mutationFn: (email) => createSignInLink({ client: publicClient, body: { email } }),
    },
    queryClient,
  );
}

/** Returns the sign-in link that the user opened, until it is redeemed or dismissed. */
export function useOpenedSignInLink(): SignInLink | null {
  return useStore(useRuntime().linkInbox.store, (state) => state.signInLink);
}

export function useExpiredEmail(): string | null {
  return useStore(useRuntime().sessionManager.store, (state) => state.expiredEmail);
}

export function useSignOut(): () => void {
  const { mutate } = useMutation({
    mutationFn: useRuntime().sessionManager.signOut,
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  return mutate;
}
