import type { QueryClient } from '@tanstack/react-query';

import type { Household, ItemLabel } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { getHouseholdItemsQueryKey, getMemberSetKey, type HouseholdItemData } from './queries';

export const ASSIGNMENT_MUTATION_KEY = ['assignment'];

/** A change of who watches `item`. An empty list of ids means unassigned. */
export interface Assignment {
  item: ItemLabel;
  previousMemberIds: string[];
  memberIds: string[];
}

/** Whether `userId` may take people out of the group: their own, or one of only managed users. */
export function canEditGroup({ members }: Household, memberIds: string[], userId: string): boolean {
  const isManaged = (id: string): boolean =>
    members.some((member) => member.id === id && member.isManaged);
  return memberIds.includes(userId) || (memberIds.length > 0 && memberIds.every(isManaged));
}

export function invertAssignment({ item, previousMemberIds, memberIds }: Assignment): Assignment {
  return { item, previousMemberIds: memberIds, memberIds: previousMemberIds };
}

/** Prepends `item` to (`countChange` 1), or removes it from (-1), the cached items of `memberIds`. */
function updateCachedItems(
  queryClient: QueryClient,
  memberIds: string[],
  item: ItemLabel,
  countChange: 1 | -1,
): void {
  const updateItems = (items: ItemLabel[], isFirstPage = true): ItemLabel[] => [
    ...(countChange === 1 && isFirstPage ? [item] : []),
    ...items.filter(({ id }) => id !== item.id),
  ];

  queryClient.setQueryData<HouseholdItemData>(getHouseholdItemsQueryKey(memberIds), (data) => {
    if (!data) return data;
    const pages = data.pages.map((page, index) => ({
      ...page,
      items: updateItems(page.items, index === 0),
      totalCount: page.totalCount + countChange,
    }));
    return { ...data, pages };
  });

  queryClient.setQueryData<Household | null>(QUERY_KEYS.household, (household) => {
    if (!household) return household;
    const memberSets = household.memberSets.map((memberSet) =>
      memberSet.key === getMemberSetKey(memberIds)
        ? {
            ...memberSet,
            previewItems: updateItems(memberSet.previewItems),
            itemCount: memberSet.itemCount + countChange,
          }
        : memberSet,
    );
    return { ...household, memberSets };
  });
}

export function applyAssignmentToCache(queryClient: QueryClient, assignment: Assignment): void {
  updateCachedItems(queryClient, assignment.previousMemberIds, assignment.item, -1);
  updateCachedItems(queryClient, assignment.memberIds, assignment.item, 1);
}
