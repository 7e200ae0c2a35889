import type { QueryClient } from '@tanstack/react-query';

import type { UpNextSnapshot } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { UpNextItem } from '@/lib/up-next/progress';
import type { UpNextData } from '@/lib/up-next/queries';

import { updateQueries } from './cached-responses';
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
      candidates: applyToUpNext(candidates, mutations, userId),
    }),
  );
  updateQueries<UpNextData>(queryClient, { queryKey: QUERY_KEYS.upNextList }, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      entries: applyToUpNext(page.entries, mutations, userId),
    })),
  }));
}
