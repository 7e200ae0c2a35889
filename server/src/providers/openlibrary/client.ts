import { z } from 'zod';

import type { ProviderRequestOptions } from '../catalog-provider.js';
import { fetchAllPages } from '../http/fetch-all-pages.js';
import {
  createHttpClient,
  ProviderRequestError,
  type HttpClient,
  type ProviderConnection,
} from '../http/http-client.js';
import { quotePhrase } from '../mapping.js';
import {
  authorSchema,
  authorSearchSchema,
  deletionSchema,
  editionPageSchema,
  editionSchema,
  redirectSchema,
  workSchema,
  workSearchSchema,
  type Author,
  type AuthorResult,
  type Edition,
  type Work,
  type WorkResult,
} from './schemas.js';

const PAGE_SIZE = 500;
const MAX_REDIRECT_COUNT = 5;
const SUMMARY_FIELDS =
  'key,title,subtitle,author_name,first_publish_year,cover_i,ratings_average,series_name,series_position';

/** Open Library answers any other query with status 422. */
function isSearchable(text: string): boolean {
  return text.length >= 3 && text.toLowerCase() !== 'the';
}

export class OpenLibraryClient {
  private readonly http: HttpClient;

  constructor(connection: ProviderConnection) {
    this.http = createHttpClient(connection, {
      limits: { requestsPerInterval: 3, intervalMs: 1100 },
      timeoutMs: 20_000,
    });
  }

  async searchWorks(text: string, options: ProviderRequestOptions): Promise<WorkResult[]> {
    const q = isSearchable(text) ? text : `title:${quotePhrase(text)}`;
    const query = { q, fields: SUMMARY_FIELDS, limit: 10 };
    const result = await this.http.fetchJson('search.json', workSearchSchema, options, { query });
    return result.docs;
  }

  async searchAuthors(text: string, options: ProviderRequestOptions): Promise<AuthorResult[]> {
    if (!isSearchable(text)) return [];
    const query = { q: text, limit: 20 };
    const result = await this.http.fetchJson('search/authors.json', authorSearchSchema, options, {
      query,
    });
    return result.docs.filter((author) => author.work_count > 0);
  }

  findWork(id: string, options: ProviderRequestOptions): Promise<Work | null> {
    return this.findRecord('works', id, workSchema, options);
  }

  findAuthor(id: string, options: ProviderRequestOptions): Promise<Author | null> {
    return this.findRecord('authors', id, authorSchema, options);
  }

  findEdition(id: string, options: ProviderRequestOptions): Promise<Edition | null> {
    return this.findRecord('books', id, editionSchema, options);
  }

  findEditionByIsbn(isbn: string, options: ProviderRequestOptions): Promise<Edition | null> {
    return this.http.findJson(`isbn/${isbn}.json`, editionSchema, options);
  }

  /** Returns the free-text dates of `work` and of all its editions. */
  async listPublishDates(work: Work, options: ProviderRequestOptions): Promise<string[]> {
    const editions = await fetchAllPages(PAGE_SIZE, async (query) => {
      const page = await this.http.fetchJson(
        `works/${work.key}/editions.json`,
        editionPageSchema,
        options,
        { query },
      );
      return { rows: page.entries, totalCount: page.size };
    });
    const dates = [work.first_publish_date, ...editions.map((edition) => edition.publish_date)];
    return dates.filter((date) => date !== undefined);
  }

  /** Uses the search index, because an author's own list of works has no dates. */
  listAuthorWorks(authorId: string, options: ProviderRequestOptions): Promise<WorkResult[]> {
    const query = {
      q: `author_key:${authorId}`,
      sort: 'new',
      fields: `${SUMMARY_FIELDS},publish_date,language`,
    };
    return fetchAllPages(PAGE_SIZE, async (paging) => {
      const page = await this.http.fetchJson('search.json', workSearchSchema, options, {
        query: { ...query, ...paging },
      });
      return { rows: page.docs, totalCount: page.numFound };
    });
  }

  /** Returns the works of `authorIds` from `minYear` on, or null if they exceed one page. */
  async searchRecentWorks(
    authorIds: string[],
    minYear: number,
    options: ProviderRequestOptions,
  ): Promise<WorkResult[] | null> {
    const query = {
      q: `author_key:(${authorIds.join(' OR ')}) AND first_publish_year:[${minYear} TO *]`,
      fields: 'key,title,author_key,cover_i,publish_date',
      limit: PAGE_SIZE,
    };
    const page = await this.http.fetchJson('search.json', workSearchSchema, options, { query });
    return page.numFound > PAGE_SIZE ? null : page.docs;
  }

  /**
   * A deleted or merged record has status 200. A merged one names its replacement, which can be
   * merged in turn.
   */
  private async findRecord<Entity extends object>(
    collection: string,
    id: string,
    entitySchema: z.ZodType<Entity>,
    options: ProviderRequestOptions,
  ): Promise<Entity | null> {
    const schema = z.union([
      redirectSchema.transform(({ location }) => location),
      deletionSchema.transform(() => null),
      entitySchema,
    ]);
    let currentId = id;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const record = await this.http.findJson(`${collection}/${currentId}.json`, schema, options);
      if (typeof record !== 'string') return record;
      currentId = record;
    }
    throw new ProviderRequestError(
      `openlibrary record ${id} exceeds ${MAX_REDIRECT_COUNT} redirects`,
    );
  }
}
