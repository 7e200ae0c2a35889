import { describe, expect, it } from 'vitest';

import { createGoogleBooksRoutes, createVolume } from '../../../test/provider-fixtures.js';
import {
  fetchCreator,
  fetchItem,
  formatExternalIds,
  REQUEST_OPTIONS,
  resolveId,
  startProvider,
} from '../../../test/provider-server.js';

const HARDCOVER = createVolume('hardcover', 'The Salt Line', '2019-05-07');
const PAPERBACK = createVolume('paperback', 'Salt Line: A Novel', '2027-02-12');
const BOOK_IDS = ['googlebooks:volume:hardcover', 'book:work:rk vale/salt line'];

async function fetchBooks(routes) {
  const { provider } = await startProvider('googlebooks', routes);
  return (await fetchCreator(provider, 'book:author:rk vale', 'R. K. Vale')).items;
}

describe('Google Books', () => {
  it('merges editions across pages and keeps the earliest date', async () => {
    const volumes = [PAPERBACK, { id: 'malformed' }, HARDCOVER];

    const books = await fetchBooks(createGoogleBooksRoutes(volumes));

    expect(books).toMatchObject([
      { title: 'The Salt Line', releases: [{ date: { date: '2019-05-07' } }] },
    ]);
  });

  it('gives only a translation a language', async () => {
    const translation = createVolume('es', 'La línea de sal', '2027-02-12', { language: 'es-MX' });

    const books = await fetchBooks(createGoogleBooksRoutes([translation, HARDCOVER]));

    expect(books.map(({ language }) => language)).toEqual([undefined, 'es']);
  });

  it.each([
    ['a box set', createVolume('a', 'The Coast Trilogy Boxed Set', '2027-02-12')],
    ['a study guide', createVolume('a', 'Salt', '2027-02-12', { subtitle: 'A Study Guide' })],
    ['a book by another author', createVolume('a', 'Salt', '2027-02-12', { authors: ['Jo Vale'] })],
    ['an undated book', createVolume('a', 'Salt')],
  ])('omits %s from an author’s books', async (_description, volume) => {
    expect(await fetchBooks(createGoogleBooksRoutes([volume]))).toEqual([]);
  });

  it('falls back to plain text when the operators return nothing', async () => {
    const books = await fetchBooks({
      '/volumes': ({ query }) =>
        query.q.includes('inauthor:') ? { totalItems: 0 } : { totalItems: 1, items: [HARDCOVER] },
    });

    expect(books).toHaveLength(1);
  });

  it('searches pre-orders and puts a matching author first', async () => {
    const { provider, requests } = await startProvider(
      'googlebooks',
      createGoogleBooksRoutes([HARDCOVER]),
    );

    const entries = await provider.search('rk vale', REQUEST_OPTIONS);

    expect(entries.map(formatExternalIds)).toEqual([['book:author:rk vale'], BOOK_IDS]);
    expect(requests[0].query).toMatchObject({ showPreorders: 'true', key: 'google-key' });
  });

  it('keeps the first edition when a search returns only a reprint', async () => {
    const { provider } = await startProvider('googlebooks', {
      ...createGoogleBooksRoutes([PAPERBACK]),
      '/volumes/hardcover': HARDCOVER,
    });

    expect((await fetchItem(provider, BOOK_IDS, 'The Salt Line')).year).toBe(2019);
  });

  it('resolves a link to a reprint to the original book', async () => {
    const { provider } = await startProvider('googlebooks', {
      ...createGoogleBooksRoutes([HARDCOVER]),
      '/volumes/paperback': PAPERBACK,
    });

    const { entry } = await resolveId(provider, 'googlebooks:volume:paperback');

    expect(formatExternalIds(entry)).toEqual(BOOK_IDS);
  });

  it('skips unrelated volumes in an ISBN search', async () => {
    const volume = createVolume('a', 'Dry Country', '2027', {
      industryIdentifiers: [{ identifier: '080442957X' }],
    });
    const { provider } = await startProvider(
      'googlebooks',
      createGoogleBooksRoutes([HARDCOVER, volume]),
    );

    expect((await resolveId(provider, 'isbn:edition:9780804429573')).entry.title).toBe(
      'Dry Country',
    );
  });

  it('uses an https cover without the page curl', async () => {
    const imageLinks = { thumbnail: 'http://books.example/cover?id=a&edge=curl' };
    const volume = createVolume('a', 'Salt', '2027', { imageLinks });

    const [book] = await fetchBooks(createGoogleBooksRoutes([volume]));

    expect(book.coverUrl).toBe('https://books.example/cover?id=a');
  });
});
