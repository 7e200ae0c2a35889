import { describe, expect, it } from 'vitest';

import { createOpenLibraryRoutes, createWorkResult } from '../../../test/provider-fixtures.js';
import {
  fetchCreator,
  fetchItem,
  formatExternalIds,
  REQUEST_OPTIONS,
  resolveId,
  startProvider,
} from '../../../test/provider-server.js';
import { parsePartialDate } from '../../lib/partial-date.js';
import { parsePublishDate } from './publish-date.js';

const BOOK_ROUTES = {
  ...createOpenLibraryRoutes([]),
  '/isbn/9780804429573.json': { title: 'Salt Line', works: [{ key: '/works/OL1W' }] },
  '/works/OL2W.json': { type: { key: '/type/redirect' }, location: '/works/OL1W' },
  '/works/OL3W.json': { type: { key: '/type/redirect' }, location: '/works/OL3W' },
  '/works/OL1W.json': {
    key: '/works/OL1W',
    title: 'The Salt Line',
    description: { type: '/type/text', value: 'A coast retreats.' },
    authors: [{ author: { key: '/authors/OL1A' } }],
  },
  '/works/OL1W/editions.json': {
    size: 3,
    entries: ['Feb 12, 2027', '2019', 'May 7, 2019'].map((date) => ({ publish_date: date })),
  },
};

describe('parsePublishDate', () => {
  it.each([
    ['2019-05-07', '2019-05-07'],
    ['Sept. 7, 2019', '2019-09-07'],
    ['7th May 2019', '2019-05-07'],
    ['May 2019', '2019-05'],
    ['7 maggio 2019', '2019'],
    ['05/07/2019', '2019'],
    ['Jan 01, 2019', '2019'],
    ['Feb 30, 2019', '2019'],
    ['unknown', null],
  ])('reads %j as %j', (text, expected) => {
    expect(parsePublishDate(text)).toEqual(parsePartialDate(expected));
  });
});

describe('Open Library', () => {
  it('resolves an ISBN to its work, dated by the first edition', async () => {
    const { provider } = await startProvider('openlibrary', BOOK_ROUTES);

    const { entry } = await resolveId(provider, 'isbn:edition:9780804429573');

    expect(entry).toMatchObject({
      synopsis: 'A coast retreats.',
      releases: [{ date: { date: '2019-05-07', precision: 'day' } }],
    });
  });

  it('follows a merged work', async () => {
    const { provider } = await startProvider('openlibrary', BOOK_ROUTES);

    const book = await fetchItem(provider, ['openlibrary:work:OL2W']);

    expect(formatExternalIds(book)).toEqual([
      'openlibrary:work:OL1W',
      'book:work:rk vale/salt line',
    ]);
  });

  it('fails on a redirect cycle', async () => {
    const { provider } = await startProvider('openlibrary', BOOK_ROUTES);

    await expect(fetchItem(provider, ['openlibrary:work:OL3W'])).rejects.toThrow('redirects');
  });

  it('gives the name-based id to the namesake with the most works', async () => {
    const { provider } = await startProvider('openlibrary', BOOK_ROUTES);

    const authors = await provider.search('r k vale', REQUEST_OPTIONS);

    expect(authors.map(formatExternalIds)).toEqual([
      ['openlibrary:author:OL1A', 'book:author:rk vale'],
      ['openlibrary:author:OL2A'],
    ]);
  });

  it('lists each dated book once for an author whom Google Books found', async () => {
    const works = [
      createWorkResult('OL4W', 'Salt Line', 2027),
      createWorkResult('OL5W', 'Die Salzlinie', 2027, { language: ['ger'] }),
      createWorkResult('OL6W', 'Undated'),
      createWorkResult('OL1W', 'The Salt Line', 2019, { language: ['eng'] }),
    ];
    const { provider } = await startProvider('openlibrary', createOpenLibraryRoutes(works));

    const { items } = await fetchCreator(provider, 'book:author:rk vale', 'R. K. Vale');

    expect(items.map(({ title, year, language }) => [title, year, language])).toEqual([
      ['The Salt Line', 2019, undefined],
      ['Die Salzlinie', 2027, 'de'],
    ]);
  });

  it.each(['it', 'The'])('sends the unsupported query %j only as a title', async (query) => {
    const { provider, requests } = await startProvider('openlibrary', createOpenLibraryRoutes([]));

    await provider.search(query, REQUEST_OPTIONS);

    expect(requests.map((request) => request.query.q)).toEqual([`title:"${query}"`]);
  });
});

it('reports a deleted work as not found', async () => {
  const { provider } = await startProvider('openlibrary', {
    '/works/OL9W.json': { key: '/works/OL9W', type: { key: '/type/delete' } },
  });

  await expect(fetchItem(provider, ['openlibrary:work:OL9W'])).rejects.toThrow(
    'no record with id OL9W',
  );
});
