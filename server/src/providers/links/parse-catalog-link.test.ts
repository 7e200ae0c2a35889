import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import linkCases from './link-cases.json' with { type: 'json' };
import { parseCatalogLink } from './parse-catalog-link.js';

describe('parseCatalogLink', () => {
  it.each(linkCases)('parses $input', ({ input, expected }) => {
    expect(parseCatalogLink(input)).toMatchObject(expected);
  });

  it.each([
    'Mr. Robot',
    'Mr.Robot',
    'S.W.A.T.',
    'will.i.am',
    '1984',
    'AC/DC',
    '.hack//Sign',
    'Fontaines D.C.',
    'Startup.com',
    'Amazon.com: Get Big Fast',
    '"Heroes"',
    '9780441172710',
    '',
  ])('treats %j as plain text', (text) => {
    expect(parseCatalogLink(text)).toBeNull();
  });

  it('keeps the storefront and slug of an Apple Music link', () => {
    expect(parseCatalogLink('https://music.apple.com/de/album/slow-weather/123')).toMatchObject({
      id: '123',
      storefront: 'de',
      fallback: { query: 'slow weather', category: 'music' },
    });
  });

  it('does not read a numeric album title as the Apple Music id', () => {
    expect(parseCatalogLink('https://music.apple.com/us/album/1989/123').id).toBe('123');
  });

  it('keeps the slug of an Amazon link for an ISBN that no provider has', () => {
    expect(parseCatalogLink('amazon.com/Dry-Country/dp/0441172717').fallback).toEqual({
      query: 'dry country',
      category: 'book',
    });
  });

  it.each([
    'ISBN-13 \u200f : \u200e 978-0441172719',
    'isbn13: 9780441172719',
    'ISBN 10: 0 441 17271 7.',
    '９７８０４４１１７２７１９',
    'https://books.example/book/dune/9780441172719',
    'https://books.example/p/dune/15181692?ean=9780441172719',
    'https://www.amazon.co.jp/「砂の惑星」、新訳/dp/0441172717',
    'amazon.com/Dune™-[Paperback]/dp/0441172717',
    'Amazon.com: Dune: Books https://www.amazon.com/dp/0441172717',
  ])('reads the ISBN in %j', (text) => {
    expect(parseCatalogLink(text).id).toBe('9780441172719');
  });

  it.each([
    'tt0000007',
    'will.i.am imdb.com/title/tt0000007',
    'Low Orbit - IMDb.com https://www.imdb.com/title/tt0000007/',
    'Watch this.https://www.imdb.com/title/tt0000007/',
    'https://video.example/a https://www.imdb.com/title/tt0000007/',
    'https://www.google.com/url?sa=t&url=https%3A%2F%2Fwww.imdb.com%2Ftitle%2Ftt0000007%2F',
  ])('reads the IMDb id in %j', (text) => {
    expect(parseCatalogLink(text).id).toBe('tt0000007');
  });

  it.each([
    ['[https://letterboxd.com/film/dune-2021](https://boxd.it/a)', 'dune', 'movie'],
    ['*https://letterboxd.com/film/dune-2021*', 'dune', 'movie'],
    ['https://letterboxd.com/film/dune-2021😍', 'dune', 'movie'],
    ['https://letterboxd.com/film/dune-2021。見て', 'dune', 'movie'],
    ['https://www.rottentomatoes.com/m/1006364-dune', 'dune', 'movie'],
    ['‘Sorry I’m Early’ on Letterboxd https://boxd.it/a', 'sorry i’m early', null],
    ['「砂の惑星」をチェック https://www.netflix.com/title/1', '砂の惑星', null],
    ['https://fr.wikipedia.org/wiki/Low_Orbit_(film,_2021)', 'low orbit', 'movie'],
    ['https://en.wikipedia.org/wiki/Low_Orbit_(series_5)', 'low orbit', 'tv'],
    ['https://en.wikipedia.org/wiki/Low_Orbit_season_2', 'low orbit', 'tv'],
    ['https://en.wikipedia.org/wiki/Low_Orbit_(British_game_show)', 'low orbit', 'tv'],
    ['https://en.wikipedia.org/wiki/Low_Orbit_(The_Game_album)', 'low orbit', 'music'],
    ['https://en.wikipedia.org/wiki/Low_Orbit_(video_game_series)', 'low orbit', 'game'],
  ])('reads %j as a search for %j', (text, query, category) => {
    expect(parseCatalogLink(text)).toEqual({ kind: 'search', query, category });
  });

  it.each([
    'boxd.it/pUfA',
    '"https://example.com/a"',
    'https://imdb.com@example.org/title/tt1',
    'https://music.apple.com/us/album/1989-deluxe',
  ])('reports %s as unsupported', (text) => {
    expect(parseCatalogLink(text)).toEqual({ kind: 'unsupported' });
  });

  it('does not throw for a truncated or damaged link', () => {
    const inputs = fc.constantFrom(...linkCases.map(({ input }) => input));
    fc.assert(
      fc.property(inputs, fc.nat(80), fc.string(), (input, length, suffix) => {
        expect(() => parseCatalogLink(input.slice(0, length) + suffix)).not.toThrow();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
