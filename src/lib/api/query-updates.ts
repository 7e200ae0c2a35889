import {
  replaceEqualDeep,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';

/** Unlike `setQueriesData`, keeps each query as stale as it was, and skips unchanged ones. */
export function updateQueries<Data>(
  queryClient: QueryClient,
  filters: QueryFilters,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const data = queryClient.getQueryData<Data>(query.queryKey);
    const updatedData = data && replaceEqualDeep(data, update(data));
    if (updatedData === data) continue;

    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

export function updatePages<Page>(
  queryClient: QueryClient,
  filters: QueryFilters,
  update: (pages: Page[]) => Page[],
): void {
  updateQueries<InfiniteData<Page>>(queryClient, filters, (data) => ({
    ...data,
    pages: update(data.pages),
  }));
}

export function updateEachPage<Page>(
  queryClient: QueryClient,
  filters: QueryFilters,
  update: (page: Page) => Page,
): void {
  updatePages<Page>(queryClient, filters, (pages) => pages.map(update));
}
