import isbn from 'isbn3';
import { z } from 'zod';

import { parseSettings, type Environment } from '../../config.js';
import { DAY_MS } from '../../lib/time.js';
import { getAuthorKey } from '../books/authors.js';
import type { CatalogProvider, ProviderRequestOptions } from '../catalog-provider.js';
import type { ExternalId } from '../entries.js';
import type { ProviderConnection } from '../http/http-client.js';
import { createResolution } from '../mapping.js';
import { requiredText } from '../response-fields.js';
import { cacheSearch } from '../search-wrappers.js';
import { fetchBibliography, fetchBook, searchEditions } from './books.js';
import { GoogleBooksClient } from './client.js';
import { groupEditions } from './editions.js';
import { GOOGLE_VOLUME, mapAuthor, mapBook, mapBookSummary } from './mapper.js';
import type { Volume } from './schemas.js';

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
      const editions = await searchEditions(client, mapBookSummary([volume]), options);
      return createResolution(mapBook([volume, ...editions]).item);
    },

    fetchItem: (item, options) => fetchBook(client, item, options),
    fetchCreator: (creator, options) => fetchBibliography(client, creator, options),
  };
}
