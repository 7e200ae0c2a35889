import { groupBy } from '../../lib/collections.js';
import { isDerivedProduct, type Book } from '../books/bibliography.js';
import {
  BOOK_AUTHOR,
  cleanBookTitle,
  createWorkIds,
  getAuthorKey,
  getTitleKey,
  MAX_AUTHOR_COUNT,
  VOLUME_LABEL_PATTERN,
} from '../books/identity.js';
import type { ProviderCreator, ProviderItem, ProviderLink } from '../catalog-provider.js';
import {
  comparePartialDates,
  createExternalIds,
  getYear,
  joinLabels,
  type IdNamespace,
} from '../mapping.js';
import type { Volume } from './schemas.js';

export const GOOGLE_VOLUME: IdNamespace = { source: 'googlebooks', type: 'volume' };

type Editions = [Volume, ...Volume[]];

/** Removes a trailing "by <author>", and appends a subtitle that is the volume number. */
export function getBookTitle({ title, subtitle = '', authors }: Volume): string {
  const [mainTitle = title, byline = ''] = title.split(/ by (?!.* by )/i);
  const bylineWords = getAuthorKey(byline).split(' ');
  const hasByline = authors.some((name) => getAuthorKey(name).split(' ')[0] === bylineWords[0]);
  const bookTitle = cleanBookTitle(hasByline ? mainTitle : title);
  return VOLUME_LABEL_PATTERN.test(subtitle) ? `${bookTitle}: ${subtitle}` : bookTitle;
}

export function hasAuthor(volume: Volume, authorKey: string): boolean {
  return volume.authors.some((name) => getAuthorKey(name) === authorKey);
}

export function mapAuthor(name: string): ProviderCreator {
  return {
    targetType: 'creator',
    kind: 'author',
    externalIds: createExternalIds(BOOK_AUTHOR, getAuthorKey(name)),
    name,
  };
}

/**
 * Groups volumes by title and author, without box sets and study guides. `authorKey` is an author
 * whom all `volumes` share; without it each volume's first author counts.
 */
export function groupEditions(volumes: Volume[], authorKey?: string): Editions[] {
  const books = volumes.filter(
    ({ title, subtitle = '' }) => ![title, subtitle].some(isDerivedProduct),
  );
  const groups = groupBy(books, (volume) =>
    [
      authorKey ?? getAuthorKey(volume.authors[0] ?? volume.id),
      getTitleKey(getBookTitle(volume)),
    ].join('/'),
  );
  return [...groups.values()];
}

function getFirstEdition(editions: Editions): Volume {
  return editions.reduce((first, edition) =>
    comparePartialDates(edition.publishedDate, first.publishedDate) < 0 ? edition : first,
  );
}

function getPageUrl({ id }: Volume): string {
  return `https://books.google.com/books?id=${encodeURIComponent(id)}`;
}

function mapLinks(editions: Editions): ProviderLink[] {
  const links: ProviderLink[] = [
    { kind: 'read', name: 'Google Books', url: getPageUrl(getFirstEdition(editions)) },
  ];
  const storeUrl = editions.find((edition) => edition.buyLink)?.buyLink;
  return storeUrl ? [...links, { kind: 'buy', name: 'Google Play', url: storeUrl }] : links;
}

/** Has no release, because `editions` can lack the first edition. */
export function mapBookSummary(editions: Editions): ProviderItem {
  const first = getFirstEdition(editions);
  const title = getBookTitle(first);
  const candidates = [first, ...editions];
  const thumbnailUrl = candidates.map((edition) => edition.imageLinks?.thumbnail).find(Boolean);
  return {
    targetType: 'item',
    category: 'book',
    externalIds: [
      ...createExternalIds(GOOGLE_VOLUME, first.id),
      ...createWorkIds(title, first.authors),
    ],
    title,
    subtitle: joinLabels(first.authors.slice(0, MAX_AUTHOR_COUNT)),
    coverUrl: thumbnailUrl?.replace(/^http:/, 'https:').replace('&edge=curl', ''),
    sourceUrl: getPageUrl(first),
    year: getYear(first.publishedDate),
    genres: first.categories,
    synopsis: candidates.find((edition) => edition.description)?.description,
  };
}

export function mapBook(editions: Editions): Book {
  const first = getFirstEdition(editions);
  return {
    item: {
      ...mapBookSummary(editions),
      lifecycle: 'active',
      creators: first.authors.slice(0, MAX_AUTHOR_COUNT).map(mapAuthor),
      releases: [{ type: 'publication', date: first.publishedDate }],
      links: mapLinks(editions),
    },
    // A language can have a region, as in `pt-BR`.
    languages: editions.flatMap(({ language }) => language?.split('-', 1) ?? []),
  };
}
