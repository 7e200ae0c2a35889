import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  listCatalogChanges,
  type CatalogChange,
  type CatalogChangeFilter,
  type CatalogChangePage,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { removeDuplicateIds } from '@/lib/collections';

import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useApiClient } from '@/hooks/use-session';

const PAGE_SIZE = 30;

function selectChanges({ pages }: InfiniteData<CatalogChangePage>): CatalogChange[] {
  return removeDuplicateIds(pages.flatMap((page) => page.changes));
}

export function useCatalogChanges(
  filter: CatalogChangeFilter | undefined,
): UseInfiniteQueryResult<CatalogChange[]> {
  const client = useApiClient();
  useRefetchOnFocus(QUERY_KEYS.catalogChanges);
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.catalogChanges, { filter }],
    queryFn: async ({ signal, pageParam }) => {
      const query = { filter, offset: pageParam, limit: PAGE_SIZE };
      return (await listCatalogChanges({ client, signal, query })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: selectChanges,
  });
}
