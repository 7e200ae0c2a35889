import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import { ignoreNotFound } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import {
  listBlockedUsers,
  reportUser,
  unblockUser,
  type Person,
  type ReportReason,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { BLOCK_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';
import { formatShortName } from '@/lib/format/friends';
import { purgePerson } from '@/lib/friends/purge-person';
import { showErrorToast, showToast } from '@/lib/toast';

import { useApiClient, useSession } from '@/hooks/use-session';

interface Report {
  reason: ReportReason;
  details: string;
}

/** A generated operation that removes or blocks the person whose id is in its path. */
export type RelationshipOperation = (options: {
  client: ApiClient;
  path: { id: string };
}) => Promise<unknown>;

/** `onSuccess` runs before `personId` is purged from the cache, which can unmount the caller. */
export function useEndRelationship(
  personId: string,
  sendRequest: RelationshipOperation,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, void> {
  const session = useSession();
  return useMutation({
    mutationFn: () =>
      sendRequest({ client: session.client, path: { id: personId } }).catch(ignoreNotFound),
    onSuccess: () => {
      onSuccess();
      purgePerson(session, personId);
    },
  });
}

export function useReportUser(userId: string): UseMutationResult<unknown, Error, Report> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (report) => reportUser({ client, body: { userId, ...report } }),
  });
}

export function useBlockedUsers(): UseQueryResult<Person[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.blockedUsers,
    queryFn: async ({ signal }) => (await listBlockedUsers({ client, signal })).data.blockedUsers,
  });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, Person> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ id }) => unblockUser({ client, path: { id } }).catch(ignoreNotFound),
    onSuccess: (_response, person) => {
      showToast(`Unblocked ${formatShortName(person)}`);
      queryClient.setQueryData<Person[]>(QUERY_KEYS.blockedUsers, (people) =>
        people?.filter(({ id }) => id !== person.id),
      );
      void invalidateQueryKeys(queryClient, BLOCK_QUERY_KEYS);
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
