import { useEffect, useRef } from 'react';

/** The part of a `useInfiniteQuery` result that a paged list uses. */
export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  isPaused: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/**
 * Returns a list's `onEndReached` handler. A request made during a refetch is deferred, because
 * `fetchNextPage` would cancel the refetch and the list reports its end only once.
 */
export function useNextPageRequest(paging?: Paging): () => void {
  const isDeferredRef = useRef(false);
  const isBusy = paging !== undefined && (paging.isFetching || paging.isPaused);

  const requestNextPage = (): void => {
    if (!paging?.hasNextPage || paging.isFetchingNextPage || paging.isFetchNextPageError) return;
    isDeferredRef.current = isBusy;
    if (!isBusy) void paging.fetchNextPage();
  };

  useEffect(() => {
    if (isDeferredRef.current) requestNextPage();
  });

  return requestNextPage;
}
