import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createShareLink,
  getShareLink,
  revokeShareLink,
  updateShareLink,
  type Category,
  type ShareLink,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { createLinkToken } from '@/lib/friends/link-token';
import { showToast } from '@/lib/toast';

import { useApiClient } from '@/hooks/use-session';

type ShareLinkMutation<Variables> = UseMutationResult<ShareLink | null, Error, Variables>;

/** The data is null while the list is not shared. */
export function useShareLink(): UseQueryResult<ShareLink | null> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.shareLink,
    queryFn: async ({ signal }) =>
      (await getShareLink({ client, signal, throwOnError: true })).data.shareLink,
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
  return useShareLinkMutation(async (categories) => {
    const body = { categories, token: await createLinkToken() };
    return (await createShareLink({ client, body, throwOnError: true })).data;
  });
}

export function useUpdateShareLink(): ShareLinkMutation<Category[]> {
  const client = useApiClient();
  return useShareLinkMutation(
    async (categories) =>
      (await updateShareLink({ client, body: { categories }, throwOnError: true })).data,
  );
}

export function useRevokeShareLink(): ShareLinkMutation<void> {
  const client = useApiClient();
  return useShareLinkMutation(async () => {
    await revokeShareLink({ client, throwOnError: true });
    showToast('Sharing stopped');
    return null;
  });
}
