import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createMemoryStorage } from '../../../test/support/simulated-device';
import { createCachePersister } from './cache-persister';

function createQuery(queryKey, data, dataUpdatedAt = 1) {
  return {
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { status: 'success', data, dataUpdatedAt },
  };
}

function createClient(queries) {
  return { timestamp: 1, buster: '1.0.0', clientState: { queries, mutations: [] } };
}

function createPersister(storage) {
  return createCachePersister(storage, { reportError: console.error });
}

async function storeAndRestore(queries) {
  const persister = createPersister(createMemoryStorage());
  await persister.persistClient(createClient(queries));
  return (await persister.restoreClient()).clientState.queries;
}

it('writes only the queries that changed', async () => {
  const storage = createMemoryStorage();
  const persister = createPersister(storage);
  const brief = createQuery(['brief'], 'unchanged');
  await persister.persistClient(createClient([brief, createQuery(['item', 'a'], 'old')]));
  const setItem = jest.spyOn(storage, 'setItem');

  await persister.persistClient(createClient([brief, createQuery(['item', 'a'], 'new')]));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    'query-cache/["item","a"]',
    'query-cache',
  ]);
});

it('does not write a restored query again', async () => {
  const storage = createMemoryStorage();
  await createPersister(storage).persistClient(createClient([createQuery(['brief'], { id: 1 })]));
  const options = {
    queryClient: new QueryClient(),
    persister: createPersister(storage),
    buster: '1.0.0',
  };
  await persistQueryClientRestore({ ...options, maxAge: Infinity });
  const setItem = jest.spyOn(storage, 'setItem');

  await persistQueryClientSave(options);

  expect(options.queryClient.getQueryData(['brief'])).toEqual({ id: 1 });
  expect(setItem).not.toHaveBeenCalled();
});

it('skips a query whose UTF-8 size exceeds the row limit', async () => {
  const brief = createQuery(['brief'], 'small');

  expect(await storeAndRestore([createQuery(['item', 'a'], '話'.repeat(700_000)), brief])).toEqual([
    brief,
  ]);
});

it('evicts the least recently fetched items before any list', async () => {
  const data = 'x'.repeat(1_200_000);
  const items = [2, 3, 4].map((updatedAt) => createQuery(['item', updatedAt], data, updatedAt));

  const queries = await storeAndRestore([...items, createQuery(['brief'], data, 1)]);

  expect(queries.map((query) => query.queryKey)).toEqual([['brief'], ['item', 4], ['item', 3]]);
});

it('stores the first five pages of a paged list', async () => {
  const pages = [0, 1, 2, 3, 4, 5, 6];

  const [query] = await storeAndRestore([createQuery(['my-list'], { pages, pageParams: pages })]);

  expect(query.state.data).toEqual({ pages: [0, 1, 2, 3, 4], pageParams: [0, 1, 2, 3, 4] });
});
