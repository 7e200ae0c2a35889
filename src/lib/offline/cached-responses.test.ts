import { QueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/api/query-keys';

import { updateCachedResponses } from './cached-responses';
import { createFollowMutation } from './mutations';

const TIME = { today: '2027-01-08', now: Date.parse('2027-01-08T12:00:00Z') };
const BOOK = { id: 'book', category: 'book', lifecycle: 'active', isFollowed: false };
const AUTHOR = { id: 'author', kind: 'author', isFollowed: false };
const FOLLOWS = [createFollowMutation(BOOK, true), createFollowMutation(AUTHOR, true)];

const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

function createPagedData(page) {
  return { pages: [page], pageParams: [0] };
}

afterEach(() => queryClient.clear());

it.each([
  [[...QUERY_KEYS.item, 'other'], ({ creator }) => ({ creators: [creator] })],
  [
    [...QUERY_KEYS.creator, 'other'],
    ({ item }) =>
      createPagedData({ upcomingWorks: [item], releasedWorks: [item], nearbyEvents: [item] }),
  ],
  [QUERY_KEYS.popularItems, ({ item }) => [item]],
  [
    QUERY_KEYS.suggestions,
    ({ item }) => ({
      recommendations: [{ item }],
      friendLoves: [{ item }],
      creatorWorks: [{ item }],
      relatedWorks: [{ item }],
      popularItems: [item],
    }),
  ],
  [QUERY_KEYS.weeklyBrief, ({ item }) => ({ dateChanges: [{ item }], friendLoves: [{ item }] })],
  [[...QUERY_KEYS.catalogChanges, {}], ({ item }) => createPagedData({ changes: [{ item }] })],
  [
    QUERY_KEYS.feed,
    ({ creator }) => createPagedData({ entries: [{ target: { targetType: 'creator', creator } }] }),
  ],
  [
    [...QUERY_KEYS.friend, 'id', 'list', {}],
    ({ item }) => createPagedData({ entries: [{ targetType: 'item', item }] }),
  ],
])('sets isFollowed inside the response of %j', (queryKey, createResponse) => {
  queryClient.setQueryData(queryKey, createResponse({ item: BOOK, creator: AUTHOR }));

  updateCachedResponses(queryClient, FOLLOWS, TIME);

  expect(queryClient.getQueryData(queryKey)).toEqual(
    createResponse({
      item: { ...BOOK, isFollowed: true },
      creator: { ...AUTHOR, isFollowed: true },
    }),
  );
});

it('keeps an updated query as stale as it was', async () => {
  queryClient.setQueryData(QUERY_KEYS.popularItems, [BOOK], { updatedAt: 1000 });
  await queryClient.invalidateQueries();

  updateCachedResponses(queryClient, FOLLOWS, TIME);

  expect(queryClient.getQueryState(QUERY_KEYS.popularItems)).toMatchObject({
    dataUpdatedAt: 1000,
    isInvalidated: true,
  });
});
