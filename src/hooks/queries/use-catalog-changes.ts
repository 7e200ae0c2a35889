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
import { removeDuplicateIds } from '@/lib/collections';

import { useRefetchOnFocus } from './use-refetch-on-focus';
import { useApiClient } from '@/hooks/use-session';

const QUERY_ROOT = 'catalog-changes';
const PAGE_SIZE = 30;

function selectChanges({ pages }: InfiniteData<CatalogChangePage>): CatalogChange[] {
  return removeDuplicateIds(pages.flatMap((page) => page.changes));
}

export function useCatalogChanges(
  filter: CatalogChangeFilter | undefined,
): UseInfiniteQueryResult<CatalogChange[]> {
  const client = useApiClient();
  useRefetchOnFocus(QUERY_ROOT);
  return useInfiniteQuery({
    queryKey: [QUERY_ROOT, { filter }],
    queryFn: async ({ signal, pageParam }) => {
      const query = { filter, offset: pageParam, limit: PAGE_SIZE };
      return (await listCatalogChanges({ client, signal, query, throwOnError: true })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: selectChanges,
  });
}
