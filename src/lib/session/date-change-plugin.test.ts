import { QueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/api/query-keys';

import { dateChangePlugin } from './date-change-plugin';

function createItem(date) {
  return { id: 'movie', nextRelease: { type: 'theatrical', date } };
}

function createBrief(date) {
  const upcomingReleases = [{ itemId: 'movie', type: 'theatrical', date }];
  return { pages: [{ recentReleases: [], upcomingReleases, laterReleases: [] }] };
}

describe.each([
  ['catalogChanges', (date) => ({ pages: [{ changes: [{ id: `moved to ${date}` }] }] })],
  ['item', createItem],
  [
    'myList',
    (date) => ({ pages: [{ entries: [{ targetType: 'item', item: createItem(date) }] }] }),
  ],
  ['brief', createBrief],
])('a response of %s', (queryName, createResponse) => {
  const otherNames = ['alerts', 'brief', 'myList'].filter((name) => name !== queryName);

  async function listInvalidatedNames(date) {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const queryKey = QUERY_KEYS[queryName];
    for (const name of otherNames) queryClient.setQueryData(QUERY_KEYS[name], { pages: [] });
    queryClient.setQueryData(queryKey, createResponse('2027-02-01'));
    dateChangePlugin.start({ queryClient });

    await queryClient.fetchQuery({ queryKey, queryFn: () => createResponse(date) });

    return otherNames.filter((name) => queryClient.getQueryState(QUERY_KEYS[name]).isInvalidated);
  }

  it('with a moved date refreshes the alerts and the other lists', async () => {
    expect(await listInvalidatedNames('2027-03-01')).toEqual(otherNames);
  });

  it('with the same date refreshes nothing', async () => {
    expect(await listInvalidatedNames('2027-02-01')).toEqual([]);
  });
});
