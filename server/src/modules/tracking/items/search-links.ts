import type { Category, CreatorKind } from '../../../lib/catalog-enums.js';
import type { Link } from './schemas.js';

type SearchPage = [name: string, urlPrefix: string];

const AMAZON_DOMAINS_BY_REGION: Partial<Record<string, string>> = {
  AU: 'amazon.com.au',
  CA: 'amazon.ca',
  DE: 'amazon.de',
  ES: 'amazon.es',
  FR: 'amazon.fr',
  GB: 'amazon.co.uk',
  IN: 'amazon.in',
  IT: 'amazon.it',
  JP: 'amazon.co.jp',
};
const BOOKSHOP_DOMAINS_BY_REGION: Partial<Record<string, string>> = {
  GB: 'uk.bookshop.org',
  US: 'bookshop.org',
};

const MUSIC_SEARCH_PAGES: SearchPage[] = [
  ['Spotify', 'https://open.spotify.com/search/'],
  ['Apple Music', 'https://music.apple.com/search?term='],
  ['YouTube Music', 'https://music.youtube.com/search?q='],
];

function listBookSearchPages(region: string): SearchPage[] {
  const bookshopDomain = BOOKSHOP_DOMAINS_BY_REGION[region];
  const pages: SearchPage[] = [
    ['Amazon', `https://www.${AMAZON_DOMAINS_BY_REGION[region] ?? 'amazon.com'}/s?i=stripbooks&k=`],
    ['Google Play', 'https://play.google.com/store/search?c=books&q='],
  ];
  return bookshopDomain
    ? [['Bookshop.org', `https://${bookshopDomain}/search?keywords=`], ...pages]
    : pages;
}

/** Adds store searches for `terms` if the providers link to no store for a book, album or their creator. */
export function addSearchLinks(
  links: Link[],
  targetKind: Category | CreatorKind,
  terms: (string | null)[],
  region: string,
): Link[] {
  const isBook = targetKind === 'book' || targetKind === 'author';
  const isMusic = targetKind === 'music' || targetKind === 'artist';
  const kind = isBook ? 'buy' : 'listen';
  if (!(isBook || isMusic) || links.some((link) => link.kind === kind)) return links;

  const query = encodeURIComponent(terms.filter(Boolean).join(' '));
  const searchLinks = (isBook ? listBookSearchPages(region) : MUSIC_SEARCH_PAGES).map(
    ([name, urlPrefix]): Link => ({
      kind,
      name: `Search ${name}`,
      url: urlPrefix + query,
      logoUrl: null,
      provider: 'morrow',
    }),
  );
  return [...searchLinks, ...links];
}
