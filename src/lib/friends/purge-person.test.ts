import { QueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/api/query-keys';

import { removePersonFromCache } from './purge-person';

it('keeps Up Next available offline without the removed person', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(QUERY_KEYS.upNextSnapshot, {
    candidates: [{ coViewers: [{ id: 'jonas' }, { id: 'sam' }] }],
  });

  removePersonFromCache(queryClient, 'jonas');

  expect(queryClient.getQueryData(QUERY_KEYS.upNextSnapshot)).toEqual({
    candidates: [{ coViewers: [{ id: 'sam' }] }],
  });
});
