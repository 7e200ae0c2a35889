import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { getCreator, type CreatorDetails } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { removeDuplicateIds } from '@/lib/collections';
import { findPartialCreator } from '@/lib/offline/creator-preview';
import { applyToCreator } from '@/lib/offline/item-overlay';

import { useTargetMutations } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

const PAGE_SIZE = 60;

export type CreatorQuery = UseInfiniteQueryResult<InfiniteData<CreatorDetails>>;

interface CreatorResult {
  /**
   * Includes the queued mutations, and the `releasedWorks` of every loaded page. Until `query` has
   * data, it is built from the My List row.
   */
  creator: CreatorDetails | undefined;
  query: CreatorQuery;
}

export function useCreator(creatorId: string): CreatorResult {
  const { client, queryClient } = useSession();
  const mutations = useTargetMutations(creatorId);
  const query = useInfiniteQuery({
    queryKey: [...QUERY_KEYS.creator, creatorId],
    queryFn: async ({ signal, pageParam }) => {
      const request = { path: { id: creatorId }, query: { offset: pageParam, limit: PAGE_SIZE } };
      return (await getCreator({ client, signal, ...request })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });

  const pages = query.data?.pages;
  const creator = useMemo(() => {
    const details = pages?.[0] ?? findPartialCreator(queryClient, creatorId, mutations);
    const releasedWorks = removeDuplicateIds(pages?.flatMap((page) => page.releasedWorks) ?? []);
    return details && applyToCreator({ ...details, releasedWorks }, mutations);
  }, [pages, queryClient, creatorId, mutations]);
  return { creator, query };
}
