import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { invalidateQueryKeys } from './invalidation';
import { QUERY_KEYS } from './query-keys';

const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

afterEach(() => queryClient.clear());

it('refetches a query whose first fetch was in flight', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('before write').mockResolvedValue('after write');
  new QueryObserver(queryClient, { queryKey: QUERY_KEYS.brief, queryFn }).subscribe(jest.fn());

  await invalidateQueryKeys(queryClient, [QUERY_KEYS.brief]);

  expect(queryClient.getQueryData(QUERY_KEYS.brief)).toBe('after write');
});

it.each([
  ['without', undefined],
  ['with', 'stored'],
])('restarts a prefetch that was in flight %s stored data', async (_, storedData) => {
  queryClient.setQueryData(QUERY_KEYS.brief, storedData);
  const queryFn = jest.fn().mockResolvedValueOnce('before write').mockResolvedValue('after write');
  const prefetch = queryClient.prefetchQuery({ queryKey: QUERY_KEYS.brief, queryFn });

  await Promise.all([prefetch, invalidateQueryKeys(queryClient, [QUERY_KEYS.brief])]);

  expect(queryClient.getQueryData(QUERY_KEYS.brief)).toBe('after write');
});
