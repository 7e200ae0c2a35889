import isbn from 'isbn3';

import { removeDuplicates } from '../../lib/collections.js';
import { BOOK_AUTHOR, getAuthorKey } from '../books/authors.js';
import type { Book } from '../books/bibliography.js';
import { createWorkIds, isPlaceholderTitle, MAX_AUTHOR_COUNT } from '../books/identity.js';
import type { ExternalId, ProviderCreator, ProviderItem, ProviderLink } from '../entries.js';
import {
  createExternalIds,
  getYear,
  ISBN_EDITION,
  joinLabels,
  scaleScore,
  type IdNamespace,
} from '../mapping.js';
import { getBookTitle, getFirstEdition, getIdentifyingTitle, type Editions } from './editions.js';
import type { Volume } from './schemas.js';

export const GOOGLE_VOLUME: IdNamespace = { source: 'googlebooks', type: 'volume' };

export function mapAuthor(name: string): ProviderCreator {
  return {
    targetType: 'creator',
    kind: 'author',
    externalIds: createExternalIds(BOOK_AUTHOR, getAuthorKey(name)),
    name,
  };
}

/** Unlike its title and volume ids, a book's first ISBNs do not change before publication. */
function createIsbnIds(editions: Editions): ExternalId[] {
  const year = getYear(getFirstEdition(editions).publishedDate);
  const isbns = editions
    .filter(({ publishedDate }) => getYear(publishedDate) === year)
    .flatMap((edition) => edition.industryIdentifiers)
    .flatMap(({ identifier }) => isbn.asIsbn13(identifier) ?? []);
  return createExternalIds(ISBN_EDITION, ...isbns);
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
  const candidates = [first, ...editions];
  const title = candidates.map(getBookTitle).find((text) => !isPlaceholderTitle(text));
  const thumbnailUrl = candidates.map((edition) => edition.imageLinks?.thumbnail).find(Boolean);
  return {
    targetType: 'item',
    category: 'book',
    externalIds: [
      ...createExternalIds(GOOGLE_VOLUME, first.id),
      ...createWorkIds(getIdentifyingTitle(first), first.authors),
    ],
    title: title ?? getBookTitle(first),
    subtitle: joinLabels(first.authors.slice(0, MAX_AUTHOR_COUNT)),
    coverUrl: thumbnailUrl?.replace(/^http:/, 'https:').replace('&edge=curl', ''),
    sourceUrl: getPageUrl(first),
    year: getYear(first.publishedDate),
    genres: first.categories,
    score: scaleScore(candidates.find((edition) => edition.averageRating)?.averageRating, 5),
    synopsis: candidates.find((edition) => edition.description)?.description,
  };
}

export function mapBook(editions: Editions): Book {
  const first = getFirstEdition(editions);
  const summary = mapBookSummary(editions);
  const workIds = editions.flatMap((edition) =>
    createWorkIds(getIdentifyingTitle(edition), first.authors),
  );
  return {
    item: {
      ...summary,
      externalIds: removeDuplicates(
        [...summary.externalIds, ...workIds, ...createIsbnIds(editions)],
        ({ id }) => id,
      ),
      lifecycle: 'active',
      creators: first.authors.slice(0, MAX_AUTHOR_COUNT).map(mapAuthor),
      releases: [{ type: 'publication', date: first.publishedDate }],
      links: mapLinks(editions),
    },
    // A language can have a region, as in `pt-BR`.
    languages: editions.flatMap(({ language }) => language?.split('-', 1) ?? []),
  };
}
