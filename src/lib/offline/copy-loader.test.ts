import { AxiosError } from 'axios';

import { createApiClient } from '@/lib/api/api-client';

import { createCopyLoader } from './copy-loader';

/** Returns a loader whose server knows every item but `unknown`, and the URLs that it requests. */
function setUpLoader() {
  const urls = [];
  const httpAdapter = jest.fn(async (config) => {
    urls.push(new URL(config.url));
    const itemIds = urls.at(-1).searchParams.get('itemIds').split(',');
    const items = itemIds.filter((id) => id !== 'unknown').map((id) => ({ id }));
    return { status: 200, data: { items }, headers: {}, config };
  });
  const client = createApiClient({ serverUrl: 'https://morrow.test', httpAdapter });
  return { loader: createCopyLoader(client), httpAdapter, urls };
}

it('loads 100 shows in 4 requests', async () => {
  const { loader, urls } = setUpLoader();
  const itemIds = Array.from({ length: 100 }, (_, index) => `show-${index}`);

  const items = await Promise.all(itemIds.map(loader.loadItem));

  expect(items.map(({ id }) => id)).toEqual(itemIds);
  expect(urls).toHaveLength(4);
});

it('rejects only the copy that the response lacks', async () => {
  const { loader } = setUpLoader();

  const results = await Promise.allSettled(['unknown', 'show'].map(loader.loadItem));

  expect(results).toMatchObject([{ reason: { code: 'not_found' } }, { value: { id: 'show' } }]);
});

it('requests a copy again after a lost response', async () => {
  const { loader, httpAdapter } = setUpLoader();
  httpAdapter.mockRejectedValueOnce(new AxiosError('lost', AxiosError.ERR_NETWORK));
  await expect(loader.loadItem('show')).rejects.toMatchObject({ code: 'network_error' });

  expect(await loader.loadItem('show')).toEqual({ id: 'show' });
});
