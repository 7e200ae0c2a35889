import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { getCreator, type CreatorDetails } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { removeDuplicateIds } from '@/lib/collections';
import { applyToCreator } from '@/lib/offline/item-overlay';

import { useTargetMutations } from '@/hooks/use-mutation-queue';
import { useApiClient } from '@/hooks/use-session';

const PAGE_SIZE = 60;

export type CreatorQuery = UseInfiniteQueryResult<InfiniteData<CreatorDetails>>;

interface CreatorResult {
  /** Includes the queued mutations, and the `releasedWorks` of every loaded page. */
  creator: CreatorDetails | undefined;
  query: CreatorQuery;
}

export function useCreator(creatorId: string): CreatorResult {
  const client = useApiClient();
  const mutations = useTargetMutations(creatorId);
  const query = useInfiniteQuery({
    queryKey: [...QUERY_KEYS.creator, creatorId],
    queryFn: async ({ signal, pageParam }) => {
      const request = { path: { id: creatorId }, query: { offset: pageParam, limit: PAGE_SIZE } };
      return (await getCreator({ client, signal, ...request, throwOnError: true })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });

  const pages = query.data?.pages;
  const creator = useMemo(() => {
    if (!pages?.[0]) return undefined;
    const releasedWorks = removeDuplicateIds(pages.flatMap((page) => page.releasedWorks));
    return applyToCreator({ ...pages[0], releasedWorks }, mutations);
  }, [pages, mutations]);
  return { creator, query };
}
