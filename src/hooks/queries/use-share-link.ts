import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import {
  createShareLink,
  getShareLink,
  revokeShareLink,
  updateShareLink,
  type Category,
  type ShareLink,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { SelectionChanges } from '@/lib/collections';
import { createLinkSender } from '@/lib/friends/link-token';
import { showToast } from '@/lib/toast';

import { useApiClient } from '@/hooks/use-session';

type ShareLinkMutation<Variables> = UseMutationResult<ShareLink | null, Error, Variables>;

/** The data is null while the list is not shared. */
export function useShareLink(): UseQueryResult<ShareLink | null> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.shareLink,
    queryFn: async ({ signal }) => (await getShareLink({ client, signal })).data.shareLink,
    staleTime: 0,
  });
}

function useShareLinkMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<ShareLink | null>,
): ShareLinkMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    scope: { id: 'share-link' },
    onSuccess: async (shareLink) => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.shareLink });
      queryClient.setQueryData(QUERY_KEYS.shareLink, shareLink);
    },
    // Another device may have created or revoked the link.
    onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.shareLink }),
  });
}

export function useCreateShareLink(): ShareLinkMutation<Category[]> {
  const client = useApiClient();
  const [sendLink] = useState(() =>
    createLinkSender<{ categories: Category[] }, ShareLink>(
      async (body) => (await createShareLink({ client, body })).data,
    ),
  );
  return useShareLinkMutation((categories) => sendLink({ categories }));
}

export function useUpdateShareLink(): ShareLinkMutation<SelectionChanges<Category>> {
  const client = useApiClient();
  return useShareLinkMutation(
    async (categoryChanges) => (await updateShareLink({ client, body: { categoryChanges } })).data,
  );
}

export function useRevokeShareLink(): ShareLinkMutation<void> {
  const client = useApiClient();
  return useShareLinkMutation(async () => {
    await revokeShareLink({ client });
    showToast('Sharing stopped');
    return null;
  });
}
