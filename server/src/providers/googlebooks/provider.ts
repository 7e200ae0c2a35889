import isbn from 'isbn3';
import { z } from 'zod';

import { parseSettings, type Environment } from '../../config.js';
import { DAY_MS } from '../../lib/time.js';
import { createBibliography } from '../books/bibliography.js';
import {
  BOOK_AUTHOR,
  BOOK_WORK,
  getAuthorKey,
  getAuthorKeyOfWork,
  getTitleKey,
} from '../books/identity.js';
import type {
  CatalogProvider,
  ExternalId,
  ItemReference,
  ProviderRequestOptions,
} from '../catalog-provider.js';
import type { ProviderConnection } from '../http/http-client.js';
import { createResolution, getIds, quotePhrase } from '../mapping.js';
import { requiredText } from '../response-fields.js';
import { cacheSearch } from '../search-wrappers.js';
import { GoogleBooksClient } from './client.js';
import {
  getBookTitle,
  GOOGLE_VOLUME,
  groupEditions,
  hasAuthor,
  mapAuthor,
  mapBook,
  mapBookSummary,
} from './mapper.js';
import type { Volume } from './schemas.js';

// Bounds the share of the daily quota that one much-reprinted author can use.
const MAX_AUTHOR_PAGE_COUNT = 10;
const MAX_SEARCH_RESULTS = 10;

const settingsSchema = z.object({
  GOOGLEBOOKS_API_KEY: requiredText,
  GOOGLEBOOKS_REQUESTS_PER_DAY: z.coerce.number().int().positive().default(1000),
});

export function createGoogleBooksProvider(
  connection: ProviderConnection,
  environment: Environment,
): CatalogProvider {
  const settings = parseSettings(settingsSchema, environment);
  const client = new GoogleBooksClient(
    connection,
    settings.GOOGLEBOOKS_API_KEY,
    settings.GOOGLEBOOKS_REQUESTS_PER_DAY,
  );

  async function searchEditions(
    book: ItemReference,
    options: ProviderRequestOptions,
  ): Promise<Volume[]> {
    const [authorKey] = getIds(book, BOOK_WORK).map(getAuthorKeyOfWork);
    if (!authorKey) return [];

    const surname = authorKey.slice(authorKey.lastIndexOf(' ') + 1);
    const titleKey = getTitleKey(book.title);
    return client.queryVolumes(
      {
        terms: { intitle: quotePhrase(book.title), inauthor: surname },
        isMatch: (volume) =>
          hasAuthor(volume, authorKey) && getTitleKey(getBookTitle(volume)) === titleKey,
      },
      options,
    );
  }

  async function findVolume(
    { source, id }: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<Volume | null> {
    if (source === GOOGLE_VOLUME.source) return client.findVolume(id, options);
    if (source !== 'isbn') return null;

    const isMatch = (volume: Volume): boolean =>
      volume.industryIdentifiers.some(({ identifier }) => isbn.asIsbn13(identifier) === id);
    const [volume] = await client.queryVolumes({ terms: { isbn: id }, isMatch }, options);
    return volume ?? null;
  }

  return {
    name: connection.name,
    categories: ['book'],
    credits: [
      {
        name: 'Google Books',
        url: 'https://books.google.com',
        notice: 'Book data powered by Google.',
        logoUrl: 'https://books.google.com/googlebooks/images/poweredby.png',
      },
    ],
    isSearchCreditRequired: true,
    isSearchFallback: true,
    refreshPolicy: { kinds: ['book', 'author'], batchSize: 1, minIntervalMs: 7 * DAY_MS },
    requestsPerDay: settings.GOOGLEBOOKS_REQUESTS_PER_DAY,

    search: cacheSearch(async (query, options) => {
      const volumes = await client.searchVolumes(query, options);
      const books = groupEditions(volumes).slice(0, MAX_SEARCH_RESULTS).map(mapBookSummary);
      const authorName = volumes
        .flatMap((volume) => volume.authors)
        .find((name) => getAuthorKey(name) === getAuthorKey(query));
      return authorName ? [mapAuthor(authorName), ...books] : books;
    }),

    async resolveExternalId(externalId, options) {
      const volume = await findVolume(externalId, options);
      if (!volume) return null;
      const editions = await searchEditions(mapBookSummary([volume]), options);
      return createResolution(mapBook([volume, ...editions]).item);
    },

    /** A volume is one edition, so its removal does not mean that the book is unlisted. */
    async fetchItem(item, options) {
      const editions = await searchEditions(item, options);
      // Search results vary between calls. Without the known editions a reprint could set the date.
      const missingIds = getIds(item, GOOGLE_VOLUME).filter(
        (id) => !editions.some((edition) => edition.id === id),
      );
      const knownEditions = await Promise.all(
        missingIds.map((id) => client.findVolume(id, options)),
      );
      const [first, ...others] = [...knownEditions, ...editions].filter(
        (volume) => volume !== null,
      );
      return first ? mapBook([first, ...others]).item : null;
    },

    async fetchCreator(creator, options) {
      const [authorKey] = getIds(creator, BOOK_AUTHOR);
      if (!authorKey) return null;

      const volumes = await client.queryVolumes(
        {
          terms: { inauthor: quotePhrase(creator.name) },
          isMatch: (volume) => hasAuthor(volume, authorKey),
          maxPageCount: MAX_AUTHOR_PAGE_COUNT,
        },
        options,
      );
      const books = groupEditions(volumes, authorKey).map(mapBook);
      return { creator: mapAuthor(creator.name), items: createBibliography(books) };
    },
  };
}
