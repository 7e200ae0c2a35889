import { expect, it, vi } from 'vitest';

import { cacheSearch } from './search-cache.js';

it('answers a repeated query from the cache, in any letter case', async () => {
  const searchProvider = vi.fn().mockResolvedValue(['entry']);
  const searchCached = cacheSearch(searchProvider);
  await searchCached('Harbor Lights');

  expect(await searchCached('harbor lights')).toEqual(['entry']);
  expect(searchProvider).toHaveBeenCalledOnce();
});

it('does not cache a failure', async () => {
  const searchCached = cacheSearch(
    vi.fn().mockRejectedValueOnce(new Error('503')).mockResolvedValue(['entry']),
  );
  await expect(searchCached('harbor')).rejects.toThrow('503');

  expect(await searchCached('harbor')).toEqual(['entry']);
});
