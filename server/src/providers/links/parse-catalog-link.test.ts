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

  it('reads an ISBN copied with its label and formatting characters', () => {
    expect(parseCatalogLink('ISBN-13 \u200f : \u200e 978-0441172719').id).toBe('9780441172719');
  });

  it('skips a dotted name before the link', () => {
    expect(parseCatalogLink('will.i.am deezer.com/artist/7').id).toBe('7');
  });

  it.each(['boxd.it/pUfA', '"https://example.com/a"', 'https://imdb.com@example.org/title/tt1'])(
    'reports %s as unsupported',
    (text) => {
      expect(parseCatalogLink(text)).toEqual({ kind: 'unsupported' });
    },
  );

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
