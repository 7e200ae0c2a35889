import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { BRIEF_QUERY_KEY, invalidateServerData } from './queries';

const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

afterEach(() => queryClient.clear());

it('refetches a query whose first fetch was in flight', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('before write').mockResolvedValue('after write');
  new QueryObserver(queryClient, { queryKey: BRIEF_QUERY_KEY, queryFn }).subscribe(jest.fn());

  await invalidateServerData(queryClient);

  expect(queryClient.getQueryData(BRIEF_QUERY_KEY)).toBe('after write');
});

it('invalidates the result of a first prefetch that was in flight', async () => {
  const queryFn = jest.fn().mockResolvedValue('before write');
  const prefetch = queryClient.prefetchQuery({ queryKey: BRIEF_QUERY_KEY, queryFn });

  await Promise.all([prefetch, invalidateServerData(queryClient)]);

  expect(queryClient.getQueryState(BRIEF_QUERY_KEY).isInvalidated).toBe(true);
});
