import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '@/lib/api/error-messages';
import { createSignInLink } from '@/lib/api/generated';
import type { SignInLink } from '@/lib/runtime/link-inbox';
import { createQueryClient } from '@/lib/session/query-client';
import { showErrorToast } from '@/lib/toast';

import { useRuntime } from '@/hooks/use-runtime';

/** Emails a sign-in link. It has its own query client, because there is no session yet. */
export function useSendSignInLink(): UseMutationResult<unknown, Error, string> {
  const { publicClient, services } = useRuntime();
  const [queryClient] = useState(() => createQueryClient(services.errorReporter));
  return useMutation(
    {
      mutationFn: (email) =>
        createSignInLink({ client: publicClient, body: { email }, throwOnError: true }),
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
