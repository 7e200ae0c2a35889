import type { ProviderRequestOptions } from '../catalog-provider.js';
import { createHttpClient, type HttpClient, type ProviderConnection } from '../http/http-client.js';
import { volumePageSchema, volumeSchema, type Volume } from './schemas.js';

const SEARCH_PARAMETERS = { showPreorders: 'true', printType: 'books', maxResults: 40 };

interface VolumeQuery {
  /** Values by search operator. */
  terms: Partial<Record<'intitle' | 'inauthor' | 'isbn', string | string[]>>;
  /** The search without operators; by default the values of `terms`. */
  plainWords?: string[];
  /** Google also returns volumes that do not match `terms`. */
  isMatch: (volume: Volume) => boolean;
  maxPageCount?: number;
}

export class GoogleBooksClient {
  private readonly http: HttpClient;

  constructor(connection: ProviderConnection, apiKey: string, requestsPerDay: number) {
    this.http = createHttpClient(connection, {
      limits: { requestsPerInterval: 5, intervalMs: 3000, requestsPerDay },
      // Without `country`, Google rejects requests from addresses that it cannot locate.
      query: { key: apiKey, country: 'US' },
    });
  }

  findVolume(id: string, options: ProviderRequestOptions): Promise<Volume | null> {
    return this.http.findJson(`volumes/${id}`, volumeSchema, options);
  }

  /**
   * Reads until a page adds no volume, since neither `totalItems` nor a short page marks the end.
   * When a later page fails, it returns the pages received.
   */
  async searchVolumes(
    text: string,
    options: ProviderRequestOptions,
    maxPageCount = 1,
  ): Promise<Volume[]> {
    const volumesById = new Map<string, Volume>();
    let startIndex = 0;
    for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
      const query = { ...SEARCH_PARAMETERS, q: text, startIndex };
      const { items } = await this.http
        .fetchJson('volumes', volumePageSchema, options, { query })
        .catch((error: unknown) => {
          if (pageIndex === 0 || options.signal?.aborted) throw error;
          options.onPartialResult?.();
          return { items: [] };
        });
      const previousCount = volumesById.size;
      for (const volume of items) if (volume) volumesById.set(volume.id, volume);
      if (volumesById.size === previousCount) break;
      startIndex += items.length;
    }
    return [...volumesById.values()];
  }

  /** Repeats an empty search as plain text, because the operators have returned nothing for weeks at a time. */
  async queryVolumes(
    { terms, plainWords = Object.values(terms).flat(), isMatch, maxPageCount }: VolumeQuery,
    options: ProviderRequestOptions,
  ): Promise<Volume[]> {
    const searchMatches = async (words: string[]): Promise<Volume[]> =>
      (await this.searchVolumes(words.join(' '), options, maxPageCount)).filter(isMatch);

    const matches = await searchMatches(
      Object.entries(terms).flatMap(([operator, values]) =>
        [values].flat().map((value) => `${operator}:${value}`),
      ),
    );
    return matches.length > 0 ? matches : searchMatches(plainWords);
  }
}
