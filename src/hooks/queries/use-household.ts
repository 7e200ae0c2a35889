import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useIsMutating,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ignoreNotFound } from '@/lib/api/api-error';
import {
  createHousehold,
  createManagedUser,
  joinHousehold,
  leaveHousehold,
  listMemberSetBacklogs,
  removeManagedUser,
  renameHousehold,
  renameManagedUser,
  replaceJoinCode,
  type Household,
  type ItemLabel,
  type MemberSetBacklog,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { removeDuplicateIds } from '@/lib/collections';
import { ASSIGNMENT_MUTATION_KEY } from '@/lib/household/assignment';
import {
  getHouseholdItemsQuery,
  getHouseholdQuery,
  type HouseholdItemData,
} from '@/lib/household/queries';

import { useGroupMutation, type GroupMutation } from './use-group-mutation';
import { useApiClient } from '@/hooks/use-session';

/** While it is true, a response would lack an assignment that the cache already shows. */
function useHasPendingAssignment(): boolean {
  return useIsMutating({ mutationKey: ASSIGNMENT_MUTATION_KEY }) > 0;
}

/** The data is null for a user without a household. */
export function useHousehold(): UseQueryResult<Household | null> {
  const client = useApiClient();
  const hasPendingAssignment = useHasPendingAssignment();
  return useQuery({
    ...getHouseholdQuery(client),
    enabled: !hasPendingAssignment,
    refetchOnMount: 'always',
  });
}

interface HouseholdItems {
  items: ItemLabel[];
  /** Includes the pages that are not loaded. */
  totalCount: number;
}

function selectItems({ pages }: HouseholdItemData): HouseholdItems {
  const items = removeDuplicateIds(pages.flatMap((page) => page.items));
  return { items, totalCount: pages.at(0)?.totalCount ?? 0 };
}

/** The items that `memberIds` watch, or the unassigned items if `memberIds` is empty. */
export function useHouseholdItems(memberIds: string[]): UseInfiniteQueryResult<HouseholdItems> {
  const hasPendingAssignment = useHasPendingAssignment();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...getHouseholdItemsQuery(useApiClient(), memberIds),
    enabled: isFocused && !hasPendingAssignment,
    select: selectItems,
  });
}

/** Omits the member sets that have nothing left to watch. */
export function useMemberSetBacklogs(): UseQueryResult<MemberSetBacklog[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.memberSetBacklogs,
    queryFn: async ({ signal }) => (await listMemberSetBacklogs({ client, signal })).data.backlogs,
    enabled: useIsFocused(),
    refetchOnMount: 'always',
  });
}

/** Renames the managed user `id`, or creates one without it. */
export function useSaveManagedUser(id?: string): GroupMutation<string> {
  return useGroupMutation((options, displayName) => {
    const request = { ...options, body: { displayName } };
    return id ? renameManagedUser({ ...request, path: { id } }) : createManagedUser(request);
  });
}

export function useRemoveManagedUser(id: string): GroupMutation {
  return useGroupMutation((options) =>
    removeManagedUser({ ...options, path: { id } }).catch(ignoreNotFound),
  );
}

/** Creates a household if `isNew`, and otherwise renames the user's. */
export function useSaveHouseholdName(isNew: boolean): GroupMutation<string> {
  return useGroupMutation((options, name) => {
    const request = { ...options, body: { name } };
    return isNew ? createHousehold(request) : renameHousehold(request);
  });
}

export function useJoinHousehold(): GroupMutation<string> {
  return useGroupMutation((options, joinCode) => joinHousehold({ ...options, body: { joinCode } }));
}

export function useReplaceJoinCode(previousJoinCode: string): GroupMutation {
  return useGroupMutation((options) =>
    replaceJoinCode({ ...options, query: { previousJoinCode } }),
  );
}

export function useLeaveHousehold(): GroupMutation {
  return useGroupMutation(leaveHousehold);
}
