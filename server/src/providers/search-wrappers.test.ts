import { expect, it, vi } from 'vitest';

import {
  addCreatorSearches,
  cacheSearch,
  combineSearches,
  limitConcurrentSearches,
} from './search-wrappers.js';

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

it('rejects a search over the limit without sending it', async () => {
  const searchProvider = vi.fn().mockResolvedValue([]);
  const search = limitConcurrentSearches(searchProvider, 2);

  const results = await Promise.allSettled(['a', 'b', 'c'].map((query) => search(query, {})));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  expect(searchProvider).toHaveBeenCalledTimes(2);
});

it('accepts a search after a failed one', async () => {
  const searchProvider = vi.fn().mockRejectedValueOnce(new Error('503')).mockResolvedValue([]);
  const search = limitConcurrentSearches(searchProvider, 1);
  await expect(search('a', {})).rejects.toThrow('503');

  expect(await search('b', {})).toEqual([]);
});

it('does not count an aborted search that is still queued', async () => {
  const search = limitConcurrentSearches(vi.fn().mockResolvedValue([]), 1);

  const results = Promise.all([search('a', { signal: AbortSignal.abort() }), search('ab', {})]);

  expect(await results).toEqual([[], []]);
});

it('combines the searches that answer, and fails only when none does', async () => {
  const failingSearch = vi.fn().mockRejectedValue(new Error('503'));

  expect(await combineSearches([failingSearch, async () => ['album']])('a', {})).toEqual(['album']);
  await expect(combineSearches([failingSearch, failingSearch])('a', {})).rejects.toThrow('503');
});

it.each([
  ['fails', () => Promise.reject(new Error('404'))],
  ['never answers', () => new Promise(() => undefined)],
])('returns the items when a creator search %s', async (_description, searchCreators) => {
  const search = addCreatorSearches(async () => ['movie'], [searchCreators], 1);

  expect(await search('glass', { priority: 'interactive' })).toEqual(['movie']);
});
