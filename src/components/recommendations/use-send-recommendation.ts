import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendRecommendation } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { RecommendationValues } from '@/lib/forms/recommendation-schema';

import { useSession } from '@/hooks/use-session';

export function useSendRecommendation(
  itemId: string,
): UseMutationResult<unknown, Error, RecommendationValues> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: (values) => sendRecommendation({ client, body: { itemId, ...values } }),
    // A recipient may have ended the friendship.
    onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.friends }),
  });
}
