import type { QueryClient } from '@tanstack/react-query';

import type { UpNextPage, UpNextSnapshot } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { updateEachPage, updateQueries } from '@/lib/api/query-updates';
import { applyCustomItemWrites } from '@/lib/up-next/custom-items';
import type { UpNextItem } from '@/lib/up-next/progress';

import { applyMutations, filterTargetMutations, type Mutation } from './mutations';

/** Returns `items` as they will be once the server has the `mutations` of `userId`. */
export function applyToUpNext<Item extends UpNextItem>(
  items: Item[],
  mutations: Mutation[],
  userId: string,
): Item[] {
  return items.map((item) => {
    const targetMutations = filterTargetMutations(mutations, item.item.id);
    if (targetMutations.length === 0) return item;
    return { ...item, ...applyMutations('upNext', { userId, item }, targetMutations).item };
  });
}

export function updateCachedUpNext(
  queryClient: QueryClient,
  mutations: Mutation[],
  userId: string,
): void {
  updateQueries<UpNextSnapshot>(
    queryClient,
    { queryKey: QUERY_KEYS.upNextSnapshot },
    ({ candidates }) => ({
      candidates: applyToUpNext(
        applyCustomItemWrites(candidates, mutations, userId),
        mutations,
        userId,
      ),
    }),
  );
  updateEachPage<UpNextPage>(queryClient, { queryKey: QUERY_KEYS.upNextList }, (page) => ({
    ...page,
    entries: applyToUpNext(page.entries, mutations, userId),
  }));
}
